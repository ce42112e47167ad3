import { defineConfig } from '@playwright/test';
import { chromiumOptions, TABLET } from './dev/driver/chromium';

const port = 5183;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    ...TABLET,
    baseURL: `http://localhost:${port}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `npm run dev -- --port ${port} --strictPort`, port },
});

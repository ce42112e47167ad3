import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

export const findOnPath = (...names: string[]) =>
  names
    .flatMap(name =>
      (process.env.PATH ?? '')
        .split(delimiter)
        .map(folder => join(folder, name)),
    )
    .find(existsSync);

export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM ??
    findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error(
      'Put Chromium on your PATH, or set CHROMIUM to its program.',
    );
  }
  // The flag allows WebGL on a machine that has no GPU.
  return {
    executablePath,
    args: ['--enable-unsafe-swiftshader', '--disable-quic'],
  };
}

export const TABLET = {
  viewport: { width: 1194, height: 834 },
  hasTouch: true,
  locale: 'en-US',
};

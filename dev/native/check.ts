// Runs every step of a release build that needs neither Xcode nor Android's SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundle } from './bundle';
import { checkLinking } from './linking';

const CHECKS = { linking: checkLinking, bundle: checkBundle };

const folder = mkdtempSync(join(tmpdir(), 'trimspan-native-'));
try {
  for (const platform of ['ios', 'android']) {
    for (const [name, check] of Object.entries(CHECKS)) {
      const faults = check(platform, folder);
      console.log(`${platform} ${name}: ${faults.length ? 'failed' : 'ok'}`);
      for (const fault of faults) {
        console.error(`  ${fault}`);
        process.exitCode = 1;
      }
    }
  }
} finally {
  rmSync(folder, { recursive: true });
}

import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/harness/chromium';

// Run through `npm run test:e2e`, which builds the app and starts the emulators.
export default defineConfig({
  testDir: 'tests/e2e',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  workers: availableParallelism() < 4 ? 2 : 3,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Long enough for a busy machine. Speed is the benchmarks' business.
  timeout: 240_000,
  expect: { timeout: 25_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 25_000, navigationTimeout: 60_000 },
});

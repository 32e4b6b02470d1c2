import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE_CONTEXT_OPTIONS } from './support/chromium';

export default defineConfig({
  testDir: 'acceptance',
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? 'test-results',
  globalSetup: './support/previewServer.ts',
  workers: 1,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: CHROMIUM_OPTIONS,
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
  },
});

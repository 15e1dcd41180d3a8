import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/findChromium.mts';

export default defineConfig({
  globalSetup: './startServers.ts',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  use: {
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
});

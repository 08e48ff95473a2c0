import { defineConfig } from '@playwright/test';

import { SCREEN_SIZES } from './dev/preview/screenSizes';
import { findChromium } from './e2e/support/findChromium';
import { BASE_URL, OUTPUT_DIRECTORY, WEB_SERVERS } from './e2e/support/servers';

const { width, height } = SCREEN_SIZES.medium;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: OUTPUT_DIRECTORY,
  webServer: WEB_SERVERS,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Without a GPU, Chromium draws the maps on the CPU that the servers also use.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width, height },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});

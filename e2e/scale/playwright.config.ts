import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.timing.ts',
  // A second browser would compete for the CPU that is being timed.
  workers: 1,
  timeout: 900_000,
});

import { defineConfig } from '@playwright/test';

import config from './playwright.config';

// Each install compiles SQLite, and one builds the app, so these stay out of `npm test`.
export default defineConfig(config, {
  testMatch: 'installs.check.ts',
  outputDir: '../test-results/installs',
  timeout: 1_800_000,
});

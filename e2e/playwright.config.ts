import { defineConfig } from '@playwright/test';

import { cameraFile } from '../demo/pictures';
import { chromiumOptions } from '../scripts/chromium';
import { SCREENS } from './support/screens';

export default defineConfig({
  globalSetup: './support/drawCameraScene.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: SCREENS.phone,
    permissions: ['camera'],
    launchOptions: chromiumOptions(cameraFile('portrait')),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});

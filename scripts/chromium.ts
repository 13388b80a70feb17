import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

function chromiumPath(): string {
  const found =
    process.env.CHROME_PATH ||
    NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found) return found;
  if (!existsSync(chromium.executablePath())) {
    const playwright = require.resolve('@playwright/test/cli');
    execFileSync(process.execPath, [playwright, 'install', '--no-shell', 'chromium'], {
      stdio: 'inherit',
    });
  }
  return chromium.executablePath();
}

/** Chromium, installed if there is none, with a camera that plays the given MJPEG file. */
export const chromiumOptions = (cameraFile?: string): LaunchOptions => ({
  executablePath: chromiumPath(),
  args: [
    '--use-fake-device-for-media-stream',
    ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
  ],
});

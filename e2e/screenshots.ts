// `npm run screenshots`: the README's picture, from the demo clinic.
import path from 'node:path';

import { startStandIn } from '@clinic/server/src/standIn';
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { App } from './support/App';
import { SCREENS } from './support/screens';
import { TOURS, walk } from './support/tour';
import { chromiumOptions } from '../scripts/chromium';
import { fillDemoClinic } from '../demo/demoClinic';
import { drawPortrait, saveCameraFile } from '../demo/pictures';
import { SampleClinic } from '../demo/SampleClinic';

const SHOWN = ['lock', 'patient', 'camera', 'compare', 'export blocked'];
const SETTLE_MS = 1500;

async function main() {
  const server = await startStandIn({ webRoot: path.join(__dirname, '../dist/web') });
  await fillDemoClinic(await SampleClinic.create(server.url));
  const besideTheGhost = await drawPortrait({
    treated: 1,
    shift: [3, 1],
    width: 768,
    height: 1024,
  });
  const browser = await chromium.launch(chromiumOptions(saveCameraFile('readme', besideTheGhost)));
  const page = await browser.newPage({ viewport: SCREENS.phone, permissions: ['camera'] });

  const allStops = new Map(Object.values(TOURS).flatMap((tour) => Object.entries(tour)));
  const stops = Object.fromEntries(SHOWN.map((name) => [name, allStops.get(name) ?? []]));
  const shots: Buffer[] = [];
  await walk(new App(page, server.url), stops, async () => {
    await page.waitForTimeout(SETTLE_MS);
    shots.push(await page.screenshot());
  });
  await Promise.all([browser.close(), server.close()]);

  await sharp(shots, { join: { across: shots.length, shim: 16, background: '#FFFFFF' } }).toFile(
    path.join(__dirname, '../docs/screens.png'),
  );
}

void main();

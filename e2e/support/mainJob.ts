import { expect } from '@playwright/test';
import sharp from 'sharp';

import type { App } from './App';
import { areaChip, ghost, openCamera, takePhoto, takeVisit } from './camera';
import { collectConsent } from './consent';
import { Exporter } from './exports';

/** A new user's first half hour, through the screens alone. It ends on the export's result. */
export async function doTheMainJob(app: App) {
  const exports = new Exporter(app);
  await app.createClinic();
  await app.tap('Start 14-day trial');
  await app.addPatient();

  await takeVisit(app, 'Lips');
  await openCamera(app);
  await areaChip(app, 'Lips').click();
  await expect(ghost(app)).toBeVisible();
  await takePhoto(app);
  await app.tap('Done');

  await collectConsent(app, ['clinical']);
  await exports.selectAllFor('Marketing');
  await exports.expectAllBlocked('No marketing consent', 2);
  await app.tap('Back');

  await collectConsent(app, ['patient_share']);
  await exports.selectAllFor('Send to patient');
  const { name, jpegs } = await exports.export();
  expect(name).toMatch(/\.zip$/);
  const photo = { format: 'jpeg', width: 768, height: 1024 };
  expect(await Promise.all(jpegs.map(({ bytes }) => sharp(bytes).metadata()))).toMatchObject([
    photo,
    photo,
  ]);
  expect(exports.handedOver).toHaveLength(1);
}

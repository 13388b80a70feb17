import { expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import type { App } from './App';

export const shutter = (app: App) => app.button('Take photo');

export const areaChip = (app: App, area: string) =>
  app.page.getByRole('radio', { name: new RegExp(`^${escapeRegExp(area)}(, taken)?$`) });

export const ghost = (app: App) => app.page.getByRole('img', { name: /^Ghost:/ });

/** From the patient's page to a camera that is ready. */
export async function openCamera(app: App) {
  await app.tap(/^(New|Resume) visit$/);
  await expect(shutter(app)).toBeEnabled();
}

/** In the open camera: chooses the area's chip if one is named, shoots, and waits until it is saved. */
export async function takePhoto(app: App, area?: string) {
  if (area) await areaChip(app, area).click();
  await app.tap('Take photo', 'Accept');
  await expect(shutter(app)).toHaveAttribute('aria-busy', 'false');
}

/** From the patient's page, through a whole visit, and back. */
export async function takeVisit(app: App, ...areas: string[]) {
  await openCamera(app);
  for (const area of areas) await takePhoto(app, area);
  await app.tap('Done');
  await expect(app.button('New visit')).toBeVisible();
}

/** From a fresh install to the camera of the clinic's usual patient. */
export async function joinAtCamera(app: App) {
  await app.join();
  await app.openPatient();
  await openCamera(app);
}

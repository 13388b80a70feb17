import sharp from 'sharp';

import { saveCameraFile } from '../demo/pictures';
import { chromiumOptions } from '../scripts/chromium';
import { ghost, joinAtCamera, takePhoto } from './support/camera';
import { distance, drawShapes, lookAt } from './support/markers';
import { SCREENS } from './support/screens';
import { test as base, expect } from './support/test';

const MARKERS = `<circle cx="960" cy="330" r="70" fill="red"/>
  <circle cx="1900" cy="520" r="70" fill="lime"/><circle cx="1150" cy="1270" r="70" fill="blue"/>`;

// A 16:9 webcam: wider than either frame, and larger than a photo may be.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  launchOptions: async ({}, provide) =>
    provide(chromiumOptions(saveCameraFile('markers', await drawShapes(2880, 1620, MARKERS)))),
});

for (const [screen, size] of [
  ['smallPhone', { width: 1215, height: 1620 }],
  ['tablet', { width: 1215, height: 1620 }],
  ['landscapeTablet', { width: 2048, height: 1536 }],
] as const) {
  test(
    `preview, saved photo and ghost coincide within 1 px: ${screen}`,
    { tag: '@camera' },
    async ({ app, page, clinic }) => {
      await page.setViewportSize(SCREENS[screen]);
      await clinic.addPatient();
      await joinAtCamera(app);
      const frame = await page.locator('video').boundingBox();
      const inPreview = await lookAt(page, frame);

      await takePhoto(app);
      await expect(ghost(app)).toHaveJSProperty('naturalWidth', size.width);
      await page.getByRole('slider', { name: 'Ghost opacity' }).press('End');
      await expect(async () => {
        const inGhost = await lookAt(page, frame, 'video { visibility: hidden }');
        for (const colour of ['red', 'lime', 'blue'] as const) {
          expect(inPreview(colour).pixels).toBeGreaterThan(200);
          expect(distance(inPreview(colour), inGhost(colour))).toBeLessThan(1);
        }
      }).toPass({ timeout: 30_000 });

      await app.tap('Done');
      await expect
        .poll(() => clinic.stored('photo'))
        .toMatchObject([{ ...size, uploadState: 'uploaded' }]);
      const [{ mediaKey, thumbKey }] = await clinic.stored('photo');
      const photo = await sharp(await clinic.storedMedia(mediaKey)).metadata();
      const thumbnail = await sharp(await clinic.storedMedia(thumbKey)).metadata();
      expect(photo).toMatchObject({ format: 'jpeg', ...size });
      expect(photo.exif).toBeUndefined();
      expect(Math.max(thumbnail.width, thumbnail.height)).toBe(400);
    },
  );
}

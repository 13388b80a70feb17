import sharp from 'sharp';

import { drawPortrait } from '../demo/pictures';
import { Exporter, addConsentingPatient } from './support/exports';
import { expect, test } from './support/test';

const tagged = { tag: '@consent' };

/** A photo with the text in its EXIF, its XMP, a comment, and after its end. */
async function photoHiding(text: string, person: number) {
  const jpeg = await sharp(await drawPortrait({ person }))
    .withExif({ IFD0: { ImageDescription: text }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${text}</x:xmpmeta>`)
    .withIccProfile('p3')
    .toBuffer();
  const comment = Buffer.from([0xff, 0xfe, 0, text.length + 2, ...Buffer.from(text)]);
  return Buffer.concat([jpeg.subarray(0, 2), comment, jpeg.subarray(2), Buffer.from(text)]);
}

/** The share of a region's pixels that plainly differ between two pictures, and that are white. */
async function compareRegion(before: Buffer, after: Buffer, region: sharp.Region) {
  const greyOf = (jpeg) => sharp(jpeg).extract(region).greyscale().raw().toBuffer();
  const [was, is] = await Promise.all([greyOf(before), greyOf(after)]);
  const shareOf = (matches) => is.filter(matches).length / is.length;
  return {
    changed: shareOf((grey, at) => Math.abs(grey - was[at]) > 20),
    white: shareOf((grey) => grey > 240),
  };
}

test(
  'a ZIP holds each photo’s own pixels, and no trace of the patient',
  tagged,
  async ({ app, clinic }) => {
    const details = 'Maya Lindqvist 1986-03-14 Jawline';
    const stored = await Promise.all([0, 1, 2].map((person) => photoHiding(details, person)));
    const { patient, consent, photos } = await addConsentingPatient(clinic, [
      { area: 'Lips', jpeg: stored[1] },
      { area: 'Jawline of Maya', jpeg: stored[2] },
    ]);
    photos.push(...(await clinic.addVisit(patient, 90, [{ area: 'Lips', jpeg: stored[0] }])));
    const ids = [patient.id, consent.id, ...photos.flatMap(({ id, visitId }) => [id, visitId])];
    const tracesIn = ({ name, bytes }) => {
      const everything = `${name} ${bytes.toString('latin1')}`.toLowerCase();
      const traces = ['maya lind', 'lindqvist', '1986-03', 'jawline', 'exif\0\0', ...ids];
      return traces.filter((trace) => everything.includes(trace));
    };

    const exporter = await Exporter.joinAndSelectAll(app, 'Marketing');
    const zip = await exporter.export();
    expect(zip.name).toMatch(/^photos-\d{8}-\d{6}\.zip$/);
    expect(zip.jpegs.map(({ name }) => name)).toEqual([
      '001-visit-1-lips.jpg',
      '002-visit-2-lips.jpg',
      '003-visit-2.jpg',
    ]);
    expect(tracesIn(zip)).toEqual([]);
    for (const [place, { bytes }] of zip.jpegs.entries()) {
      const [exported, original] = [sharp(bytes), sharp(stored[place])];
      const { icc } = await original.metadata();
      expect(await exported.metadata()).toMatchObject({ width: 1536, height: 2048, icc });
      expect((await exported.raw().toBuffer()).equals(await original.raw().toBuffer())).toBe(true);
    }

    await app.tap('Export more', 'Deselect all');
    await exporter.photos('Jawline').click();
    expect(tracesIn(await exporter.export())).toEqual([]);
    await app.tap('Export more');
    await exporter.watermark.click();
    expect(tracesIn(await exporter.export())).toEqual([]);
  },
);

test(
  'the longest watermark fits at the foot of a full-size photo, either way up',
  tagged,
  async ({ app, clinic }) => {
    const watermarkText = 'W'.repeat(60);
    await clinic.edit('clinic', clinic.founding.clinic, {
      watermarkText,
      watermarkByDefault: true,
    });
    const { photos } = await addConsentingPatient(clinic, [
      { area: 'Lips' },
      { area: 'Abdomen', jpeg: await drawPortrait({ person: 1, width: 2048, height: 1536 }) },
    ]);
    const exporter = await Exporter.joinAndSelectAll(app, 'Marketing');
    await expect(exporter.watermark).toBeChecked();
    const { jpegs } = await exporter.export();

    for (const [place, { width, height, mediaKey }] of photos.entries()) {
      const { bytes } = jpegs[place];
      const original = await clinic.storedMedia(mediaKey);
      const compare = (region) => compareRegion(original, bytes, region);
      expect(await sharp(bytes).metadata()).toMatchObject({ width, height });

      const pill = await compare({ left: 150, top: height - 190, width: width - 300, height: 100 });
      expect(pill.changed).toBeGreaterThan(0.5);
      expect(pill.white).toBeGreaterThan(0.02);
      expect((await compare({ left: 0, top: 0, width, height: height - 220 })).changed).toBe(0);
      expect((await compare({ left: 0, top: 0, width: 60, height })).changed).toBe(0);
    }
  },
);

test(
  'an original that can’t be fetched is named, and can be left out',
  tagged,
  async ({ app, clinic }) => {
    const { photos } = await addConsentingPatient(clinic, [
      { area: 'Lips' },
      { area: 'Neck', jpeg: null },
    ]);
    const exporter = await Exporter.joinAndSelectAll(app, 'Internal');
    await expect(exporter.photos('Lips').locator('img')).toBeVisible();
    await app.setOffline(true);
    await exporter.button.click();
    await expect(app.text(/originals of Lips .*, Neck .*Connect to fetch them/)).toBeVisible();
    await app.tap('Close');

    await app.setOffline(false);
    await exporter.button.click();
    await expect(app.text(/original of Neck .*hasn’t uploaded it yet/)).toBeVisible();
    await exporter.expectNothingLeft(clinic);

    await app.tap('Deselect 1 photo');
    const { bytes } = await exporter.export();
    expect(bytes.equals(await clinic.storedMedia(photos[0].mediaKey))).toBe(true);
  },
);

test('200 photos go in one ZIP, and 201 don’t', tagged, async ({ app, clinic }) => {
  const jpeg = await drawPortrait({ width: 96, height: 128 });
  const { patient } = await addConsentingPatient(clinic, [{ area: 'Neck', jpeg }]);
  await clinic.addVisit(patient, 90, Array(200).fill({ area: 'Lips', jpeg }));
  const exporter = await Exporter.joinAndSelectAll(app, 'Internal');
  await expect(app.text('An export holds up to 200 photos. Deselect 1.')).toBeVisible();
  await expect(exporter.button).toBeDisabled();

  await app
    .button(/^Deselect visit/)
    .first()
    .click();
  const { jpegs } = await exporter.export();
  expect(jpegs.filter(({ name, bytes }) => /lips/.test(name) && bytes.equals(jpeg))).toHaveLength(
    200,
  );
  expect(jpegs).toHaveLength(200);
  // Neither this grid nor the patient's page beneath it draws more than is near the screen.
  expect(await app.page.locator('img').count()).toBeLessThan(100);
});

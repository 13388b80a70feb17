import { formatDate } from '@clinic/core';

import {
  areaChip,
  ghost,
  joinAtCamera,
  openCamera,
  shutter,
  takePhoto,
  takeVisit,
} from './support/camera';
import { seriousViolations } from './support/layoutFaults';
import { expect, test } from './support/test';

test.describe('a visit', { tag: '@camera' }, () => {
  test('an accepted photo outlives the app, and its visit resumes until Done', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    await page.route(/\/(sync|media)\b/, (route) => route.abort());
    await takePhoto(app, 'Lips');
    await page.reload();
    await page.unrouteAll();

    await app.unlock();
    await app.tap(/^Resume: Open visit/);
    await expect(areaChip(app, 'Lips')).toHaveAccessibleName('Lips, taken');
    await takePhoto(app, 'Neck');
    await app.tap('Done');
    await expect(app.button('New visit')).toBeVisible();
    await takeVisit(app, 'Thighs');

    await app.reconnect();
    await expect
      .poll(() => clinic.stored('photo'))
      .toMatchObject(Array(3).fill({ uploadState: 'uploaded' }));
    const visitOf = Object.fromEntries(
      (await clinic.stored('photo')).map(({ area, visitId }) => [area, visitId]),
    );
    expect(visitOf.Neck).toBe(visitOf.Lips);
    expect(visitOf.Thighs).not.toBe(visitOf.Lips);
  });

  test('double taps take and save one photo, and a retake saves none', async ({ app, clinic }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    for (const name of ['Take photo', 'Retake', 'Take photo', 'Accept'])
      await app.button(name).dblclick();
    await app.tap('Done');
    await expect(app.button(/^Face front photo/)).toHaveCount(1);
    const stored = Object.entries(await app.storedText()).find(([name]) => name.endsWith('-media'));
    expect(stored[1].match(/\.jpg/g)).toHaveLength(2);
  });

  test('review keeps the patient and the area fixed, and asks before discarding', async ({
    app,
    clinic,
  }) => {
    await clinic.withdraw(await clinic.addConsent(await clinic.addPatient(), ['marketing']));
    await joinAtCamera(app);
    await app.tap('Take photo');
    await expect(app.button('Accept')).toBeVisible();
    for (const text of ['Maya Lindqvist', 'Born 14 Mar 1986', 'Consent withdrawn'])
      await expect(app.text(text)).toBeInViewport();
    await expect(areaChip(app, 'Lips')).toBeDisabled();

    await app.tap('Back', 'Keep reviewing', 'Back', 'Discard');
    await expect(app.heading('No photos yet')).toBeVisible();
    await expect(app.button('New visit')).toBeVisible();
  });

  test('a lock turns the camera off', async ({ app, page, clinic }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    const stream = await page
      .locator('video')
      .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
    await app.leaveAndReturn();
    await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);
  });
});

test.describe('without a camera', { tag: '@camera' }, () => {
  test('a refusal is explained, and the camera opens once it is allowed', async ({
    app,
    context,
    clinic,
  }) => {
    await context.clearPermissions();
    await context.grantPermissions([]);
    await clinic.addPatient();
    await app.join();
    await app.openPatient();
    await app.tap('New visit', 'Open settings');
    await expect(app.heading('The camera isn’t allowed')).toBeVisible();
    await expect(app.text(/the icon beside the address/)).toBeVisible();

    await context.grantPermissions(['camera']);
    await app.tap('Try again');
    await expect(shutter(app)).toBeEnabled();
  });

  test('a camera that is unplugged says so, and can be started again', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    await page.locator('video').evaluate((video: HTMLVideoElement) => {
      (video.srcObject as MediaStream).getTracks()[0].dispatchEvent(new Event('ended'));
    });
    await expect(app.heading('No camera is available')).toBeVisible();
    await expect(shutter(app)).toBeDisabled();
    await app.tap('Try again');
    await expect(shutter(app)).toBeEnabled();
  });
});

test.describe('a saved photo', { tag: '@camera' }, () => {
  test('opens with zoom, and can be filed under another area', async ({ app, page, clinic }) => {
    await clinic.addVisit(await clinic.addPatient(), 3, [{ area: 'Lips' }]);
    await app.join();
    await app.openPatient();
    await app.tap(/^Lips photo/);
    const photo = page.getByRole('img', { name: /^Lips, / });
    await expect(photo).toHaveJSProperty('naturalWidth', 1536);
    const { width } = await photo.boundingBox();
    await page.getByRole('slider', { name: 'Zoom' }).dblclick();
    await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width * 2.5);

    await app.tap('Change area');
    await app.fill({ Area: 'Upper lip' });
    await app.tap('Save');
    await expect
      .poll(() => clinic.stored('photo'))
      .toMatchObject([{ area: 'Upper lip', isCustomArea: true }]);

    await app.tap('Change area');
    await areaChip(app, 'Neck').click();
    await app.tap('Save');
    await expect(app.heading('Neck')).toBeVisible();
    await expect
      .poll(() => clinic.stored('photo'))
      .toMatchObject([{ area: 'Neck', isCustomArea: false }]);
  });

  test('marked as taken in error, leaves the ghost and Compare until that is undone', async ({
    app,
    clinic,
  }) => {
    const patient = await clinic.addPatient();
    const [older] = await clinic.addVisit(patient, 60, [{ area: 'Lips' }]);
    const [newer] = await clinic.addVisit(patient, 3, [{ area: 'Lips' }]);
    await app.join();
    await app.openPatient();
    await app.tap(`Lips photo, ${formatDate(newer.capturedAt)}`, 'Taken in error', 'Mark photo');
    await expect(app.text('Give a reason.')).toBeVisible();
    await app.fill({ Reason: 'Wrong patient' });
    await app.tap('Mark photo');
    await expect(app.text(/Taken in error: Wrong patient\s+Elena Marsh/)).toBeVisible();

    await app.tap('Back', 'Compare');
    await expect(app.text(/There is only one of Lips/)).toBeVisible();
    await app.tap('Open the camera');
    await expect(ghost(app)).toHaveAccessibleName(`Ghost: Lips, ${formatDate(older.capturedAt)}`);

    await app.tap('Back', /Taken in error$/, 'Undo mark');
    await expect(app.button('Taken in error')).toBeVisible();
    await app.tap('Back');
    await openCamera(app);
    await expect(ghost(app)).toHaveAccessibleName(`Ghost: Lips, ${formatDate(newer.capturedAt)}`);
  });
});

test(
  'axe finds nothing serious in the camera, a photo or Compare',
  { tag: '@camera' },
  async ({ app, page, clinic }) => {
    const patient = await clinic.addPatient();
    const [photo] = await clinic.addVisit(patient, 10, [{ area: 'Lips' }]);
    for (const daysAgo of [50, 90]) await clinic.addVisit(patient, daysAgo, [{ area: 'Lips' }]);
    await joinAtCamera(app);
    for (const [taps, landmark] of [
      [[], '+ Custom'],
      [['Take photo'], 'Accept'],
      [['Retake', 'Back', 'Compare'], /shown as After/],
      [['Back', `Lips photo, ${formatDate(photo.capturedAt)}`], 'Change area'],
      [['Change area'], 'Save'],
    ] as const) {
      await app.tap(...taps);
      await expect(app.button(landmark)).toBeVisible();
      expect(await seriousViolations(page)).toEqual([]);
    }
  },
);

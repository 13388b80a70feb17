import { formatDate } from '@clinic/core';

import { drawPortrait } from '../demo/pictures';
import { areaChip, ghost, joinAtCamera, openCamera, takePhoto } from './support/camera';
import { drawShapes } from './support/markers';
import { SCREENS } from './support/screens';
import { expect, test } from './support/test';

const tool = (app, name) => app.page.getByRole('switch', { name, exact: true });

const ghostOpacity = (app) =>
  ghost(app).evaluate((image) => {
    let opacity = 1;
    for (let node: Element = image; node; node = node.parentElement)
      opacity *= Number(getComputedStyle(node).opacity);
    return opacity;
  });

test.describe('the ghost', { tag: '@camera' }, () => {
  test('check 3: the last Lips photo appears at its default opacity, and can be hidden', async ({
    app,
    clinic,
  }) => {
    const [, lips] = await clinic.addVisit(await clinic.addPatient(), 30, [
      { area: 'Neck' },
      { area: 'Lips' },
    ]);
    await joinAtCamera(app);
    await areaChip(app, 'Forehead').click();
    await expect(app.text('First photo for this area.')).toBeVisible();
    await expect(ghost(app)).toBeHidden();

    await areaChip(app, 'Lips').click();
    await expect(ghost(app)).toHaveAccessibleName(`Ghost: Lips, ${formatDate(lips.capturedAt)}`);
    await expect(ghost(app)).toHaveJSProperty('naturalWidth', 1536);
    expect(await ghostOpacity(app)).toBe(0.4);

    const slider = app.page.getByRole('slider', { name: 'Ghost opacity' });
    await slider.dragTo(tool(app, 'Flash'));
    await expect.poll(() => ghostOpacity(app)).toBe(0.8);

    await tool(app, 'Ghost').click();
    await expect(ghost(app)).toBeHidden();
    await takePhoto(app);
    await expect
      .poll(async () => (await clinic.stored('photo'))[2])
      .toMatchObject({ area: 'Lips', overlayUsedPhotoId: null });
  });

  test('one tap switches from the latest photo to the first', async ({ app, clinic }) => {
    const patient = await clinic.addPatient();
    const [first] = await clinic.addVisit(patient, 200, [{ area: 'Lips' }]);
    const [latest] = await clinic.addVisit(patient, 20, [{ area: 'Lips' }]);
    await joinAtCamera(app);
    await app.tap(new RegExp(`^Latest · ${formatDate(latest.capturedAt)}`));
    await expect(ghost(app)).toHaveAccessibleName(`Ghost: Lips, ${formatDate(first.capturedAt)}`);

    await takePhoto(app);
    await expect
      .poll(async () => (await clinic.stored('photo'))[2])
      .toMatchObject({ overlayUsedPhotoId: first.id, alignment: { referencePhotoId: first.id } });
  });

  test('a file that isn’t here is reported, and fetched once it can be', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addVisit(await clinic.addPatient(), 30, [
      { area: 'Lips' },
      { area: 'Neck', jpeg: null },
    ]);
    await page.route('**/media/*', (route) => route.abort());
    await joinAtCamera(app);
    await expect(app.text(/It isn’t on this device/)).toBeVisible();
    await expect(app.text('First photo for this area.')).toBeHidden();

    await page.unroute('**/media/*');
    await expect(ghost(app)).toBeVisible();

    await areaChip(app, 'Neck').click();
    await expect(app.text(/hasn’t uploaded it yet/)).toBeVisible();
    await takePhoto(app);
    await expect
      .poll(async () => (await clinic.stored('photo'))[2])
      .toMatchObject({ area: 'Neck', overlayUsedPhotoId: null });
  });

  test('one shot the other way round asks for a turn', async ({ app, page, clinic }) => {
    await clinic.addVisit(await clinic.addPatient(), 30, [{ area: 'Lips' }]);
    await page.setViewportSize(SCREENS.landscapeTablet);
    await joinAtCamera(app);
    await expect(app.text('Turn the device upright to match the ghost.')).toBeVisible();
    await page.setViewportSize(SCREENS.tablet);
    await expect(app.text(/^Turn the device/)).toBeHidden();
  });

  test('review says how to move the device, or nothing if it can’t tell', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addVisit(await clinic.addPatient(), 30, [
      // The face was larger and leant clockwise: the device must come nearer and lean the other way.
      { area: 'Face front', jpeg: await drawPortrait({ zoom: 1.09, tilt: 3 }) },
      // The face was further right and lower, where it goes when the device moves left and up.
      { area: 'Forehead', jpeg: await drawPortrait({ shift: [5, 3] }) },
      { area: 'Neck', jpeg: await drawShapes(768, 1024, '<rect width="200" height="300"/>') },
      { area: 'Lips', jpeg: await drawPortrait({ treated: 1 }) },
    ]);
    await joinAtCamera(app);
    await app.tap('Take photo');
    await expect(app.text('To match the ghost, move closer and tilt left.')).toBeVisible();
    await app.tap('Accept', 'Take photo');
    await expect(app.text('To match the ghost, move left and move up.')).toBeVisible();

    await app.tap('Accept', 'Take photo');
    await app.button(/^Hold to blink/).hover();
    await page.mouse.down();
    for (const shown of ['Ghost', 'New photo', 'Ghost']) {
      await page.waitForFunction(
        (text) => document.body.innerText.split('\n').includes(text),
        shown,
      );
    }
    await page.mouse.up();
    await expect(app.text('Hold to blink')).toBeVisible();
    await expect(app.text(/the ghost/)).toBeHidden();

    await app.tap('Accept', 'Take photo');
    await expect(app.text('Lined up with the ghost.')).toBeVisible();
  });
});

test.describe('areas and guides', { tag: '@camera' }, () => {
  test('check 4: a custom area is saved as custom, and is a chip next time', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addPatient();
    await clinic.addPatient({ firstName: 'Ada', lastName: 'Okafor' });
    await joinAtCamera(app);
    const frame = await page.locator('video').boundingBox();
    await app.tap('+ Custom');
    await app.fill({ 'Custom area': 'Jawline left' });
    expect(await page.locator('video').boundingBox()).toEqual(frame);
    await takePhoto(app);
    await expect
      .poll(() => clinic.stored('photo'))
      .toMatchObject([{ area: 'Jawline left', isCustomArea: true }]);

    await app.tap('Done', 'Back');
    await app.openPatient('Ada Okafor');
    await openCamera(app);
    await areaChip(app, 'Jawline left').click();
    await expect(app.text('First photo for this area.')).toBeVisible();
    await expect(app.text('“Left” is the patient’s left')).toBeVisible();
  });

  test('a custom name is 1 to 40 characters, and “ lips ” is Lips', async ({ app, clinic }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    await app.tap('+ Custom');
    await app.fill({ 'Custom area': '   ' });
    await app.tap('Take photo');
    await expect(app.text('Name the area.')).toBeVisible();
    await app.fill({ 'Custom area': 'x'.repeat(41) });
    await app.tap('Use this area');
    await expect(app.text('Use at most 40 characters.')).toBeVisible();

    await app.fill({ 'Custom area': ' lips ' });
    await app.field('Custom area').press('Enter');
    await expect(areaChip(app, 'Lips')).toBeChecked();
    await expect(areaChip(app, 'Lips')).toBeInViewport();
    await takePhoto(app);
    await expect
      .poll(() => clinic.stored('photo'))
      .toMatchObject([{ area: 'Lips', isCustomArea: false }]);
    expect(await clinic.stored('area')).toEqual([]);
  });

  test('a five-view follow-up takes ten taps', async ({ app, clinic }) => {
    const areas = ['Neck', 'Face left', 'Left hand', 'Face front', 'Lips'];
    const patient = await clinic.addPatient();
    const before = await clinic.addVisit(
      patient,
      90,
      areas.map((area) => ({ area })),
    );
    await joinAtCamera(app);
    for (const area of areas) {
      await expect(ghost(app)).toHaveAccessibleName(new RegExp(area));
      await app.tap('Take photo', 'Accept');
      await expect(areaChip(app, area)).toHaveAccessibleName(`${area}, taken`);
    }
    await expect(app.text('5 of 5 repeated')).toBeVisible();

    const followUps = before.map(({ area, id }) =>
      expect.objectContaining({ area, overlayUsedPhotoId: id }),
    );
    await expect.poll(() => clinic.stored('photo')).toEqual(expect.arrayContaining(followUps));
    expect(await clinic.stored('visit')).toHaveLength(2);
  });

  test('the flash is remembered for each area', async ({ app, page, clinic }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    await areaChip(app, 'Lips').click();
    await tool(app, 'Flash').click();
    await expect(tool(app, 'Flash')).toBeChecked();

    await page.reload();
    await app.unlock();
    await app.openPatient();
    await openCamera(app);
    await expect(tool(app, 'Flash')).not.toBeChecked();
    await areaChip(app, 'Lips').click();
    await expect(tool(app, 'Flash')).toBeChecked();
  });

  test('the level follows the motion sensor', async ({ app, page, clinic }) => {
    await clinic.addPatient();
    await joinAtCamera(app);
    for (const [x, name] of [
      [-0.86, 'Tilted 5° right'],
      [0.05, 'Level'],
    ] as const) {
      await page.evaluate((x) => {
        const accelerationIncludingGravity = { x, y: 9.8, z: 0 };
        window.dispatchEvent(
          new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity }),
        );
      }, x);
      await expect(page.getByRole('img', { name })).toBeVisible();
    }
  });
});

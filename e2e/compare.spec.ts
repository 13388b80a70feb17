import { formatDate } from '@clinic/core';
import sharp from 'sharp';

import { drawPortrait } from '../demo/pictures';
import { distance, drawShapes, lookAt } from './support/markers';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

const slider = (page, name) => page.getByRole('slider', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const photos = (page) => page.getByRole('img', { name: /^Face front, / });
const boxesOf = async (page) =>
  Promise.all((await photos(page).all()).map((photo) => photo.boundingBox()));

/** Real touches: each finger goes from [x, y] to [toX, toY], all at once. */
async function slideFingers(page, ...fingers: number[][]) {
  const touchscreen = await page.context().newCDPSession(page);
  const STEPS = 12;
  for (let step = 0; step <= STEPS; step++) {
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + ((toX - x) * step) / STEPS,
      y: y + ((toY - y) * step) / STEPS,
    }));
    await touchscreen.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** One visit for each picture, oldest first. */
async function openCompare(app, clinic, jpegs: Buffer[]) {
  const patient = await clinic.addPatient();
  const dates = [];
  for (const [at, jpeg] of jpegs.entries()) {
    const [photo] = await clinic.addVisit(patient, 300 - at * 40, [{ area: 'Face front', jpeg }]);
    dates.push(formatDate(photo.capturedAt));
  }
  await app.join();
  await app.openPatient();
  await app.tap('Compare');
  for (const at of [0, 1])
    await expect(photos(app.page).nth(at)).toHaveJSProperty('naturalWidth', 1536);
  return dates;
}

test.describe('Compare', { tag: '@plain' }, () => {
  test('check 5: the divider at 30% reveals 30% of the later photo, and zoom stays in sync', async ({
    app,
    page,
    clinic,
  }) => {
    const band = (colour) =>
      drawShapes(1536, 2048, `<rect y="800" width="1536" height="200" fill="${colour}"/>`);
    await openCompare(app, clinic, [await band('red'), await band('lime')]);
    const { x, y, width, height } = await slider(page, 'Zoom').boundingBox();
    const middle = y + height / 2;

    /** Both bands lie at one height and have one thickness, with this share of the width the later's. */
    async function expectBands(laterShare) {
      let thickness;
      await expect(async () => {
        const stage = await slider(page, 'Zoom').boundingBox();
        const seen = await lookAt(page, stage);
        const [earlier, later] = [seen('red'), seen('lime')];
        expect(later.pixels / (later.pixels + earlier.pixels)).toBeCloseTo(laterShare, 2);
        expect(Math.abs(later.y - earlier.y)).toBeLessThan(1);
        expect(later.x < earlier.x).toBe(await slider(page, 'Divider').isVisible());
        thickness = (later.pixels + earlier.pixels) / (stage.width * stage.height);
      }).toPass({ timeout: 15_000 });
      return thickness;
    }

    await slideFingers(page, [x + width / 2, middle, x + width * 0.3, middle]);
    await expect(slider(page, 'Divider')).toHaveAttribute('aria-valuenow', '30');
    const unzoomed = await expectBands(0.3);

    const across = x + width * 0.7;
    await slideFingers(
      page,
      [across, middle - 50, across, middle - 170],
      [across, middle + 50, across, middle + 170],
    );
    await slideFingers(page, [across, middle, across - 30, middle + 60]);
    const zoomed = await expectBands(0.3);
    expect(zoomed / unzoomed).toBeGreaterThan(2);
    const [earlierBox, laterBox] = await boxesOf(page);
    expect(distance(earlierBox, laterBox)).toBeLessThan(0.1);

    await slideFingers(page, [x + width * 0.3, middle, x + width * 0.8, middle]);
    expect(await expectBands(0.8)).toBeCloseTo(zoomed, 1);
    await choose(page, 'Side by side');
    expect(await expectBands(0.5)).toBeCloseTo(zoomed, 1);
    await choose(page, 'Slider');
    expect(await expectBands(0.8)).toBeCloseTo(zoomed, 1);
  });

  test('the wheel and the keyboard work the zoom and the divider', async ({
    app,
    page,
    clinic,
  }) => {
    const filled = (colour) =>
      drawShapes(1536, 2048, `<rect width="1536" height="2048" fill="${colour}"/>`);
    await openCompare(app, clinic, [await filled('red'), await filled('lime')]);
    await expect(page.getByRole('switch', { name: 'Can’t align' })).toBeDisabled();
    const stage = await slider(page, 'Zoom').boundingBox();
    for (const [key, hidden] of [
      ['End', 'red'],
      ['Home', 'lime'],
    ] as const) {
      await slider(page, 'Divider').press(key);
      await expect.poll(async () => (await lookAt(page, stage))(hidden).pixels).toBe(0);
    }

    await slider(page, 'Zoom').hover();
    await page.mouse.wheel(0, -300);
    await expect(slider(page, 'Zoom')).toHaveAttribute('aria-valuenow', '200');
    await slider(page, 'Zoom').press('ArrowUp');
    await slider(page, 'Zoom').press('Shift+ArrowLeft');
    const moved = {
      width: expect.closeTo(stage.width * 2.5),
      x: expect.closeTo(stage.x - stage.width * 0.55, -1),
    };
    await expect.poll(() => boxesOf(page)).toMatchObject([moved, moved]);
  });

  test('photos are aligned by shift and rotation, never by scale, and can be seen as shot', async ({
    app,
    page,
    clinic,
  }) => {
    /** A portrait with a dot on its centre, and another 400 px above that. */
    async function dotted({ shift = [0, 0] as [number, number], tilt = 0, zoom = 1 }) {
      const dots = `<svg xmlns="http://www.w3.org/2000/svg" width="1536" height="2048">
        <g transform="translate(${768 + shift[0] * 20.48} ${1024 + shift[1] * 20.48}) rotate(${tilt}) scale(${zoom})">
        <circle r="30" fill="lime"/><circle cy="-400" r="30" fill="blue"/></g></svg>`;
      return sharp(await drawPortrait({ shift, tilt, zoom }))
        .composite([{ input: Buffer.from(dots) }])
        .toBuffer();
    }
    await openCompare(app, clinic, [
      await dotted({}),
      await dotted({ shift: [4, -3], tilt: 5, zoom: 1.08 }),
    ]);
    const aligned = page.getByRole('switch', { name: 'Aligned' });
    await expect(aligned).toBeChecked();
    const stage = await slider(page, 'Zoom').boundingBox();
    const centre = { x: stage.width / 2, y: stage.height / 2 };
    const upperDot = { x: centre.x, y: centre.y - (400 / 2048) * stage.height * 1.08 };

    await slider(page, 'Divider').press('End');
    await expect(async () => {
      const later = await lookAt(page, stage);
      expect(distance(later('lime'), centre)).toBeLessThan(2);
      expect(distance(later('blue'), upperDot)).toBeLessThan(2);
    }).toPass({ timeout: 15_000 });

    await aligned.click();
    await expect
      .poll(async () => distance((await lookAt(page, stage))('lime'), centre))
      .toBeGreaterThan(20);
  });

  test('it opens on the earliest and latest, and any two can be picked', async ({
    app,
    clinic,
  }) => {
    const dates = await openCompare(app, clinic, Array(4).fill(await drawPortrait()));
    const expectPair = (before, after) =>
      expect(app.text(/^(Before|After) · /)).toHaveText([
        `Before · ${dates[before]}`,
        `After · ${dates[after]}`,
      ]);
    await expectPair(0, 3);
    await app.tap(`${dates[2]}, replace After`);
    await expectPair(0, 2);
    await app.tap(`${dates[0]}, shown as Before`, `${dates[1]}, replace Before`);
    await expectPair(1, 2);
    await app.tap(`${dates[3]}, replace Before`);
    await expectPair(2, 3);
  });

  test('with one photo of each area, it says why there is nothing to compare', async ({
    app,
    page,
    clinic,
  }) => {
    await clinic.addVisit(await clinic.addPatient(), 9, [{ area: 'Lips' }, { area: 'Neck' }]);
    await app.join();
    await app.openPatient();
    await app.tap('Compare');
    await choose(page, 'Neck');
    await expect(
      app.text('Compare needs two photos of the same area. There is only one of Neck.'),
    ).toBeVisible();
  });
});

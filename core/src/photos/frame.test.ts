import fc from 'fast-check';

import { fitInside, frameIn, orientationOf, photoEdit, shrunkTo, turnedSize } from './frame';

const edge = fc.integer({ min: 16, max: 9000 });
const size = fc.record({ width: edge, height: edge });
const SEEDED = { seed: 7, numRuns: 500 };

test('the frame is the largest exact 3:4 box of whole pixels, centred', () => {
  const points = fc.double({ min: 16, max: 9000, noNaN: true });
  const property = fc.property(points, points, fc.boolean(), (width, height, upright) => {
    const frame = frameIn({ width, height }, upright ? 'portrait' : 'landscape');
    const [across, down] = upright ? [3, 4] : [4, 3];
    expect(Object.values(frame).every(Number.isInteger)).toBe(true);
    expect(frame.width * down).toBe(frame.height * across);
    expect(frame.width + across > width || frame.height + down > height).toBe(true);
    for (const uneven of [
      width - frame.width - 2 * frame.originX,
      height - frame.height - 2 * frame.originY,
    ]) {
      expect(uneven).toBeGreaterThanOrEqual(0);
      expect(uneven).toBeLessThan(2);
    }
  });
  fc.assert(property, SEEDED);
});

test('a photo is never stretched, enlarged or cropped into the other orientation', () => {
  const property = fc.property(size, fc.nat(3), (capture, quarterTurns) => {
    const { crop, size: saved } = photoEdit(capture, quarterTurns);
    const turned = turnedSize(capture, quarterTurns);
    expect(crop.originX + crop.width).toBeLessThanOrEqual(turned.width);
    expect(crop.originY + crop.height).toBeLessThanOrEqual(turned.height);
    expect(saved.width * crop.height).toBe(saved.height * crop.width);
    expect(Math.max(saved.width, saved.height)).toBe(
      Math.min(2048, Math.max(crop.width, crop.height)),
    );
    expect(orientationOf(saved)).toBe(orientationOf(turned));
  });
  fc.assert(property, SEEDED);
});

test('a 16:9 capture loses equal strips from its ends', () => {
  expect(photoEdit({ width: 3840, height: 2160 }, 1)).toEqual({
    quarterTurns: 1,
    crop: { originX: 0, originY: 480, width: 2160, height: 2880 },
    size: { width: 1536, height: 2048 },
  });
});

test('a small photo grows to fit a screen, but not to make a thumbnail', () => {
  const small = { width: 180, height: 240 };
  expect(fitInside(small, { width: 390, height: 700 })).toEqual({ width: 390, height: 520 });
  expect(shrunkTo(small, 400)).toEqual(small);
});

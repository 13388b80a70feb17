import fc from 'fast-check';

import { median } from '../../../bench/support/measure';
import { seededRandom } from '../../../bench/support/random';
import { measureAlignment } from '.';
import { cameraMoved, personMoved, photograph } from './testing/pairs';
import { CLINIC_SCENES, clutteredRoom, headAndShoulders, inFrontOf } from './testing/scenes';
import { cornerError, moved, randomWarp, USUAL_RANGE, WIDE_RANGE } from './testing/warps';

const TRIALS = 8;

/** The corner error of each trial that was answered. */
function errorsOf(range, shoot) {
  const random = seededRandom(1);
  return Array.from({ length: TRIALS }).flatMap(() => {
    const truth = randomWarp(random, range);
    const { reference, candidate } = shoot(random, truth);
    const found = measureAlignment(reference, candidate);
    return found ? [cornerError(found, truth, reference)] : [];
  });
}

function expectAnswers(errors, medianPixels) {
  expect(errors.length).toBeGreaterThanOrEqual(TRIALS - 1);
  expect(median(errors)).toBeLessThan(medianPixels);
  expect(Math.max(...errors)).toBeLessThan(20);
}

const pairOf = (random, before, after) => ({
  reference: photograph(random, before),
  candidate: photograph(random, after),
});

describe.each(Object.entries(CLINIC_SCENES))('a %s scene', (_name, makeScene) => {
  const shoot = (random, warp) => cameraMoved(random, makeScene(random), warp);

  test('is measured despite other light, noise and a treated patch', () => {
    expectAnswers(errorsOf(USUAL_RANGE, shoot), 2);
  });

  test('is measured when the shot is far off', () => {
    expectAnswers(errorsOf(WIDE_RANGE, shoot), 2);
  });

  test('is not matched to the same view of someone else', () => {
    expect(
      errorsOf(USUAL_RANGE, (random) => pairOf(random, makeScene(random), makeScene(random))),
    ).toEqual([]);
  });
});

describe('before a still, cluttered room', () => {
  const shoot = (random, warp) =>
    personMoved(random, { person: headAndShoulders(random), room: clutteredRoom(random) }, warp);

  test('the answer follows the person', () => {
    expectAnswers(errorsOf(USUAL_RANGE, shoot), 4);
  });

  test('a slight move is not averaged with the room', () => {
    expectAnswers(errorsOf({ shift: 0.02, degrees: 2, zoom: 0.03 }, shoot), 6);
  });

  test('nothing is said once the person has left', () => {
    const shootEmpty = (random) => {
      const room = clutteredRoom(random);
      return pairOf(random, inFrontOf(room, headAndShoulders(random)), room);
    };
    expect(errorsOf(USUAL_RANGE, shootEmpty)).toEqual([]);
  });
});

test.each([
  ['a bare wall', () => 150],
  ['one straight edge', (x) => (x > 0.05 ? 170 : 60)],
  ['a disc', (x, y) => (x * x + y * y < 0.06 ? 170 : 60)],
  ['stripes', (x) => (((x + 2) * 20) & 1 ? 170 : 60)],
  ['tiles', (x, y) => ((((x + 2) * 16) ^ ((y + 2) * 16)) & 1 ? 170 : 60)],
])('nothing is said about %s, which many alignments fit', (_name, scene) => {
  expect(
    errorsOf(USUAL_RANGE, (random, warp) => pairOf(random, scene, moved(scene, warp))),
  ).toEqual([]);
});

test('two people are not matched in pictures too small to tell much apart', () => {
  const thumbnail = (random) =>
    photograph(random, CLINIC_SCENES.portrait(random), { width: 36, height: 48 });
  const random = seededRandom(4);
  const answers = Array.from({ length: 40 }, () =>
    measureAlignment(thumbnail(random), thumbnail(random)),
  );
  expect(answers.filter(Boolean)).toEqual([]);
});

describe('input', () => {
  const random = seededRandom(2);
  const picture = photograph(random, CLINIC_SCENES.portrait(random));
  const flat = (grey) => ({ ...picture, data: picture.data.map(() => grey) });

  test.each([
    ['black', flat(0)],
    ['white', flat(255)],
    ['empty', { width: 0, height: 0, data: new Uint8Array() }],
    ['tiny', { width: 3, height: 4, data: picture.data.slice(0, 12) }],
    ['a sliver', { ...picture, width: 1024, height: 12 }],
    ['cut short', { ...picture, data: picture.data.slice(1) }],
    ['of no real size', { ...picture, width: NaN }],
  ])('that is %s gives null', (_name, unusable) => {
    expect(measureAlignment(unusable, unusable)).toBeNull();
    expect(measureAlignment(picture, unusable)).toBeNull();
    expect(measureAlignment(unusable, picture)).toBeNull();
  });

  test('of two shapes gives null', () => {
    expect(measureAlignment(picture, { ...picture, width: 128, height: 96 })).toBeNull();
  });

  test('is left as it was', () => {
    const copy = { ...picture, data: picture.data.slice() };
    measureAlignment(copy, copy);
    expect(copy).toEqual(picture);
  });

  test('of any size and content gives null or finite numbers', () => {
    const edge = fc.integer({ min: 1, max: 200 });
    const pattern = fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' });
    const property = fc.property(edge, edge, pattern, fc.nat(5), (width, height, bytes, shift) => {
      const image = (offset) => ({
        width,
        height,
        data: new Uint8Array(width * height).map((_, i) => bytes[(i + offset) % bytes.length]),
      });
      const found = measureAlignment(image(0), image(shift));
      expect(Object.values(found ?? {}).every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { seed: 3, numRuns: 100 });
  });
});

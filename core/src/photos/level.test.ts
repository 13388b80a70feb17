import { isLevel, leanOf } from './level';

function heldAt(degreesClockwise) {
  const angle = (degreesClockwise * Math.PI) / 180;
  return { x: 9.8 * Math.sin(angle), y: -9.8 * Math.cos(angle), z: 1 };
}

test.each([0, 90, 180, 270])('a lean reads the same in a device turned %i°', (hold) => {
  expect(leanOf(heldAt(hold + 3))).toBeCloseTo(3);
  expect(leanOf(heldAt(hold - 7))).toBeCloseTo(-7);
});

test('there is no lean when pointing down, or without a reading', () => {
  expect(leanOf({ x: 0.4, y: -1, z: -9.7 })).toBeNull();
  expect(leanOf({ x: 0, y: 0, z: 0 })).toBeNull();
});

test('level is kept a little longer than it takes to reach', () => {
  expect([
    isLevel(1.5, false),
    isLevel(-0.9, false),
    isLevel(1.5, true),
    isLevel(2.5, true),
  ]).toEqual([false, true, true, false]);
});

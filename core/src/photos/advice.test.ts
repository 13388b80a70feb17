import { correctionsFor } from './advice';

/** How a subject 1 m away lies in the picture, once the device has strayed from the ghost's place. */
const strayed = ({ right = 0, down = 0, closer = 0, clockwise = 0 }) => ({
  dx: -right / (1 - closer),
  dy: -down / (1 - closer),
  scale: 1 / (1 - closer),
  rotation: (-clockwise * Math.PI) / 180,
});

test.each([
  [{ right: 0.05 }, 'move left'],
  [{ right: -0.05 }, 'move right'],
  [{ down: 0.05 }, 'move up'],
  [{ down: -0.05 }, 'move down'],
  [{ closer: 0.08 }, 'move back'],
  [{ closer: -0.08 }, 'move closer'],
  [{ clockwise: 4 }, 'tilt left'],
  [{ clockwise: -4 }, 'tilt right'],
])('a device that strayed %j is told to %s', (stray, correction) => {
  expect(correctionsFor(strayed(stray))).toEqual([correction]);
});

test('a steady hand’s error needs no correction', () => {
  expect(correctionsFor(strayed({ right: 0.01, down: -0.01, closer: 0.02, clockwise: 1 }))).toEqual(
    [],
  );
});

test('only the two largest errors are named, the larger first', () => {
  const stray = { right: 0.02, down: 0.02, closer: -0.08, clockwise: 6 };
  expect(correctionsFor(strayed(stray))).toEqual(['tilt left', 'move closer']);
});

import { TrustedClock } from './TrustedClock';

const NOON = Date.UTC(2027, 0, 7, 12);
const HOUR = 3_600_000;
let wall;
const start = (stored = { offset: 0, latestSeen: 0 }) =>
  new TrustedClock(() => ({ wall, steady: 0 }), stored);

beforeEach(() => (wall = NOON));

test('a clock set back changes nothing, and time goes on passing', () => {
  const clock = start();
  clock.now();
  wall -= 100 * HOUR;
  expect(+clock.now()).toBe(NOON);
  wall += HOUR;
  expect(+clock.now()).toBe(NOON + HOUR);
});

test('a restart with the clock set back is no earlier than any time seen', () => {
  const clock = start();
  const stored = clock.toStored();
  wall += 9000;
  const seen = +clock.now();
  wall -= HOUR;
  expect(+start(stored).now()).toBeGreaterThanOrEqual(seen);
});

test('the server corrects a clock that ran ahead, and the correction survives a restart', () => {
  wall += 500 * HOUR;
  const clock = start();
  clock.correct(new Date(NOON).toISOString());
  const stored = clock.toStored();
  wall += HOUR;
  expect(+start(stored).now()).toBe(NOON + HOUR);
});

import { startStandIn } from '@clinic/server/src/standIn';

import { noFaults, simulate } from './testing/simulation';

const RUNS = 200;

test(`three devices converge in each of ${RUNS} seeded runs with faults`, async () => {
  const server = await startStandIn();
  const faults = noFaults();
  try {
    for (let seed = 1; seed <= RUNS; seed++) await simulate(server.url, seed, faults);
  } finally {
    await server.close();
  }
  expect(Math.min(...Object.values(faults))).toBeGreaterThan(RUNS);
}, 900_000);

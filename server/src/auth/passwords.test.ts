import { stat } from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { hashPassword, passwordMatches } from './passwords';

test('each hash has its own salt, and is checked at the cost that it was made with', async () => {
  const costs = [16, 16, 64].map((N) => ({ N, r: 1, p: 1 }));
  const hashes = await Promise.all(costs.map((cost) => hashPassword('right', cost)));
  expect(new Set(hashes).size).toBe(3);
  for (const hash of hashes) {
    expect(await passwordMatches('right', hash)).toBe(true);
    expect(await passwordMatches('Right', hash)).toBe(false);
  }
});

test('a burst of passwords does not make file work queue behind it', async () => {
  let hashed = 0;
  const burst = Array.from({ length: 24 }, () =>
    hashPassword('right', { N: 2 ** 14, r: 8, p: 1 }).then(() => hashed++),
  );
  await nextTurn();
  await stat(__filename);
  expect(hashed).toBeLessThan(20);
  await Promise.all(burst);
});

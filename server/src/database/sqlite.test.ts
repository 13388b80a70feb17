import fc from 'fast-check';
import { sql } from 'kysely';

import { databaseFileIn } from '../dataFolder';
import { afterThisTest, filesHolding, temporaryFolder } from '../testing/site';
import { openSqlite } from './sqlite';

async function openIn(folder) {
  const database = await openSqlite(databaseFileIn(folder));
  afterThisTest(() => database.db.destroy());
  return database;
}

test('a reopened database still flushes every commit', async () => {
  const folder = temporaryFolder();
  await (await openIn(folder)).db.destroy();
  const { rows } = await sql`PRAGMA synchronous`.execute((await openIn(folder)).db);
  expect(rows).toEqual([{ synchronous: 2 }]);
});

test('a scrub removes the copies that deleted rows left as they moved between pages', async () => {
  const folder = temporaryFolder();
  const { db, scrub } = await openIn(folder);
  const edit = fc.noBias(fc.tuple(fc.nat(2000), fc.nat(900)));
  await db.transaction().execute(async (tx) => {
    await sql`CREATE TABLE people (id INTEGER PRIMARY KEY, notes TEXT)`.execute(tx);
    for (const [id, length] of fc.sample(edit, { seed: 6, numRuns: 5000 })) {
      const notes = ''.padEnd(length, id % 3 ? 'Okafor' : 'Quillfeather');
      await sql`REPLACE INTO people VALUES (${id}, ${notes})`.execute(tx);
    }
    await sql`DELETE FROM people WHERE id % 3 = 0`.execute(tx);
  });
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
  expect(filesHolding('Quillfeather', folder)).not.toEqual([]);

  expect(await scrub()).toBe(true);
  expect(filesHolding('Quillfeather', folder)).toEqual([]);
});

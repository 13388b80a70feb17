import { LIMITS, type PullPage } from '@clinic/core';
import { sql } from 'kysely';

import { WALKS_THE_CLINIC, type Db } from '../database/tables';
import { counterOf, cursorAt, type ClinicHead } from './cursor';

/** Room for all of a page but its entries. */
const ENVELOPE_BYTES = 512;

export type SyncTimes = Pick<PullPage, 'serverTime' | 'tokenExpiresAt'>;

async function readPage(db: Db, clinicId: string, since: number) {
  const changed = db
    .selectFrom('records')
    .where('clinic_id', '=', clinicId)
    .where('counter', '>', since)
    .where(WALKS_THE_CLINIC)
    .orderBy('counter')
    .select('counter');
  // The database finds the page's end, so that a run of long consents never fills our memory.
  const runningBytes = sql<number>`sum(octet_length(entry) + 1) over (order by counter rows unbounded preceding)`;
  const pageEnd = db
    .selectFrom(changed.select(runningBytes.as('bytes')).limit(LIMITS.pullRecords).as('sizes'))
    .select((eb) => eb.fn.max('counter').as('counter'))
    .where('bytes', '<=', LIMITS.pullBytes - ENVELOPE_BYTES);
  const rows = await changed.select('entry').where('counter', '<=', pageEnd).execute();

  // Read after the rows, so that "no more" is never said of a page that lacks a record.
  const { counter: head } = await db
    .selectFrom('clinics')
    .select('counter')
    .where('id', '=', clinicId)
    .executeTakeFirstOrThrow();
  return { rows, head };
}

/** A `PullPage` as JSON, spliced from the stored text of its records. */
export async function pullPageJson(
  db: Db,
  clinic: ClinicHead,
  cursor: string | undefined,
  times: SyncTimes,
): Promise<string> {
  const since = cursor ? counterOf(cursor, clinic) : 0;
  const { rows, head } =
    since === clinic.counter ? { rows: [], head: since } : await readPage(db, clinic.id, since);
  const end = rows.at(-1)?.counter ?? since;
  const envelope: Omit<PullPage, 'entries'> = {
    more: end < head,
    progress: end / head,
    cursor: cursorAt(clinic, end),
    ...times,
  };
  const entries = rows.map(({ entry }) => entry).join(',');
  return `{"entries":[${entries}],${JSON.stringify(envelope).slice(1)}`;
}

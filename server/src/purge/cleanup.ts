import { HOUR_MS } from '@clinic/core';

import type { Context } from '../context';

/** An upload that began before a purge may land after it, on a server that then dies. */
const LATE_UPLOAD_WATCH_MS = HOUR_MS;

type Purged = { clinic_id: string; patient_id: string };

/** The part of a purge that no transaction covers. Repeating it is harmless. */
export async function eraseTraces({ media, scrub }: Context, patients: Purged[]): Promise<void> {
  if (patients.length === 0) return;
  for (const { clinic_id, patient_id } of patients) await media.erase(clinic_id, patient_id);
  await scrub();
}

/** Finishes the purges that a crash or an outage cut short. */
export async function finishPurges(context: Context): Promise<void> {
  const { db, now } = context;
  const settledBefore = now().getTime() - LATE_UPLOAD_WATCH_MS;
  await eraseTraces(context, await db.selectFrom('purge_cleanups').selectAll().execute());
  await db.deleteFrom('purge_cleanups').where('purged_at', '<', settledBefore).execute();
}

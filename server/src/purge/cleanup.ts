import { HOUR_MS } from '@clinic/core';

import type { Context } from '../context';

/** An upload that began before a purge may land after it, on a server that then dies. */
const LATE_UPLOAD_WATCH_MS = HOUR_MS;

/**
 * The part of each recent purge that no transaction covers. It runs again later, in case a crash or
 * an outage cut it short.
 */
export async function finishPurges({ db, media, scrub, now }: Context): Promise<void> {
  const settledBefore = now().getTime() - LATE_UPLOAD_WATCH_MS;
  const purges = await db.selectFrom('purge_cleanups').selectAll().execute();

  const unscrubbed = purges.filter(({ scrubbed_at }) => scrubbed_at === null);
  if (unscrubbed.length > 0 && (await scrub())) {
    for (const { clinic_id, patient_id } of unscrubbed) {
      await db
        .updateTable('purge_cleanups')
        .set({ scrubbed_at: now().getTime() })
        .where((eb) => eb.and({ clinic_id, patient_id }))
        .execute();
    }
  }

  for (const { clinic_id, patient_id } of purges) await media.erase(clinic_id, patient_id);
  await db
    .deleteFrom('purge_cleanups')
    .where('purged_at', '<', settledBefore)
    .where('scrubbed_at', 'is not', null)
    .execute();
}

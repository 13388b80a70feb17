import { z } from 'zod';

import { DAY_MS } from '../limits';
import { idField, timeField } from './fields';

const PURGE_WAIT_MS = 30 * DAY_MS;

export const purgeAllowedFrom = (deletedAt: string): Date =>
  new Date(Date.parse(deletedAt) + PURGE_WAIT_MS);

/** All that is left of a purged patient. It keeps a stale device from bringing them back. */
export const purgeMarkerSchema = z.strictObject({
  /** The patient's id. */
  id: idField,
  purgedAt: timeField,
  /** The server's signature, so that a marker handed back after a restore can't be forged. */
  proof: z.string().regex(/^[0-9a-f]{64}$/),
});
export type PurgeMarker = z.infer<typeof purgeMarkerSchema>;

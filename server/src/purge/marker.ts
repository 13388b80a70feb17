import { createHmac, timingSafeEqual } from 'node:crypto';

import type { PurgeMarker } from '@clinic/core';

const sign = (patientId: string, purgedAt: string, secret: string) =>
  createHmac('sha256', secret).update(`${patientId} ${purgedAt}`).digest();

export function newMarker(patientId: string, now: Date, secret: string): PurgeMarker {
  const purgedAt = now.toISOString();
  return { id: patientId, purgedAt, proof: sign(patientId, purgedAt, secret).toString('hex') };
}

export const isGenuineMarker = ({ id, purgedAt, proof }: PurgeMarker, secret: string): boolean =>
  timingSafeEqual(sign(id, purgedAt, secret), Buffer.from(proof, 'hex'));

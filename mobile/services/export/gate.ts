import { LIMITS, judgeExport, usablePhotos, type Photo, type Purpose } from '@clinic/core';

import { Problem } from '../errors';
import type { Chart } from '../local/chart';
import type { Snapshot } from '../local/LocalRecords';
import { presentPatient } from '../patients/patientDetails';
import { describePhoto } from './packPhotos';

export type ExportRequest = {
  patientId: string;
  purpose: Purpose;
  /** The photos that staff agreed to. All of them leave, or none. */
  photoIds: string[];
  /** How many more they had selected, and were told are blocked. */
  blockedCount: number;
};

export const NEVER_SYNCED =
  'This device hasn’t finished its first sync, so it may not know of a withdrawal.';

export const TOO_MANY_PHOTOS = `An export holds up to ${LIMITS.exportPhotos} photos.`;

function refuse(message: string): never {
  throw new Problem('refused', message);
}

/** The requested photos, oldest first, and the consent that lets every one of them leave. */
export function passGate(
  { purpose, photoIds }: ExportRequest,
  chart: Chart,
  { state }: Snapshot,
  now: Date,
): { photos: Photo[]; consentId: string } {
  if (state.syncedAt === null) refuse(NEVER_SYNCED);
  presentPatient(chart);

  const wanted = new Set(photoIds);
  const photos = chart.photos.filter(({ id }) => wanted.has(id));
  if (photos.length === 0 || photos.length < wanted.size) refuse('Select photos of this patient.');
  if (photos.length > LIMITS.exportPhotos) refuse(TOO_MANY_PHOTOS);

  const { consent, blocked } = judgeExport(purpose, photos, chart, now);
  if (!consent.allowed) refuse(`${consent.reason}.`);
  for (const photo of photos) {
    const reason = blocked.get(photo.id);
    if (reason) refuse(`${describePhoto(photo)} is marked “${reason}”.`);
  }
  return { photos: usablePhotos(photos), consentId: consent.consentId };
}

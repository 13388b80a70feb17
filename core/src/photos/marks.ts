import type { Photo, Purpose } from '../records/chartRecords';

export const PHOTO_REASONS = {
  takenInError: 'Taken in error',
  neverForMarketing: 'Never for marketing',
} as const;

export type PhotoReason = (typeof PHOTO_REASONS)[keyof typeof PHOTO_REASONS];

/** The mark that keeps a photo from this purpose, whatever the consent allows. */
export function markAgainst(photo: Photo | undefined, purpose: Purpose): PhotoReason | null {
  if (photo?.takenInError) return PHOTO_REASONS.takenInError;
  return purpose === 'marketing' && photo?.neverForMarketing
    ? PHOTO_REASONS.neverForMarketing
    : null;
}

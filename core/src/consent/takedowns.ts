import { markAgainst, type PhotoReason } from '../photos';
import type { ExportLog, Photo, Takedown } from '../records/chartRecords';
import { compareText } from '../text';
import { consentFor, type BlockReason, type ConsentRecords } from './consentState';

export type ExportRecords = ConsentRecords & {
  photos: Photo[];
  exportLogs: ExportLog[];
  takedowns: Takedown[];
};

export const AFTER_WITHDRAWAL = 'Exported after a withdrawal';

export type TakedownReason = BlockReason | typeof AFTER_WITHDRAWAL | PhotoReason;

/** The photos of one export that may no longer be used, and that nobody has ticked off. */
export type OpenTakedown = { exportLog: ExportLog; photoIds: string[]; reasons: TakedownReason[] };

export const newestExportsFirst = (exportLogs: ExportLog[]): ExportLog[] =>
  [...exportLogs].sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id));

/** The patient had already withdrawn, on a device that the exporting one had not heard from. */
export function followedWithdrawal(
  { consentId, createdAt }: ExportLog,
  { consents, withdrawals }: ConsentRecords,
): boolean {
  const consent = consents.find(({ id }) => id === consentId);
  return withdrawals.some(
    ({ id, withdrawnAt }) => consent && !consent.follows.includes(id) && withdrawnAt <= createdAt,
  );
}

function reasonInConsent(log: ExportLog, records: ConsentRecords, now: Date) {
  // Signing again doesn't make good an export that had no consent when it left.
  if (followedWithdrawal(log, records)) return AFTER_WITHDRAWAL;
  const decision = consentFor(log.purpose, records, now);
  return decision.allowed ? null : decision.reason;
}

/** Newest export first. Copies given to the patient are theirs, and are never listed. */
export function openTakedowns(records: ExportRecords, now: Date): OpenTakedown[] {
  const photos = new Map(records.photos.map((photo) => [photo.id, photo]));
  return newestExportsFirst(records.exportLogs).flatMap((exportLog) => {
    if (exportLog.purpose === 'patient') return [];
    const tickedOff = new Set(
      records.takedowns.flatMap((done) => (done.exportLogId === exportLog.id ? done.photoIds : [])),
    );
    const forAll: TakedownReason | null = reasonInConsent(exportLog, records, now);
    const forOne = (photoId: string) => markAgainst(photos.get(photoId), exportLog.purpose);

    const photoIds = exportLog.photoIds.filter(
      (id) => !tickedOff.has(id) && (forAll ?? forOne(id)),
    );
    const reasons = [...new Set([forAll, ...photoIds.map(forOne)])].filter((each) => each !== null);
    return photoIds.length > 0 ? [{ exportLog, photoIds, reasons }] : [];
  });
}

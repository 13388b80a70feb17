import { mediaKeyParts, mediaTypeOf, type MediaKind, type RecordType } from '@clinic/core';

import type { Context } from '../context';
import type { Db } from '../database/tables';
import { ApiError } from '../errors';
import { isWholeJpeg, isWholePng } from './imageFormats';

/** The kind of record that each kind of file belongs to. */
export const HOLDER: Record<MediaKind, RecordType> = {
  photo: 'photo',
  thumb: 'photo',
  signature: 'consent',
};

export const IMAGE_FORMATS = {
  'image/jpeg': { name: 'JPEG', isWhole: isWholeJpeg },
  'image/png': { name: 'PNG', isWhole: isWholePng },
};

const patientPurged = () => new ApiError('purged', 'This patient has been purged.');

/** A push checks that keys follow from ids, so a record's kind and patient show that it names one. */
async function standingOf(db: Db, clinicId: string, key: string) {
  const { patientId, recordId, kind } = mediaKeyParts(key);
  const rows = await db
    .selectFrom('records')
    .select('type')
    .where('clinic_id', '=', clinicId)
    .where('id', 'in', [patientId, recordId])
    .where('patient_id', '=', patientId)
    .execute();
  if (rows.some(({ type }) => type === 'purge')) return 'purged';
  return rows.some(({ type }) => type === HOLDER[kind]) ? 'named' : 'unknown';
}

async function requireRecord(db: Db, clinicId: string, key: string) {
  const standing = await standingOf(db, clinicId, key);
  if (standing === 'purged') throw patientPurged();
  if (standing === 'unknown') {
    throw new ApiError('not_found', 'No record of this clinic names this file.');
  }
}

export async function saveFile(
  { db, media }: Context,
  clinicId: string,
  key: string,
  bytes: Buffer,
) {
  await requireRecord(db, clinicId, key);
  const format = IMAGE_FORMATS[mediaTypeOf(key)];
  if (!format.isWhole(bytes)) {
    throw new ApiError('unsupported_media', `This is not a complete ${format.name} file.`);
  }

  const write = async () =>
    (await media.writeOnce(clinicId, key, bytes)) ||
    (await media.read(clinicId, key))?.equals(bytes);
  // A purge may have swept the patient's files meanwhile, missing this one or breaking its write.
  const stored = await write().finally(async () => {
    if ((await standingOf(db, clinicId, key)) !== 'purged') return;
    await media.erase(clinicId, mediaKeyParts(key).patientId);
    throw patientPurged();
  });
  if (!stored) throw new ApiError('media_conflict', 'A different file is stored under this key.');
}

export async function loadFile({ db, media }: Context, clinicId: string, key: string) {
  await requireRecord(db, clinicId, key);
  const bytes = await media.read(clinicId, key);
  if (!bytes) throw new ApiError('not_found', 'This file has not been uploaded yet.');
  return bytes;
}

export async function missingFiles({ media }: Context, clinicId: string, keys: string[]) {
  const missing = new Set(keys);
  for (const patientId of new Set(keys.map((key) => mediaKeyParts(key).patientId))) {
    for (const held of await media.keysOf(clinicId, patientId)) missing.delete(held);
  }
  return [...missing];
}

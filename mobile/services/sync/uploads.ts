import { mediaKeyParts, type Patch, type Photo } from '@clinic/core';
import sortBy from 'lodash/sortBy';

import type { Device } from '@/platform/ports';

import type { Connection } from '../api/client';
import { mediaApi } from '../api/mediaApi';
import { Problem, isProblem } from '../errors';
import { newId } from '../ids';
import { editsFrom } from '../local/edits';
import { isUpload, type QueueItem, type QueuedUpload } from '../local/queue';
import type { Workspace } from '../workspace';

/** A photo shows as `failed` from this many errors on. Every later sync still tries it. */
export const FAILED_AFTER = 3;

const sameUpload = (item: QueueItem, { keys }: QueuedUpload) =>
  isUpload(item) && item.keys === keys;

function uploadStatePatch(
  device: Device,
  { keys }: QueuedUpload,
  uploadState: Photo['uploadState'],
): Patch {
  const { patientId, recordId } = mediaKeyParts(keys[0]);
  return {
    op: 'patch',
    id: newId(device),
    type: 'photo',
    recordId,
    patientId,
    fields: { uploadState },
  };
}

function markSent({ records, device }: Workspace, upload: QueuedUpload): Promise<void> {
  const { patientId, recordId } = mediaKeyParts(upload.keys[0]);
  return records.writeFromChart(patientId, ({ photos }) => {
    const reviseQueue = (item: QueueItem) => (sameUpload(item, upload) ? null : item);
    const photo = photos.find(({ id }) => id === recordId);
    const whole =
      photo && [photo.mediaKey, photo.thumbKey].every((key) => upload.keys.includes(key));
    if (!whole || photo.uploadState === 'uploaded') return { reviseQueue };

    const change = uploadStatePatch(device, upload, 'uploaded');
    return { reviseQueue, edits: editsFrom([change]), enqueue: [{ change }] };
  });
}

/** `failed` describes this device's tries, so it is stored and not synced. */
export const countFailure = (
  { records, device }: Workspace,
  concerns: (upload: QueuedUpload) => boolean,
): Promise<void> =>
  records.write(({ queue }) => {
    const counts = (item: QueueItem): item is QueuedUpload => isUpload(item) && concerns(item);
    const nowFailed = queue.items
      .filter(counts)
      .filter(({ failures }) => failures + 1 === FAILED_AFTER);
    return {
      reviseQueue: (item) => (counts(item) ? { ...item, failures: item.failures + 1 } : item),
      edits: editsFrom(nowFailed.map((upload) => uploadStatePatch(device, upload, 'failed'))),
    };
  });

async function send({ media, records }: Workspace, connection: Connection, { keys }: QueuedUpload) {
  const { patientId, recordId } = mediaKeyParts(keys[0]);
  try {
    for (const key of keys) {
      const bytes = await media.folder.read(key);
      if (!bytes)
        throw new Problem(
          'storage_failed',
          'A file waiting to upload is missing from this device.',
        );
      await mediaApi.upload(connection, key, bytes);
    }
  } catch (error) {
    // A file with no record is from a purged patient, or from a save that was cut short.
    const { photos, consents } = await records.chart(patientId);
    if ([...photos, ...consents].some(({ id }) => id === recordId)) throw error;
    await media.folder.remove(keys);
  }
}

/** Tries each upload whose record the server holds, and throws the last error, if there was one. */
export async function uploadMedia(workspace: Workspace, connection: Connection): Promise<void> {
  const { queue } = workspace.records.snapshot;
  const unsentRecords = queue.unsentRecordIds();
  const ready = queue.items
    .filter(isUpload)
    .filter(({ keys }) => !unsentRecords.has(mediaKeyParts(keys[0]).recordId));

  const errors: unknown[] = [];
  // Those that have failed go last, so that one stuck file holds up no other.
  for (const upload of sortBy(ready, 'failures')) {
    try {
      await send(workspace, connection, upload);
      await markSent(workspace, upload);
    } catch (error) {
      if (isProblem(error, 'unauthorized')) throw error;
      await countFailure(workspace, (item) => sameUpload(item, upload));
      if (isProblem(error, 'offline', 'unavailable')) throw error;
      errors.push(error);
    }
  }
  if (errors.length) throw errors.at(-1);
}

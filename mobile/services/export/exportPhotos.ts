import { SECOND_MS, exportFormat, type Photo } from '@clinic/core';
import { Mutex, tryAcquire } from 'async-mutex';
import noop from 'lodash/noop';

import { createExportFile, type ExportFile } from '@/platform/exportFiles';
import { openShareSheet } from '@/platform/shareSheet';

import { Problem, throwStorageFailed } from '../errors';
import { newId } from '../ids';
import { saveWork } from '../saveWork';
import type { Sync } from '../sync/Sync';
import type { Actor } from '../workspace';
import { passGate, type ExportRequest } from './gate';
import { fetchOriginals, readWatermarked, type DrawWatermark } from './originals';
import { packPhotos } from './packPhotos';
import { abandoned, unlessAborted, waitAtMost } from './waiting';

const SYNC_WAIT_MS = 3 * SECOND_MS;

/** Long enough for the sheet to open or refuse. Its closing may never be reported. */
const SHEET_WAIT_MS = 2 * SECOND_MS;

export type ExportProgress =
  | { step: 'checking' | 'handingOver' }
  | { step: 'fetching' | 'packing'; done: number; total: number };

export type ExportMeans = {
  sync: Pick<Sync, 'records'>;
  /** Whoever holds the device at this instant. Throws while it is locked. */
  currentActor: () => Actor;
  watermark: DrawWatermark | null;
  signal: AbortSignal;
  onProgress: (progress: ExportProgress) => void;
};

type Run = ExportMeans & Actor & { request: ExportRequest };

const oneAtATime = tryAcquire(
  new Mutex(),
  new Problem('refused', 'Another export is still under way. Try again in a moment.'),
);

function onDisk<T>(write: () => T): T {
  try {
    return write();
  } catch (error) {
    throwStorageFailed(error);
  }
}

/** If the server fails or is slow to answer, the local copy decides. */
const syncBriefly = ({ sync, signal }: Run) =>
  unlessAborted(signal, waitAtMost(SYNC_WAIT_MS, sync.records().catch(noop)));

async function fill(file: ExportFile, photos: Photo[], run: Run) {
  const {
    workspace: { media },
    watermark,
    signal,
    onProgress,
  } = run;
  const onFetched = (done: number, total: number) => onProgress({ step: 'fetching', done, total });
  await unlessAborted(signal, fetchOriginals(media, photos, { signal, onFetched }));

  function read(photo: Photo) {
    if (signal.aborted) throw abandoned();
    onProgress({ step: 'packing', done: photos.indexOf(photo), total: photos.length });
    return unlessAborted(
      signal,
      watermark ? readWatermarked(media, photo, watermark) : media.bytes(photo.mediaKey),
    );
  }
  await packPhotos(photos, read, (bytes) => onDisk(() => file.append(bytes)));
}

/** The last check and the log are one write, so no withdrawal can come between them. */
async function checkAndLog(file: ExportFile, run: Run): Promise<string> {
  const { workspace, staffId, request } = run;
  let uri = '';
  await saveWork(workspace, request.patientId, (chart, snapshot) => {
    const holder = run.currentActor();
    const changedHands = holder.staffId !== staffId || holder.workspace !== workspace;
    if (changedHands || run.signal.aborted) throw abandoned();

    const now = workspace.clock.now();
    const { photos, consentId } = passGate(request, chart, snapshot, now);
    uri = onDisk(file.finish) ?? '';
    if (!uri) throw new Problem('refused', 'The file was cleared from this device. Try again.');
    run.onProgress({ step: 'handingOver' });
    const record = {
      ...request,
      id: newId(workspace.device),
      photoIds: photos.map(({ id }) => id),
      staffId,
      consentId,
      createdAt: now.toISOString(),
    };
    return { create: [{ type: 'exportLog', record }] };
  });
  return uri;
}

function explainUnopenedSheet(cause: unknown): never {
  const message = 'The share sheet didn’t open. The attempt stays in the patient’s export log.';
  throw new Problem('refused', message, { cause });
}

async function runExport(run: Run): Promise<void> {
  const { records, clock, device } = run.workspace;
  run.onProgress({ step: 'checking' });
  await syncBriefly(run);
  const syncedAt = device.moment().steady;
  const chart = await records.chart(run.request.patientId);
  const { photos } = passGate(run.request, chart, records.snapshot, clock.now());

  const file = onDisk(() => createExportFile(exportFormat(photos.length, clock.now())));
  try {
    await fill(file, photos, run);
    // Many photos take minutes, and a patient may withdraw at another desk in that time.
    if (device.moment().steady - syncedAt > SYNC_WAIT_MS) await syncBriefly(run);
    const uri = await checkAndLog(file, run);
    await waitAtMost(SHEET_WAIT_MS, openShareSheet(uri, file)).catch(explainUnopenedSheet);
  } catch (error) {
    file.discard();
    throw error;
  }
}

/** The only way that a photo leaves the app. It resolves once the share sheet has the file. */
export const exportPhotos = (request: ExportRequest, means: ExportMeans): Promise<void> =>
  oneAtATime.runExclusive(() => runExport({ ...means, ...means.currentActor(), request }));

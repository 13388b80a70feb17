import { hash } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

import { mediaKeyFor, type MediaKind } from '@clinic/core';
import Sqlite from 'better-sqlite3';

import {
  databaseFileIn,
  makePrivateFolder,
  requireDatabaseIn,
  reservePrivateFile,
} from '../dataFolder';
import { addFile, flushFile } from '../durableFiles';
import { OperatorError, onCode } from '../errors';
import { HOLDER } from '../media/files';
import {
  placeOf,
  sha256Of,
  summaryOf,
  writeManifest,
  type BackupSummary,
  type Manifest,
} from './manifest';

async function prepareTarget(dataDir: string, target: string) {
  if ((path.resolve(target) + path.sep).startsWith(path.resolve(dataDir) + path.sep)) {
    throw new OperatorError('Choose a folder outside the data folder.');
  }
  if ((await readdir(target).catch(() => [])).length > 0) {
    throw new OperatorError(`${target} is not empty. Choose a new folder for each backup.`);
  }
  await makePrivateFolder(target);
}

function reading<T>(file: string, read: (database: Sqlite.Database) => T): T {
  const database = new Sqlite(file, { fileMustExist: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

function mediaNamedIn(snapshot: Sqlite.Database) {
  const ofType = snapshot.prepare<[string], Record<'clinic_id' | 'patient_id' | 'id', string>>(
    'SELECT clinic_id, patient_id, id FROM records WHERE type = ?',
  );
  return (Object.keys(HOLDER) as MediaKind[]).flatMap((kind) =>
    ofType.all(HOLDER[kind]).map(({ clinic_id, patient_id, id }) => ({
      clinicId: clinic_id,
      key: mediaKeyFor(kind, patient_id, id),
    })),
  );
}

/** Safe while a server runs: the database is read in one snapshot, and media never changes. */
export async function backup(
  dataDir: string,
  targetFolder: string,
  now = new Date(),
): Promise<BackupSummary> {
  requireDatabaseIn(dataDir);
  await prepareTarget(dataDir, targetFolder);

  const snapshot = databaseFileIn(path.resolve(targetFolder));
  await reservePrivateFile(snapshot);
  reading(databaseFileIn(dataDir), (live) => live.prepare('VACUUM INTO ?').run(snapshot));
  await flushFile(snapshot);

  const manifest: Manifest = {
    madeAt: now.toISOString(),
    databaseSha256: await sha256Of(snapshot),
    media: [],
  };
  for (const file of reading(snapshot, mediaNamedIn)) {
    // A missing file has yet to be uploaded, or has just been purged.
    const bytes = await readFile(placeOf(file, dataDir)).catch(onCode('ENOENT', null));
    if (!bytes) continue;
    await addFile(placeOf(file, targetFolder), bytes);
    manifest.media.push({ ...file, sha256: hash('sha256', bytes) });
  }
  // Last, so that a backup that was cut short can't be mistaken for a whole one.
  await writeManifest(targetFolder, manifest);
  return summaryOf(manifest);
}

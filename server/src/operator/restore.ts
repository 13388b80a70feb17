import { chmod, copyFile, readFile, rm } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import { claimDataFolder, databaseFileIn, removeFolder, stagingFolderIn } from '../dataFolder';
import { PRIVATE_FILE, addFile, flushFile, makeFolder, replaceFile } from '../durableFiles';
import { OperatorError, onCode } from '../errors';
import { draftOf } from '../media/stores/diskStore';
import { markRestored } from './maintenance';
import {
  placeOf,
  readManifest,
  sha256Of,
  summaryOf,
  type BackupSummary,
  type Manifest,
} from './manifest';

const isIntact = async (file: string, sha256: string) =>
  (await sha256Of(file).catch(onCode('ENOENT', null))) === sha256;

async function verify(source: string, { databaseSha256, media }: Manifest) {
  const files = [
    { file: databaseFileIn(source), sha256: databaseSha256 },
    ...media.map((item) => ({ file: placeOf(item, source), sha256: item.sha256 })),
  ];
  for (const { file, sha256 } of files) {
    if (await isIntact(file, sha256)) continue;
    throw new OperatorError(`${file} is missing or damaged. Nothing was restored.`);
  }
}

async function stageDatabase(source: string, staging: string) {
  const staged = databaseFileIn(staging);
  await makeFolder(staging);
  await copyFile(databaseFileIn(source), staged);
  await chmod(staged, PRIVATE_FILE);
  await markRestored({ dataDir: staging });
  await flushFile(staged);
  return staged;
}

/** Files newer than the backup stay: devices send back every record, but keep only some photos. */
async function addMedia(source: string, dataDir: string, { media }: Manifest) {
  for (const item of media) {
    const file = placeOf(item, dataDir);
    if (await isIntact(file, item.sha256)) continue;
    const draft = draftOf(file);
    await addFile(draft, await readFile(placeOf(item, source)));
    await replaceFile(file, draft);
  }
}

/** SQLite would replay the old database's log into the restored one. */
async function retireLog(file: string) {
  const old = new Sqlite(file);
  try {
    old.pragma('wal_checkpoint(TRUNCATE)');
  } catch {
    // A damaged database is a reason to restore.
  } finally {
    old.close();
  }
  for (const suffix of ['-wal', '-shm']) await rm(file + suffix, { force: true });
}

/** The present data is touched only once the whole backup has proved good. */
export async function restore(sourceFolder: string, dataDir: string): Promise<BackupSummary> {
  const manifest = await readManifest(sourceFolder);
  const release = await claimDataFolder(dataDir);
  try {
    await verify(sourceFolder, manifest);
    const staged = await stageDatabase(sourceFolder, stagingFolderIn(dataDir));
    await addMedia(sourceFolder, dataDir, manifest);
    await retireLog(databaseFileIn(dataDir));
    await replaceFile(databaseFileIn(dataDir), staged);
    return summaryOf(manifest);
  } finally {
    await removeFolder(stagingFolderIn(dataDir)).finally(release);
  }
}

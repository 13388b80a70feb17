import { existsSync } from 'node:fs';
import { chmod, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { PRIVATE_FILE, PRIVATE_FOLDER, makeFolder } from './durableFiles';
import { OperatorError, codeOf, onCode, reasonOf } from './errors';

export const databaseFileIn = (folder: string) => path.join(folder, 'clinic.sqlite');
export const mediaFolderIn = (folder: string) => path.join(folder, 'media');
export const stagingFolderIn = (folder: string) => path.join(folder, 'restore-in-progress');

export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true });

export function requireDatabaseIn(dataDir: string): void {
  if (!existsSync(databaseFileIn(dataDir))) {
    throw new OperatorError(`There is no clinic data in ${dataDir}. Check DATA_DIR.`);
  }
}

export async function makePrivateFolder(folder: string): Promise<void> {
  try {
    await makeFolder(folder);
    await chmod(folder, PRIVATE_FOLDER);
  } catch (error) {
    throw new OperatorError(`Can't use the folder ${folder}: ${reasonOf(error)}`);
  }
}

/**
 * SQLite would make its file readable by all. An existing file must not be opened here: closing it
 * would drop every lock that this process holds on it.
 */
export const reservePrivateFile = (file: string) =>
  writeFile(file, '', { flag: 'wx', mode: PRIVATE_FILE }).catch(onCode('EEXIST', undefined));

/**
 * Keeps other servers and restores out of the folder, until the returned function is called. The
 * lock is the operating system's, taken through SQLite, so a killed process leaves none behind.
 */
export async function claimDataFolder(dataDir: string): Promise<() => void> {
  await makePrivateFolder(dataDir);
  const lockFile = path.join(dataDir, 'server.lock');
  await reservePrivateFile(lockFile);
  const lock = new Sqlite(lockFile, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`A server is using ${dataDir}. Stop it first.`);
  }
  // A restore that was killed left a copy of the records, which no purge would reach.
  await removeFolder(stagingFolderIn(dataDir));
  return () => lock.close();
}

import { randomUUID } from 'node:crypto';
import { link, readFile, readdir, rm, unlink } from 'node:fs/promises';
import path from 'node:path';

import { mediaKeyParts } from '@clinic/core';

import { flushFolder, makeFolder, writeDurably } from '../../durableFiles';
import { onCode } from '../../errors';
import type { MediaStore } from './mediaStore';

const UNFINISHED = '.part';

export const mediaFileIn = (root: string, clinicId: string, key: string) =>
  path.join(root, clinicId, mediaKeyParts(key).patientId, key);

/** Beside its file, so that a purge also takes whatever a crash left unfinished. */
export const draftOf = (file: string) => path.join(path.dirname(file), randomUUID() + UNFINISHED);

export function diskStore(root: string): MediaStore {
  const folderOf = (clinicId: string, patientId: string) => path.join(root, clinicId, patientId);

  return {
    async writeOnce(clinicId, key, bytes) {
      const file = mediaFileIn(root, clinicId, key);
      const folder = path.dirname(file);
      const draft = draftOf(file);
      await makeFolder(folder);
      try {
        await writeDurably(draft, bytes);
        // Unlike a rename, a link never replaces a file.
        return await link(draft, file).then(() => true, onCode('EEXIST', false));
      } finally {
        await unlink(draft).catch(onCode('ENOENT', undefined));
        await flushFolder(folder);
      }
    },
    read: (clinicId, key) =>
      readFile(mediaFileIn(root, clinicId, key)).catch(onCode('ENOENT', null)),
    async keysOf(clinicId, patientId) {
      const names = await readdir(folderOf(clinicId, patientId)).catch(onCode('ENOENT', []));
      return names.filter((name) => !name.endsWith(UNFINISHED));
    },
    erase: (clinicId, patientId) =>
      rm(folderOf(clinicId, patientId), { recursive: true, force: true, maxRetries: 5 }),
  };
}

import { randomUUID } from 'node:crypto';
import { link, readFile, readdir, rm, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mediaKeyParts } from '@clinic/core';

import { PRIVATE_FILE, flushFolder, makeFolder } from '../../durableFiles';
import { onCode } from '../../errors';
import type { MediaStore } from './mediaStore';

const UNFINISHED = '.part';

export function diskStore(root: string): MediaStore {
  const folderOf = (clinicId: string, patientId: string) => path.join(root, clinicId, patientId);
  const fileOf = (clinicId: string, key: string) =>
    path.join(folderOf(clinicId, mediaKeyParts(key).patientId), key);

  return {
    async writeOnce(clinicId, key, bytes) {
      const file = fileOf(clinicId, key);
      const folder = path.dirname(file);
      // In the patient's folder, so that a purge also takes whatever a crash left unfinished.
      const draft = path.join(folder, randomUUID() + UNFINISHED);
      await makeFolder(folder);
      try {
        await writeFile(draft, bytes, { mode: PRIVATE_FILE, flush: true });
        // Unlike a rename, a link never replaces a file.
        return await link(draft, file).then(() => true, onCode('EEXIST', false));
      } finally {
        await unlink(draft).catch(onCode('ENOENT', undefined));
        await flushFolder(folder);
      }
    },
    read: (clinicId, key) => readFile(fileOf(clinicId, key)).catch(onCode('ENOENT', null)),
    async keysOf(clinicId, patientId) {
      const names = await readdir(folderOf(clinicId, patientId)).catch(onCode('ENOENT', []));
      return names.filter((name) => !name.endsWith(UNFINISHED));
    },
    erase: (clinicId, patientId) =>
      rm(folderOf(clinicId, patientId), { recursive: true, force: true, maxRetries: 5 }),
  };
}

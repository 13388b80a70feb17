import type { ExportFormat } from '@clinic/core';
import { Directory, File, Paths } from 'expo-file-system';
import once from 'lodash/once';

import type { Bytes } from './ports';

export type ExportFile = ExportFormat & {
  append: (bytes: Bytes) => void;
  /** Ends the writing. Gives the file's address, or null if it was dropped in the meantime. */
  finish: () => string | null;
  discard: () => void;
};

const exportsFolder = () => new Directory(Paths.cache, 'exports');

export function createExportFile(format: ExportFormat): ExportFile {
  const folder = new Directory(exportsFolder(), String(Date.now()));
  const file = new File(folder, format.name);
  file.create({ intermediates: true });
  const handle = file.open();
  const close = once(() => handle.close());
  return {
    ...format,
    append: (bytes) => handle.writeBytes(bytes),
    finish() {
      close();
      return file.exists ? file.uri : null;
    },
    discard() {
      close();
      if (folder.exists) folder.delete();
    },
  };
}

/** Deletes the export files that are due, judged by when each was made. */
export function dropExportFiles(isDue: (createdAt: number) => boolean): void {
  const all = exportsFolder();
  if (!all.exists) return;
  for (const folder of all.list()) if (isDue(Number(folder.name))) folder.delete();
}

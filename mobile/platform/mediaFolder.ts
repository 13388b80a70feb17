import { Directory, File, Paths } from 'expo-file-system';

import type { MediaFolder } from './ports';

/** plugins/withMediaOutOfBackup.js keeps this folder out of iCloud backups. */
const MEDIA_ROOT = 'media';

let partialFiles = 0;

export function openMediaFolder(name: string): MediaFolder {
  const folder = new Directory(Paths.document, MEDIA_ROOT, name);
  const partials = new Directory(Paths.document, MEDIA_ROOT, `${name}-partial`);
  if (partials.exists) partials.delete();
  for (const each of [folder, partials]) each.create({ intermediates: true, idempotent: true });

  const existing = (key: string) => {
    const file = new File(folder, key);
    return file.exists ? file : null;
  };

  return {
    async write(key, bytes) {
      // iOS writes are not atomic, and a move is.
      const partialName = String(partialFiles++);
      try {
        const partial = new File(partials, partialName);
        partial.write(bytes);
        await partial.move(new File(folder, key), { overwrite: true });
      } finally {
        const leftOver = new File(partials, partialName);
        if (leftOver.exists) leftOver.delete();
      }
    },
    read: async (key) => (await existing(key)?.bytes()) ?? null,
    uri: async (key) => existing(key)?.uri ?? null,
    list: async (keyPrefix = '') =>
      folder
        .list()
        .filter((entry): entry is File => entry instanceof File && entry.name.startsWith(keyPrefix))
        .map((file) => ({ key: file.name, size: file.size, savedAt: file.lastModified ?? 0 })),
    remove: async (keys) => keys.forEach((key) => existing(key)?.delete()),
  };
}

import { mediaTypeOf } from '@clinic/core';
import { openDB, type DBSchema } from 'idb';

import type { MediaFolder } from './ports';

interface MediaDatabase extends DBSchema {
  files: { key: string; value: File };
}

export function openMediaFolder(name: string): MediaFolder {
  const database = openDB<MediaDatabase>(`${name}-media`, 1, {
    upgrade: (fresh) => void fresh.createObjectStore('files'),
  });
  const uris = new Map<string, string>();
  const fileAt = async (key: string) => (await database).get('files', key);

  return {
    async write(key, bytes) {
      const writing = (await database).transaction('files', 'readwrite', { durability: 'strict' });
      const file = new File([bytes], key, { type: mediaTypeOf(key) });
      await Promise.all([writing.store.put(file, key), writing.done]);
    },
    async read(key) {
      const file = await fileAt(key);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    async uri(key) {
      const file = uris.has(key) ? undefined : await fileAt(key);
      if (file && !uris.has(key)) uris.set(key, URL.createObjectURL(file));
      return uris.get(key) ?? null;
    },
    async list(keyPrefix = '') {
      const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
      const files = await (await database).getAll('files', range);
      return files.map((file) => ({ key: file.name, size: file.size, savedAt: file.lastModified }));
    },
    async remove(keys) {
      const removing = (await database).transaction('files', 'readwrite');
      await Promise.all([...keys.map((key) => removing.store.delete(key)), removing.done]);
      for (const key of keys) {
        URL.revokeObjectURL(uris.get(key) ?? '');
        uris.delete(key);
      }
    },
  };
}

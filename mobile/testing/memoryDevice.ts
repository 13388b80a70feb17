import { hash, randomBytes } from 'node:crypto';

import type { Bytes, Device } from '../platform/ports';

const ANDROID_VALUE_BYTES = 1024 * 1024;

/** A device in memory that is as strict as a phone. What it stores outlives the app, as `disk`. */
export function memoryDevice(
  moment: Device['moment'] = () => ({ wall: Date.now(), steady: performance.now() }),
) {
  const disk = {
    stores: new Map<string, Map<string, string>>(),
    folders: new Map<string, Map<string, { bytes: Bytes; savedAt: number }>>(),
    secrets: new Map<string, string>(),
  };
  const named = <T>(all: Map<string, Map<string, T>>, name: string) =>
    all.get(name) ?? all.set(name, new Map()).get(name)!;

  /** Wraps every write. Replace it to fill the disk, or to crash before or after a write. */
  const faults = { onWrite: async (write: () => unknown): Promise<void> => void write() };

  const device: Device = {
    moment,
    randomBytes,
    isConnected: async () => true,
    sha256Hex: async (text) => hash('sha256', text),
    secrets: {
      get: async (key) => disk.secrets.get(key) ?? null,
      async set(key, value) {
        if (!/^[\w.-]+$/.test(key) || value.length > 2048)
          throw new Error('Secure storage refuses this.');
        await faults.onWrite(() => disk.secrets.set(key, value));
      },
      remove: (key) => faults.onWrite(() => disk.secrets.delete(key)),
    },
    openStore(name) {
      const values = named(disk.stores, name);
      return {
        async getMany(keys) {
          if (keys.length > 500) throw new Error('Too many SQL variables.');
          return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
        },
        async setMany(entries) {
          const stored = Object.entries(entries).map(
            ([key, value]) => [key, Buffer.from(value)] as const,
          );
          if (stored.some(([, utf8]) => utf8.length > ANDROID_VALUE_BYTES))
            throw new Error('Row too big.');
          await faults.onWrite(() =>
            stored.forEach(([key, utf8]) => values.set(key, utf8.toString())),
          );
        },
        removeMany: (keys) => faults.onWrite(() => keys.forEach((key) => values.delete(key))),
        clear: () => faults.onWrite(() => values.clear()),
      };
    },
    openMediaFolder(name) {
      const files = named(disk.folders, name);
      return {
        write: (key, bytes) =>
          faults.onWrite(() => files.set(key, { bytes, savedAt: moment().wall })),
        read: async (key) => files.get(key)?.bytes ?? null,
        uri: async (key) => (files.has(key) ? `file:///${name}/${key}` : null),
        list: async (keyPrefix = '') =>
          [...files]
            .filter(([key]) => key.startsWith(keyPrefix))
            .map(([key, { bytes, savedAt }]) => ({ key, size: bytes.length, savedAt })),
        remove: (keys) => faults.onWrite(() => keys.forEach((key) => files.delete(key))),
      };
    },
  };
  return { device, disk, faults };
}

import { Image } from 'expo-image';

import { dropExportFiles } from './exportFiles';

/** Drops the copies of photos that live outside the media folder, after a purge or a sign-out. */
export async function dropPhotoCopies(): Promise<void> {
  dropExportFiles(() => true);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

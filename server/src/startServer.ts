import { createApp, serve, type HttpOptions, type RunningServer, type ServeOptions } from './app';
import { RELEASE_POLICY, type AuthPolicy } from './auth/policy';
import { openPostgres } from './database/postgres';
import { openSqlite } from './database/sqlite';
import {
  claimDataFolder,
  databaseFileIn,
  makePrivateFolder,
  mediaFolderIn,
  reservePrivateFile,
} from './dataFolder';
import { diskStore } from './media/stores/diskStore';
import type { S3Settings } from './media/stores/s3Store';

export type StorageOptions = { dataDir: string; databaseUrl?: string; s3?: S3Settings };
export type ServerOptions = StorageOptions & ServeOptions & HttpOptions & { now?: () => Date };

export async function openDatabase({ dataDir, databaseUrl }: StorageOptions) {
  if (databaseUrl) return openPostgres(databaseUrl);
  await reservePrivateFile(databaseFileIn(dataDir));
  return openSqlite(databaseFileIn(dataDir));
}

async function openMedia({ dataDir, s3 }: StorageOptions) {
  // The S3 client is large, and most servers never need it.
  if (s3) return (await import('./media/stores/s3Store')).openS3Store(s3);
  await makePrivateFolder(dataDir);
  return diskStore(mediaFolderIn(dataDir));
}

export async function startWithPolicy(
  policy: AuthPolicy,
  options: ServerOptions,
): Promise<RunningServer> {
  const { dataDir, databaseUrl, now = () => new Date() } = options;
  const closers: (() => unknown)[] = [];
  async function close() {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  }

  try {
    if (!databaseUrl) closers.push(await claimDataFolder(dataDir));
    const database = await openDatabase(options);
    closers.push(() => database.db.destroy());
    const media = await openMedia(options);
    closers.push(() => media.close?.());
    const context = { ...database, media, now, policy };
    const server = await serve(createApp(options), context, options);
    closers.push(server.close);
    return { url: server.url, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export const startServer = (options: ServerOptions) => startWithPolicy(RELEASE_POLICY, options);

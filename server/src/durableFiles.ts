import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

/** Makes the names in a folder survive a power cut. */
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return; // Windows can't fsync a folder.
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Makes a private folder, with its parents, durably. */
export async function makeFolder(folder: string): Promise<void> {
  const target = path.resolve(folder);
  const topmost = await mkdir(target, { recursive: true, mode: PRIVATE_FOLDER });
  if (!topmost) return;
  for (let made = target; made.length >= topmost.length; made = path.dirname(made)) {
    await flushFolder(path.dirname(made));
  }
}

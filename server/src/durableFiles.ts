import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PRIVATE_FILE = 0o600;
export const PRIVATE_FOLDER = 0o700;

async function flush(target: string, flags: string) {
  const handle = await open(target, flags);
  await handle.sync().finally(() => handle.close());
}

export const flushFile = (file: string) => flush(file, 'r+');

export const writeDurably = (file: string, content: Buffer | string) =>
  writeFile(file, content, { mode: PRIVATE_FILE, flush: true });

/** Makes the names in a folder survive a power cut. */
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return; // Windows can't fsync a folder.
  await flush(folder, 'r');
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

/** Writes a file, its name and its folders durably. */
export async function addFile(target: string, content: Buffer | string): Promise<void> {
  await makeFolder(path.dirname(target));
  await writeDurably(target, content);
  await flushFolder(path.dirname(target));
}

/** Replaces a file in one step with another on the same disk. */
export async function replaceFile(target: string, replacement: string): Promise<void> {
  await rename(replacement, target);
  await flushFolder(path.dirname(target));
}

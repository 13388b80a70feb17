import JSZip from 'jszip';

import type { Bytes } from '@/platform/ports';

export type ZipEntry = { name: string; read: () => Promise<Bytes> };

/** jszip yields only to microtasks on a phone. A timer lets touches and painting through. */
const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/** Writes a ZIP piece by piece, with one entry in memory at a time. */
export async function streamZip(entries: ZipEntry[], append: (bytes: Bytes) => void) {
  const zip = new JSZip();
  const awaitedContents: ((bytes: Bytes) => void)[] = [];
  for (const { name } of entries) {
    zip.file(name, new Promise<Bytes>((supply) => awaitedContents.push(supply)));
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // The stream has its own list, and forgets each entry once written. The archive never would.
  for (const { name } of entries) zip.remove(name);

  const pieces: Bytes[] = [];
  let onPiece: () => void;
  const ended = new Promise<void>((resolve, reject) =>
    stream
      .on('data', (piece) => {
        pieces.push(piece as Bytes);
        onPiece();
      })
      .on('error', reject)
      .on('end', resolve)
      .resume(),
  );
  const appendPieces = () => pieces.splice(0).forEach((piece) => append(piece));

  for (const { read } of entries) {
    const [bytes] = await Promise.all([read(), nextTask()]);
    awaitedContents.shift()?.(bytes);
    // An entry's header holds its checksum, so all its pieces come at once.
    await Promise.race([new Promise<void>((resolve) => (onPiece = resolve)), ended]);
    appendPieces();
  }
  await ended;
  appendPieces();
}

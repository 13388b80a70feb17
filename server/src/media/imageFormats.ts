import { crc32 } from 'node:zlib';

import { jpegSegments } from '@clinic/core';

// These walk a file's structure to its end mark. They decode no pixels, so an upload stays cheap.

export const isWholeJpeg = (bytes: Buffer): boolean => jpegSegments(bytes) !== null;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** A chunk's length, name and checksum. */
const CHUNK_FRAME_BYTES = 12;

export function isWholePng(bytes: Buffer): boolean {
  if (!bytes.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) return false;
  let hasPixels = false;
  let at = PNG_SIGNATURE.length;
  while (at + CHUNK_FRAME_BYTES <= bytes.length) {
    const end = at + CHUNK_FRAME_BYTES + bytes.readUInt32BE(at);
    const name = bytes.toString('latin1', at + 4, at + 8);
    if (end > bytes.length || (at === PNG_SIGNATURE.length) !== (name === 'IHDR')) return false;
    if (crc32(bytes.subarray(at + 4, end - 4)) !== bytes.readUInt32BE(end - 4)) return false;
    if (name === 'IEND') return hasPixels;
    hasPixels ||= name === 'IDAT';
    at = end;
  }
  return false;
}

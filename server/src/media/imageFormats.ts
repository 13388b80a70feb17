import { crc32 } from 'node:zlib';

// These walk a file's structure to its end mark. They decode no pixels, so an upload stays cheap.

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];

/** Inside a scan, 0xff is followed by a stuffed zero or a restart number. */
const continuesScan = (code = 0) => code === 0 || (code >= 0xd0 && code <= 0xd7);

function endOfScan(bytes: Buffer, start: number): number {
  let at = bytes.indexOf(MARKER, start);
  while (at >= 0 && continuesScan(bytes[at + 1])) at = bytes.indexOf(MARKER, at + 2);
  return at < 0 ? bytes.length : at;
}

export function isWholeJpeg(bytes: Buffer): boolean {
  if (bytes[0] !== MARKER || bytes[1] !== START_OF_IMAGE) return false;
  let hasFrame = false;
  let hasScan = false;
  let at = 2;
  while (bytes[at] === MARKER) {
    while (bytes[at] === MARKER) at++;
    const code = bytes[at++] ?? 0;
    if (code === END_OF_IMAGE) return hasScan;
    if (at + 2 > bytes.length) return false;
    at += bytes.readUInt16BE(at);
    hasFrame ||= START_OF_FRAME.includes(code);
    if (code === START_OF_SCAN) {
      hasScan = hasFrame;
      at = endOfScan(bytes, at);
    }
  }
  return false;
}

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

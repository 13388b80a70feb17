import type { Size } from '../photos';

// These walk a JPEG's structure and decode no pixels, so they are quick and lose nothing.

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantisation tables and the restart interval. */
const TABLES = [0xc4, 0xdb, 0xdd];
const PICTURE = [START_OF_IMAGE, ...START_OF_FRAME, ...TABLES, START_OF_SCAN, END_OF_IMAGE];

/** A segment's marker and length. */
const HEADER_BYTES = 4;

/** The segments that say what the colours mean. At any other length one would hide a thumbnail. */
const COLOUR_SEGMENTS = [
  { code: 0xe0, label: 'JFIF\0', length: 18 },
  { code: 0xe2, label: 'ICC_PROFILE\0' },
  { code: 0xee, label: 'Adobe', length: 16 },
];

/** `bytes` starts at the marker. A scan includes its pixel data. */
type Segment = { code: number; bytes: Uint8Array };

const wordAt = (bytes: Uint8Array, at: number) => (bytes[at] ?? 0) * 256 + (bytes[at + 1] ?? 0);

/** Inside a scan, 0xff is followed by a stuffed zero or a restart number. */
const continuesScan = (code = 0) => code === 0 || (code >= 0xd0 && code <= 0xd7);

function endOfScan(jpeg: Uint8Array, start: number): number {
  let at = jpeg.indexOf(MARKER, start);
  while (at >= 0 && continuesScan(jpeg[at + 1])) at = jpeg.indexOf(MARKER, at + 2);
  return at < 0 ? jpeg.length : at;
}

/** Everything up to the first end mark, or null if the bytes are not a whole JPEG. */
export function jpegSegments(jpeg: Uint8Array): Segment[] | null {
  if (jpeg[0] !== MARKER || jpeg[1] !== START_OF_IMAGE) return null;
  const segments = [{ code: START_OF_IMAGE, bytes: jpeg.subarray(0, 2) }];
  let hasFrame = false;
  let hasScan = false;
  let at = 2;
  while (jpeg[at] === MARKER) {
    while (jpeg[at + 1] === MARKER) at++;
    const code = jpeg[at + 1] ?? 0;
    let end = at + 2 + (code === END_OF_IMAGE ? 0 : wordAt(jpeg, at + 2));
    hasFrame ||= START_OF_FRAME.includes(code);
    if (code === START_OF_IMAGE) return null;
    if (code === START_OF_SCAN) {
      hasScan = hasFrame;
      end = endOfScan(jpeg, end);
    }
    segments.push({ code, bytes: jpeg.subarray(at, end) });
    if (code === END_OF_IMAGE) return hasScan ? segments : null;
    at = end;
  }
  return null;
}

export function jpegSize(jpeg: Uint8Array): Size | null {
  const frame = jpegSegments(jpeg)?.find(({ code }) => START_OF_FRAME.includes(code));
  return frame ? { width: wordAt(frame.bytes, 7), height: wordAt(frame.bytes, 5) } : null;
}

const describesColour = ({ code, bytes }: Segment) =>
  COLOUR_SEGMENTS.some(
    ({ code: wanted, label, length = bytes.length }) =>
      code === wanted &&
      bytes.length === length &&
      String.fromCharCode(...bytes.subarray(HEADER_BYTES, HEADER_BYTES + label.length)) === label,
  );

/** The same pixels and colour profile, and nothing else. Null if the bytes are not a whole JPEG. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array<ArrayBuffer> | null {
  const kept = jpegSegments(jpeg)?.filter(
    (segment) => PICTURE.includes(segment.code) || describesColour(segment),
  );
  if (!kept) return null;
  const clean = new Uint8Array(kept.reduce((total, { bytes }) => total + bytes.length, 0));
  let at = 0;
  for (const { bytes } of kept) {
    clean.set(bytes, at);
    at += bytes.length;
  }
  return clean;
}

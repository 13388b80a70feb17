import fc from 'fast-check';
import sharp from 'sharp';

import { jpegSize, withoutMetadata } from './jpeg';

const SECRET = 'Lindqvist';
const noise = () =>
  sharp(
    Uint8Array.from({ length: 60 * 80 * 3 }, (_, at) => (at * at * 31) % 251),
    { raw: { width: 60, height: 80, channels: 3 } },
  );
const pixelsOf = (jpeg) => sharp(jpeg).raw().toBuffer();

function segment(code, content) {
  const body = Buffer.from(content);
  const header = Buffer.from([0xff, code, 0, 0]);
  header.writeUInt16BE(body.length + 2, 2);
  return Buffer.concat([header, body]);
}
const inserted = (jpeg, at, ...parts) =>
  Buffer.concat([jpeg.subarray(0, at), ...parts, jpeg.subarray(at)]);

test.each([false, true])(
  'EXIF, GPS and XMP go, while the pixels and the ICC profile stay (progressive: %s)',
  async (progressive) => {
    const stored = await noise()
      .withExif({ IFD0: { Artist: SECRET }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`)
      .withIccProfile('p3')
      .jpeg({ progressive })
      .toBuffer();
    const before = await sharp(stored).metadata();
    expect(before.exif.includes(SECRET) && before.xmp.includes(SECRET)).toBe(true);

    const clean = Buffer.from(withoutMetadata(stored));
    const { exif, xmp, icc } = await sharp(clean).metadata();
    expect([exif, xmp, clean.includes(SECRET)]).toEqual([undefined, undefined, false]);
    expect(icc.equals(before.icc)).toBe(true);
    expect(await pixelsOf(clean)).toEqual(await pixelsOf(stored));
    expect(jpegSize(clean)).toEqual({ width: 60, height: 80 });
  },
);

test('nothing added before, after or beyond the picture survives', async () => {
  const plain = await noise().jpeg({ progressive: true }).toBuffer();
  const codes = fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constant(0xfe));
  // A whole JPEG stands for an embedded thumbnail, whose end mark is not the file's.
  const contents = fc.oneof(fc.uint8Array(), fc.constant(plain));
  const extras = fc.array(fc.tuple(codes, contents).map(([code, body]) => segment(code, body)));
  fc.assert(
    fc.property(extras, extras, contents, (leading, closing, trailer) => {
      const inside = inserted(inserted(plain, plain.length - 2, ...closing), 2, ...leading);
      expect(plain.equals(withoutMetadata(Buffer.concat([inside, trailer])))).toBe(true);
    }),
    { seed: 1 },
  );
});

test('a JFIF header stays only if it holds nothing more', async () => {
  const plain = await noise().jpeg().toBuffer();
  const header = 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0';
  const bare = inserted(plain, 2, segment(0xe0, header));
  expect(bare.equals(withoutMetadata(bare))).toBe(true);
  const padded = inserted(plain, 2, segment(0xe0, header + SECRET));
  expect(plain.equals(withoutMetadata(padded))).toBe(true);
});

test('a file that is cut short anywhere, or is no JPEG, is refused', async () => {
  const whole = await noise().jpeg().toBuffer();
  const accepted = [...whole.keys()].filter((end) => withoutMetadata(whole.subarray(0, end)));
  expect(accepted).toEqual([]);
  expect(withoutMetadata(await noise().png().toBuffer())).toBeNull();
  expect(withoutMetadata(Uint8Array.of(0xff, 0xd8, 0xff, 0xd9))).toBeNull();
});

import fc from 'fast-check';

import { noisyImage, someJpeg, somePng } from '../testing/images';
import { isWholeJpeg, isWholePng } from './imageFormats';

/** An end mark inside a segment, as a camera's embedded thumbnail has. */
async function jpegWithThumbnail() {
  const jpeg = await someJpeg();
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from('ffe10006ffd8ffd9', 'hex'),
    jpeg.subarray(2),
  ]);
}

/** Phones' encoders put restart marks in the scan, and may pad before a marker. */
async function jpegWithRestarts() {
  return Buffer.concat([
    (await someJpeg()).subarray(0, -2),
    Buffer.from('ffd012ffd734ffffd9', 'hex'),
  ]);
}

describe.each([
  ['a baseline JPEG', isWholeJpeg, someJpeg],
  ['a progressive JPEG', isWholeJpeg, () => noisyImage().jpeg({ progressive: true }).toBuffer()],
  [
    'a JPEG with a colour profile',
    isWholeJpeg,
    () => noisyImage().withMetadata().jpeg().toBuffer(),
  ],
  ['a JPEG with a thumbnail', isWholeJpeg, jpegWithThumbnail],
  ['a JPEG with restart marks', isWholeJpeg, jpegWithRestarts],
  ['a PNG', isWholePng, somePng],
  ['a PNG with a palette', isWholePng, () => noisyImage().png({ palette: true }).toBuffer()],
])('%s', (_name, isWhole, draw) => {
  test('is accepted whole, and refused when cut at any byte', async () => {
    const bytes = await draw();
    expect(isWhole(bytes)).toBe(true);
    expect([...bytes.keys()].filter((length) => isWhole(bytes.subarray(0, length)))).toEqual([]);
  });

  test('gets a verdict however it is damaged', async () => {
    const bytes = await draw();
    const damage = fc.array(fc.tuple(fc.nat(400), fc.constantFrom(0, 1, 0xda, 0xff)));
    const property = fc.property(damage, (edits) => {
      const damaged = Buffer.from(bytes);
      for (const [at, value] of edits) damaged[at] = value;
      expect(() => isWhole(damaged)).not.toThrow();
    });
    fc.assert(property, { seed: 6 });
  });
});

test('start and end marks alone are no JPEG, and a flipped bit is no PNG', async () => {
  expect(isWholeJpeg(Buffer.from('ffd8ffe000040000ffd9', 'hex'))).toBe(false);
  const png = await somePng();
  png[200] ^= 1;
  expect(isWholePng(png)).toBe(false);
});

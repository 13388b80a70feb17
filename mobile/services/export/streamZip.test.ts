import JSZip from 'jszip';

import { streamZip } from './streamZip';

// Around the size of the blocks that jszip works in.
const CONTENTS = [1, 16_383, 16_384, 16_385, 100_000].map((size, fill) => Buffer.alloc(size, fill));

test('each entry is written out before the next is read, and timers run in between', async () => {
  const written = [];
  let timersRun = 0;
  const entries = CONTENTS.map((content, place) => ({
    name: `${place}.jpg`,
    async read() {
      expect(Buffer.concat(written).includes(CONTENTS[place - 1] ?? '')).toBe(true);
      expect(timersRun).toBe(place);
      setTimeout(() => timersRun++);
      return content;
    },
  }));
  await streamZip(entries, (piece) => written.push(piece));

  const { files } = await JSZip.loadAsync(Buffer.concat(written), { checkCRC32: true });
  expect(Object.keys(files)).toEqual(entries.map(({ name }) => name));
  for (const [place, file] of Object.values(files).entries()) {
    expect(CONTENTS[place].equals(await file.async('nodebuffer'))).toBe(true);
  }
});

import { seededRandom } from '../../../bench/support/random';
import { measureAlignment } from '.';

// These pictures are drawn forwards, spot by spot and in pixels, and share no geometry with the
// code under test or its scene helpers, so a sign that is wrong in both of those still fails here.
function spots(width, height, place = (x, y) => [x, y], size = 1) {
  const random = seededRandom(7);
  const longEdge = Math.max(width, height);
  const grey = new Float32Array(width * height).fill(128);
  for (let spot = 0; spot < 500; spot++) {
    const [x, y] = place((random() - 0.5) * 1.5 * longEdge, (random() - 0.5) * 1.5 * longEdge);
    const [column, row] = [x + (width - 1) / 2, y + (height - 1) / 2];
    const radius = (0.015 + 0.035 * random()) * longEdge * size;
    const tone = 120 * (random() - 0.5);
    const [left, right] = [
      Math.max(0, Math.ceil(column - radius)),
      Math.min(width, column + radius),
    ];
    for (let v = Math.max(0, Math.ceil(row - radius)); v < Math.min(height, row + radius); v++) {
      for (let u = left; u < right; u++) {
        const depth = 1 - ((u - column) ** 2 + (v - row) ** 2) / radius ** 2;
        if (depth > 0) grey[v * width + u] += tone * depth;
      }
    }
  }
  return { width, height, data: new Uint8Array(new Uint8ClampedArray(grey)) };
}

function near({ scale = 1, rotation = 0, dx = 0, dy = 0 }) {
  const close = (value) => expect.closeTo(value, 2);
  return { scale: close(scale), rotation: close(rotation), dx: close(dx), dy: close(dy) };
}

const measure = (place, size = 1) => measureAlignment(spots(96, 128), spots(96, 128, place, size));

test('a picture lines up with itself', () => {
  expect(measure((x, y) => [x, y])).toEqual(near({}));
});

test('dx is positive to the right, as a share of the long edge', () => {
  expect(measure((x, y) => [x + 16, y])).toEqual(near({ dx: 0.125 }));
});

test('dy is positive downwards', () => {
  expect(measure((x, y) => [x, y + 8])).toEqual(near({ dy: 0.0625 }));
});

test('scale is above 1 when the subject looks larger, and grows from the centre', () => {
  expect(measure((x, y) => [1.1 * x, 1.1 * y], 1.1)).toEqual(near({ scale: 1.1 }));
});

test('rotation is in radians, and positive when the right side dips', () => {
  expect(measure((x, y) => [0.995 * x - 0.1 * y, 0.995 * y + 0.1 * x])).toEqual(
    near({ rotation: 0.1 }),
  );
});

test.each([
  [96, 128],
  [128, 96],
  [128, 128],
  [48, 64],
  [75, 101],
  [97, 129],
  [333, 187],
  [72, 160],
  [1536, 2048],
])('the shift is applied after scale and rotation, at %i×%i', (width, height) => {
  const longEdge = Math.max(width, height);
  const place = (x, y) => [
    1.08 * x + 0.09 * y + 0.08 * longEdge,
    1.08 * y - 0.09 * x - 0.07 * longEdge,
  ];
  const found = measureAlignment(spots(width, height), spots(width, height, place, 1.0837));
  expect(found).toEqual(near({ scale: 1.0837, rotation: -0.0831, dx: 0.08, dy: -0.07 }));
});

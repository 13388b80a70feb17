import type { Grid } from './grid';
import type { GreyImage } from './types';

/** Whole numbers, because an interpreter handles them much faster than fractions. */
export type Plane = Grid & { data: Int32Array };

function shrinkRowsAndTranspose(
  source: ArrayLike<number>,
  width: number,
  height: number,
  factor: number,
  shrunkWidth: number,
) {
  const result = new Int32Array(shrunkWidth * height);
  for (let x = 0; x < shrunkWidth; x++) {
    const from = x * factor;
    const to = Math.min(width, from + factor);
    const first = Math.floor(from);
    const last = Math.ceil(to) - 1;
    for (let y = 0, row = 0; y < height; y++, row += width) {
      let sum = 0;
      for (let i = row + first, end = row + last; i <= end; i++) sum += source[i]!;
      const overhang =
        source[row + first]! * (from - first) + source[row + last]! * (last + 1 - to);
      result[x * height + y] = (sum - overhang) / factor + 0.5;
    }
  }
  return result;
}

/** Averages by area down to `longEdge`. A smaller image keeps its size. */
export function toPlane(image: GreyImage, longEdge: number): Plane {
  const imageEdge = Math.max(image.width, image.height);
  const factor = Math.max(1, imageEdge / longEdge);
  const width = Math.floor(image.width / factor + 1e-6);
  const height = Math.floor(image.height / factor + 1e-6);
  const grid = {
    width,
    height,
    centreX: image.width / factor / 2 - 0.5,
    centreY: image.height / factor / 2 - 0.5,
    unit: imageEdge / factor,
  };
  if (factor === 1) return { ...grid, data: new Int32Array(image.data) };
  const columns = shrinkRowsAndTranspose(image.data, image.width, image.height, factor, width);
  return { ...grid, data: shrinkRowsAndTranspose(columns, image.height, width, factor, height) };
}

export function halve(plane: Plane): Plane {
  const { data: source, width: stride } = plane;
  const width = plane.width >> 1;
  const height = plane.height >> 1;
  const data = new Int32Array(width * height);
  for (let y = 0, out = 0; y < height; y++) {
    for (let x = 0, i = 2 * y * stride; x < width; x++, i += 2) {
      data[out++] =
        (source[i]! + source[i + 1]! + source[i + stride]! + source[i + stride + 1]!) >> 2;
    }
  }
  return {
    width,
    height,
    centreX: (plane.centreX - 0.5) / 2,
    centreY: (plane.centreY - 0.5) / 2,
    unit: plane.unit / 2,
    data,
  };
}

/** A 1-2-1 blur in both directions. The result can keep up to 4 more bits than the source. */
export function soften(source: Int32Array, width: number, extraBits = 0): Int32Array {
  const dropped = 4 - extraBits;
  const result = new Int32Array(source.length);
  for (let first = 0; first < source.length; first += width) {
    const end = first + width;
    const up = first === 0 ? 0 : width;
    const down = end === source.length ? 0 : width;
    let here = source[first - up]! + 2 * source[first]! + source[first + down]!;
    let left = here;
    for (let i = first + 1; i < end; i++) {
      const right = source[i - up]! + 2 * source[i]! + source[i + down]!;
      result[i - 1] = (left + 2 * here + right) >> dropped;
      left = here;
      here = right;
    }
    result[end - 1] = (left + 3 * here) >> dropped;
  }
  return result;
}

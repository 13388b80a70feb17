import type { Alignment, GreyImage } from './types';

/** Where a grid's pixels lie in the picture: `unit` is the long edge, in those pixels. */
export type Grid = {
  width: number;
  height: number;
  centreX: number;
  centreY: number;
  unit: number;
};
export type Plane = Grid & { data: Float32Array };

/** Pixel (x, y) of the reference lies at (a x - b y + tx, b x + a y + ty) in the candidate. */
export function pixelTransform({ scale, rotation, dx, dy }: Alignment, grid: Grid) {
  const { centreX, centreY, unit } = grid;
  const a = scale * Math.cos(rotation);
  const b = scale * Math.sin(rotation);
  return {
    a,
    b,
    tx: centreX + dx * unit - a * centreX + b * centreY,
    ty: centreY + dy * unit - b * centreX - a * centreY,
  };
}

function shrinkRowsAndTranspose(
  source: ArrayLike<number>,
  width: number,
  height: number,
  factor: number,
  shrunkWidth: number,
) {
  const result = new Float32Array(shrunkWidth * height);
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
      result[x * height + y] = (sum - overhang) / factor;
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
  if (factor === 1) return { ...grid, data: new Float32Array(image.data) };
  const columns = shrinkRowsAndTranspose(image.data, image.width, image.height, factor, width);
  return { ...grid, data: shrinkRowsAndTranspose(columns, image.height, width, factor, height) };
}

export function halve(plane: Plane): Plane {
  const { data: source, width: stride } = plane;
  const width = plane.width >> 1;
  const height = plane.height >> 1;
  const data = new Float32Array(width * height);
  for (let y = 0, out = 0; y < height; y++) {
    for (let x = 0, i = 2 * y * stride; x < width; x++, i += 2) {
      data[out++] =
        (source[i]! + source[i + 1]! + source[i + stride]! + source[i + stride + 1]!) / 4;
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

function blurRowsAndTranspose(source: Float32Array, width: number, height: number, radius: number) {
  const result = new Float32Array(source.length);
  const span = 2 * radius + 1;
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = source[first]! * (radius + 1);
    for (let i = 0; i < radius; i++) sum += source[Math.min(last, first + i)]!;
    for (
      let ahead = first + radius, behind = ahead - span, out = y, end = last + radius;
      ahead <= end;
      ahead++, behind++, out += height
    ) {
      sum += source[ahead > last ? last : ahead]! - source[behind < first ? first : behind]!;
      result[out] = sum / span;
    }
  }
  return result;
}

export function boxBlur(data: Float32Array, { width, height }: Grid, radius: number): Float32Array {
  return blurRowsAndTranspose(
    blurRowsAndTranspose(data, width, height, radius),
    height,
    width,
    radius,
  );
}

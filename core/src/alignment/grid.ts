import type { Alignment } from './types';

/** Where a grid's pixels lie in the picture: `unit` is the long edge, in those pixels. */
export type Grid = {
  width: number;
  height: number;
  centreX: number;
  centreY: number;
  unit: number;
};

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

/** Bilinear interpolation. The caller keeps (x, y) off the last row and column. */
export function sample(data: Float32Array, width: number, x: number, y: number): number {
  const column = x | 0;
  const row = y | 0;
  const across = x - column;
  const i = row * width + column;
  const topLeft = data[i]!;
  const bottomLeft = data[i + width]!;
  const top = topLeft + (data[i + 1]! - topLeft) * across;
  const bottom = bottomLeft + (data[i + width + 1]! - bottomLeft) * across;
  return top + (bottom - top) * (y - row);
}

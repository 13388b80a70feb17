import type { Grid } from './grid';

/** One number for each cell of the reference. */
export type CellMap = Float32Array;

/** A Gaussian about the centre. `spread` is a share of the long edge. */
export function bell({ width, height, centreX, centreY, unit }: Grid, spread: number): CellMap {
  const fade = (distance: number) => Math.exp(-((distance / unit / spread) ** 2) / 2);
  const columns = Array.from({ length: width }, (_, x) => fade(x - centreX));
  const map = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = fade(y - centreY);
    for (let x = 0; x < width; x++) map[y * width + x] = row * columns[x]!;
  }
  return map;
}

export function times(first: CellMap, second: CellMap): CellMap {
  const product = first.slice();
  for (let cell = product.length - 1; cell >= 0; cell--) product[cell]! *= second[cell]!;
  return product;
}

export function weigh(values: CellMap, weights: CellMap): { sum: number; mean: number } {
  let sum = 0;
  let total = 0;
  for (let cell = values.length - 1; cell >= 0; cell--) {
    const weight = weights[cell]!;
    sum += values[cell]! * weight;
    total += weight;
  }
  return { sum, mean: total > 0 ? sum / total : 0 };
}

export const weightedMean = (values: CellMap, weights: CellMap) => weigh(values, weights).mean;

/** The largest sum over any square of cells with this side, from a summed-area table. */
export function heaviestSquare(map: CellMap, { width, height }: Grid, side: number): number {
  const stride = width + 1;
  const above = side * stride;
  const sums = new Float32Array(stride * (height + 1));
  let heaviest = 0;
  for (let y = 1, cell = 0; y <= height; y++) {
    let rowSum = 0;
    for (let x = 1, i = y * stride + 1; x <= width; x++, i++) {
      rowSum += map[cell++]!;
      sums[i] = sums[i - stride]! + rowSum;
      if (x < side || y < side) continue;
      const square = sums[i]! - sums[i - side]! - sums[i - above]! + sums[i - above - side]!;
      if (square > heaviest) heaviest = square;
    }
  }
  return heaviest;
}

import { weightedMean, type CellMap } from './cellMap';
import type { Level } from './pyramid';

/** The most pixels looked at for one fit, by the level's `cellShift`. It bounds the time. */
const PIXEL_BUDGETS = [220, 500, 1900];
const LIGHTEST_CELL = 0.15;
const GENTLEST_SLOPE = 0.1;

/** A pixel of the reference, with how fast its value changes under each of the four motions. */
export type Edge = {
  x: number;
  y: number;
  value: number;
  weight: number;
  grow: number;
  turn: number;
  right: number;
  down: number;
};

/** The pixels worth fitting: steep ones, in cells that carry weight. */
export function pickEdges(level: Level, weights: CellMap): Edge[] {
  const { width, height, reference, centreX, centreY, cells, cellShift } = level;
  const typicalWeight = weightedMean(weights, weights);
  const lightest = LIGHTEST_CELL * typicalWeight;
  const heavyCells: number[] = [];
  for (let cell = weights.length - 1; cell >= 0; cell--)
    if (weights[cell]! > lightest) heavyCells.push(cell);

  const cellSize = 1 << cellShift;
  const cellArea = cellSize * cellSize;
  const stride = Math.max(1, (heavyCells.length * cellArea) / PIXEL_BUDGETS[cellShift]!);
  const edges: Edge[] = [];
  let pixel = 0;
  for (let n = 0; n < heavyCells.length; n++, pixel -= cellArea) {
    const cell = heavyCells[n]!;
    const weight = weights[cell]! / typicalWeight;
    const gentlest = GENTLEST_SLOPE / weight;
    const left = (cell % cells.width) << cellShift;
    const top = (cell / cells.width) << cellShift;
    for (; pixel < cellArea; pixel += stride) {
      const x = left + (pixel & (cellSize - 1));
      const y = top + (pixel >> cellShift);
      if (x < 2 || y < 2 || x > width - 3 || y > height - 3) continue;
      const i = y * width + x;
      const right = reference[i + 1]! - reference[i - 1]!;
      const down = reference[i + width]! - reference[i - width]!;
      if (right * right + down * down < gentlest) continue;
      const fromX = x - centreX;
      const fromY = y - centreY;
      const grow = right * fromX + down * fromY;
      const turn = down * fromX - right * fromY;
      edges.push({ x, y, value: reference[i]!, weight, grow, turn, right, down });
    }
  }
  return edges;
}

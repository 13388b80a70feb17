import type { CellMap } from './cellMap';
import { pixelsApart } from './motion';
import { pixelTransform } from './grid';
import type { Level } from './pyramid';
import type { Alignment } from './types';

// Trying every shift is affordable without a JIT because a row of the central window is one word,
// with a bit for the sign of each pixel's detail.
const WINDOW_WIDTH = 32;
const WINDOW_HEIGHT = 32;
const ROW_STRIDE = 2;
const CLEAR_DETAIL = 0.25;
const DISTINCT_PIXELS = 1.5;
/** Repeats are sought from half this shift up to it, where any finer pattern has one too. */
const REPEAT_SHIFT = 0.19;

export type SearchPlan = {
  /** The furthest shift tried, as a share of the long edge. */
  shift: number;
  /** Besides the picture as it is, it is tried scaled and turned this much, each way. */
  scale: number;
  rotation: number;
  /** How many of the best matches to return. */
  keep: number;
};

type SignRow = { y: number; bright: number; clear: number };
type Template = { rows: SignRow[]; clearCount: number };

const windowLeft = ({ width }: Level) => (width - WINDOW_WIDTH) >> 1;

/** The reference's window as it would look scaled and turned, without cells of zero weight. */
function templateOf(level: Level, scale: number, rotation: number, region: CellMap): Template {
  const { width, height, reference, cells, cellShift } = level;
  const { a, b, tx, ty } = pixelTransform(
    { scale: 1 / scale, rotation: -rotation, dx: 0, dy: 0 },
    level,
  );
  const cellsAcross = cells.width;
  const right = cellsAcross << cellShift;
  const bottom = cells.height << cellShift;
  const left = windowLeft(level);
  const top = Math.max(2, (height - WINDOW_HEIGHT) >> 1);
  const rows: SignRow[] = [];
  let clearCount = 0;
  for (let y = top; y < height - top; y += ROW_STRIDE) {
    const firstU = a * left - b * y + tx + 0.5;
    const firstV = b * left + a * y + ty + 0.5;
    let bright = 0;
    let clear = 0;
    for (let bit = 0; bit < WINDOW_WIDTH; bit++) {
      const u = (firstU + a * bit) | 0;
      const v = (firstV + b * bit) | 0;
      if (u < 0 || v < 0 || u >= right || v >= bottom) continue;
      const value = reference[v * width + u]!;
      if (value < CLEAR_DETAIL && value > -CLEAR_DETAIL) continue;
      if (!region[(v >> cellShift) * cellsAcross + (u >> cellShift)]) continue;
      if (value > 0) bright |= 1 << bit;
      clear |= 1 << bit;
      clearCount++;
    }
    if (clear) rows.push({ y, bright, clear });
  }
  return { rows, clearCount };
}

/** The picture's window at each sideways shift, row by row, with `reach` rows of margin. */
function windowsOf(picture: Float32Array, level: Level, reach: number): Int32Array {
  const { width, height } = level;
  const shifts = 2 * reach + 1;
  const firstX = windowLeft(level) - reach;
  // Beyond the picture signs alternate, so that they favour no match.
  const windows = new Int32Array((height + 2 * reach) * shifts).fill(0x55555555);
  for (let y = 0; y < height; y++) {
    let word = 0;
    for (let shift = 1 - WINDOW_WIDTH, x = firstX; shift < shifts; shift++, x++) {
      const isBright = x > 0 && x < width - 1 ? picture[y * width + x]! > 0 : x & 1;
      word = (word >>> 1) | (isBright ? 1 << 31 : 0);
      if (shift >= 0) windows[(y + reach) * shifts + shift] = word;
    }
  }
  return windows;
}

/** How many of the template's signs differ at each shift, in a square of side `2 * reach + 1`. */
function countMisses({ rows }: Template, windows: Int32Array, reach: number): Int32Array {
  const shifts = 2 * reach + 1;
  const count = shifts * shifts;
  const misses = new Int32Array(count);
  for (const { y, bright, clear } of rows) {
    const below = windows.subarray(y * shifts);
    for (let n = 0; n < count; n++) {
      let bits = (below[n]! ^ bright) & clear;
      bits -= (bits >> 1) & 0x55555555;
      bits = (bits & 0x33333333) + ((bits >> 2) & 0x33333333);
      misses[n]! += ((bits + (bits >> 4)) & 0x0f0f0f0f) % 255;
    }
  }
  return misses;
}

const shiftAt = (index: number, reach: number) => ({
  x: (index % (2 * reach + 1)) - reach,
  y: Math.floor(index / (2 * reach + 1)) - reach,
});

const posesOf = ({ scale, rotation }: SearchPlan) => [
  { scale: 1, rotation: 0 },
  { scale, rotation },
  { scale, rotation: -rotation },
  { scale: 1 / scale, rotation },
  { scale: 1 / scale, rotation: -rotation },
];

/** Rough alignments of `region`, the likeliest first. */
export function search(level: Level, plan: SearchPlan, region: CellMap): Alignment[] {
  const reach = Math.round(plan.shift * level.unit);
  const windows = windowsOf(level.candidate, level, reach);
  const matches = posesOf(plan).map(({ scale, rotation }) => {
    const template = templateOf(level, scale, rotation, region);
    const misses = countMisses(template, windows, reach);
    const fewest = Math.min(...misses);
    const { x, y } = shiftAt(misses.indexOf(fewest), reach);
    return {
      alignment: { scale, rotation, dx: x / level.unit, dy: y / level.unit },
      score: (template.clearCount - 2 * fewest) / Math.sqrt(template.clearCount + 1),
    };
  });

  const distinct: Alignment[] = [];
  for (const { alignment } of matches.sort((first, second) => second.score - first.score)) {
    if (distinct.every((other) => pixelsApart(alignment, other, level) > DISTINCT_PIXELS))
      distinct.push(alignment);
  }
  return distinct.slice(0, plan.keep);
}

/** Up to 1, how well the reference matches a shifted copy of itself, as tiles and stripes do. */
export function repetition(level: Level, region: CellMap): number {
  const reach = Math.round(REPEAT_SHIFT * level.unit);
  const template = templateOf(level, 1, 0, region);
  const misses = countMisses(template, windowsOf(level.reference, level, reach), reach);
  let fewest = template.clearCount / 2;
  for (let n = misses.length - 1; n >= 0; n--) {
    if (misses[n]! >= fewest) continue;
    const { x, y } = shiftAt(n, reach);
    if (Math.hypot(x, y) > reach / 2) fewest = misses[n]!;
  }
  return (template.clearCount - 2 * fewest) / (template.clearCount + 1);
}

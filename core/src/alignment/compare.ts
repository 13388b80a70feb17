import { heaviestSquare, weigh, weightedMean, type CellMap } from './cellMap';
import { pixelTransform, sample, type Grid } from './grid';
import { soften } from './plane';
import type { Level } from './pyramid';
import type { Alignment } from './types';

/** Below the first energy a cell holds only noise; from the second, its detail counts in full. */
const BLANK_ENERGY = 0.12;
const FULL_ENERGY = 0.4;
/** The misfit, as a share of what unrelated detail gives, from which a cell doesn't match at all. */
const MISMATCH = 0.5;
/** Keeps a few perfect cells from taking all of the weight. */
const LEAST_MISFIT = 0.02;
/** The side of a treated patch, as a share of the long edge. */
const PATCH_SIDE = 0.25;
/** As a share of all detail, since in a bare picture one patch can hold the whole of it. */
const MOST_FORGIVEN = 0.3;
const FIXED_POINT = 4096;

/** How well the pictures agree around each cell, under one alignment. */
export type Comparison = {
  alignment: Alignment;
  /** The mean squared difference in detail. */
  misfit: CellMap;
  /** From 0 to 1, how much there is to compare. Zero where the pictures don't overlap. */
  detailed: CellMap;
  /** The part of `detailed` that matches. */
  matched: CellMap;
  /** The weight that the cell deserves in the next fit. */
  trust: CellMap;
};

function sumCells(level: Level, alignment: Alignment) {
  const { width, height, reference, candidate, cells, cellShift } = level;
  const { a, b, tx, ty } = pixelTransform(alignment, level);
  const misfit = new Int32Array(cells.width * cells.height);
  const energy = new Int32Array(misfit.length);
  const right = width - 2;
  const bottom = height - 2;
  const lastX = Math.min(right, (cells.width << cellShift) - 1);
  const lastY = Math.min(bottom, (cells.height << cellShift) - 1);
  // Neighbouring pixels are much alike, so a checkerboard of them is enough.
  const stride = cellShift > 0 ? 2 : 1;
  for (let y = 1; y <= lastY; y++) {
    const cellRow = (y >> cellShift) * cells.width;
    const row = y * width;
    const rowU = tx - b * y;
    const rowV = ty + a * y;
    for (let x = 1 + (y % stride); x <= lastX; x += stride) {
      const u = rowU + a * x;
      const v = rowV + b * x;
      if (u < 1 || v < 1 || u > right || v > bottom) continue;
      const seen = sample(candidate, width, u, v);
      const expected = reference[row + x]!;
      const difference = seen - expected;
      const cell = cellRow + (x >> cellShift);
      misfit[cell]! += difference * difference * FIXED_POINT;
      energy[cell]! += (seen * seen + expected * expected) * FIXED_POINT;
    }
  }
  return { misfit, energy, samples: 4 ** cellShift / stride };
}

export function compare(level: Level, alignment: Alignment): Comparison {
  const { samples, ...sums } = sumCells(level, alignment);
  const misfitSums = soften(sums.misfit, level.cells.width);
  const energySums = soften(sums.energy, level.cells.width);
  const gain = samples * FIXED_POINT;
  const misfit = new Float32Array(misfitSums.length);
  const detailed = new Float32Array(misfit.length);
  const matched = new Float32Array(misfit.length);
  const trust = new Float32Array(misfit.length);
  for (let cell = misfit.length - 1; cell >= 0; cell--) {
    const cellMisfit = (misfit[cell] = misfitSums[cell]! / gain);
    const cellEnergy = energySums[cell]! / gain;
    if (cellEnergy <= BLANK_ENERGY || sums.energy[cell] === 0) continue;
    const detail =
      cellEnergy < FULL_ENERGY ? (cellEnergy - BLANK_ENERGY) / (FULL_ENERGY - BLANK_ENERGY) : 1;
    const match = 1 - cellMisfit / cellEnergy / MISMATCH;
    detailed[cell] = detail;
    if (match <= 0) continue;
    matched[cell] = detail * match;
    trust[cell] = match / (cellMisfit + LEAST_MISFIT);
  }
  return { alignment, misfit, detailed, matched, trust };
}

/** The share of the area in focus that holds matching detail. */
export const support = ({ matched }: Comparison, focus: CellMap) => weightedMean(matched, focus);

/** The share of the detail in focus that matches, however much of the area is blank. */
export const agreement = (comparison: Comparison, focus: CellMap) =>
  support(comparison, focus) / (weightedMean(comparison.detailed, focus) || 1);

/** Agreement with the worst patch forgiven. A treatment differs in one place, a stranger all over. */
export function agreementBarOnePatch(
  { matched, detailed }: Comparison,
  focus: CellMap,
  cells: Grid,
): number {
  const missed = focus.map((weight, cell) => weight * (detailed[cell]! - matched[cell]!));
  const patch = heaviestSquare(missed, cells, Math.round(PATCH_SIDE * cells.unit));
  const allDetail = weigh(detailed, focus).sum;
  const forgiven = Math.min(patch, MOST_FORGIVEN * allDetail);
  return weigh(matched, focus).sum / (allDetail - forgiven || 1);
}

/** The weights, with zero wherever `rival` fits better than `comparison`. */
export function whereBetter(comparison: Comparison, rival: Comparison, weights: CellMap): CellMap {
  return weights.map((weight, cell) =>
    comparison.misfit[cell]! < rival.misfit[cell]! ? weight : 0,
  );
}

/** Support from only those cells that `rival` fits less well. */
export const ownSupport = (comparison: Comparison, rival: Comparison, focus: CellMap) =>
  weightedMean(whereBetter(comparison, rival, comparison.matched), focus);

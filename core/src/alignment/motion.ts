import type { Edge } from './edges';
import { pixelTransform, type Grid } from './grid';
import type { Alignment } from './types';

export const UNMOVED: Alignment = { scale: 1, rotation: 0, dx: 0, dy: 0 };

/** A small change of alignment: a share of the size, radians, and pixels of the reference. */
export type Motion = [grow: number, turn: number, right: number, down: number];

export function applyMotion(
  alignment: Alignment,
  [grow, turn, right, down]: Motion,
  grid: Grid,
): Alignment {
  const { a, b } = pixelTransform(alignment, grid);
  return {
    scale: alignment.scale * Math.hypot(1 + grow, turn),
    rotation: alignment.rotation + Math.atan2(turn, 1 + grow),
    dx: alignment.dx + (a * right - b * down) / grid.unit,
    dy: alignment.dy + (b * right + a * down) / grid.unit,
  };
}

/** How far a subject's typical point lies from the centre, in pixels. */
const leverOf = (grid: Grid) => grid.unit / 4;

/** How far the motion carries such a point. */
export const pixelsMoved = ([grow, turn, right, down]: Motion, grid: Grid) =>
  Math.hypot(grow * leverOf(grid), turn * leverOf(grid), right, down);

export function pixelsApart(first: Alignment, second: Alignment, grid: Grid): number {
  const right = (first.dx - second.dx) * grid.unit;
  const down = (first.dy - second.dy) * grid.unit;
  return pixelsMoved(
    [first.scale - second.scale, first.rotation - second.rotation, right, down],
    grid,
  );
}

export const scaleMotion = (motion: Motion, factor: number) =>
  motion.map((part) => part * factor) as Motion;

/** The left side of the weighted least-squares equations for a motion. */
export function normalMatrix(edges: Edge[]): Motion[] {
  let [gg, gt, gr, gd, tt, tr, td, rr, rd, dd] = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let n = edges.length - 1; n >= 0; n--) {
    const { weight, grow, turn, right, down } = edges[n]!;
    const weightedGrow = weight * grow;
    const weightedTurn = weight * turn;
    gg += weightedGrow * grow;
    gt += weightedGrow * turn;
    gr += weightedGrow * right;
    gd += weightedGrow * down;
    tt += weightedTurn * turn;
    tr += weightedTurn * right;
    td += weightedTurn * down;
    rr += weight * right * right;
    rd += weight * right * down;
    dd += weight * down * down;
  }
  return [
    [gg, gt, gr, gd],
    [gt, tt, tr, td],
    [gr, tr, rr, rd],
    [gd, td, rd, dd],
  ];
}

/** Gauss-Jordan elimination. Null if the edges leave some motion free. */
export function solve(normal: Motion[], target: Motion): Motion | null {
  const rows = normal.map((row, r) => row.concat(target[r]!));
  for (let p = 0; p < 4; p++) {
    const pivot = rows[p]!;
    if (!(pivot[p]! > 1e-6)) return null;
    for (let r = 0; r < 4; r++) {
      if (r === p) continue;
      const row = rows[r]!;
      const factor = row[p]! / pivot[p]!;
      for (let c = p; c < 5; c++) row[c]! -= factor * pivot[c]!;
    }
  }
  return rows.map((row, r) => row[4]! / row[r]!) as Motion;
}

/** The one-pixel motion that the edges resist least, by inverse iteration. */
export function loosestMotion(normal: Motion[], grid: Grid): Motion | null {
  const lever = leverOf(grid);
  let motion: Motion = [0.4 / lever, 0.7 / lever, 0.3, 0.5];
  for (let round = 0; round < 6; round++) {
    const [grow, turn, right, down] = motion;
    const next = solve(normal, [grow * lever ** 2, turn * lever ** 2, right, down]);
    if (!next) return null;
    motion = scaleMotion(next, 1 / pixelsMoved(next, grid));
  }
  return motion;
}

import type { Alignment } from '../types';
import { within, type Random } from './scenes';

export type Size = { width: number; height: number };
export type WarpRange = { shift: number; degrees: number; zoom: number };

export const USUAL_RANGE: WarpRange = { shift: 0.08, degrees: 6, zoom: 0.1 };
export const WIDE_RANGE: WarpRange = { shift: 0.18, degrees: 12, zoom: 0.2 };

const SAVED_LONG_EDGE = 2048;

export const randomWarp = (random: Random, range = USUAL_RANGE): Alignment => ({
  scale: 1 + within(random, range.zoom),
  rotation: (within(random, range.degrees) * Math.PI) / 180,
  dx: within(random, range.shift),
  dy: within(random, range.shift),
});

/** The same scene or figure, carried to where `warp` says it lies. */
export function moved<Grey>(
  subject: (x: number, y: number, lightSide: number) => Grey,
  warp: Alignment,
): typeof subject {
  const cos = Math.cos(warp.rotation) / warp.scale;
  const sin = Math.sin(warp.rotation) / warp.scale;
  return (x, y, lightSide) => {
    const u = x - warp.dx;
    const v = y - warp.dy;
    return subject(cos * u + sin * v, cos * v - sin * u, lightSide);
  };
}

/** The mean distance between where two alignments put the four corners, in pixels at 2,048. */
export function cornerError(found: Alignment, truth: Alignment, { width, height }: Size): number {
  const a = found.scale * Math.cos(found.rotation) - truth.scale * Math.cos(truth.rotation);
  const b = found.scale * Math.sin(found.rotation) - truth.scale * Math.sin(truth.rotation);
  const right = width / Math.max(width, height) / 2;
  const bottom = height / Math.max(width, height) / 2;
  let total = 0;
  for (const x of [-right, right]) {
    for (const y of [-bottom, bottom]) {
      total += Math.hypot(a * x - b * y + found.dx - truth.dx, b * x + a * y + found.dy - truth.dy);
    }
  }
  return (total / 4) * SAVED_LONG_EDGE;
}

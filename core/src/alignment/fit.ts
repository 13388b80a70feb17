import type { CellMap } from './cellMap';
import { compare, type Comparison } from './compare';
import { pickEdges, type Edge } from './edges';
import {
  applyMotion,
  loosestMotion,
  normalMatrix,
  pixelsMoved,
  scaleMotion,
  solve,
  type Motion,
} from './motion';
import { pixelTransform, sample } from './grid';
import type { Level } from './pyramid';
import type { Alignment } from './types';

/** A step this short ends a fit, by the level's `cellShift`. */
const SETTLED_PIXELS = [0.12, 0.08, 0.04];
const MOST_STEPS = 6;
/** Slopes span two pixels, which accounts for 2; the rest makes up for noise shortening a step. */
const STEP_GAIN = 2.3;
/** The squared residual at which an edge's pull is halved. */
const OUTLIER = 0.2;
const NUDGE_PIXELS = 3;
const NEGLIGIBLE_MISFIT = 0.005;

export type Fit = Comparison & { edges: Edge[]; normal: Motion[] };

/** The right side of the least-squares equations, and the mean squared residual. */
function strainOn(
  edges: Edge[],
  level: Level,
  alignment: Alignment,
): { pull: Motion; misfit: number } {
  const { width, height, candidate } = level;
  const { a, b, tx, ty } = pixelTransform(alignment, level);
  const lastX = width - 2;
  const lastY = height - 2;
  let [grow, turn, right, down, misfit, count] = [0, 0, 0, 0, 0, 0];
  for (let n = edges.length - 1; n >= 0; n--) {
    const edge = edges[n]!;
    const { x, y } = edge;
    const u = a * x - b * y + tx;
    const v = b * x + a * y + ty;
    if (u < 1 || v < 1 || u > lastX || v > lastY) continue;
    const residual = edge.value - sample(candidate, width, u, v);
    const force = (residual * edge.weight) / (1 + (residual * residual) / OUTLIER);
    grow += force * edge.grow;
    turn += force * edge.turn;
    right += force * edge.right;
    down += force * edge.down;
    misfit += force * residual;
    count++;
  }
  return { pull: [grow, turn, right, down], misfit: misfit / (count || 1) };
}

/** Improves an alignment by robust Gauss-Newton steps, on the cells that `weights` favours. */
export function fit(level: Level, start: Alignment, weights: CellMap): Fit {
  const edges = pickEdges(level, weights);
  const normal = normalMatrix(edges);
  let alignment = start;
  for (let step = 0; step < MOST_STEPS; step++) {
    const motion = solve(normal, scaleMotion(strainOn(edges, level, alignment).pull, STEP_GAIN));
    if (!motion) break;
    alignment = applyMotion(alignment, motion, level);
    if (pixelsMoved(motion, level) < SETTLED_PIXELS[level.cellShift]!) break;
  }
  return { ...compare(level, alignment), edges, normal };
}

/**
 * How many times worse the fit gets when nudged the way it is loosest. Near 1 for a straight edge
 * or a disc, which match as well after a slide or a turn.
 */
export function firmness(level: Level, { alignment, edges, normal }: Fit): number {
  const loosest = loosestMotion(normal, level);
  if (!loosest) return 0;
  const nudged = applyMotion(alignment, scaleMotion(loosest, NUDGE_PIXELS), level);
  return (
    strainOn(edges, level, nudged).misfit /
    (strainOn(edges, level, alignment).misfit + NEGLIGIBLE_MISFIT)
  );
}

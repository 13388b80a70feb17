import { buildPyramid } from './pyramid';
import { refine } from './refine';
import type { Alignment, GreyImage } from './types';

const SHORTEST_EDGE = 32;
const LEAST_AGREEMENT = 0.7;
const START_SHIFTS = [0, -0.07, 0.07];

function areComparable(reference: GreyImage, candidate: GreyImage): boolean {
  const { width, height } = reference;
  return (
    [width, height].every((edge) => Number.isInteger(edge) && edge >= SHORTEST_EDGE) &&
    candidate.width === width &&
    candidate.height === height &&
    [reference, candidate].every(({ data }) => data.length === width * height)
  );
}

/** How the subject of `reference` has moved in `candidate`. Null means "can't tell". */
export function measureAlignment(reference: GreyImage, candidate: GreyImage): Alignment | null {
  if (!areComparable(reference, candidate)) return null;
  const { fine, middle, coarse } = buildPyramid(reference, candidate);
  const rough = START_SHIFTS.flatMap((dx) =>
    START_SHIFTS.map((dy) => refine(coarse, { scale: 1, rotation: 0, dx, dy }, 0.2, 8)),
  ).reduce((best, fit) => (fit.agreement > best.agreement ? fit : best));
  const closer = refine(middle, rough.alignment, 0.2, 6);
  const { alignment, agreement } = refine(fine, closer.alignment, 0.25, 3);
  return agreement >= LEAST_AGREEMENT ? alignment : null;
}

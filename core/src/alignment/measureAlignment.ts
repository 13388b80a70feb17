import { focusOn } from './focus';
import { ALIGNMENT_LONG_EDGE, buildPyramid } from './pyramid';
import { findLayers, polishLayers } from './subject';
import type { Alignment, GreyImage } from './types';
import { isConvincing } from './verdict';

/** The shortest edge, after any reduction, that leaves the coarsest level something to fit. */
const SHORTEST_EDGE = 32;

function areComparable(reference: GreyImage, candidate: GreyImage): boolean {
  const { width, height } = reference;
  const reduction = Math.max(1, Math.max(width, height) / ALIGNMENT_LONG_EDGE);
  return (
    [width, height].every((edge) => Number.isInteger(edge) && edge / reduction >= SHORTEST_EDGE) &&
    candidate.width === width &&
    candidate.height === height &&
    [reference, candidate].every(({ data }) => data.length === width * height)
  );
}

/** How the subject of `reference` has moved in `candidate`. Null means "can't tell". */
export function measureAlignment(reference: GreyImage, candidate: GreyImage): Alignment | null {
  if (!areComparable(reference, candidate)) return null;
  const pyramid = buildPyramid(reference, candidate);
  const focus = focusOn(pyramid.coarse);
  const layers = polishLayers(pyramid, findLayers(pyramid, focus), focus);
  return isConvincing(pyramid, layers, focus) ? layers.subject.alignment : null;
}

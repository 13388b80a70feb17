import { boxBlur, halve, toPlane, type Grid, type Plane } from './plane';
import type { GreyImage } from './types';

/** The long edge, in pixels, at which pictures are compared. Larger ones are reduced to it. */
export const ALIGNMENT_LONG_EDGE = 128;

/** Contrast, in grey levels, below which detail is taken for noise and not amplified. */
const NOISE_FLOOR = 1.5;

/** The detail of both pictures at one size. */
export type Level = Grid & { reference: Float32Array; candidate: Float32Array };
export type Pyramid = { fine: Level; middle: Level; coarse: Level };

/** Band-passes the picture and evens out its contrast, which leaves little of the lighting. */
function detailOf(plane: Plane): Float32Array {
  const detail = boxBlur(plane.data, plane, 1);
  const shading = boxBlur(detail, plane, 2);
  const strength = new Float32Array(detail.length);
  for (let i = 0; i < detail.length; i++) strength[i] = Math.abs((detail[i]! -= shading[i]!));
  const contrast = boxBlur(strength, plane, 3);
  for (let i = 0; i < detail.length; i++) detail[i]! /= contrast[i]! + NOISE_FLOOR;
  return detail;
}

function levelOf(reference: Plane, candidate: Plane): Level {
  const { data, ...grid } = reference;
  return { ...grid, reference: detailOf(reference), candidate: detailOf(candidate) };
}

export function buildPyramid(reference: GreyImage, candidate: GreyImage): Pyramid {
  const fine = [
    toPlane(reference, ALIGNMENT_LONG_EDGE),
    toPlane(candidate, ALIGNMENT_LONG_EDGE),
  ] as const;
  const middle = [halve(fine[0]), halve(fine[1])] as const;
  return {
    fine: levelOf(...fine),
    middle: levelOf(...middle),
    coarse: levelOf(halve(middle[0]), halve(middle[1])),
  };
}

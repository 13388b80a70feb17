import { detailOf, FRACTION_BITS } from './detail';
import type { Grid } from './grid';
import { noiseOf } from './noise';
import { halve, soften, toPlane, type Plane } from './plane';
import type { GreyImage } from './types';

/** The long edge, in pixels, at which pictures are compared. Larger ones are reduced to it. */
export const ALIGNMENT_LONG_EDGE = 128;

/** The detail of both pictures at one size. */
export type Level = Grid & {
  reference: Float32Array;
  candidate: Float32Array;
  /** The coarsest level's pixels, on which every level keeps its weights and scores. */
  cells: Grid;
  /** A cell is `1 << cellShift` of this level's pixels wide. */
  cellShift: number;
};
export type Pyramid = { fine: Level; middle: Level; coarse: Level };

/** The contrast that each level takes for noise, in standard deviations of the picture's noise. */
const NOISE_SHARE = { fine: 2, middle: 0.4, coarse: 0.2 };

const blur = (plane: Plane): Plane => ({ ...plane, data: soften(plane.data, plane.width) });

function prepare(image: GreyImage) {
  const sharp = toPlane(image, ALIGNMENT_LONG_EDGE);
  const softened = { ...sharp, data: soften(sharp.data, sharp.width, FRACTION_BITS) };
  return { softened, noise: noiseOf(sharp, softened) };
}

function detailLevels(fine: Plane, noise: number) {
  const middle = blur(halve(fine));
  const halfMiddle = halve(middle);
  const coarse = blur(halfMiddle);
  const layer = (plane: Plane, shading: Plane, noiseShare: number) => ({
    ...plane,
    data: detailOf(plane, shading, noise * noiseShare),
  });
  return {
    fine: layer(fine, middle, NOISE_SHARE.fine),
    // Sharper shading makes a narrower band, which keeps a room from bleeding into the person.
    middle: layer(middle, halfMiddle, NOISE_SHARE.middle),
    coarse: layer(coarse, halve(coarse), NOISE_SHARE.coarse),
  };
}

export function buildPyramid(referenceImage: GreyImage, candidateImage: GreyImage): Pyramid {
  const first = prepare(referenceImage);
  const second = prepare(candidateImage);
  // One figure for both, or faint texture would show in only the cleaner picture.
  const noise = Math.max(first.noise, second.noise);
  const reference = detailLevels(first.softened, noise);
  const candidate = detailLevels(second.softened, noise);
  const level = (size: keyof Pyramid, cellShift: number): Level => {
    const { data, ...grid } = reference[size];
    return {
      ...grid,
      reference: data,
      candidate: candidate[size].data,
      cells: reference.coarse,
      cellShift,
    };
  };
  return { fine: level('fine', 2), middle: level('middle', 1), coarse: level('coarse', 0) };
}

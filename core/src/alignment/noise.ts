import { FRACTION_BITS } from './detail';
import type { Plane } from './plane';

/** The median size of a 2×2 checker of Gaussian noise, in standard deviations. */
const CHECKER_MEDIAN = 1.35;
/** What softening leaves of noise in a checker two pixels wide, in its own finer units. */
const SOFTENED_GAIN = 0.625 * 2 ** FRACTION_BITS;
/** A prime, so that the samples don't fall into columns. */
const SAMPLES = 401;
/** The most noise, in grey levels, that JPEG can smooth out of neighbouring pixels. */
const HIDDEN_BY_JPEG = 2.5;
/** Anything rougher than this is the subject's own texture. */
const MOST_NOISE = 8;

/** The median of checkers whose corners are `gap` apart. They cancel most of a scene. */
function checkerSize({ data, width }: Plane, gap: number): number {
  const below = gap * width;
  const stride = (data.length - below - gap) / SAMPLES;
  const checkers = new Int32Array(SAMPLES);
  for (let n = 0; n < SAMPLES; n++) {
    const i = (n * stride) | 0;
    checkers[n] = Math.abs(data[i]! - data[i + gap]! - data[i + below]! + data[i + below + gap]!);
  }
  return checkers.sort()[SAMPLES >> 1]! / CHECKER_MEDIAN;
}

/**
 * The noise's standard deviation, in grey levels. Neighbouring pixels understate it after JPEG, and
 * wider checkers overstate it on a textured subject, so the first limits the second.
 */
export function noiseOf(sharp: Plane, softened: Plane): number {
  const wide = checkerSize(softened, 2) / SOFTENED_GAIN;
  return Math.min(wide, checkerSize(sharp, 1) + HIDDEN_BY_JPEG, MOST_NOISE);
}

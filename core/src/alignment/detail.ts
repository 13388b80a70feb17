import type { Plane } from './plane';

/** Softened pictures count in sixteenths of a grey level. */
export const FRACTION_BITS = 4;
/** Contrast, in grey levels, that is too faint to amplify even in a picture without noise. */
const FAINTEST_CONTRAST = 0.9;

const { max, min, sqrt } = Math;

/** The picture less its half-size `shading`, which is enlarged bilinearly on the way. */
function bandPass({ data, width, height }: Plane, shading: Plane): Int32Array {
  const { data: low, width: lowWidth } = shading;
  const band = new Int32Array(data.length);
  for (let y = 0; y < height; y++) {
    const near = min(shading.height - 1, y >> 1) * lowWidth;
    const far = max(0, min(shading.height - 1, (y >> 1) + (y & 1 ? 1 : -1))) * lowWidth;
    let here = 3 * low[near]! + low[far]!;
    let left = here;
    for (let x = 1, i = y * width; x <= lowWidth; x++, i += 2) {
      const right = x < lowWidth ? 3 * low[near + x]! + low[far + x]! : here;
      band[i] = data[i]! - ((3 * here + left) >> 4);
      band[i + 1] = data[i + 1]! - ((3 * here + right) >> 4);
      left = here;
      here = right;
    }
  }
  return band;
}

/**
 * A softened picture, band-passed and divided by its own local amplitude, so from -1 to 1. Lighting
 * drops out and faint skin counts as much as a hard-edged shelf, while noise stays near zero.
 */
export function detailOf(picture: Plane, shading: Plane, noise: number): Float32Array {
  const { width, height } = picture;
  const band = bandPass(picture, shading);
  const floor = ((FAINTEST_CONTRAST ** 2 + noise ** 2) * 4 ** FRACTION_BITS) | 0;
  const detail = new Float32Array(band.length);
  for (let y = 1; y < height - 1; y++) {
    let left = band[y * width]!;
    let here = band[y * width + 1]!;
    for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
      const right = band[i + 1]!;
      const slopeX = right - left;
      const slopeY = band[i + width]! - band[i - width]!;
      detail[i] = here / sqrt(here * here + ((slopeX * slopeX + slopeY * slopeY) >> 1) + floor);
      left = here;
      here = right;
    }
  }
  return detail;
}

import { LIMITS } from '../limits';

export type Size = { width: number; height: number };
export type Rect = Size & { originX: number; originY: number };
export type Orientation = 'portrait' | 'landscape';

/** Applied in this order: clockwise quarter turns, the crop, then a resize to exactly `size`. */
export type ImageEdit = { quarterTurns?: number; crop?: Rect; size: Size };

export const PHOTO_QUALITY = 0.85;
export const THUMBNAIL_LONG_EDGE = 400;

export const orientationOf = ({ width, height }: Size): Orientation =>
  width > height ? 'landscape' : 'portrait';

export const turnedSize = ({ width, height }: Size, quarterTurns: number): Size =>
  quarterTurns % 2 ? { width: height, height: width } : { width, height };

/**
 * The largest exact 3:4 (or 4:3) box of whole pixels in the middle of `space`. It places the
 * preview and the ghost on the screen and the crop in the capture, which is why they agree.
 */
export function frameIn(space: Size, orientation: Orientation): Rect {
  const [across, down] = orientation === 'portrait' ? [3, 4] : [4, 3];
  const unit = Math.floor(Math.min(space.width / across, space.height / down));
  const [width, height] = [unit * across, unit * down];
  return {
    width,
    height,
    originX: Math.floor((space.width - width) / 2),
    originY: Math.floor((space.height - height) / 2),
  };
}

/** The largest size of this shape that fits in `space`. */
export function fitInside({ width, height }: Size, space: Size): Size {
  const scale = Math.min(space.width / width, space.height / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Never enlarges. */
export function shrunkTo(size: Size, longEdge: number): Size {
  const edge = Math.min(longEdge, Math.max(size.width, size.height));
  return fitInside(size, { width: edge, height: edge });
}

/** From a capture to a photo. A sideways capture stays sideways: cropping it upright would cut it. */
export function photoEdit(capture: Size, quarterTurns: number): Required<ImageEdit> {
  const turned = turnedSize(capture, quarterTurns);
  const crop = frameIn(turned, orientationOf(turned));
  return { quarterTurns, crop, size: shrunkTo(crop, LIMITS.photoLongEdge) };
}

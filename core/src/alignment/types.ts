/** One byte of brightness per pixel, row by row from the top left. */
export type GreyImage = { width: number; height: number; data: Uint8Array };

/**
 * A point p of the reference (origin at the centre, y down, long edge = 1) lies in the candidate at
 * `scale * R(rotation) * p + (dx, dy)`, with R = [[cos, -sin], [sin, cos]] in radians.
 */
export type Alignment = { scale: number; rotation: number; dx: number; dy: number };

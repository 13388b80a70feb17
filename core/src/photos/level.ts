/** Along the device's own axes: x to its right, y to its top, z out of its screen. */
export type Gravity = { x: number; y: number; z: number };

/**
 * Degrees that the device leans clockwise from the nearest upright or sideways hold.
 * Null when it points at the floor or the ceiling, where a horizon means nothing.
 */
export function leanOf({ x, y, z }: Gravity): number | null {
  if (Math.hypot(x, y) <= Math.abs(z) / 2) return null;
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return degrees - Math.round(degrees / 90) * 90;
}

/** Level is harder to reach than to keep, so that a hand on the boundary doesn't buzz. */
export const isLevel = (lean: number, wasLevel: boolean): boolean =>
  Math.abs(lean) <= (wasLevel ? 2 : 1);

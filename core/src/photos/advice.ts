import type { Alignment } from '../alignment';

/** How far a shot may lie from its ghost and still line up: about what a steady hand repeats. */
export const LINED_UP_WITHIN = { shift: 0.015, scale: 0.03, degrees: 1.5 } as const;

const MOST_CORRECTIONS = 2;

/**
 * How the photographer should move the device to match the ghost, the largest error first.
 * Empty when the shot lines up. The device follows the subject: one that sits too far right in the
 * picture comes back as the device moves right, and likewise for a clockwise lean.
 */
export function correctionsFor({ scale, rotation, dx, dy }: Alignment): string[] {
  const errors: [number, string, string][] = [
    [Math.log(scale) / LINED_UP_WITHIN.scale, 'move closer', 'move back'],
    [(rotation * 180) / Math.PI / LINED_UP_WITHIN.degrees, 'tilt left', 'tilt right'],
    [dx / LINED_UP_WITHIN.shift, 'move left', 'move right'],
    [dy / LINED_UP_WITHIN.shift, 'move up', 'move down'],
  ];
  return errors
    .filter(([error]) => Math.abs(error) > 1)
    .sort(([a], [b]) => Math.abs(b) - Math.abs(a))
    .slice(0, MOST_CORRECTIONS)
    .map(([error, ifNegative, ifPositive]) => (error < 0 ? ifNegative : ifPositive));
}

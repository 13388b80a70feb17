import { pixelTransform } from './plane';
import type { Level } from './pyramid';
import type { Alignment } from './types';

export type Fit = { alignment: Alignment; agreement: number };

/** Robust Gauss-Newton steps, weighted towards the centre by a bell of the given spread. */
export function refine(level: Level, start: Alignment, spread: number, steps: number): Fit {
  const { width, height, reference, candidate, centreX, centreY, unit } = level;
  let alignment = start;
  let agreement = 0;
  for (let step = 0; step < steps; step++) {
    const { a, b, tx, ty } = pixelTransform(alignment, level);
    const normal = [0, 1, 2, 3].map(() => [0, 0, 0, 0, 0]);
    let shared = 0;
    let energy = 1e-9;
    for (let y = 2; y < height - 2; y++) {
      for (let x = 2 + (y & 1); x < width - 2; x += 2) {
        const u = a * x - b * y + tx;
        const v = b * x + a * y + ty;
        if (!(u >= 1 && v >= 1 && u < width - 2 && v < height - 2)) continue;
        const j = (v | 0) * width + (u | 0);
        const top = candidate[j]! + (candidate[j + 1]! - candidate[j]!) * (u % 1);
        const bottom =
          candidate[j + width]! + (candidate[j + width + 1]! - candidate[j + width]!) * (u % 1);
        const seen = top + (bottom - top) * (v % 1);
        const i = y * width + x;
        const px = (x - centreX) / unit;
        const py = (y - centreY) / unit;
        const focus = Math.exp(-(px * px + py * py) / (2 * spread * spread));
        shared += focus * 2 * seen * reference[i]!;
        energy += focus * (seen * seen + reference[i]! ** 2);
        const residual = reference[i]! - seen;
        const weight = focus / (1 + 4 * residual * residual);
        const gx = ((reference[i + 1]! - reference[i - 1]!) * unit) / 2;
        const gy = ((reference[i + width]! - reference[i - width]!) * unit) / 2;
        const terms = [gx * px + gy * py, gy * px - gx * py, gx, gy, residual];
        for (let r = 0; r < 4; r++)
          for (let c = 0; c < 5; c++) normal[r]![c]! += weight * terms[r]! * terms[c]!;
      }
    }
    agreement = shared / energy;
    for (const [p, pivot] of normal.entries()) {
      if (!(pivot[p]! > 1e-6)) return { alignment, agreement: 0 };
      for (const row of normal) {
        const factor = row === pivot ? 0 : row[p]! / pivot[p]!;
        for (let c = 0; c < 5; c++) row[c]! -= factor * pivot[c]!;
      }
    }
    const [grow = 0, turn = 0, right = 0, down = 0] = normal.map((row, r) => row[4]! / row[r]!);
    alignment = {
      scale: alignment.scale * Math.hypot(1 + grow, turn),
      rotation: alignment.rotation + Math.atan2(turn, 1 + grow),
      dx: alignment.dx + a * right - b * down,
      dy: alignment.dy + b * right + a * down,
    };
  }
  return { alignment, agreement };
}

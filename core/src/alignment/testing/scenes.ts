export type Random = () => number;

/** The grey level at a point (origin at the centre, long edge = 1), lit from a side of -1 to 1. */
export type Scene = (x: number, y: number, lightSide: number) => number;
/** A scene that is null wherever the background shows. */
export type Figure = (x: number, y: number, lightSide: number) => number | null;

// Reading a global is slow inside Jest's sandbox.
const { abs, cos, exp, floor, max, min, sin, sqrt } = Math;

export const between = (random: Random, low: number, high: number) => low + random() * (high - low);
export const within = (random: Random, limit: number) => between(random, -limit, limit);

/** Below 1 inside the ellipse with these half axes. */
const ellipse = (x: number, y: number, halfWidth: number, halfHeight: number) =>
  (x / halfWidth) ** 2 + (y / halfHeight) ** 2;

/** Smooth noise from -1 to 1, with about `frequency` bumps along the long edge. */
function mottle(random: Random, frequency: number) {
  const lattice = Float32Array.from({ length: 64 * 64 }, () => within(random, 1));
  const at = (column: number, row: number) => lattice[(row & 63) * 64 + (column & 63)]!;
  const blend = (from: number, to: number, t: number) => from + (to - from) * t * t * (3 - 2 * t);
  return (x: number, y: number) => {
    const column = floor(x * frequency);
    const row = floor(y * frequency);
    const across = x * frequency - column;
    return blend(
      blend(at(column, row), at(column + 1, row), across),
      blend(at(column, row + 1), at(column + 1, row + 1), across),
      y * frequency - row,
    );
  };
}

/** Faint blotches and a few moles. */
function skin(random: Random) {
  const tone = between(random, 85, 195);
  const blotches = mottle(random, between(random, 12, 20));
  const grain = mottle(random, between(random, 40, 60));
  const unevenness = between(random, 0.015, 0.04);
  const moles = Array.from({ length: 10 }, () => ({
    x: within(random, 0.25),
    y: within(random, 0.45),
    radius: between(random, 0.003, 0.008),
  }));
  return (x: number, y: number) => {
    const isMole = moles.some(
      (mole) => ellipse(x - mole.x, y - mole.y, mole.radius, mole.radius) < 1,
    );
    return tone * (isMole ? 0.6 : 1 + unevenness * (blotches(x, y) + grain(x, y)));
  };
}

/** How much eyes, brows, nose and lips darken the skin, on a face that spans -1 to 1 each way. */
function features(random: Random): Scene {
  const eye = { x: between(random, 0.35, 0.46), y: between(random, -0.22, -0.05) };
  const eyeWidth = between(random, 0.15, 0.21);
  const brow = { y: eye.y - between(random, 0.13, 0.2), thickness: between(random, 0.02, 0.04) };
  const nose = { x: between(random, 0.07, 0.12), y: between(random, 0.2, 0.34) };
  const lipsY = nose.y + between(random, 0.2, 0.3);
  const lips = { width: between(random, 0.26, 0.4), height: between(random, 0.05, 0.1) };
  return (x, y, lightSide) => {
    const fromEye = abs(x) - eye.x;
    if (ellipse(fromEye, y - eye.y, eyeWidth, 0.055) < 1) return abs(fromEye) < 0.07 ? 0.3 : 1.2;
    if (ellipse(fromEye, y - brow.y - fromEye ** 2, 0.24, brow.thickness) < 1) return 0.45;
    if (ellipse(abs(x) - nose.x, y - nose.y, 0.055, 0.025) < 1) return 0.5;
    if (ellipse(x, y - lipsY, lips.width, lips.height) < 1)
      return abs(y - lipsY) < 0.01 ? 0.4 : 0.72;
    return 1 - 0.18 * exp(-ellipse(x + 0.14 * lightSide, y - nose.y + 0.15, 0.08, 0.18));
  };
}

export function headAndShoulders(random: Random): Figure {
  const skinAt = skin(random);
  const featuresAt = features(random);
  const strands = mottle(random, 50);
  const head = { x: within(random, 0.03), y: between(random, -0.1, 0) };
  const halfWidth = between(random, 0.16, 0.23);
  const halfHeight = halfWidth * between(random, 1.22, 1.45);
  const hair = {
    grey: between(random, 25, 120),
    size: between(random, 1.05, 1.22),
    line: between(random, -0.75, -0.5),
    parting: within(random, 0.2),
  };
  const shouldersY = head.y + halfHeight + between(random, 0.03, 0.08);
  const gown = between(random, 50, 210);
  return (x, y, lightSide) => {
    const u = (x - head.x) / halfWidth;
    const v = (y - head.y) / halfHeight;
    const lit = 1 + 0.2 * lightSide * max(-1, min(1, u));
    if (u * u + v * v < 1 && v > hair.line + 0.3 * u * u + hair.parting * u) {
      return skinAt(x, y) * featuresAt(u, v, lightSide) * lit * (0.8 + 0.2 * sqrt(1 - u * u));
    }
    if (ellipse(u, v + 0.25, hair.size, hair.size - 0.25) < 1)
      return hair.grey * (1 + 0.2 * strands(x, y / 5)) * lit;
    if (abs(u) < 0.5 && v > 0 && y < shouldersY + 0.08 - 0.25 * u * u)
      return skinAt(x, y) * 0.8 * lit;
    return ellipse(u, y - shouldersY - 0.4, 2, 0.4) < 1 ? gown * lit : null;
  };
}

/** An abdomen: two flanks, a navel and a waistband, and otherwise bare skin. */
function torso(random: Random): Figure {
  const skinAt = skin(random);
  const waist = { halfWidth: between(random, 0.22, 0.3), y: within(random, 0.12) };
  const curve = between(random, 0.015, 0.045);
  const navel = { x: within(random, 0.02), y: within(random, 0.1) };
  const band = { y: between(random, 0.25, 0.36), sag: random(), grey: between(random, 20, 70) };
  return (x, y, lightSide) => {
    const u = x / (waist.halfWidth - curve * cos(7 * (y - waist.y)));
    if (abs(u) >= 1) return null;
    if (y > band.y - band.sag * x * x) return band.grey;
    const hollow = 1 - 0.6 * exp(-ellipse(x - navel.x, y - navel.y, 0.013, 0.02));
    return skinAt(x, y) * hollow * (0.8 + 0.2 * sqrt(1 - u * u) + 0.2 * lightSide * u);
  };
}

function backdrop(random: Random): Scene {
  const grey = random() < 0.5 ? between(random, 20, 60) : between(random, 190, 225);
  return (_x, y) => grey * (1 - 0.1 * y);
}

/** Boxes, frames and blinds, with more contrast than any person in front of them. */
export function clutteredRoom(random: Random): Scene {
  const wall = between(random, 90, 200);
  const wear = mottle(random, 30);
  const things = Array.from({ length: 90 }, () => ({
    x: within(random, 0.6),
    y: within(random, 0.6),
    halfWidth: between(random, 0.01, 0.09),
    halfHeight: between(random, 0.01, 0.09),
    grey: between(random, 25, 230),
    slats: random() < 0.2 ? between(random, 80, 200) : 0,
  }));
  return (x, y) => {
    const thing = things.find(
      (it) => abs(x - it.x) < it.halfWidth && abs(y - it.y) < it.halfHeight,
    );
    return (thing ? thing.grey + 25 * sin(thing.slats * y) : wall) + 8 * wear(x, y);
  };
}

export const inFrontOf =
  (background: Scene, figure: Figure): Scene =>
  (x, y, lightSide) =>
    figure(x, y, lightSide) ?? background(x, y, lightSide);

const portrait = (random: Random) => inFrontOf(backdrop(random), headAndShoulders(random));

function closeUp(random: Random): Scene {
  const face = portrait(random);
  const pores = mottle(random, 45);
  const zoom = between(random, 1.8, 2.6);
  const aim = { x: within(random, 0.05), y: between(random, -0.08, 0.04) };
  return (x, y, lightSide) =>
    face(aim.x + x / zoom, aim.y + y / zoom, lightSide) * (1 + 0.025 * pores(x, y));
}

export const CLINIC_SCENES = {
  portrait,
  closeUp,
  abdomen: (random) => inFrontOf(backdrop(random), torso(random)),
  portraitInRoom: (random) => inFrontOf(clutteredRoom(random), headAndShoulders(random)),
} satisfies Record<string, (random: Random) => Scene>;

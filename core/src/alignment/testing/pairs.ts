import { ALIGNMENT_LONG_EDGE } from '../pyramid';
import type { Alignment, GreyImage } from '../types';
import { between, inFrontOf, within, type Figure, type Random, type Scene } from './scenes';
import { moved, type Size } from './warps';

export type Pair = { reference: GreyImage; candidate: GreyImage };

export const APP_SIZE: Size = { width: (ALIGNMENT_LONG_EDGE * 3) / 4, height: ALIGNMENT_LONG_EDGE };

/** Small pictures average several samples a pixel, as a resized photo does. */
const SAMPLES_ALONG_LONG_EDGE = 384;

const { ceil, cos, log, max, min, round, sqrt, PI } = Math;

const gaussian = (random: Random) => sqrt(-2 * log(1 - random())) * cos(2 * PI * random());

/** Each call has its own light direction, exposure, gamma, vignette and noise. */
export function photograph(random: Random, scene: Scene, { width, height } = APP_SIZE): GreyImage {
  const lightSide = within(random, 1);
  const exposure = between(random, 0.8, 1.15);
  const gamma = between(random, 0.85, 1.2);
  const falloff = { x: within(random, 0.25), y: within(random, 0.25), edge: random() * 0.3 };
  const noise = between(random, 0.5, 3);
  const longEdge = max(width, height);
  const samples = ceil(SAMPLES_ALONG_LONG_EDGE / longEdge);
  const pitch = 1 / longEdge / samples;

  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = (column - width / 2) / longEdge;
      const y = (row - height / 2) / longEdge;
      let sum = 0;
      for (let down = 0.5; down < samples; down++) {
        for (let across = 0.5; across < samples; across++) {
          sum += scene(x + across * pitch, y + down * pitch, lightSide);
        }
      }
      const light = exposure * (1 + falloff.x * x + falloff.y * y - falloff.edge * (x * x + y * y));
      const grey = 255 * ((max(0, sum) * light) / samples ** 2 / 255) ** gamma;
      data[row * width + column] = max(0, min(255, round(grey + noise * gaussian(random))));
    }
  }
  return { width, height, data };
}

/** One patch near the middle swells and changes tone, as after a treatment. */
function treated(random: Random, scene: Scene): Scene {
  const centre = { x: within(random, 0.14), y: within(random, 0.2) };
  const radius = between(random, 0.06, 0.12);
  const swelling = between(random, 0.1, 0.3);
  const tint = within(random, 0.35);
  return (x, y, lightSide) => {
    const u = x - centre.x;
    const v = y - centre.y;
    const depth = max(0, 1 - (u * u + v * v) / radius ** 2);
    return (
      scene(x - u * swelling * depth, y - v * swelling * depth, lightSide) *
      (1 + tint * min(1, 3 * depth))
    );
  };
}

export const twoVisits = (random: Random, before: Scene, after: Scene, size?: Size): Pair => ({
  reference: photograph(random, before, size),
  candidate: photograph(random, treated(random, after), size),
});

export const cameraMoved = (random: Random, scene: Scene, warp: Alignment, size?: Size): Pair =>
  twoVisits(random, scene, moved(scene, warp), size);

export const personMoved = (
  random: Random,
  { person, room }: { person: Figure; room: Scene },
  warp: Alignment,
  size?: Size,
): Pair => twoVisits(random, inFrontOf(room, person), inFrontOf(room, moved(person, warp)), size);

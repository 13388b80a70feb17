import { agreement, agreementBarOnePatch, compare, ownSupport, support } from './compare';
import { firmness } from './fit';
import type { Focus } from './focus';
import { pixelsApart, UNMOVED } from './motion';
import type { Pyramid } from './pyramid';
import { repetition } from './search';
import type { Layers } from './subject';

const MOST_REPETITION = 0.85;
/** No search starts near this scale, or its inverse, so a fit that ends there has run away. */
const RUNAWAY_SCALE = 1.7;
const SAME_PIXELS = 0.7;

function evidenceFor({ level, subject, room }: Layers, focus: Focus) {
  const isRoomApart = room && pixelsApart(room.alignment, subject.alignment, level) >= SAME_PIXELS;
  const roomSupport = isRoomApart
    ? ownSupport(compare(level, room.alignment), subject, focus.frame)
    : 0;
  const isRoomStill = room && pixelsApart(room.alignment, UNMOVED, level) < SAME_PIXELS;
  return {
    frameAgreement: agreementBarOnePatch(subject, focus.frame, level.cells),
    frameSupport: support(subject, focus.frame),
    coreAgreement: agreement(subject, focus.core),
    coreSupport: support(subject, focus.core),
    roomSupport,
    stillRoomSupport: isRoomStill ? roomSupport : 0,
    firmness: firmness(level, subject),
  };
}

type Evidence = ReturnType<typeof evidenceFor>;

/**
 * An answer has to clear one of these. Two different faces share eyes, lips and an outline, so each
 * bar sits above what drawn look-alikes reach: run the benchmark after changing one.
 */
const BARS: Partial<Evidence>[] = [
  // The whole picture matches. The more detail it has, the less likely that is by chance.
  { frameAgreement: 0.78, firmness: 1.3 },
  { frameAgreement: 0.72, frameSupport: 0.29, firmness: 1.3 },
  // The subject matches so well that the background doesn't matter.
  { coreAgreement: 0.8, firmness: 1.65 },
  { coreSupport: 0.48, firmness: 1.65 },
  // The subject matches in part, and the surroundings vouch for it.
  { coreAgreement: 0.4, frameSupport: 0.33, firmness: 1.65 },
  { coreAgreement: 0.4, roomSupport: 0.26, firmness: 1.8 },
  { coreAgreement: 0.38, stillRoomSupport: 0.2, firmness: 1.8 },
  { coreAgreement: 0.46, stillRoomSupport: 0.07, firmness: 2.2 },
];

/** Below this long edge, what tells two faces apart is lost, so nearly everything has to match. */
const SMALL_PICTURE = 96;
const SMALL_PICTURE_BARS = [{ frameAgreement: 0.87, frameSupport: 0.5, firmness: 1.65 }];

const clears = (evidence: Evidence, bar: Partial<Evidence>) =>
  Object.entries(bar).every(([measure, least]) => evidence[measure as keyof Evidence] >= least);

/** Whether the pictures show the same subject, and only this alignment fits it. */
export function isConvincing({ fine, middle }: Pyramid, layers: Layers, focus: Focus): boolean {
  const { scale } = layers.subject.alignment;
  if (Math.max(scale, 1 / scale) > RUNAWAY_SCALE) return false;
  const evidence = evidenceFor(layers, focus);
  const bars = fine.unit < SMALL_PICTURE ? SMALL_PICTURE_BARS : BARS;
  return (
    bars.some((bar) => clears(evidence, bar)) && repetition(middle, focus.frame) < MOST_REPETITION
  );
}

import { times, weightedMean, type CellMap } from './cellMap';
import { agreement, compare, ownSupport, support, whereBetter, type Comparison } from './compare';
import { fit, type Fit } from './fit';
import type { Focus } from './focus';
import { UNMOVED } from './motion';
import type { Level, Pyramid } from './pyramid';
import { search, type SearchPlan } from './search';

const SCENE_SEARCH: SearchPlan = { shift: 0.22, scale: 1.14, rotation: 0.13, keep: 1 };
const PERSON_SEARCH: SearchPlan = { shift: 0.18, scale: 1.09, rotation: 0.09, keep: 2 };

/** The agreement, over the frame and at its core, below which something else may have moved. */
const DOUBTFUL = { frame: 0.6, core: 0.3 };
/** Support over the frame that a person on a plain backdrop doesn't reach. */
const BUSY_SUPPORT = 0.55;
/** A busy room shows around a small person, so there the core has to agree this well. */
const SURE_CORE = 0.75;
const EXPLAINED_CELL = 0.7;
/** How much more of the core a second motion must explain to be taken for the person. */
const PERSON_MARGIN = 0.04;
/** A motion that explains less of the frame than this has matched a feature or two by chance. */
const PERSON_SUPPORT = 0.09;
/** How much of the frame another motion must explain to be taken for the room. */
const ROOM_SUPPORT = 0.06;
/** A wider fit that keeps less of the core's support than this has been pulled by the room. */
const CORE_KEPT = 0.96;
/** Soft pictures have less than this share of their half-size detail at full size. */
const SOFT_DETAIL = 0.55;

/** How the subject moved and, if it moved differently, the room behind. */
export type Layers = { level: Level; subject: Fit; room: Comparison | null };

function bestOf<Option>(options: Option[], score: (option: Option) => number): Option {
  const scores = options.map(score);
  return options[scores.indexOf(Math.max(...scores))]!;
}

const isBusy = (comparison: Comparison, focus: Focus) =>
  support(comparison, focus.frame) > BUSY_SUPPORT;

/** Even a bare room that moved differently makes the frame agree less than its core. */
const hasPlainBackdrop = (subject: Comparison, focus: Focus) =>
  !isBusy(subject, focus) && agreement(subject, focus.frame) >= agreement(subject, focus.core);

function explainsAll(scene: Comparison, focus: Focus): boolean {
  const leastAtCore = isBusy(scene, focus) ? SURE_CORE : DOUBTFUL.core;
  return (
    agreement(scene, focus.frame) >= DOUBTFUL.frame && agreement(scene, focus.core) >= leastAtCore
  );
}

const unexplainedBy = ({ matched, detailed }: Comparison): CellMap =>
  matched.map((match, cell) => (match <= EXPLAINED_CELL * detailed[cell]! ? 1 : 0));

/** Looks for a second motion in what the scene's leaves unexplained. */
function findPerson(level: Level, scene: Fit, focus: Focus): Fit {
  const unexplained = unexplainedBy(scene);
  const weights = times(focus.centre, unexplained);
  const rivals = search(level, PERSON_SEARCH, unexplained).map((start) =>
    fit(level, start, weights),
  );
  return bestOf(
    [scene, ...rivals.filter((rival) => support(rival, focus.frame) >= PERSON_SUPPORT)],
    (option) => support(option, focus.core) + (option === scene ? PERSON_MARGIN : 0),
  );
}

/** Finds the layers to within a pixel or so. The subject is whatever holds the picture's core. */
export function findLayers({ coarse, middle }: Pyramid, focus: Focus): Layers {
  const [start = UNMOVED] = search(coarse, SCENE_SEARCH, focus.frame);
  const rough = fit(coarse, start, focus.frame);
  const scene = fit(middle, rough.alignment, rough.trust);
  if (explainsAll(scene, focus)) return { level: middle, subject: scene, room: null };

  const subject = findPerson(middle, scene, focus);
  const roomSupport = (option: Comparison) => ownSupport(option, subject, focus.frame);
  const room = bestOf([scene, compare(middle, UNMOVED)], roomSupport);
  return { level: middle, subject, room: roomSupport(room) >= ROOM_SUPPORT ? room : null };
}

/**
 * With a room in view, fits the centre first, then takes in what agrees with it. A room that moved
 * almost as the person did shows only now, as a wider fit that suits the core less.
 */
function polishOn(level: Level, { subject, room }: Layers, focus: Focus): Layers {
  const refit = (from: Fit, region: CellMap) =>
    fit(level, from.alignment, times(from.trust, region));
  if (!room && hasPlainBackdrop(subject, focus))
    return { level, subject: refit(subject, focus.frame), room };

  const inner = refit(subject, focus.centre);
  const extent = room ? whereBetter(subject, room, focus.body) : focus.frame;
  const outer = refit(inner, extent);
  if (support(outer, focus.core) >= CORE_KEPT * support(inner, focus.core))
    return { level, subject: outer, room };

  const pullAway = (from: Fit) => refit(from, whereBetter(from, outer, focus.centre));
  return { level, subject: pullAway(pullAway(inner)), room: room ?? outer };
}

/** Polishes at full size, or at half size if the pictures are too soft to have finer detail. */
export function polishLayers({ fine, middle }: Pyramid, rough: Layers, focus: Focus): Layers {
  const sharp = polishOn(fine, rough, focus);
  const detailIn = ({ subject }: Layers) => weightedMean(subject.detailed, focus.frame);
  return detailIn(sharp) < SOFT_DETAIL * detailIn(rough) ? polishOn(middle, rough, focus) : sharp;
}

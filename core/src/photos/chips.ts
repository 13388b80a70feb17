import type { Photo } from '../records/chartRecords';
import type { CustomArea } from '../records/clinicRecords';
import { cleanLine, compareText } from '../text';
import { BUILT_IN_AREAS, areaKey, groupByArea, usablePhotos } from './areas';

export type AreaChip = {
  key: string;
  area: string;
  /** The patient's usable photos of this area, oldest first. */
  photos: Photo[];
  /** Photographed at the last visit, and so due again. */
  repeats: boolean;
  /** Photographed at this visit. */
  taken: boolean;
};

export type GhostChoice = 'latest' | 'first';

const sameArea = (name: string) => (other: string) => areaKey(other) === areaKey(name);

/** Built-in areas, then the clinic's own. Two devices may have added one name: the older wins. */
function clinicAreas(customAreas: CustomArea[]): string[] {
  const oldestFirst = [...customAreas].sort(
    (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  );
  return [...BUILT_IN_AREAS, ...oldestFirst.map(({ name }) => name)];
}

/** A typed name as the clinic already spells it, and whether the clinic lacks a chip for it. */
export function resolveArea(typed: string, customAreas: CustomArea[]) {
  const known = clinicAreas(customAreas).find(sameArea(typed));
  return {
    area: known ?? cleanLine(typed),
    isCustomArea: !BUILT_IN_AREAS.some(sameArea(typed)),
    isNew: known === undefined,
  };
}

/** One chip per area. The last visit's come first, in the order in which they were taken. */
export function areaChips(
  patientPhotos: Photo[],
  customAreas: CustomArea[],
  openVisitId?: string,
): AreaChip[] {
  const usable = usablePhotos(patientPhotos);
  const byArea = new Map(groupByArea(usable).map(({ key, photos }) => [key, photos]));
  const lastVisitId = usable.filter(({ visitId }) => visitId !== openVisitId).at(-1)?.visitId;
  const names = [
    ...usable.filter(({ visitId }) => visitId === lastVisitId).map(({ area }) => area),
    ...clinicAreas(customAreas),
    ...usable.map(({ area }) => area),
  ];

  const chips = new Map<string, AreaChip>();
  for (const area of names) {
    const key = areaKey(area);
    if (chips.has(key)) continue;
    const photos = byArea.get(key) ?? [];
    const takenAt = (id?: string) => photos.some(({ visitId }) => visitId === id);
    chips.set(key, {
      key,
      area,
      photos,
      repeats: takenAt(lastVisitId),
      taken: takenAt(openVisitId),
    });
  }
  return [...chips.values()];
}

/** The chip with this name, or a new one for an area that nobody has photographed yet. */
export function chipFor(name: string, chips: AreaChip[]): AreaChip {
  const key = areaKey(name);
  const fresh = { key, area: cleanLine(name), photos: [], repeats: false, taken: false };
  return chips.find((chip) => chip.key === key) ?? fresh;
}

/** The next of the last visit's areas still to take, coming back round to any that were skipped. */
export function nextDueChip(chips: AreaChip[], afterKey?: string): AreaChip | undefined {
  const at = chips.findIndex(({ key }) => key === afterKey);
  return [...chips.slice(at + 1), ...chips].find(
    ({ key, repeats, taken }) => repeats && !taken && key !== afterKey,
  );
}

export const ghostOf = ({ photos }: AreaChip, choice: GhostChoice): Photo | undefined =>
  photos.at(choice === 'latest' ? -1 : 0);

/** The side that an area's name mentions. It is always the patient's own. */
export function sideOf(area: string): string | undefined {
  const sides = new Set(areaKey(area).match(/\b(left|right)\b/g));
  return sides.size === 1 ? [...sides][0] : undefined;
}

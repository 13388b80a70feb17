import type { Photo } from '../records/chartRecords';
import { cleanLine, compareText } from '../text';

export const BUILT_IN_AREAS = [
  'Face front',
  'Face left',
  'Face right',
  'Forehead',
  'Lips',
  'Neck',
  'Abdomen',
  'Thighs',
] as const;

/** Names that differ only in case or spacing share a key, and are one area. */
export const areaKey = (name: string): string => cleanLine(name).toUpperCase().toLowerCase();

/** The photos that the ghost, Compare and Export may use, oldest first. */
export const usablePhotos = (photos: Photo[]): Photo[] =>
  photos
    .filter((photo) => !photo.takenInError)
    .sort((a, b) => compareText(a.capturedAt, b.capturedAt) || compareText(a.id, b.id));

export type AreaPhotos = { key: string; area: string; photos: Photo[] };

/** Groups in order of first appearance, with each group's photos in the order given. */
export function groupByArea(photos: Photo[]): AreaPhotos[] {
  const groups = new Map<string, AreaPhotos>();
  for (const photo of photos) {
    const key = areaKey(photo.area);
    const group = groups.get(key) ?? { key, area: photo.area, photos: [] };
    group.photos.push(photo);
    groups.set(key, group);
  }
  return [...groups.values()];
}

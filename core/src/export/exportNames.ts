import dayjs from 'dayjs';

import { BUILT_IN_AREAS, areaKey } from '../photos';
import type { Photo } from '../records/chartRecords';

// Names are made of fixed words, counts and the time of the export. Nothing typed can reach one.

export type ExportFormat = { name: string; mimeType: 'image/jpeg' | 'application/zip' };

export function exportFormat(photoCount: number, now: Date): ExportFormat {
  const time = dayjs(now).format('YYYYMMDD-HHmmss');
  return photoCount === 1
    ? { name: `photo-${time}.jpg`, mimeType: 'image/jpeg' }
    : { name: `photos-${time}.zip`, mimeType: 'application/zip' };
}

/** Names for a ZIP's entries. Visits are counted in the order given, which tells before from after. */
export function withEntryNames<P extends Pick<Photo, 'visitId' | 'area'>>(
  photos: P[],
): { name: string; photo: P }[] {
  const visitIds = [...new Set(photos.map(({ visitId }) => visitId))];
  return photos.map((photo, place) => {
    const builtIn = BUILT_IN_AREAS.find((area) => areaKey(area) === areaKey(photo.area));
    const words = [
      String(place + 1).padStart(3, '0'),
      `visit-${visitIds.indexOf(photo.visitId) + 1}`,
      ...(builtIn?.toLowerCase().split(' ') ?? []),
    ];
    return { name: `${words.join('-')}.jpg`, photo };
  });
}

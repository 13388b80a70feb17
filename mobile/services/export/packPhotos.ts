import { formatDate, withEntryNames, withoutMetadata, type Photo } from '@clinic/core';

import type { Bytes } from '@/platform/ports';

import { Problem } from '../errors';
import { streamZip } from './streamZip';

type Packable = Pick<Photo, 'visitId' | 'area' | 'capturedAt'>;

export const describePhoto = ({ area, capturedAt }: Packable): string =>
  `${area} (${formatDate(capturedAt)})`;

/** Writes one photo as a JPEG, or several as a ZIP. No metadata of what `read` gives gets through. */
export async function packPhotos<P extends Packable>(
  photos: P[],
  read: (photo: P) => Promise<Bytes>,
  append: (bytes: Bytes) => void,
): Promise<void> {
  async function readClean(photo: P) {
    const clean = withoutMetadata(await read(photo));
    if (!clean) throw new Problem('refused', `The file of ${describePhoto(photo)} is damaged.`);
    return clean;
  }
  const [first, ...others] = photos;
  if (first && others.length === 0) return append(await readClean(first));
  await streamZip(
    withEntryNames(photos).map(({ name, photo }) => ({ name, read: () => readClean(photo) })),
    append,
  );
}

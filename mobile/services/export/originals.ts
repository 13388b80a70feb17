import { jpegSize, withoutMetadata, type Photo } from '@clinic/core';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';

import type { Bytes } from '@/platform/ports';
import type { Original } from '@/platform/watermark';

import { Problem, isProblem } from '../errors';
import type { MediaLibrary } from '../local/MediaLibrary';
import { describePhoto } from './packPhotos';

const FETCHED_TOGETHER = 4;
const NAMED_AT_MOST = 3;

/** A blank picture packs into far fewer bytes than the photo that it should have shown. */
const SMALLEST_PLAUSIBLE_SHARE = 1 / 3;

export class MissingOriginals extends Problem {
  readonly photos: Photo[];

  constructor(code: 'offline' | 'not_found', photos: Photo[]) {
    const unnamed = photos.length - NAMED_AT_MOST;
    const names = photos.slice(0, NAMED_AT_MOST).map(describePhoto).join(', ');
    const list = unnamed > 0 ? `${names} and ${unnamed} more` : names;
    const [originals, them] = photos.length === 1 ? ['original', 'it'] : ['originals', 'them'];
    const advice =
      code === 'offline'
        ? `Connect to fetch ${them}.`
        : `The device that took ${them} hasn’t uploaded ${them} yet.`;
    super(code, `This device lacks the ${originals} of ${list}. ${advice}`);
    this.photos = photos;
  }
}

/** Brings every original onto this device, or names all those that can't be had. */
export async function fetchOriginals(
  media: MediaLibrary,
  photos: Photo[],
  { signal, onFetched }: { signal: AbortSignal; onFetched: (done: number, total: number) => void },
): Promise<void> {
  const uris = await Promise.all(photos.map(({ mediaKey }) => media.folder.uri(mediaKey)));
  const missing = new Set(photos.filter((_, place) => !uris[place]));
  const total = missing.size;
  let offline = false;

  async function fetchOne(photo: Photo) {
    try {
      await media.uri(photo.mediaKey);
      missing.delete(photo);
    } catch (error) {
      if (!isProblem(error, 'offline', 'not_found')) throw error;
      offline ||= isProblem(error, 'offline');
    }
  }
  for (const group of chunk([...missing], FETCHED_TOGETHER)) {
    if (offline || signal.aborted) break;
    onFetched(total - missing.size, total);
    await Promise.all(group.map(fetchOne));
  }
  if (missing.size) throw new MissingOriginals(offline ? 'offline' : 'not_found', [...missing]);
}

export type DrawWatermark = (original: Original) => Promise<Bytes>;

/** The photo with its watermark, at full size. There is no falling back to an unmarked one. */
export async function readWatermarked(media: MediaLibrary, photo: Photo, draw: DrawWatermark) {
  const { mediaKey, width, height } = photo;
  const unmarkedLength = withoutMetadata(await media.bytes(mediaKey))?.length ?? Infinity;
  function fail(cause?: unknown): never {
    const message = `The watermark couldn’t be drawn on ${describePhoto(photo)}. Try again.`;
    throw new Problem('refused', message, { cause });
  }
  const marked = await draw({ uri: await media.uri(mediaKey), width, height }).catch(fail);
  const looksBlank = marked.length < unmarkedLength * SMALLEST_PLAUSIBLE_SHARE;
  return looksBlank || !isEqual(jpegSize(marked), { width, height }) ? fail() : marked;
}

import {
  ALIGNMENT_LONG_EDGE,
  frameIn,
  measureAlignment,
  orientationOf,
  type Alignment,
  type GreyImage,
  type Photo,
} from '@clinic/core';
import { decode } from 'jpeg-js';

import { discardImage, redrawImage } from '@/platform/images';

import type { Workspace } from '../workspace';

const COPY_QUALITY = 0.95;

/** Resized natively first: without a JIT, decoding a whole photo takes seconds. */
export async function greyCopy(uri: string): Promise<GreyImage> {
  const square = { width: ALIGNMENT_LONG_EDGE, height: ALIGNMENT_LONG_EDGE };
  const small = await redrawImage(
    uri,
    (source) => ({ size: frameIn(square, orientationOf(source)) }),
    COPY_QUALITY,
  );
  discardImage(small.uri);
  const {
    width,
    height,
    data: rgb,
  } = decode(small.bytes, { useTArray: true, formatAsRGBA: false });
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at++) {
    data[at] = 0.299 * rgb[at * 3]! + 0.587 * rgb[at * 3 + 1]! + 0.114 * rgb[at * 3 + 2]!;
  }
  return { width, height, data };
}

export const greyCopyOfPhoto = async ({ media }: Workspace, { thumbKey }: Photo) =>
  greyCopy(await media.uri(thumbKey));

/** How `candidate` lies against `reference`. Null means "can't tell". */
export async function alignPhotos(
  workspace: Workspace,
  reference: Photo,
  candidate: Photo,
): Promise<Alignment | null> {
  if (candidate.alignment?.referencePhotoId === reference.id) return candidate.alignment;
  return measureAlignment(
    ...(await Promise.all([
      greyCopyOfPhoto(workspace, reference),
      greyCopyOfPhoto(workspace, candidate),
    ])),
  );
}

import { PHOTO_QUALITY, type ImageEdit, type Size } from '@clinic/core';
import { Mutex } from 'async-mutex';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Bytes } from './ports';

/** `uri` is a temporary copy, which its owner ends with `discardImage`. */
export type Jpeg = Size & { uri: string; bytes: Bytes };

/** Encodes afresh from the pixels, so none of the source's metadata survives. */
export type RedrawImage = (
  uri: string,
  editFor: (source: Size) => ImageEdit,
  quality?: number,
) => Promise<Jpeg>;

/** A decoded capture takes about 48 MB. */
const oneAtATime = new Mutex();

export const redrawImage: RedrawImage = (uri, editFor, quality = PHOTO_QUALITY) =>
  oneAtATime.runExclusive(async () => {
    const context = ImageManipulator.manipulate(uri);
    const held: { release: () => void }[] = [context];
    try {
      // Only the decoded image knows its upright size.
      const source = await context.renderAsync();
      held.push(source);
      const { quarterTurns, crop, size } = editFor({ width: source.width, height: source.height });
      if (quarterTurns) context.rotate(quarterTurns * 90);
      if (crop) context.crop(crop);
      const edited = await context.resize(size).renderAsync();
      held.push(edited);
      const saved = await edited.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const bytes = await new File(saved.uri).bytes();
      return { uri: saved.uri, width: saved.width, height: saved.height, bytes };
    } finally {
      held.forEach((bitmap) => bitmap.release());
    }
  });

export function discardImage(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Removes what expo-camera and the manipulator left in the cache when the app last died. */
export async function sweepTemporaryImages(): Promise<void> {
  for (const name of ['Camera', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

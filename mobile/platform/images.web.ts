import { PHOTO_QUALITY, turnedSize } from '@clinic/core';

import type { RedrawImage } from './images';

// The manipulator's browser build resamples in JavaScript on the main thread, and keeps a PNG of
// every image until the tab closes. A canvas does neither.
export const redrawImage: RedrawImage = async (uri, editFor, quality = PHOTO_QUALITY) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const source = { width: image.naturalWidth, height: image.naturalHeight };
  const { quarterTurns = 0, size, ...edit } = editFor(source);
  const turned = turnedSize(source, quarterTurns);
  const crop = edit.crop ?? { originX: 0, originY: 0, ...turned };

  const canvas = new OffscreenCanvas(size.width, size.height);
  const pen = canvas.getContext('2d', { alpha: false })!;
  pen.imageSmoothingQuality = 'high';
  pen.scale(size.width / crop.width, size.height / crop.height);
  pen.translate(turned.width / 2 - crop.originX, turned.height / 2 - crop.originY);
  pen.rotate((quarterTurns * Math.PI) / 2);
  pen.drawImage(image, -source.width / 2, -source.height / 2);

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  const bytes = new Uint8Array(await jpeg.arrayBuffer());
  return { uri: URL.createObjectURL(jpeg), width: size.width, height: size.height, bytes };
};

export const discardImage = (uri: string): void => URL.revokeObjectURL(uri);

/** A browser's temporary images end with their tab. */
export const sweepTemporaryImages = (): Promise<void> => Promise.resolve();

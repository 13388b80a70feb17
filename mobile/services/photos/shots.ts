import {
  SECOND_MS,
  THUMBNAIL_LONG_EDGE,
  measureAlignment,
  orientationOf,
  photoEdit,
  shrunkTo,
  type Orientation,
  type Photo,
} from '@clinic/core';

import { discardImage, redrawImage, type Jpeg } from '@/platform/images';
import type { Bytes } from '@/platform/ports';
import type { Lens } from '@/platform/Viewfinder';

import { reportError } from '../crashReports';
import { Problem } from '../errors';
import { newId } from '../ids';
import type { Workspace } from '../workspace';
import { greyCopy, greyCopyOfPhoto } from './alignPhotos';

export const CAPTURE_TIMEOUT_MS = 10 * SECOND_MS;

/** What the shutter fixes. */
export type Aim = {
  patientId: string;
  area: string;
  frame: Orientation;
  ghost: Photo | undefined;
  ghostWasVisible: boolean;
};

type Capture = Aim & { id: string; capturedAt: string; originalUri: string };

/** A capture under review, with its files ready so that Accept has only to write them. */
export type Shot = Capture & {
  quarterTurns: number;
  photo: Jpeg;
  thumbnail: Bytes;
  /** Never rejects, and nothing waits for it. */
  alignment: Promise<Photo['alignment']>;
};

export const isSideways = ({ photo, frame }: Shot): boolean => orientationOf(photo) !== frame;

function throwNotTaken(cause: unknown): never {
  if (cause instanceof Problem) throw cause;
  reportError(cause, 'action');
  const message = 'The photo wasn’t taken. Check that this device has free storage, and try again.';
  throw new Problem('refused', message, { cause });
}

/** On Android, a capture can hang for ever. */
function captureInTime(lens: Lens, frame: Orientation): Promise<string> {
  return new Promise((resolve, reject) => {
    const capturing = lens.capture(frame);
    const timer = setTimeout(() => {
      reject(new Problem('refused', 'The camera didn’t answer, so no photo was taken. Try again.'));
      capturing.then(discardImage).catch(() => undefined);
    }, CAPTURE_TIMEOUT_MS);
    void capturing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function alignWithGhost(workspace: Workspace, ghost: Photo | undefined, thumbnail: Jpeg) {
  try {
    if (!ghost) return null;
    const candidate = await greyCopy(thumbnail.uri);
    // The ghost may be a long download away, and a retake must leave no file meanwhile.
    discardImage(thumbnail.uri);
    const alignment = measureAlignment(await greyCopyOfPhoto(workspace, ghost), candidate);
    return alignment && { ...alignment, referencePhotoId: ghost.id };
  } catch (error) {
    reportError(error, 'action');
    return null;
  } finally {
    discardImage(thumbnail.uri);
  }
}

async function develop(
  workspace: Workspace,
  capture: Capture,
  quarterTurns: number,
): Promise<Shot> {
  const photo = await redrawImage(capture.originalUri, (size) => photoEdit(size, quarterTurns));
  try {
    const small = await redrawImage(photo.uri, (size) => ({
      size: shrunkTo(size, THUMBNAIL_LONG_EDGE),
    }));
    const alignment = alignWithGhost(workspace, capture.ghost, small);
    return { ...capture, quarterTurns, photo, thumbnail: small.bytes, alignment };
  } catch (error) {
    discardImage(photo.uri);
    throw error;
  }
}

export async function takeShot(workspace: Workspace, lens: Lens, aim: Aim): Promise<Shot> {
  const capturedAt = workspace.clock.now().toISOString();
  const originalUri = await captureInTime(lens, aim.frame).catch(throwNotTaken);
  try {
    const id = newId(workspace.device);
    return await develop(workspace, { ...aim, id, capturedAt, originalUri }, 0);
  } catch (error) {
    discardImage(originalUri);
    throwNotTaken(error);
  }
}

/** Replaces the shot with the next turn of it that fits the frame, made afresh from the original. */
export async function rotateShot(workspace: Workspace, shot: Shot): Promise<Shot> {
  const quarterTurns = (shot.quarterTurns + (isSideways(shot) ? 1 : 2)) % 4;
  const rotated = await develop(workspace, shot, quarterTurns);
  discardImage(shot.photo.uri);
  return rotated;
}

export function discardShot({ originalUri, photo }: Shot): void {
  discardImage(originalUri);
  discardImage(photo.uri);
}

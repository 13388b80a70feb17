import { z } from 'zod';

import { ID_PATTERN } from './fields';

const SUFFIXES = { photo: 'photo.jpg', thumb: 'thumb.jpg', signature: 'signature.png' } as const;
export type MediaKind = keyof typeof SUFFIXES;

const KEY = new RegExp(
  `^${ID_PATTERN}\\.${ID_PATTERN}\\.(?:photo\\.jpg|thumb\\.jpg|signature\\.png)$`,
);

export const mediaKeyField = z.string().regex(KEY, 'This is not a media key.');

/** A key starts with its patient's id, so that a purge finds every file, recorded or not. */
export const mediaKeyFor = (kind: MediaKind, patientId: string, recordId: string): string =>
  `${patientId}.${recordId}.${SUFFIXES[kind]}`;

export type MediaKeyParts = { patientId: string; recordId: string; kind: MediaKind };

/** Reads a key that `mediaKeyField` accepts. */
export function mediaKeyParts(key: string): MediaKeyParts {
  const [patientId, recordId, kind] = key.split('.') as [string, string, MediaKind];
  return { patientId, recordId, kind };
}

export const mediaTypeOf = (key: string) => (key.endsWith('.png') ? 'image/png' : 'image/jpeg');

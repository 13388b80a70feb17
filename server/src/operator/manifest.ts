import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { idField, mediaKeyField, timeField } from '@clinic/core';
import { z } from 'zod';

import { mediaFolderIn } from '../dataFolder';
import { addFile } from '../durableFiles';
import { OperatorError } from '../errors';
import { mediaFileIn } from '../media/stores/diskStore';

const MANIFEST = 'backup.json';

const manifestSchema = z.object({
  madeAt: timeField,
  databaseSha256: z.string(),
  media: z.array(z.object({ clinicId: idField, key: mediaKeyField, sha256: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;
export type BackupSummary = { madeAt: string; mediaFiles: number };

export const summaryOf = ({ madeAt, media }: Manifest): BackupSummary => ({
  madeAt,
  mediaFiles: media.length,
});

/** A backup is laid out like a data folder. */
export const placeOf = ({ clinicId, key }: { clinicId: string; key: string }, folder: string) =>
  mediaFileIn(mediaFolderIn(folder), clinicId, key);

export async function sha256Of(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

export const writeManifest = (folder: string, manifest: Manifest) =>
  addFile(path.join(folder, MANIFEST), JSON.stringify(manifest));

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup: it has no readable ${MANIFEST}.`);
  }
}

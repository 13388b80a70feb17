import { mediaKeyParts } from '@clinic/core';
import { Semaphore } from 'async-mutex';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Bytes, MediaFolder, Moment } from '@/platform/ports';

import type { Connection } from '../api/client';
import { mediaApi } from '../api/mediaApi';
import { Problem, isProblem, throwStorageFailed } from '../errors';
import type { LocalRecords } from './LocalRecords';

export const MEDIA_CACHE_BYTES = 1024 * 1024 * 1024;

/** Listing the folder is slow, so the cache may pass its bound by this share between trims. */
const TRIM_SLACK = 0.05;

/** Leaves the browser connections for record sync. */
const PARALLEL_DOWNLOADS = 4;

function explainMissing(error: unknown): never {
  if (isProblem(error, 'offline')) {
    throw new Problem('offline', 'It isn’t on this device. Connect to fetch it.');
  }
  if (isProblem(error, 'not_found')) {
    throw new Problem('not_found', 'The device that took it hasn’t uploaded it yet.');
  }
  throw error;
}

/** Photos, thumbnails and signatures: this device's own, and a bounded cache of the server's. */
export class MediaLibrary {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly downloadSlots = new Semaphore(PARALLEL_DOWNLOADS);
  private readonly lastUsed = new Map<string, number>();
  private addedSinceTrim = Infinity;

  constructor(
    readonly folder: MediaFolder,
    private readonly records: LocalRecords,
    private readonly connect: () => Promise<Connection>,
    private readonly moment: () => Moment,
  ) {}

  /** An address to show the file from, fetching it first if need be. */
  uri(key: string): Promise<string> {
    return this.hereOrFetched(key, () => this.folder.uri(key));
  }

  bytes(key: string): Promise<Bytes> {
    return this.hereOrFetched(key, () => this.folder.read(key));
  }

  async add(key: string, bytes: Bytes): Promise<void> {
    await this.folder.write(key, bytes).catch(throwStorageFailed);
    this.addedSinceTrim += bytes.length;
  }

  async erasePatient(patientId: string): Promise<void> {
    await this.folder.remove((await this.folder.list(patientId)).map(({ key }) => key));
  }

  /** Evicts the least recently used files, but only ones that the server confirms it holds. */
  async trim(limit = MEDIA_CACHE_BYTES): Promise<void> {
    if (this.addedSinceTrim < limit * TRIM_SLACK) return;
    const files = await this.folder.list();
    const unsent = this.records.snapshot.queue.unsentMediaKeys();
    const cached = files.filter(({ key }) => !unsent.has(key));

    let excess = sumBy(cached, 'size') - limit;
    const oldest: string[] = [];
    for (const file of sortBy(cached, ({ key, savedAt }) => this.lastUsed.get(key) ?? savedAt)) {
      if (excess <= 0) break;
      oldest.push(file.key);
      excess -= file.size;
    }
    const onlyHere = new Set(await mediaApi.missing(await this.connect(), oldest));
    await this.folder.remove(oldest.filter((key) => !onlyHere.has(key)));
    this.addedSinceTrim = 0;
  }

  private async hereOrFetched<T>(key: string, read: () => Promise<T | null>): Promise<T> {
    this.lastUsed.set(key, this.moment().wall);
    const here = await read();
    if (here) return here;

    const download =
      this.downloads.get(key) ?? this.download(key).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    await download;
    const fetched = await read();
    if (!fetched) throw new Problem('purged', 'It has been removed.');
    return fetched;
  }

  private async download(key: string): Promise<void> {
    const { patientId, kind } = mediaKeyParts(key);
    const fetchBytes = async () => mediaApi.download(await this.connect(), key);
    // A ghost or an export should not wait behind a page of thumbnails.
    const priority = kind === 'thumb' ? 0 : 1;
    await this.add(
      key,
      await this.downloadSlots.runExclusive(fetchBytes, 1, priority).catch(explainMissing),
    );

    const purgedMeanwhile = this.records.snapshot.clinicRecords.purges.some(
      ({ id }) => id === patientId,
    );
    if (purgedMeanwhile) await this.folder.remove([key]);
  }
}

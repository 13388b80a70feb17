import { changedPatientId, mediaKeyParts, type Change } from '@clinic/core';

import type { DocumentWrites, Documents } from './documents';

/** `refusal` is the server's reason. It sets the change aside until someone retries. */
export type QueuedChange = { change: Change; refusal?: string };

/** The files of one photo or consent. */
export type QueuedUpload = { keys: [string, ...string[]]; failures: number };

export type QueueItem = QueuedChange | QueuedUpload;

export const isChange = (item: QueueItem): item is QueuedChange => 'change' in item;
export const isUpload = (item: QueueItem): item is QueuedUpload => 'keys' in item;

export const queuedPatientId = (item: QueueItem): string | null =>
  isChange(item) ? changedPatientId(item.change) : mediaKeyParts(item.keys[0]).patientId;

/** Returns the item to keep in its place, or null to drop it. */
export type QueueRevision = (item: QueueItem) => QueueItem | null;

const SEGMENT_LENGTH = 100;
const SEGMENTS_KEY = 'queue';
const segmentKey = (segment: number) => `queue.${segment}`;

/** Work that the server does not hold yet, oldest first, in small segments. Immutable. */
export class Queue {
  private flattened?: QueueItem[];

  private constructor(private readonly segments: Map<number, QueueItem[]>) {}

  static async load(documents: Documents): Promise<Queue> {
    const numbers = (await documents.read<number[]>(SEGMENTS_KEY)) ?? [];
    const segments = await documents.readMany<QueueItem[]>(numbers.map(segmentKey));
    return new Queue(new Map(numbers.map((segment, at) => [segment, segments[at] ?? []])));
  }

  get items(): QueueItem[] {
    return (this.flattened ??= ([] as QueueItem[]).concat(...this.segments.values()));
  }

  /** The ids of the records that the server has yet to receive. */
  unsentRecordIds(): Set<string> {
    const changes = this.items.filter(isChange).map(({ change }) => change);
    return new Set(changes.flatMap((change) => (change.op === 'patch' ? [] : [change.record.id])));
  }

  unsentMediaKeys(): Set<string> {
    return new Set(this.items.filter(isUpload).flatMap(({ keys }) => keys));
  }

  /** The queue after revising its items and appending others, adding to `writes`. */
  with(revise: QueueRevision | undefined, added: QueueItem[], writes: DocumentWrites): Queue {
    const changed = new Map<number, QueueItem[]>();
    if (revise) {
      this.segments.forEach((items, segment) => {
        const revised = items.map(revise);
        if (revised.every((item, at) => item === items[at])) return;
        changed.set(
          segment,
          revised.filter((item) => item !== null),
        );
      });
    }

    let last = Math.max(0, ...this.segments.keys());
    for (const item of added) {
      if ((changed.get(last) ?? this.segments.get(last) ?? []).length >= SEGMENT_LENGTH) last += 1;
      const items = changed.get(last) ?? [...(this.segments.get(last) ?? [])];
      items.push(item);
      changed.set(last, items);
    }
    if (changed.size === 0) return this;

    const segments = new Map(this.segments);
    changed.forEach((items, segment) => {
      writes.set(segmentKey(segment), items.length ? items : undefined);
      if (items.length) segments.set(segment, items);
      else segments.delete(segment);
    });
    writes.set(SEGMENTS_KEY, [...segments.keys()]);
    return new Queue(segments);
  }
}

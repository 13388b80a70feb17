import { LIMITS, type Change } from '@clinic/core';

const SMALL_RECORD_BYTES = 4000;
const MAX_BYTES_PER_CHARACTER = 3;

/** An upper bound. Most changes are photos, which are always small and so are not measured. */
const bytesAtMost = (change: Change) =>
  change.type === 'photo'
    ? SMALL_RECORD_BYTES
    : JSON.stringify(change).length * MAX_BYTES_PER_CHARACTER;

/** Splits items, in order, into pushes that the server's limits allow. */
export function* inBatches<T extends { change: Change }>(items: T[]): Generator<T[]> {
  let batch: T[] = [];
  let bytes = 0;
  for (const item of items) {
    const size = bytesAtMost(item.change);
    if (batch.length === LIMITS.pushRecords || bytes + size > LIMITS.pushBytes) {
      yield batch;
      batch = [];
      bytes = 0;
    }
    batch.push(item);
    bytes += size;
  }
  if (batch.length) yield batch;
}

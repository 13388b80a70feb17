import { patientIdOf, type Entry, type Patch } from '@clinic/core';

import type { Edit } from './chart';

/** Sorts records and patches by the document that holds them. No PIN's hash gets past here. */
export function editsFrom(items: (Entry | Patch)[]): Map<string | null, Edit[]> {
  const edits = new Map<string | null, Edit[]>();
  for (const item of items) {
    // A purge marker outlives its patient's chart, so it goes with the clinic's records.
    const patientId =
      'fields' in item ? item.patientId : item.type === 'purge' ? null : patientIdOf(item);
    const group = edits.get(patientId) ?? [];
    if (group.length === 0) edits.set(patientId, group);
    if (item.type === 'staff' && 'record' in item) {
      const { pinHash, pinSalt, pinLength, ...record } = item.record;
      group.push({ type: 'staff', record });
    } else {
      group.push(item);
    }
  }
  return edits;
}

import type { Photo, RecordType } from '@clinic/core';

import type { Ledger } from '../ledger';
import { Refused } from './refused';

type Link = {
  field: string;
  to: RecordType[];
  /** The target may be missing, because refusing this record could let a photo out. */
  optional?: boolean;
  /** Where the id lies, in a field that holds an object. */
  at?: keyof NonNullable<Photo['alignment'] & Photo['takenInError']>;
};

const patient: Link = { field: 'patientId', to: ['patient'] };
const staff: Link = { field: 'staffId', to: ['staff'] };
const photos: Link = { field: 'photoIds', to: ['photo'] };
const consent: Link = { field: 'consentId', to: ['consent'] };

const LINKS: Record<RecordType, Link[]> = {
  clinic: [],
  staff: [],
  area: [],
  purge: [],
  template: [{ field: 'replaces', to: ['template'] }],
  patient: [{ ...staff, field: 'createdBy' }],
  visit: [patient, staff],
  photo: [
    patient,
    { field: 'visitId', to: ['visit'] },
    { field: 'overlayUsedPhotoId', to: ['photo'] },
    { field: 'alignment', at: 'referencePhotoId', to: ['photo'] },
    { ...staff, field: 'takenInError', at: 'staffId' },
  ],
  consent: [
    patient,
    { field: 'templateId', to: ['template'] },
    { ...staff, field: 'witnessStaffId' },
    { field: 'follows', to: ['consent', 'withdrawal'], optional: true },
  ],
  withdrawal: [patient, { ...consent, optional: true }],
  exportLog: [patient, staff, photos, consent],
  takedown: [patient, staff, photos, { field: 'exportLogId', to: ['exportLog'] }],
};

function idsAt({ field, at }: Link, values: Record<string, unknown>): string[] {
  const value = at ? (values[field] as Record<string, unknown> | null)?.[at] : values[field];
  return typeof value === 'string' ? [value] : ((value as string[] | null) ?? []);
}

/** Adds the ids that a record, or a patch's fields, refer to. */
export function collectReferences(
  type: RecordType,
  values: Record<string, unknown>,
  ids: Set<string>,
): void {
  for (const link of LINKS[type]) for (const id of idsAt(link, values)) ids.add(id);
}

/**
 * After a restore, records come back from several devices in any order, so a recovered one needs
 * only its patient.
 */
export function checkReferences(
  ledger: Ledger,
  source: { type: RecordType; patientId: string | null; recovered: boolean },
  values: Record<string, unknown>,
): void {
  for (const link of LINKS[source.type]) {
    const mayBeMissing = link.optional || (source.recovered && link !== patient);
    for (const id of idsAt(link, values)) {
      const target = ledger.filing(id);
      const fits = target
        ? link.to.includes(target.type) &&
          (target.patient_id === null || target.patient_id === source.patientId)
        : mayBeMissing;
      if (!fits) {
        const kind = link.to.join(' or ');
        throw new Refused('missing_reference', `${link.field}: the server has no such ${kind}.`);
      }
    }
  }
}

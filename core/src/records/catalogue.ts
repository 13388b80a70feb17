import type { z } from 'zod';

import {
  consentSchema,
  exportLogSchema,
  patientSchema,
  photoSchema,
  takedownSchema,
  visitSchema,
  withdrawalSchema,
} from './chartRecords';
import { clinicSchema, customAreaSchema, staffSchema, templateSchema } from './clinicRecords';
import { purgeMarkerSchema } from './purge';

/** Every kind of record that syncs. A kind refers only to itself and to kinds listed before it. */
export const RECORD_SCHEMAS = {
  clinic: clinicSchema,
  staff: staffSchema,
  template: templateSchema,
  area: customAreaSchema,
  purge: purgeMarkerSchema,
  patient: patientSchema,
  visit: visitSchema,
  photo: photoSchema,
  consent: consentSchema,
  withdrawal: withdrawalSchema,
  exportLog: exportLogSchema,
  takedown: takedownSchema,
} as const;

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordOf<T extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[T]>;
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

/** A record with its kind. */
export type Entry<T extends RecordType = RecordType> = {
  [K in T]: { type: K; record: RecordOf<K> };
}[T];

/** The fields that may change after creation. Every other field and kind is a fixed fact. */
export const EDITABLE_FIELDS = {
  clinic: [
    'name',
    'country',
    'autoLockMinutes',
    'watermarkText',
    'watermarkByDefault',
    'trialStartedAt',
    'planId',
    'entitledUntil',
  ],
  staff: ['displayName', 'active', 'pinHash', 'pinSalt', 'pinLength'],
  template: ['active'],
  patient: [
    'firstName',
    'lastName',
    'dateOfBirth',
    'phone',
    'email',
    'notes',
    'updatedAt',
    'deletedAt',
  ],
  visit: ['note'],
  photo: ['area', 'isCustomArea', 'uploadState', 'alignment', 'takenInError', 'neverForMarketing'],
} as const satisfies { [T in RecordType]?: readonly (keyof RecordOf<T>)[] };

export type EditableType = keyof typeof EDITABLE_FIELDS;
export type FieldsOf<T extends EditableType> = Partial<
  Pick<RecordOf<T>, (typeof EDITABLE_FIELDS)[T][number] & keyof RecordOf<T>>
>;

/** The patient whose chart holds the record, or null for the clinic's own records. */
export function patientIdOf({ type, record }: Entry): string | null {
  if (type === 'patient' || type === 'purge') return record.id;
  return 'patientId' in record ? record.patientId : null;
}

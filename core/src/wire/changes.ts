import { z } from 'zod';

import {
  EDITABLE_FIELDS,
  RECORD_SCHEMAS,
  RECORD_TYPES,
  patientIdOf,
  type EditableType,
  type Entry,
  type FieldsOf,
  type RecordType,
} from '../records/catalogue';
import { idField } from '../records/fields';

/** A clinic comes from `POST /clinics`, and a purge marker from the purge route. */
type CreatableType = Exclude<RecordType, 'clinic' | 'purge'>;

/** A new record. Its own id makes a retry harmless. */
export type Create = { op: 'create' } & Entry<CreatableType>;

/** New values for some fields. It has an id of its own, so that a late retry undoes nothing. */
export type Patch<T extends EditableType = EditableType> = {
  [K in T]: {
    op: 'patch';
    id: string;
    type: K;
    recordId: string;
    /** The patient whose chart holds the record, or null for the clinic's own records. */
    patientId: string | null;
    fields: FieldsOf<K>;
  };
}[T];

/** A device's copy of a record, offered to a server that was restored from a backup. */
export type Recover = { op: 'recover' } & Entry;

export type Change = Create | Patch | Recover;

export const changeIdOf = (change: Change): string =>
  change.op === 'patch' ? change.id : change.record.id;

export const changedPatientId = (change: Change): string | null =>
  change.op === 'patch' ? change.patientId : patientIdOf(change);

function byType<T extends RecordType>(types: T[], shapeOf: (type: T) => z.ZodRawShape) {
  const options = types.map((type) => z.strictObject({ type: z.literal(type), ...shapeOf(type) }));
  return z.discriminatedUnion('type', options as [(typeof options)[number]]);
}

const wholeRecords = (op: Change['op'], types: RecordType[]) =>
  byType(types, (type) => ({ op: z.literal(op), record: RECORD_SCHEMAS[type] }));

function editableFieldsSchema(type: EditableType) {
  const shape: z.ZodRawShape = RECORD_SCHEMAS[type].shape;
  const editable: readonly string[] = EDITABLE_FIELDS[type];
  const fields = Object.entries(shape).filter(([name]) => editable.includes(name));
  return z.strictObject(Object.fromEntries(fields)).partial();
}

// The unions are built from the catalogue, which is more than inference can follow.
export const entrySchema = byType(RECORD_TYPES, (type) => ({
  record: RECORD_SCHEMAS[type],
})) as z.ZodType as z.ZodType<Entry>;

export const changeSchema = z.discriminatedUnion('op', [
  wholeRecords(
    'create',
    RECORD_TYPES.filter((type) => type !== 'clinic' && type !== 'purge'),
  ),
  wholeRecords('recover', RECORD_TYPES),
  byType(Object.keys(EDITABLE_FIELDS) as EditableType[], (type) => ({
    op: z.literal('patch'),
    id: idField,
    recordId: idField,
    patientId: idField.nullable(),
    fields: editableFieldsSchema(type),
  })),
]) as z.ZodType as z.ZodType<Change>;

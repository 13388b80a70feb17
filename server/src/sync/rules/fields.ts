import { EDITABLE_FIELDS, RECORD_SCHEMAS, type Entry, type RecordType } from '@clinic/core';

export type Stamps = Record<string, number>;

const EDITABLE: Partial<Record<RecordType, readonly string[]>> = EDITABLE_FIELDS;

export const editableFieldsOf = (type: RecordType) => EDITABLE[type] ?? [];

export const isEditable = (type: RecordType) => type in EDITABLE;

export const fixedFieldsOf = (type: RecordType) =>
  Object.keys(RECORD_SCHEMAS[type].shape).filter(
    (field) => field !== 'stamps' && !editableFieldsOf(type).includes(field),
  );

export const stampsOf = ({ record }: Entry): Stamps => ('stamps' in record && record.stamps) || {};

export const pick = <T>(source: Record<string, T>, fields: readonly string[]) =>
  Object.fromEntries(
    fields.filter((field) => field in source).map((field) => [field, source[field] as T]),
  );

/** The schemas have matched these values to the entry's kind already. */
export function withFields({ type, record }: Entry, values: object, stamps: Stamps): Entry {
  const kept = Object.keys(stamps).length > 0 ? stamps : undefined;
  return { type, record: { ...record, ...values, stamps: kept } } as Entry;
}

/** Whether two entries are one record, whatever has been edited since. */
export function isSameRecord(a: Entry, b: Entry): boolean {
  const fixed = fixedFieldsOf(a.type);
  const factsOf = ({ record }: Entry) => JSON.stringify(pick<unknown>(record, fixed));
  return a.type === b.type && factsOf(a) === factsOf(b);
}

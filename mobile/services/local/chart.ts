import type {
  Clinic,
  Consent,
  ConsentTemplate,
  CustomArea,
  ExportLog,
  Patient,
  Photo,
  PurgeMarker,
  RecordType,
  Staff,
  Takedown,
  Visit,
  Withdrawal,
} from '@clinic/core';

/** Everything about one patient, stored as one document. */
export type Chart = {
  /** Null during a sync that has brought the patient's other records first. */
  patient: Patient | null;
  visits: Visit[];
  photos: Photo[];
  consents: Consent[];
  withdrawals: Withdrawal[];
  exportLogs: ExportLog[];
  takedowns: Takedown[];
};

/** The records that belong to no patient, stored as one document. */
export type ClinicRecords = {
  clinic: Clinic | null;
  staff: Staff[];
  templates: ConsentTemplate[];
  areas: CustomArea[];
  purges: PurgeMarker[];
};

export const EMPTY_CHART: Chart = {
  patient: null,
  visits: [],
  photos: [],
  consents: [],
  withdrawals: [],
  exportLogs: [],
  takedowns: [],
};

export const EMPTY_CLINIC_RECORDS: ClinicRecords = {
  clinic: null,
  staff: [],
  templates: [],
  areas: [],
  purges: [],
};

/** Where each kind of record sits in its document. */
export const SHELVES = {
  clinic: 'clinic',
  staff: 'staff',
  template: 'templates',
  area: 'areas',
  purge: 'purges',
  patient: 'patient',
  visit: 'visits',
  photo: 'photos',
  consent: 'consents',
  withdrawal: 'withdrawals',
  exportLog: 'exportLogs',
  takedown: 'takedowns',
} as const satisfies Record<RecordType, keyof Chart | keyof ClinicRecords>;

export type StoredRecord = { id: string };
type Shelves = Partial<Record<(typeof SHELVES)[RecordType], StoredRecord | StoredRecord[] | null>>;

/** A whole record to store, or new values for fields of one that may be there. */
export type Edit =
  | { type: RecordType; record: StoredRecord }
  | { type: RecordType; recordId: string; fields: object };

export const recordsOfType = (document: Shelves, type: RecordType): StoredRecord[] =>
  [document[SHELVES[type]] ?? []].flat();

/** A copy of the document with the edits made. */
export function withEdits<D extends Shelves>(document: D, edits: Edit[]): D {
  const edited = new Map<RecordType, Map<string, StoredRecord>>();
  for (const edit of edits) {
    let records = edited.get(edit.type);
    if (!records) {
      records = new Map(recordsOfType(document, edit.type).map((record) => [record.id, record]));
      edited.set(edit.type, records);
    }
    if ('record' in edit) {
      records.set(edit.record.id, edit.record);
    } else {
      const record = records.get(edit.recordId);
      if (record) records.set(record.id, { ...record, ...edit.fields });
    }
  }
  const copy: Shelves = { ...document };
  edited.forEach((records, type) => {
    const all = [...records.values()];
    copy[SHELVES[type]] = Array.isArray(document[SHELVES[type]]) ? all : (all[0] ?? null);
  });
  return copy as D;
}

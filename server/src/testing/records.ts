import { randomUUID } from 'node:crypto';

import {
  mediaKeyFor,
  patientIdOf,
  type Entry,
  type NewClinic,
  type RecordOf,
  type RecordType,
} from '@clinic/core';

// Valid records for tests and benchmarks. Each builder takes the records that it refers to.

export const SOME_TIME = '2026-03-02T09:00:00.000Z';
export const SOME_PIN = { pinHash: 'a'.repeat(64), pinSalt: 'b'.repeat(32), pinLength: 4 };

type Overrides<T extends RecordType> = Partial<RecordOf<T>>;

export const create = (entry: Entry) => ({ op: 'create', ...entry });
export const recover = (entry: Entry) => ({ op: 'recover', ...entry });
export const patch = (entry: Entry, fields: object) => ({
  op: 'patch',
  id: randomUUID(),
  type: entry.type,
  recordId: entry.record.id,
  patientId: patientIdOf(entry),
  fields,
});

export const altered = <E extends Entry>(entry: E, fields: object): E => ({
  ...entry,
  record: { ...entry.record, ...fields },
});

const entryOf = <T extends RecordType>(
  type: T,
  fields: Omit<RecordOf<T>, 'id'>,
  overrides?: Overrides<T>,
) => ({ type, record: { id: randomUUID(), ...fields, ...overrides } as RecordOf<T> });

export function recordsFor(ownerAuthId: string) {
  const [clinicId, staffId, templateId] = [randomUUID(), randomUUID(), randomUUID()];

  const staff = (overrides?: Overrides<'staff'>) =>
    entryOf(
      'staff',
      { clinicId, displayName: 'Noor', role: 'staff', active: true, ...SOME_PIN },
      overrides,
    );

  const template = (overrides?: Overrides<'template'>) =>
    entryOf(
      'template',
      {
        clinicId,
        title: 'Photo consent',
        body: 'I agree.',
        version: 1,
        replaces: null,
        validityMonths: null,
        active: true,
      },
      overrides,
    );

  const first = {
    clinic: entryOf(
      'clinic',
      {
        name: 'Harbour Clinic',
        country: 'GB',
        ownerAuthId,
        createdAt: SOME_TIME,
        autoLockMinutes: 5,
        watermarkText: 'Harbour Clinic',
        watermarkByDefault: false,
        trialStartedAt: null,
        planId: null,
        entitledUntil: null,
      },
      { id: clinicId },
    ),
    owner: staff({ id: staffId, role: 'owner' }),
    template: template({ id: templateId }),
  };
  const newClinic: NewClinic = {
    clinic: first.clinic.record,
    owner: first.owner.record,
    template: first.template.record,
  };

  const area = () => entryOf('area', { clinicId, name: 'Jawline left', createdAt: SOME_TIME });

  const patient = (overrides?: Overrides<'patient'>) =>
    entryOf(
      'patient',
      {
        clinicId,
        firstName: 'Ada',
        lastName: 'Okafor',
        dateOfBirth: '1985-04-12',
        phone: null,
        email: null,
        notes: null,
        createdBy: staffId,
        createdAt: SOME_TIME,
        updatedAt: SOME_TIME,
        deletedAt: null,
      },
      overrides,
    );

  const visit = ({ record: { id: patientId } }: Entry<'patient'>) =>
    entryOf('visit', { patientId, date: SOME_TIME, staffId, note: null });

  function photo({ record: { id: visitId, patientId } }: Entry<'visit'>) {
    const id = randomUUID();
    return entryOf(
      'photo',
      {
        visitId,
        patientId,
        area: 'Lips',
        isCustomArea: false,
        mediaKey: mediaKeyFor('photo', patientId, id),
        thumbKey: mediaKeyFor('thumb', patientId, id),
        width: 1536,
        height: 2048,
        capturedAt: SOME_TIME,
        uploadState: 'pending',
        overlayUsedPhotoId: null,
        alignment: null,
        takenInError: null,
        neverForMarketing: false,
      },
      { id },
    );
  }

  function consent({ record: { id: patientId } }: Entry<'patient'>) {
    const id = randomUUID();
    return entryOf(
      'consent',
      {
        patientId,
        templateId,
        templateVersion: 1,
        titleSnapshot: 'Photo consent',
        clinicNameSnapshot: 'Harbour Clinic',
        bodySnapshot: 'I agree.',
        scopes: ['clinical', 'marketing'],
        signedName: 'Ada Okafor',
        signatureKey: mediaKeyFor('signature', patientId, id),
        adultConfirmed: true,
        signedAt: SOME_TIME,
        expiresAt: null,
        witnessStaffId: staffId,
        follows: [],
      },
      { id },
    );
  }

  const withdrawal = ({ record: { id: consentId, patientId } }: Entry<'consent'>) =>
    entryOf('withdrawal', {
      patientId,
      consentId,
      reason: 'Asked by phone',
      staffId,
      withdrawnAt: SOME_TIME,
    });

  /** One record of each kind that a chart holds, in an order that can be pushed. */
  function chart(overrides?: Overrides<'patient'>) {
    const person = patient(overrides);
    const seen = visit(person);
    const [taken, signed] = [photo(seen), consent(person)];
    const shared = {
      patientId: person.record.id,
      staffId,
      photoIds: [taken.record.id],
      createdAt: SOME_TIME,
    };
    const exportLog = entryOf('exportLog', {
      ...shared,
      purpose: 'marketing',
      consentId: signed.record.id,
      blockedCount: 0,
    });
    return {
      patient: person,
      visit: seen,
      photo: taken,
      consent: signed,
      withdrawal: withdrawal(signed),
      exportLog,
      takedown: entryOf('takedown', { ...shared, exportLogId: exportLog.record.id }),
    };
  }

  return {
    first,
    newClinic,
    staff,
    template,
    area,
    patient,
    visit,
    photo,
    consent,
    withdrawal,
    chart,
  };
}

export type Records = ReturnType<typeof recordsFor>;

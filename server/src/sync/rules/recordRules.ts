import {
  ADULT_ONLY_MESSAGE,
  DAY_MS,
  TRIAL_DAYS,
  TRIAL_MS,
  isAdultOn,
  mediaKeyFor,
  pinSecretSchema,
  type Change,
  type Clinic,
  type Entry,
  type Patient,
  type StaffWithPin,
} from '@clinic/core';

import { Refused } from './refused';

/** A record as it would be stored. */
export type Write = {
  op: Change['op'];
  entry: Entry;
  /** What the server holds now, unless the record is new to it. */
  previous?: Entry;
  /** The fields being written: all of them, for a new record. */
  values: Record<string, unknown>;
};

const PIN_FIELDS = Object.keys(pinSecretSchema.shape);

export function checkClinicId({ type, record }: Entry, clinicId: string): void {
  const named = type === 'clinic' ? record.id : 'clinicId' in record ? record.clinicId : clinicId;
  if (named !== clinicId) throw new Refused('wrong_clinic', 'This belongs to another clinic.');
}

/** Every device holds the Owner's token, so the token alone doesn't show that the Owner is there. */
export function needsGrant({ op, entry, previous, values }: Write): boolean {
  if (entry.type === 'patient') {
    // A lost, deleted patient comes back without it, so that their withdrawals can land.
    return previous ? 'deletedAt' in values : op === 'create' && entry.record.deletedAt !== null;
  }
  return entry.type === 'clinic' || entry.type === 'staff' || entry.type === 'template';
}

function checkTrial({ trialStartedAt, planId, entitledUntil }: Clinic, { previous }: Write) {
  const firstStart = previous?.type === 'clinic' ? previous.record.trialStartedAt : null;
  if (firstStart !== null && trialStartedAt !== firstStart) {
    throw new Refused('trial_used', 'This clinic has already had its trial.');
  }
  if (planId !== null || entitledUntil === null) return;
  if (!trialStartedAt || Date.parse(entitledUntil) > Date.parse(trialStartedAt) + TRIAL_MS) {
    throw new Refused('trial_used', `A trial lasts ${TRIAL_DAYS} days. Choose a plan to go on.`);
  }
}

function checkStaff({ role, active }: StaffWithPin, { previous, values }: Write) {
  if (role === 'owner' && !previous) {
    throw new Refused('owner_protected', 'A clinic has exactly one Owner.');
  }
  if (role === 'owner' && !active) {
    throw new Refused('owner_protected', 'The Owner can’t be disabled.');
  }
  const pinFieldsSent = PIN_FIELDS.filter((field) => field in values).length;
  if (pinFieldsSent > 0 && pinFieldsSent < PIN_FIELDS.length) {
    throw new Refused('invalid_record', `Change ${PIN_FIELDS.join(', ')} together.`);
  }
}

function checkAge({ dateOfBirth }: Patient, { values }: Write, now: Date) {
  if (!('dateOfBirth' in values)) return;
  // It may be tomorrow already where the clinic is.
  const tomorrow = new Date(now.getTime() + DAY_MS).toISOString().slice(0, 10);
  if (!isAdultOn(dateOfBirth, tomorrow)) throw new Refused('not_adult', ADULT_ONLY_MESSAGE);
}

function checkMediaKey(key: string, ...expected: Parameters<typeof mediaKeyFor>) {
  if (key !== mediaKeyFor(...expected)) {
    throw new Refused('invalid_record', 'A media key must name its own patient and record.');
  }
}

export function checkRecordRules(write: Write, now: Date): void {
  const { type, record } = write.entry;
  switch (type) {
    case 'clinic':
      return checkTrial(record, write);
    case 'staff':
      return checkStaff(record, write);
    case 'patient':
      return checkAge(record, write, now);
    case 'photo':
      checkMediaKey(record.mediaKey, 'photo', record.patientId, record.id);
      return checkMediaKey(record.thumbKey, 'thumb', record.patientId, record.id);
    case 'consent':
      return checkMediaKey(record.signatureKey, 'signature', record.patientId, record.id);
  }
}

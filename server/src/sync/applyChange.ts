import {
  changedPatientId,
  patientIdOf,
  type Change,
  type Create,
  type Entry,
  type Patch,
  type Recover,
} from '@clinic/core';

import { REAUTH_MESSAGE } from '../auth/guard';
import { isGenuineMarker } from '../purge/marker';
import type { Ledger } from './ledger';
import {
  editableFieldsOf,
  isEditable,
  isSameRecord,
  pick,
  stampsOf,
  withFields,
  type Stamps,
} from './rules/fields';
import { checkClinicId, checkRecordRules, needsGrant, type Write } from './rules/recordRules';
import { checkReferences } from './rules/references';
import { Refused, fixedFact } from './rules/refused';

/** Leaves room for `previous + 1` to stay a whole number that devices can read. */
const LATEST_STAMP = Date.UTC(9999, 0);

export type Pusher = { ledger: Ledger; granted: boolean };

const isDeletedPatient = ({ type, record }: Entry) =>
  type === 'patient' && record.deletedAt !== null;

function demandGrant({ granted }: Pusher) {
  if (!granted) throw new Refused('reauth_required', REAUTH_MESSAGE);
}

function store(pusher: Pusher, write: Write) {
  const { ledger } = pusher;
  const { op, entry, values } = write;
  if (needsGrant(write)) demandGrant(pusher);
  checkRecordRules(write, ledger.now);
  const source = { type: entry.type, patientId: patientIdOf(entry), recovered: op === 'recover' };
  checkReferences(ledger, source, values);
  if ('deletedAt' in values)
    ledger.put(entry, isDeletedPatient(entry) ? ledger.now.getTime() : null);
  else ledger.put(entry);
}

/** The server's copy of a record that a device sent whole. */
function heldCopyOf(ledger: Ledger, sent: Entry): Entry | undefined {
  checkClinicId(sent, ledger.clinic.id);
  const held = ledger.entry(sent.record.id);
  if (held && !isSameRecord(held, sent)) throw fixedFact();
  return held;
}

function create(pusher: Pusher, change: Create): boolean {
  if (heldCopyOf(pusher.ledger, change)) return false;
  const deleted = isDeletedPatient(change);
  const asSent = !deleted && !('stamps' in change.record);
  const stamps: Stamps = deleted ? { deletedAt: pusher.ledger.now.getTime() } : {};
  const entry = asSent ? change : withFields(change, {}, stamps);
  store(pusher, { op: 'create', entry, values: entry.record });
  return asSent;
}

function patch(pusher: Pusher, change: Patch) {
  const { ledger } = pusher;
  const previous = ledger.entry(change.recordId);
  if (previous && !isEditable(previous.type)) throw fixedFact();
  if (previous?.type !== change.type || patientIdOf(previous) !== change.patientId) {
    throw new Refused('missing_reference', `The server has no such ${change.type} to change.`);
  }
  if (ledger.hasApplied(change)) return;

  const stamps = { ...stampsOf(previous) };
  for (const field of Object.keys(change.fields)) {
    stamps[field] = Math.max(ledger.now.getTime(), (stamps[field] ?? 0) + 1);
  }
  const entry = withFields(previous, change.fields, stamps);
  store(pusher, { op: 'patch', entry, previous, values: change.fields });
  ledger.noteApplied(change);
}

function recoverPurge(pusher: Pusher, marker: Entry<'purge'>) {
  const { ledger } = pusher;
  if (!isGenuineMarker(marker.record, ledger.clinic.purge_secret)) {
    throw new Refused('invalid_record', 'This purge was not made by this clinic’s server.');
  }
  const held = ledger.filing(marker.record.id);
  if (held && held.type !== 'patient') throw fixedFact();
  demandGrant(pusher);
  ledger.purge(marker);
}

function recover(pusher: Pusher, change: Recover) {
  if (change.type === 'purge') return recoverPurge(pusher, change);
  const previous = heldCopyOf(pusher.ledger, change);
  const offered = pick(stampsOf(change), editableFieldsOf(change.type));
  if (Object.values(offered).some((stamp) => stamp > LATEST_STAMP)) {
    throw new Refused('invalid_record', 'stamps: this is not a time.');
  }
  if (!previous) {
    const entry = withFields(change, {}, offered);
    return store(pusher, { op: 'recover', entry, values: entry.record });
  }

  const held = stampsOf(previous);
  const newer = Object.keys(offered).filter((field) => (offered[field] ?? 0) > (held[field] ?? 0));
  if (newer.length === 0) return;
  const values = pick<unknown>(change.record, newer);
  const entry = withFields(previous, values, { ...held, ...pick(offered, newer) });
  store(pusher, { op: 'recover', entry, previous, values });
}

/**
 * Applies one change, or throws `Refused`. Answers whether the device will hold the outcome without
 * pulling it.
 */
export function applyChange(pusher: Pusher, change: Change): boolean {
  const patientId = changedPatientId(change);
  if (patientId !== null && pusher.ledger.filing(patientId)?.type === 'purge') return false;
  switch (change.op) {
    case 'create':
      return create(pusher, change);
    case 'patch':
      patch(pusher, change);
      return true;
    case 'recover':
      recover(pusher, change);
      return false;
  }
}

import { formatDate, purgeAllowedFrom } from '@clinic/core';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { Ledger } from '../sync/ledger';
import { finishPurges } from './cleanup';
import { newMarker } from './marker';

function checkWaitIsOver(ledger: Ledger, patientId: string) {
  const deletedSince = ledger.deletedSince(patientId);
  if (deletedSince === null) {
    throw new ApiError('purge_too_early', 'Only a deleted patient can be purged.');
  }
  const allowedFrom = purgeAllowedFrom(new Date(deletedSince).toISOString());
  if (ledger.now < allowedFrom) {
    const message = `This patient can be purged from ${formatDate(allowedFrom)}.`;
    throw new ApiError('purge_too_early', message);
  }
}

async function replaceWithMarker(ledger: Ledger, patientId: string) {
  await ledger.loadRecords([patientId]);
  const type = ledger.filing(patientId)?.type;
  if (type === 'purge') return;
  if (type !== 'patient') throw new ApiError('not_found', 'This clinic has no such patient.');
  checkWaitIsOver(ledger, patientId);
  const record = newMarker(patientId, ledger.now, ledger.clinic.purge_secret);
  ledger.purge({ type: 'purge', record });
}

export async function purgePatient(context: Context, clinicId: string, patientId: string) {
  await Ledger.write(context, clinicId, (ledger) => replaceWithMarker(ledger, patientId));
  await finishPurges(context);
}

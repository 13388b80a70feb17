import { formatDate, purgeAllowedFrom } from '@clinic/core';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { changeClinic } from '../sync/changeClinic';
import type { Ledger } from '../sync/ledger';
import { eraseTraces } from './cleanup';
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

export async function purgePatient(context: Context, clinicId: string, patientId: string) {
  const isRepeat = await changeClinic(context, clinicId, async (ledger) => {
    await ledger.loadRecords([patientId]);
    const type = ledger.filing(patientId)?.type;
    if (type === 'purge') return true;
    if (type !== 'patient') throw new ApiError('not_found', 'This clinic has no such patient.');
    checkWaitIsOver(ledger, patientId);
    const record = newMarker(patientId, ledger.now, ledger.clinic.purge_secret);
    ledger.purge({ type: 'purge', record });
    return false;
  });
  // The first try may have failed between the records and the files.
  if (isRepeat) await eraseTraces(context, [{ clinic_id: clinicId, patient_id: patientId }]);
}

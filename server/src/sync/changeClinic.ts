import type { Context } from '../context';
import { eraseTraces } from '../purge/cleanup';
import { Ledger } from './ledger';

/** Changes a clinic's records in one transaction, then erases the files of anyone it purged. */
export async function changeClinic<T>(
  context: Context,
  clinicId: string,
  work: (ledger: Ledger) => Promise<T>,
): Promise<T> {
  const { result, purged } = await context.db.transaction().execute((tx) =>
    Ledger.write(tx, clinicId, context.now, async (ledger) => ({
      result: await work(ledger),
      purged: [...ledger.purgedPatientIds].map((id) => ({ clinic_id: clinicId, patient_id: id })),
    })),
  );
  await eraseTraces(context, purged);
  return result;
}

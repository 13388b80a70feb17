import { authApi } from '../api/authApi';
import type { Sync } from '../sync/Sync';
import type { Installation } from './Installation';

/**
 * Ends this device's sign-in. Its copy of the clinic is erased only if a sync has just shown that
 * the server holds everything. Otherwise it stays, closed, until this clinic's Owner signs in again.
 */
export async function signOut(installation: Installation, sync: Sync): Promise<void> {
  const { records, vault, media, device, identity, connect } = sync.workspace;
  const synced = await sync.everything().then(
    () => true,
    () => false,
  );
  await installation.setCurrent(undefined);
  await records.close();
  // Offline, the token can't be revoked. It is forgotten here and lapses on the server.
  await authApi.signOut(await connect()).catch(() => undefined);
  await vault.forgetToken();

  const { queue, clinicRecords, state } = records.snapshot;
  const hasDrafts = state.templateDraft || state.unfinished.some(({ kind }) => kind === 'details');
  if (synced && queue.items.length === 0 && !hasDrafts) {
    await media.folder.remove((await media.folder.list()).map(({ key }) => key));
    await device.openStore(identity.storeName).clear();
    await vault.forgetPins(clinicRecords.staff.map(({ id }) => id));
  }
}

import type { Device } from '@/platform/ports';

import type { Connection } from './api/client';
import { LocalRecords } from './local/LocalRecords';
import { MediaLibrary } from './local/MediaLibrary';
import { TrustedClock } from './local/TrustedClock';
import { Vault } from './local/vault';

/** Which clinic, on which server, a set of stores belongs to. */
export type WorkspaceIdentity = {
  serverUrl: string;
  clinicId: string;
  ownerEmail: string;
  storeName: string;
};

/** One clinic, open on this device. */
export type Workspace = {
  device: Device;
  identity: WorkspaceIdentity;
  records: LocalRecords;
  media: MediaLibrary;
  vault: Vault;
  clock: TrustedClock;
  connect: (grant?: string | null) => Promise<Connection>;
};

/** The member of staff who is doing something, and where. */
export type Actor = { workspace: Workspace; staffId: string };

export async function openWorkspace(
  device: Device,
  identity: WorkspaceIdentity,
): Promise<Workspace> {
  const { storeName, serverUrl } = identity;
  const records = await LocalRecords.open(device.openStore(storeName));
  const vault = new Vault(device.secrets, storeName);
  const connect = async (grant?: string | null) => ({
    serverUrl,
    token: await vault.token(),
    grant,
  });
  return {
    device,
    identity,
    records,
    vault,
    connect,
    media: new MediaLibrary(device.openMediaFolder(storeName), records, connect, device.moment),
    clock: new TrustedClock(device.moment, records.snapshot.state.clock),
  };
}

import type { Device } from '@/platform/ports';

import { newId } from '../ids';
import { Documents } from '../local/documents';
import { migrate } from '../local/migrations';
import type { WorkspaceIdentity } from '../workspace';

/** What this copy of the app keeps apart from any clinic: its own id, and the clinic in use. */
export class Installation {
  private constructor(
    readonly device: Device,
    private readonly documents: Documents,
  ) {}

  static async open(device: Device): Promise<Installation> {
    const documents = new Documents(device.openStore('installation'));
    await migrate(documents, [async () => new Map([['id', newId(device)]])]);
    return new Installation(device, documents);
  }

  current(): Promise<WorkspaceIdentity | undefined> {
    return this.documents.read('current');
  }

  setCurrent(identity: WorkspaceIdentity | undefined): Promise<void> {
    return this.documents.write(new Map([['current', identity]]));
  }

  /**
   * Each server and clinic gets stores of its own. The installation's id is part of their name
   * because iOS keeps secrets after the app is removed.
   */
  async identityFor(
    serverUrl: string,
    clinicId: string,
    ownerEmail: string,
  ): Promise<WorkspaceIdentity> {
    const owner = JSON.stringify([await this.documents.read('id'), serverUrl, clinicId]);
    const storeName = `clinic-${(await this.device.sha256Hex(owner)).slice(0, 32)}`;
    return { serverUrl, clinicId, ownerEmail, storeName };
  }
}

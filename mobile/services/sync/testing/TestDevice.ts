import { createHash } from 'node:crypto';

import type { Patient, Scope } from '@clinic/core';
import sharp from 'sharp';

import { Installation } from '@/services/account/Installation';
import { authApi } from '@/services/api/authApi';
import { saveWork } from '@/services/saveWork';
import { openWorkspace } from '@/services/workspace';
import { memoryDevice } from '@/testing/memoryDevice';

import type { SampleClinic } from '../../../../demo/SampleClinic';
import { Sync } from '../Sync';

const dot = () => sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } });
const tiny = Promise.all([dot().jpeg().toBuffer(), dot().png().toBuffer()]);

/** A real JPEG that differs for every key, by a comment segment. */
export async function jpegFor(key: string) {
  const [jpeg] = await tiny;
  const comment = [0xff, 0xfe, 0, 18, ...createHash('md5').update(key).digest()];
  return new Uint8Array([...jpeg.subarray(0, 2), ...comment, ...jpeg.subarray(2)]);
}

/** The app's real store and sync code, on a device in memory. */
export class TestDevice {
  clockAheadMs = 0;
  readonly hardware = memoryDevice(() => ({
    wall: Date.now() + this.clockAheadMs,
    steady: performance.now(),
  }));
  sync!: Sync;
  token = '';
  grant = '';

  private constructor(private readonly clinic: SampleClinic) {}

  static async join(clinic: SampleClinic) {
    const device = new TestDevice(clinic);
    await device.restart();
    await device.signIn();
    return device;
  }

  get workspace() {
    return this.sync.workspace;
  }

  get snapshot() {
    return this.workspace.records.snapshot;
  }

  chart({ id }: { id: string }) {
    return this.workspace.records.chart(id);
  }

  /** Everything in the cache and the queue. */
  storedText() {
    return [...this.hardware.disk.stores.values()].flatMap((store) => [...store]).join('\n');
  }

  async restart() {
    const { connection, founding, credentials } = this.clinic;
    const installation = await Installation.open(this.hardware.device);
    const identity = await installation.identityFor(
      connection.serverUrl,
      founding.clinic.id,
      credentials.email,
    );
    this.sync = new Sync(await openWorkspace(this.hardware.device, identity));
  }

  async signIn() {
    const signedIn = await authApi.signIn(this.clinic.connection, this.clinic.credentials);
    ({ token: this.token, grant: this.grant } = signedIn);
    await this.sync.signedIn(signedIn).synced;
  }

  async addPatient(fields?: Partial<Patient>) {
    const record = this.clinic.build.patient(fields);
    await saveWork(this.workspace, record.id, () => ({ create: [{ type: 'patient', record }] }));
    return record;
  }

  editPatient({ id }: Patient, fields: Partial<Patient>) {
    return saveWork(this.workspace, id, () => ({
      patch: [{ type: 'patient', recordId: id, fields }],
    }));
  }

  async takePhoto(patient: Patient) {
    const visit = this.clinic.build.visit(patient, this.now());
    const photo = this.clinic.build.photo(visit, 'Lips', { uploadState: 'pending' });
    const files = {
      [photo.mediaKey]: await jpegFor(photo.mediaKey),
      [photo.thumbKey]: await jpegFor(photo.thumbKey),
    };
    await saveWork(
      this.workspace,
      patient.id,
      () => ({
        create: [
          { type: 'visit', record: visit },
          { type: 'photo', record: photo },
        ],
      }),
      files,
    );
    return photo;
  }

  async sign(patient: Patient, scopes: Scope[] = ['marketing']) {
    const { consents, withdrawals } = await this.chart(patient);
    const follows = [...consents, ...withdrawals].map(({ id }) => id);
    const record = this.clinic.build.consent(patient, scopes, { follows, signedAt: this.now() });
    const files = { [record.signatureKey]: new Uint8Array((await tiny)[1]) };
    await saveWork(
      this.workspace,
      patient.id,
      () => ({ create: [{ type: 'consent', record }] }),
      files,
    );
    return record;
  }

  async withdraw(consent: Parameters<SampleClinic['withdraw']>[0]) {
    const record = this.clinic.build.withdrawal(consent, { withdrawnAt: this.now() });
    await saveWork(this.workspace, consent.patientId, () => ({
      create: [{ type: 'withdrawal', record }],
    }));
    return record;
  }

  private now() {
    return this.workspace.clock.now().toISOString();
  }
}

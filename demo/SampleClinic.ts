import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  TRIAL_MS,
  type Change,
  type Consent,
  type Create,
  type Credentials,
  type Entitlement,
  type NewClinic,
  type Patch,
  type Patient,
  type Photo,
  type RecordOf,
  type RecordType,
  type Scope,
  type Withdrawal,
} from '@clinic/core';
import sharp from 'sharp';

import { makePinSecret } from '@/services/access/pins';
import { newClinic } from '@/services/account/newClinic';
import { authApi } from '@/services/api/authApi';
import type { Connection } from '@/services/api/client';
import { mediaApi } from '@/services/api/mediaApi';
import { recordsApi } from '@/services/api/recordsApi';
import { inBatches } from '@/services/sync/batches';
import { memoryDevice } from '@/testing/memoryDevice';

import { drawPortrait, drawSignature } from './pictures';
import { sampleRecords } from './sampleRecords';

export const OWNER = {
  name: 'Elena Marsh',
  pin: '2468',
  email: 'owner@example.com',
  password: 'juniper-clinic-demo',
};

const { device } = memoryDevice();

/** A `jpeg` of null leaves the files off the server, as if their device had not uploaded them. */
type Shot = Partial<Photo> & { area: string; jpeg?: Buffer | null };

/** Fills a clinic through the public API, as another device would. For the demo, tests and benchmarks. */
export class SampleClinic {
  readonly build: ReturnType<typeof sampleRecords>;

  private constructor(
    public connection: Connection,
    readonly credentials: Credentials,
    readonly founding: NewClinic,
  ) {
    this.build = sampleRecords(founding);
  }

  static async create(
    serverUrl: string,
    { email = OWNER.email, clinicName = 'Juniper Skin Clinic' } = {},
  ) {
    const credentials = { email, password: OWNER.password };
    const { token, grant, ownerId, serverTime } = await authApi.signUp({ serverUrl }, credentials);
    const setUp = { clinicName, country: 'GB', ownerName: OWNER.name, pin: OWNER.pin };
    const clinic = new SampleClinic(
      { serverUrl, token, grant },
      credentials,
      await newClinic(device, ownerId, setUp, serverTime),
    );
    await recordsApi.createClinic(clinic.connection, clinic.founding);
    await clinic.setSubscription('trial');
    return clinic;
  }

  /** For after a restore, or once the grant has lapsed. */
  async signInAgain(): Promise<void> {
    const { token, grant } = await authApi.signIn(this.connection, this.credentials);
    this.connection = { ...this.connection, token, grant };
  }

  async push(changes: Change[]): Promise<void> {
    for (const batch of inBatches(changes.map((change) => ({ change })))) {
      const { refused } = await recordsApi.push(this.connection, {
        changes: batch.map(({ change }) => change),
      });
      if (refused.length) throw new Error(`The server refused: ${JSON.stringify(refused[0])}`);
    }
  }

  async add<T extends Create['type']>(type: T, record: RecordOf<T>): Promise<RecordOf<T>> {
    await this.push([{ op: 'create', type, record } as Create]);
    return record;
  }

  edit<T extends Patch['type']>(
    type: T,
    record: { id: string; patientId?: string },
    fields: Patch<T>['fields'],
  ) {
    const patientId = type === 'patient' ? record.id : (record.patientId ?? null);
    return this.push([
      { op: 'patch', id: randomUUID(), type, recordId: record.id, patientId, fields },
    ]);
  }

  /** What the server holds now. */
  async stored<T extends RecordType>(type: T): Promise<RecordOf<T>[]> {
    const records: RecordOf<T>[] = [];
    for (let cursor = '', more = true; more;) {
      const page = await recordsApi.pull(this.connection, cursor);
      for (const entry of page.entries)
        if (entry.type === type) records.push(entry.record as RecordOf<T>);
      ({ cursor, more } = page);
    }
    return records;
  }

  async storedMedia(key: string): Promise<Buffer> {
    return Buffer.from(await mediaApi.download(this.connection, key));
  }

  setSubscription(status: Entitlement['status']): Promise<void> {
    const { clinic } = this.founding;
    const length = { trial: TRIAL_MS, active: 365 * DAY_MS, expired: 0 }[status];
    return this.edit('clinic', clinic, {
      trialStartedAt: clinic.createdAt,
      planId: status === 'active' ? 'yearly' : null,
      entitledUntil: new Date(Date.parse(clinic.createdAt) + length).toISOString(),
    });
  }

  async addStaff({ name, pin }: { name: string; pin: string }) {
    const secret = await makePinSecret(device, pin);
    return this.add('staff', {
      ...this.founding.owner,
      id: randomUUID(),
      displayName: name,
      role: 'staff',
      ...secret,
    });
  }

  addPatient(fields?: Partial<Patient>): Promise<Patient> {
    return this.add('patient', this.build.patient(fields));
  }

  async addVisit(patient: Patient, daysAgo: number, shots: Shot[]): Promise<Photo[]> {
    const start = Date.now() - daysAgo * DAY_MS;
    const visit = await this.add('visit', this.build.visit(patient, new Date(start).toISOString()));
    const photos: Photo[] = [];
    for (const { area, jpeg: given, ...fields } of shots) {
      const jpeg = given === undefined ? await drawPortrait() : given;
      const { width, height } = jpeg ? await sharp(jpeg).metadata() : this.build.photo(visit, area);
      const capturedAt = new Date(start + photos.length).toISOString();
      const photo = await this.add(
        'photo',
        this.build.photo(visit, area, { width, height, capturedAt, ...fields }),
      );
      photos.push(photo);
      if (!jpeg) continue;
      await this.upload(photo.mediaKey, jpeg);
      await this.upload(
        photo.thumbKey,
        await sharp(jpeg).resize(400, 400, { fit: 'inside' }).jpeg().toBuffer(),
      );
    }
    return photos;
  }

  async addConsent(patient: Patient, scopes: Scope[], fields?: Partial<Consent>): Promise<Consent> {
    const consent = await this.add('consent', this.build.consent(patient, scopes, fields));
    await this.upload(consent.signatureKey, await drawSignature());
    return consent;
  }

  withdraw(consent: Consent, fields?: Partial<Withdrawal>): Promise<Withdrawal> {
    return this.add('withdrawal', this.build.withdrawal(consent, fields));
  }

  private upload(key: string, bytes: Buffer): Promise<void> {
    return mediaApi.upload(this.connection, key, new Uint8Array(bytes));
  }
}

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { DAY_MS, RECORD_TYPES, consentFor, type Patient } from '@clinic/core';
import type { InternalAxiosRequestConfig } from 'axios';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import { recordsApi } from '@/services/api/recordsApi';
import { Problem } from '@/services/errors';
import { recordsOfType, type Chart } from '@/services/local/chart';
import { addStaff, deletePatient } from '@/services/ownerActions';

import { seededRandom, type Random } from '../../../../bench/support/random';
import { SampleClinic } from '../../../../demo/SampleClinic';
import { answer, deliver, interceptRequests } from './network';
import { TestDevice, jpegFor } from './TestDevice';

const STEPS = 30;

/** Each device edits a field that is its alone, so the right final value is known. */
const OWN_FIELDS = ['phone', 'notes', 'firstName'] as const;

export type FaultCounts = Record<
  'lostRequests' | 'lostReplies' | 'repeats' | 'refusals' | 'wrongClocks' | 'crashes',
  number
>;

export const noFaults = (): FaultCounts => ({
  lostRequests: 0,
  lostReplies: 0,
  repeats: 0,
  refusals: 0,
  wrongClocks: 0,
  crashes: 0,
});

class Crash extends Error {}

const chartsOn = async ({ workspace: { records } }: TestDevice): Promise<Chart[]> => [
  ...(await records.charts(records.snapshot.index.chartIds())).values(),
];

/** Three devices of one clinic, working and syncing while everything that can go wrong does. */
class Simulation {
  private faultsOn = true;
  private readonly dead = new Set<TestDevice>();
  private readonly sent: InternalAxiosRequestConfig[] = [];
  private readonly patients: Patient[] = [];
  /** Records whose save was confirmed, and how many saves began. One that crashed may go either way. */
  private readonly confirmed = new Set<string>();
  private readonly begun = { patient: 0, photo: 0, consent: 0, withdrawal: 0 };
  private readonly possibleValues = new Map<string, string[]>();
  private readonly withdrawalsSeen = new Map<TestDevice, string[]>();

  constructor(
    private readonly random: Random,
    private readonly clinic: SampleClinic,
    private readonly devices: TestDevice[],
    private readonly counts: FaultCounts,
  ) {}

  async run() {
    for (const device of this.devices)
      device.hardware.faults.onWrite = (write) => this.write(device, write);
    const stopIntercepting = interceptRequests((request) => this.carry(request));
    try {
      for (let step = 0; step < STEPS; step++) await this.step(step);
      this.faultsOn = false;
      for (const device of [...this.devices, ...this.devices]) await device.sync.everything();
    } finally {
      stopIntercepting();
    }
    await this.checkConverged();
  }

  private strikes(fault: keyof FaultCounts, chance: number) {
    const struck = this.faultsOn && this.random() < chance;
    if (struck) this.counts[fault] += 1;
    return struck;
  }

  private pick<T>(items: T[]): T | undefined {
    return items[Math.floor(this.random() * items.length)];
  }

  private async write(device: TestDevice, write: () => unknown) {
    if (this.dead.has(device)) throw new Crash();
    if (!this.strikes('crashes', 0.03)) return void write();
    if (this.random() < 0.5) write();
    this.dead.add(device);
    throw new Crash();
  }

  private async carry(request: InternalAxiosRequestConfig) {
    const fromDead = [...this.dead].some(
      ({ token }) => request.headers.Authorization === `Bearer ${token}`,
    );
    if (fromDead || this.strikes('lostRequests', 0.06)) throw new Error('Lost');
    if (this.strikes('refusals', 0.03))
      return answer(request, 401, { code: 'unauthorized', message: 'Sign in.' });
    const reply = await deliver(request);
    if (request.method !== 'get') this.sent.push(request);
    const late = this.pick(this.sent);
    if (late && this.strikes('repeats', 0.12)) await deliver(late);
    if (this.strikes('lostReplies', 0.08)) throw new Error('Lost');
    return reply;
  }

  private async create(type: keyof Simulation['begun'], save: () => Promise<{ id: string }>) {
    this.begun[type] += 1;
    this.confirmed.add((await save()).id);
  }

  private async work(device: TestDevice, step: number) {
    const patient = this.pick(this.patients.filter(({ id }) => device.snapshot.index.row(id)));
    const roll = this.random();
    if (!patient || roll < 0.05) {
      return this.create(
        'patient',
        async () => this.patients[this.patients.push(await device.addPatient()) - 1]!,
      );
    }
    if (roll < 0.25) return this.create('photo', () => device.takePhoto(patient));
    if (roll < 0.6) {
      const consent = (await device.chart(patient)).consents.at(-1);
      return consent && roll < 0.45
        ? this.create('withdrawal', () => device.withdraw(consent))
        : this.create('consent', () => device.sign(patient));
    }
    if (roll < 0.63)
      return addStaff(device, { id: randomUUID(), displayName: `Staff ${step}`, pin: '1234' });
    if (roll < 0.66) return deletePatient(device, patient.id);

    const field = OWN_FIELDS[this.devices.indexOf(device)]!;
    const [key, value] = [`${patient.id} ${field}`, `edit ${step}`];
    this.possibleValues.get(key)?.push(value);
    await device.editPatient(patient, { [field]: value, lastName: value });
    this.possibleValues.set(key, [value]);
  }

  private async step(step: number) {
    const device = this.pick(this.devices)!;
    if (this.strikes('wrongClocks', 0.1))
      device.clockAheadMs = Math.round((this.random() - 0.5) * 800 * DAY_MS);
    const syncing = this.devices.filter(() => this.random() < 0.22);
    // Staff's work lands a varying number of turns into the syncs.
    const workDuringSync = async () => {
      for (let turns = this.random() * 8; turns > 1; turns--) await new Promise(setImmediate);
      await this.work(device, step);
    };
    for (const outcome of await Promise.allSettled([
      ...syncing.map(({ sync }) => sync.everything()),
      workDuringSync(),
    ])) {
      if (outcome.status === 'fulfilled') continue;
      if (!(outcome.reason instanceof Problem || outcome.reason instanceof Crash))
        throw outcome.reason;
    }
    for (const crashed of this.dead) {
      this.dead.delete(crashed);
      await crashed.restart();
    }
    for (const each of new Set([device, ...syncing])) await this.checkWithdrawalsHold(each);
  }

  private async checkWithdrawalsHold(device: TestDevice) {
    const charts = await chartsOn(device);
    const held = charts.flatMap(({ withdrawals }) => withdrawals.map(({ id }) => id));
    for (const id of this.withdrawalsSeen.get(device) ?? [])
      assert(held.includes(id), 'A withdrawal was undone');
    this.withdrawalsSeen.set(device, held);
    for (const chart of charts) {
      const decision = consentFor('marketing', chart, device.workspace.clock.now());
      if (!decision.allowed) continue;
      const { follows } = chart.consents.find(({ id }) => id === decision.consentId)!;
      assert(
        chart.withdrawals.every(({ id }) => follows.includes(id)),
        'A withdrawal was ignored',
      );
    }
  }

  private async checkConverged() {
    const { entries } = await recordsApi.pull(this.clinic.connection, '');
    const plain = (records: { id: string }[]) => JSON.parse(JSON.stringify(sortBy(records, 'id')));
    const onServer = entries.map(({ record }) => ({
      ...omit(record, 'pinHash', 'pinSalt', 'pinLength'),
      id: record.id,
    }));

    for (const id of this.confirmed)
      assert(
        onServer.some((record) => record.id === id),
        'A record was lost',
      );
    for (const [type, begun] of Object.entries(this.begun)) {
      assert(
        entries.filter((entry) => entry.type === type).length <= begun,
        'A record was doubled',
      );
    }
    for (const { type, record } of entries) {
      if (type === 'consent') await this.clinic.storedMedia(record.signatureKey);
      if (type === 'photo') {
        assert.equal(record.uploadState, 'uploaded');
        for (const key of [record.mediaKey, record.thumbKey]) {
          assert(
            (await this.clinic.storedMedia(key)).equals(await jpegFor(key)),
            'A photo changed',
          );
        }
      }
      if (type !== 'patient') continue;
      for (const field of OWN_FIELDS) {
        const possible = this.possibleValues.get(`${record.id} ${field}`);
        assert(!possible || possible.includes(record[field] ?? ''), 'An edit was lost');
      }
    }
    for (const device of this.devices) {
      await device.restart();
      assert.equal(device.snapshot.queue.items.length, 0, 'Work is still queued');
      const documents = [device.snapshot.clinicRecords, ...(await chartsOn(device))];
      const held = documents.flatMap((document) =>
        RECORD_TYPES.flatMap((type) => recordsOfType(document, type)),
      );
      assert.deepEqual(plain(held), plain(onServer));
      await this.checkWithdrawalsHold(device);
    }
  }
}

/** Throws, naming the seed, if anything is lost, doubled or undone. Adds its faults to `counts`. */
export async function simulate(serverUrl: string, seed: number, counts: FaultCounts) {
  const clinic = await SampleClinic.create(serverUrl, { email: `${randomUUID()}@example.com` });
  const devices = await Promise.all(OWN_FIELDS.map(() => TestDevice.join(clinic)));
  await new Simulation(seededRandom(seed), clinic, devices, counts).run().catch((cause: Error) => {
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  });
}

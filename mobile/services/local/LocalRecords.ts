import { Mutex } from 'async-mutex';
import mapValues from 'lodash/mapValues';

import type { KeyValueStore } from '@/platform/ports';

import { Problem } from '../errors';
import {
  EMPTY_CHART,
  EMPTY_CLINIC_RECORDS,
  withEdits,
  type Chart,
  type ClinicRecords,
  type Edit,
} from './chart';
import { INITIAL_DEVICE_STATE, type DeviceState } from './deviceState';
import { Documents, type DocumentWrites } from './documents';
import { CLINIC_STORE_MIGRATIONS, migrate } from './migrations';
import { PatientIndex } from './patientIndex';
import { Queue, queuedPatientId, type QueueItem, type QueueRevision } from './queue';

/** All but the charts, held in memory. Each write replaces the parts that it changed. */
export type Snapshot = {
  clinicRecords: ClinicRecords;
  index: PatientIndex;
  queue: Queue;
  state: DeviceState;
};

/** One atomic write. */
export type Write = {
  /** By patient id, with null for the clinic's own records. */
  edits?: Map<string | null, Edit[]>;
  enqueue?: QueueItem[];
  reviseQueue?: QueueRevision;
  state?: Partial<DeviceState>;
};

/** Hears each write, with the charts that it changed. An erased chart is `undefined`. */
type Listener = (charts: Map<string, Chart | undefined>) => void;

const CLINIC_KEY = 'clinic';
const chartKey = (patientId: string) => `chart.${patientId}`;
const stateKey = (key: string) => `state.${key}`;

async function loadState(documents: Documents): Promise<DeviceState> {
  const keys = Object.keys(INITIAL_DEVICE_STATE);
  const stored = await documents.readMany(keys.map(stateKey));
  return mapValues(
    INITIAL_DEVICE_STATE,
    (initial, key) => stored[keys.indexOf(key)] ?? initial,
  ) as DeviceState;
}

/** One clinic's data on this device, and the only way to change it. */
export class LocalRecords {
  /** Never held across a network or share call. */
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<Listener>();
  private closed = false;

  private constructor(
    private readonly documents: Documents,
    private current: Snapshot,
  ) {}

  static async open(store: KeyValueStore): Promise<LocalRecords> {
    const documents = new Documents(store);
    await migrate(documents, CLINIC_STORE_MIGRATIONS);
    return new LocalRecords(documents, {
      clinicRecords: (await documents.read(CLINIC_KEY)) ?? EMPTY_CLINIC_RECORDS,
      index: await PatientIndex.load(documents),
      queue: await Queue.load(documents),
      state: await loadState(documents),
    });
  }

  get snapshot(): Snapshot {
    return this.current;
  }

  readonly subscribe = (listener: Listener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async chart(patientId: string): Promise<Chart> {
    return (await this.charts([patientId])).get(patientId) ?? EMPTY_CHART;
  }

  charts(patientIds: string[]): Promise<Map<string, Chart>> {
    return this.exclusively(() => this.readCharts(patientIds));
  }

  /** `plan` sees the data as it is when the write happens, with nothing in between. */
  write(plan: (snapshot: Snapshot) => Write): Promise<void> {
    return this.exclusively(() => this.commit(plan(this.current), new Map()));
  }

  /** The same, for a write that depends on a chart. */
  writeFromChart(
    patientId: string,
    plan: (chart: Chart, snapshot: Snapshot) => Write,
  ): Promise<void> {
    return this.exclusively(async () => {
      const read = await this.readCharts([patientId]);
      await this.commit(plan(read.get(patientId) ?? EMPTY_CHART, this.current), read);
    });
  }

  updateState(update: (state: DeviceState) => Partial<DeviceState>): Promise<void> {
    return this.write(({ state }) => ({ state: update(state) }));
  }

  /** Refuses all later use, so that a late reply can't write over whoever opens the store next. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => void (this.closed = true));
  }

  private exclusively<T>(work: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => {
      if (this.closed) throw new Problem('locked', 'The Owner has signed out of this clinic.');
      return work();
    });
  }

  private async readCharts(patientIds: string[]): Promise<Map<string, Chart>> {
    const known = patientIds.filter((id) => this.current.index.has(id));
    const charts = await this.documents.readMany<Chart>(known.map(chartKey));
    return new Map(known.map((id, at) => [id, charts[at] ?? EMPTY_CHART]));
  }

  private async commit(write: Write, alreadyRead: Map<string, Chart>): Promise<void> {
    const before = this.current;
    const writes: DocumentWrites = new Map();

    const clinicEdits = write.edits?.get(null);
    const clinicRecords = clinicEdits
      ? withEdits(before.clinicRecords, clinicEdits)
      : before.clinicRecords;
    if (clinicEdits) writes.set(CLINIC_KEY, clinicRecords);

    const purged = new Set<string | null>(clinicRecords.purges.map(({ id }) => id));
    const patientIds = [...(write.edits?.keys() ?? [])].filter(
      (id): id is string => id !== null && !purged.has(id),
    );
    const read = await this.readCharts(patientIds.filter((id) => !alreadyRead.has(id)));
    const charts = new Map<string, Chart | undefined>();
    for (const id of patientIds) {
      const chart = alreadyRead.get(id) ?? read.get(id) ?? EMPTY_CHART;
      charts.set(id, withEdits(chart, write.edits?.get(id) ?? []));
    }

    let { reviseQueue, state: changedState = {} } = write;
    const survives = (item: QueueItem) => !purged.has(queuedPatientId(item));
    if (clinicRecords.purges !== before.clinicRecords.purges) {
      // A purge marker erases its patient's chart, queued work and drafts in the same write.
      // Reading a chart first is how the pieces that it has spilled into are found.
      const doomed = await this.readCharts(clinicRecords.purges.map(({ id }) => id));
      for (const id of doomed.keys()) charts.set(id, undefined);
      reviseQueue = (item) =>
        !survives(item) ? null : write.reviseQueue ? write.reviseQueue(item) : item;
      const unfinished = before.state.unfinished.filter(({ patientId }) => !purged.has(patientId));
      changedState = { ...changedState, unfinished };
    }

    charts.forEach((chart, id) => writes.set(chartKey(id), chart));
    const index = before.index.withCharts(charts, writes);
    const queue = before.queue.with(reviseQueue, write.enqueue?.filter(survives) ?? [], writes);
    for (const [key, value] of Object.entries(changedState)) writes.set(stateKey(key), value);

    await this.documents.write(writes);
    this.current = { clinicRecords, index, queue, state: { ...before.state, ...changedState } };
    this.listeners.forEach((listener) => listener(charts));
  }
}

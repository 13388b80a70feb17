import {
  compareText,
  consentStanding,
  foldText,
  type ConsentStanding,
  type Patient,
} from '@clinic/core';
import range from 'lodash/range';

import type { Chart } from './chart';
import type { DocumentWrites, Documents } from './documents';

/** What the patient list needs, so that it opens no chart. */
export type PatientRow = Pick<
  Patient,
  'id' | 'firstName' | 'lastName' | 'dateOfBirth' | 'deletedAt'
> & {
  /** The folded name, surname first, for both sorting and search. */
  nameKey: string;
  lastVisitAt: string | null;
  consent: ConsentStanding;
};

/** Null for a chart whose patient record has not arrived. */
type Shard = Record<string, PatientRow | null>;

const SHARDS = 64;
const shardKey = (shard: number) => `index.${shard}`;
const shardOf = (patientId: string) => parseInt(patientId.slice(-2), 16) % SHARDS;

export const nameKeyOf = ({ firstName, lastName }: Pick<Patient, 'firstName' | 'lastName'>) =>
  foldText(`${lastName} ${firstName}`);

function rowOf(chart: Chart): PatientRow | null {
  if (!chart.patient) return null;
  const { id, firstName, lastName, dateOfBirth, deletedAt, stamps } = chart.patient;
  return {
    id,
    firstName,
    lastName,
    dateOfBirth,
    // The server's own time of the deletion, from which it counts the wait before a purge.
    deletedAt: deletedAt && new Date(stamps?.deletedAt ?? deletedAt).toISOString(),
    nameKey: nameKeyOf(chart.patient),
    lastVisitAt: chart.visits.reduce((last, { date }) => (date > last ? date : last), '') || null,
    consent: consentStanding(chart),
  };
}

/** A row for every chart, in shards so that one change rewrites little. Immutable. */
export class PatientIndex {
  private sorted?: PatientRow[];

  private constructor(
    private readonly shards: Shard[],
    /** An earlier index's order, which makes sorting this one nearly free. */
    private readonly earlierOrder: PatientRow[] = [],
  ) {}

  static async load(documents: Documents): Promise<PatientIndex> {
    const shards = await documents.readMany<Shard>(range(SHARDS).map(shardKey));
    return new PatientIndex(shards.map((shard) => shard ?? {}));
  }

  has(patientId: string): boolean {
    return this.row(patientId) !== undefined;
  }

  row(patientId: string): PatientRow | null | undefined {
    return this.shards[shardOf(patientId)]?.[patientId];
  }

  chartIds(): string[] {
    return this.shards.flatMap((shard) => Object.keys(shard));
  }

  /** Every patient, deleted ones too, by surname. */
  rows(): PatientRow[] {
    if (!this.sorted) {
      const fresh = new Set(this.shards.flatMap((shard) => Object.values(shard)));
      const kept = this.earlierOrder.filter((row) => fresh.delete(row));
      this.sorted = [...kept, ...fresh]
        .filter((row) => row !== null)
        .sort((a, b) => compareText(a.nameKey, b.nameKey) || compareText(a.id, b.id));
    }
    return this.sorted;
  }

  /** The index after these charts change (`undefined` is an erased one), adding to `writes`. */
  withCharts(charts: Map<string, Chart | undefined>, writes: DocumentWrites): PatientIndex {
    const changed = new Map<number, Shard>();
    for (const [patientId, chart] of charts) {
      const row = chart && rowOf(chart);
      const before = this.row(patientId);
      if (row && before ? JSON.stringify(row) === JSON.stringify(before) : row === before) continue;
      const at = shardOf(patientId);
      const shard = changed.get(at) ?? { ...this.shards[at] };
      changed.set(at, shard);
      if (row === undefined) delete shard[patientId];
      else shard[patientId] = row;
    }
    if (changed.size === 0) return this;
    changed.forEach((shard, at) => writes.set(shardKey(at), shard));
    const shards = this.shards.map((shard, at) => changed.get(at) ?? shard);
    return new PatientIndex(shards, this.sorted ?? this.earlierOrder);
  }
}

import { patientIdOf, type Entry, type Patch, type RecordType } from '@clinic/core';

import type { Context } from '../context';
import { WALKS_THE_CLINIC, type Db, type Tables } from '../database/tables';
import type { ClinicHead } from './cursor';

/** Well inside both databases' limits on a statement's parameters. */
const IDS_PER_QUERY = 10_000;

type Row = Tables['records'];
export type Filing = { type: RecordType; patient_id: string | null };

/**
 * One clinic's records inside one transaction. It reads in bulk beforehand and writes in bulk
 * afterwards, so that the rules in between are plain synchronous code.
 */
export class Ledger {
  readonly purgedPatientIds = new Set<string>();
  private counter: number;
  private readonly filings = new Map<string, Filing>();
  private readonly rows = new Map<string, Row>();
  private readonly unsaved = new Map<string, Row>();
  private readonly patchIds = new Set<string>();
  private readonly unsavedPatches: Tables['applied_patches'][] = [];

  private constructor(
    private readonly tx: Db,
    /** The clinic as this transaction found it. */
    readonly clinic: Tables['clinics'],
    readonly now: Date,
  ) {
    this.counter = clinic.counter;
  }

  /** Locks the clinic until the commit. Counters thus commit in order, and no pull skips one. */
  static write<T>(
    { db, now }: Pick<Context, 'db' | 'now'>,
    clinicId: string,
    work: (ledger: Ledger) => Promise<T>,
  ): Promise<T> {
    async function writeIn(tx: Db) {
      const clinic = await tx
        .updateTable('clinics')
        .set((eb) => ({ counter: eb.ref('counter') }))
        .where('id', '=', clinicId)
        .returningAll()
        .executeTakeFirstOrThrow();
      const ledger = new Ledger(tx, clinic, now());
      const result = await work(ledger);
      await ledger.save();
      return result;
    }
    return db.isTransaction ? writeIn(db) : db.transaction().execute(writeIn);
  }

  get head(): ClinicHead {
    return { id: this.clinic.id, epoch: this.clinic.epoch, counter: this.counter };
  }

  private recordsWithIds(ids: string[]) {
    return this.tx
      .selectFrom('records')
      .where('clinic_id', '=', this.clinic.id)
      .where('id', 'in', ids);
  }

  async loadRecords(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const row of await this.recordsWithIds(ids).selectAll().execute()) {
      this.rows.set(row.id, row);
      this.filings.set(row.id, row);
    }
  }

  /** Reads only the kind and the patient, which is all that a reference needs. */
  async loadFilings(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
      const found = await this.recordsWithIds(ids.slice(start, start + IDS_PER_QUERY))
        .select(['id', 'type', 'patient_id'])
        .execute();
      for (const filing of found) this.filings.set(filing.id, filing);
    }
  }

  async loadPatches(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const applied = await this.tx
      .selectFrom('applied_patches')
      .select('id')
      .where('clinic_id', '=', this.clinic.id)
      .where('id', 'in', ids)
      .execute();
    for (const { id } of applied) this.patchIds.add(id);
  }

  filing(id: string): Filing | undefined {
    return this.filings.get(id);
  }

  entry(id: string): Entry | undefined {
    const row = this.rows.get(id);
    return row && (JSON.parse(row.entry) as Entry);
  }

  deletedSince(patientId: string): number | null {
    return this.rows.get(patientId)?.deleted_since ?? null;
  }

  hasApplied(patch: Patch): boolean {
    return this.patchIds.has(patch.id);
  }

  noteApplied({ id, patientId }: Patch): void {
    this.patchIds.add(id);
    this.unsavedPatches.push({ clinic_id: this.clinic.id, id, patient_id: patientId });
  }

  put(entry: Entry, deletedSince = this.deletedSince(entry.record.id)): void {
    const { type, record } = entry;
    const row: Row = {
      clinic_id: this.clinic.id,
      id: record.id,
      type,
      patient_id: patientIdOf(entry),
      counter: ++this.counter,
      deleted_since: deletedSince,
      entry: JSON.stringify({ type, record }),
    };
    this.rows.set(row.id, row);
    this.filings.set(row.id, row);
    this.unsaved.set(row.id, row);
  }

  /** Replaces a patient's whole chart with its marker. */
  purge(marker: Entry<'purge'>): void {
    for (const [id, { patient_id }] of this.filings) {
      if (patient_id !== marker.record.id) continue;
      for (const held of [this.filings, this.rows, this.unsaved]) held.delete(id);
    }
    this.purgedPatientIds.add(marker.record.id);
    this.put(marker, null);
  }

  private async save() {
    const { tx, clinic, counter } = this;
    if (this.unsavedPatches.length > 0) {
      await tx.insertInto('applied_patches').values(this.unsavedPatches).execute();
    }
    if (this.purgedPatientIds.size > 0) await this.savePurges([...this.purgedPatientIds]);
    if (this.unsaved.size === 0) return;
    await tx
      .insertInto('records')
      .values([...this.unsaved.values()])
      .onConflict((conflict) =>
        conflict.columns(['clinic_id', 'id']).doUpdateSet((eb) => ({
          type: eb.ref('excluded.type'),
          patient_id: eb.ref('excluded.patient_id'),
          counter: eb.ref('excluded.counter'),
          deleted_since: eb.ref('excluded.deleted_since'),
          entry: eb.ref('excluded.entry'),
        })),
      )
      .execute();
    await tx.updateTable('clinics').set({ counter }).where('id', '=', clinic.id).execute();
  }

  private async savePurges(patientIds: string[]) {
    const clinic_id = this.clinic.id;
    // These scan the clinic: an index by patient would slow every push to speed a rare purge.
    const deletionFrom = (table: 'records' | 'applied_patches') =>
      this.tx
        .deleteFrom(table)
        .where('clinic_id', '=', clinic_id)
        .where('patient_id', 'in', patientIds);
    await deletionFrom('records').where(WALKS_THE_CLINIC).execute();
    await deletionFrom('applied_patches').execute();
    const purged_at = this.now.getTime();
    await this.tx
      .insertInto('purge_cleanups')
      .values(patientIds.map((patient_id) => ({ clinic_id, patient_id, purged_at })))
      .execute();
  }
}

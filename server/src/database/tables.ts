import type { RecordType } from '@clinic/core';
import { sql, type Kysely } from 'kysely';

/** Times are milliseconds since 1970, by the server's clock. */
export type Tables = {
  owners: { id: string; email: string; password_hash: string };
  sign_ins: { token_hash: string; owner_id: string; expires_at: number };
  grants: { grant_hash: string; token_hash: string; expires_at: number };
  attempts: { subject_hash: string; used: number; expires_at: number };
  clinics: { id: string; owner_id: string; purge_secret: string; epoch: string; counter: number };
  records: {
    clinic_id: string;
    id: string;
    type: RecordType;
    patient_id: string | null;
    counter: number;
    /** When this server learnt of a patient's deletion. Unlike a stamp, no device can supply it. */
    deleted_since: number | null;
    /** `{type, record}` as JSON, ready to be spliced into a pull. */
    entry: string;
  };
  applied_patches: { clinic_id: string; id: string; patient_id: string | null };
  purge_cleanups: {
    clinic_id: string;
    patient_id: string;
    purged_at: number;
    scrubbed_at: number | null;
  };
};

/** True of every record. A query that states it may use the index `records_by_counter`. */
export const WALKS_THE_CLINIC = sql<boolean>`counter <> 0`;

/** A connection pool or a transaction. */
export type Db = Kysely<Tables>;

export type Database = {
  db: Db;
  /** Removes what deleted rows left in the files. Answers false if it must be tried again. */
  scrub: () => Promise<boolean>;
};

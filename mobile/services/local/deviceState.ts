import type { BirthDateParts, Entitlement, PinAttempts, Scope } from '@clinic/core';

export type PatientDraft = BirthDateParts & {
  firstName: string;
  lastName: string;
  phone: string;
  email: string;
  notes: string;
};

export type TemplateDraft = { title: string; body: string; validityMonths: string };

/** Work that a lock or a restart interrupted. A patient has at most one of each kind. */
export type Unfinished =
  | { kind: 'visit'; patientId: string; visitId: string; /** The local date. */ day: string }
  | {
      kind: 'details';
      patientId: string;
      /** Only what was changed. */ typed: Partial<PatientDraft>;
    }
  | {
      kind: 'consent';
      patientId: string;
      templateId: string;
      answers: { scopes: Scope[]; adultConfirmed: boolean; signedName: string };
    };

/** What this device keeps for a clinic and never syncs. Each key is a document of its own. */
export type DeviceState = {
  /** Empty before the first pull. */
  cursor: string;
  /** When a pull last reached the end. Null until the first one has. */
  syncedAt: string | null;
  signIn: { expiresAt: string; refused: boolean } | null;
  clock: { offset: number; latestSeen: number };
  entitlement: Entitlement | null;
  pinAttempts: Record<string, PinAttempts>;
  unfinished: Unfinished[];
  /** A template's wording as the Owner left it, since writing one can outlast a grant. */
  templateDraft: { previousId: string | null; typed: TemplateDraft } | null;
  /** The keys of the areas that are shot with flash. */
  flashAreas: string[];
};

export const INITIAL_DEVICE_STATE: DeviceState = {
  cursor: '',
  syncedAt: null,
  signIn: null,
  clock: { offset: 0, latestSeen: 0 },
  entitlement: null,
  pinAttempts: {},
  unfinished: [],
  templateDraft: null,
  flashAreas: [],
};

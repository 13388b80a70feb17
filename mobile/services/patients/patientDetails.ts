import {
  birthDateParts,
  birthDateProblem,
  localDate,
  patientSchema,
  readBirthDate,
  type Patient,
} from '@clinic/core';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';

import { Problem } from '../errors';
import type { Chart } from '../local/chart';
import type { PatientDraft } from '../local/deviceState';
import { saveWork } from '../saveWork';
import { withoutUnfinished } from '../unfinished';
import type { Actor } from '../workspace';

export type PatientDetails = Pick<
  Patient,
  'firstName' | 'lastName' | 'dateOfBirth' | 'phone' | 'email' | 'notes'
>;

export const fullName = ({ firstName, lastName }: Pick<Patient, 'firstName' | 'lastName'>) =>
  `${firstName} ${lastName}`;

/** The chart's patient, for an action that a deleted patient must not have. */
export function presentPatient({ patient }: Chart): Patient {
  if (!patient || patient.deletedAt) throw new Problem('refused', 'This patient has been deleted.');
  return patient;
}

export const draftOf = (patient: PatientDetails | null): PatientDraft => ({
  firstName: patient?.firstName ?? '',
  lastName: patient?.lastName ?? '',
  ...birthDateParts(patient?.dateOfBirth ?? ''),
  phone: patient?.phone ?? '',
  email: patient?.email ?? '',
  notes: patient?.notes ?? '',
});

/** From what was typed to a patient's details. Every problem with the birth date is put on `year`. */
export const patientFormSchema = (now: () => Date): z.ZodType<PatientDetails, PatientDraft> =>
  z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .transform((parts, context) => {
      const read = readBirthDate(parts);
      const message = 'date' in read ? birthDateProblem(read.date, localDate(now())) : read.problem;
      if (message) context.addIssue({ code: 'custom', path: ['year'], message });
      return { dateOfBirth: 'date' in read ? read.date : '' };
    })
    .and(
      z
        .object(patientSchema.shape)
        .pick({ firstName: true, lastName: true, phone: true, email: true, notes: true }),
    ) as z.ZodType<PatientDetails, PatientDraft>;

/**
 * Adds the patient, or saves an edit. An edit sends only the fields that differ from `shown`, what
 * the form opened with, so that it keeps a colleague's edit to another field.
 */
export async function savePatient(
  { workspace, staffId }: Actor,
  patientId: string,
  details: PatientDetails,
  shown: PatientDetails | null,
): Promise<void> {
  const now = workspace.clock.now();
  const problem = birthDateProblem(details.dateOfBirth, localDate(now));
  if (problem) throw new Problem('not_adult', problem);
  const updatedAt = now.toISOString();

  await saveWork(workspace, patientId, ({ patient }, snapshot) => {
    const state = withoutUnfinished(snapshot.state, 'details', patientId);
    if (!patient) {
      const { clinicId } = workspace.identity;
      const record = {
        id: patientId,
        clinicId,
        ...details,
        createdBy: staffId,
        createdAt: updatedAt,
        updatedAt,
        deletedAt: null,
      };
      return { create: [{ type: 'patient', record }], state };
    }
    const before = shown ?? patient;
    const fields = pickBy(details, (value, name) => value !== before[name as keyof PatientDetails]);
    if (isEmpty(fields)) return { state };
    return {
      patch: [{ type: 'patient', recordId: patientId, fields: { ...fields, updatedAt } }],
      state,
    };
  });
}

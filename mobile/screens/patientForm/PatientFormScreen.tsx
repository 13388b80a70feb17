import { formatDate, readBirthDate, type Patient } from '@clinic/core';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useEffect, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { usePatientRow, usePatientRows } from '@/hooks/patients';
import { useWorkspace } from '@/hooks/session';
import { useFormAction } from '@/hooks/useFormAction';
import type { PatientDraft } from '@/services/local/deviceState';
import {
  draftOf,
  fullName,
  patientFormSchema,
  savePatient,
  type PatientDetails,
} from '@/services/patients/patientDetails';
import { findNamesake } from '@/services/patients/search';
import { dropUnfinished, findUnfinished, keepUnfinished } from '@/services/unfinished';
import { requireActor } from '@/stores/signIn';

import { useStaffNavigation, type StaffScreenProps } from '../routes';
import { FormPage } from '../shared/FormPage';
import { WithChart } from '../shared/WithChart';
import { BirthDateFields } from './BirthDateFields';
import { DeletePatient } from './DeletePatient';

function NamesakeWarning({
  patientId,
  control,
}: {
  patientId: string;
  control: Control<PatientDraft, unknown, PatientDetails>;
}) {
  const rows = usePatientRows();
  const [firstName, lastName, day, month, year] = useWatch({
    control,
    name: ['firstName', 'lastName', 'day', 'month', 'year'],
  });
  const read = readBirthDate({ day, month, year });
  const other =
    'date' in read &&
    findNamesake(rows, { id: patientId, firstName, lastName, dateOfBirth: read.date });
  if (!other) return null;
  const where = other.deletedAt ? 'among the deleted patients' : 'already a patient';
  return (
    <Notice
      message={`${fullName(other)}, born ${formatDate(other.dateOfBirth)}, is ${where}. Save only if this is someone else.`}
      tone="caution"
    />
  );
}

function PatientForm({ patientId, patient }: { patientId: string; patient: Patient | null }) {
  const navigation = useStaffNavigation();
  const workspace = useWorkspace();
  const { records, clock } = workspace;
  // Fixed when the form opens: a colleague's edit arriving later is not this person's change.
  const [{ shown, resumed }] = useState(() => ({
    shown: patient,
    resumed: findUnfinished(records.snapshot.state, 'details', patientId, clock.now())?.typed,
  }));
  const form = useFormAction({
    schema: patientFormSchema(() => clock.now()),
    initial: { ...draftOf(shown), ...resumed },
    work: (details) => savePatient(requireActor(), patientId, details, shown),
  });
  const { control, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const untouched = draftOf(shown);
          const typed = pickBy(
            values,
            (text, name) => text !== untouched[name as keyof PatientDraft],
          );
          if (isEmpty(typed)) dropUnfinished(workspace, 'details', patientId);
          else keepUnfinished(workspace, { kind: 'details', patientId, typed });
        },
      }),
    [subscribe, workspace, patientId, shown],
  );

  return (
    <FormPage
      form={{ ...form, dirty: form.dirty || !!resumed }}
      onDiscard={() => dropUnfinished(workspace, 'details', patientId)}
      onSaved={shown ? undefined : () => navigation.replace('Patient', { patientId })}
      title={shown ? 'Edit patient' : 'Add patient'}
    >
      <FormField
        autoCapitalize="words"
        autoFocus={!shown}
        control={control}
        enterKeyHint="next"
        label="First name"
        name="firstName"
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FormField
        autoCapitalize="words"
        control={control}
        enterKeyHint="next"
        label="Last name"
        name="lastName"
        onSubmitEditing={() => form.setFocus('day')}
      />
      <BirthDateFields {...form} />
      <NamesakeWarning control={control} patientId={patientId} />
      <FormField control={control} inputMode="tel" label="Phone (optional)" name="phone" />
      <FormField control={control} inputMode="email" label="E-mail (optional)" name="email" />
      <FormField control={control} label="Notes (optional)" multiline name="notes" />
      {shown && <DeletePatient patient={shown} />}
    </FormPage>
  );
}

export function PatientFormScreen({
  route: {
    params: { patientId },
  },
}: StaffScreenProps<'PatientForm'>) {
  const [isNew] = useState(!usePatientRow(patientId));
  if (isNew) return <PatientForm patient={null} patientId={patientId} />;
  return (
    <WithChart patientId={patientId}>
      {({ patient }) => <PatientForm patient={patient} patientId={patientId} />}
    </WithChart>
  );
}

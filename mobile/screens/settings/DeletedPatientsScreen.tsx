import { formatDate, formatDateTime, purgeAllowedFrom } from '@clinic/core';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { Column, Header, Screen } from '@/components/Screen';
import { Hero } from '@/components/States';
import { toast } from '@/components/Toasts';
import { usePatientRows } from '@/hooks/patients';
import { useNow } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import type { PatientRow } from '@/services/local/patientIndex';
import { purgePatient, restorePatient } from '@/services/ownerActions';
import { fullName } from '@/services/patients/patientDetails';
import { requireOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';

type DeletedRow = PatientRow & { deletedAt: string };

function PurgeDialog({ patient, onClose }: { patient: PatientRow; onClose: () => void }) {
  const { run, busy, error } = useAction(() => purgePatient(requireOwner(), patient.id), {
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Purge for good', look: 'danger', busy, onPress: run }}
      error={error}
      message="Their details, photos, consents and signatures are erased from the server and every device. This can’t be undone, so check how long you must keep clinical records."
      onClose={onClose}
      title={`Purge ${fullName(patient)}?`}
    />
  );
}

export function DeletedPatientsScreen({ navigation }: SettingsScreenProps<'DeletedPatients'>) {
  const deleted = usePatientRows().filter((row): row is DeletedRow => row.deletedAt !== null);
  const now = useNow();
  const [purging, setPurging] = useState<PatientRow | null>(null);
  const restore = useAction((patientId: string) => restorePatient(requireOwner(), patientId), {
    onDone: () => toast.done('Patient restored.'),
    onFail: toast.problem,
  });

  function drawPatient(patient: DeletedRow) {
    const name = fullName(patient);
    const purgeFrom = purgeAllowedFrom(patient.deletedAt);
    return (
      <View className="mx-4 mt-3 rounded-xl bg-white">
        <Row
          detail={`Born ${formatDate(patient.dateOfBirth)} · Deleted ${formatDate(patient.deletedAt)}\nCan be purged from ${formatDateTime(purgeFrom)}`}
          leading={<Avatar name={name} size={36} />}
          title={name}
        />
        <View className="flex-row gap-2 px-4 pb-3">
          <Button
            aria-label={`Restore ${name}`}
            className="grow"
            label="Restore"
            look="tinted"
            onPress={() => restore.run(patient.id)}
            small
          />
          <Button
            aria-label={`Purge ${name}`}
            className="grow"
            disabled={now < purgeFrom}
            label="Purge"
            look="dangerTinted"
            onPress={() => setPurging(patient)}
            small
          />
        </View>
      </View>
    );
  }

  return (
    <Screen>
      <Header onBack={() => navigation.goBack()} title="Deleted patients" />
      <Column className="flex-1">
        <FlashList
          data={deleted}
          keyExtractor={({ id }) => id}
          ListEmptyComponent={
            <Hero
              icon="trash-outline"
              message="To delete a patient, open their page and tap Edit."
              title="No deleted patients"
            />
          }
          renderItem={({ item }) => drawPatient(item)}
        />
      </Column>
      {purging && <PurgeDialog onClose={() => setPurging(null)} patient={purging} />}
    </Screen>
  );
}

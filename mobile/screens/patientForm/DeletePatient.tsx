import type { Patient } from '@clinic/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { toast } from '@/components/Toasts';
import { useIsOwner } from '@/hooks/clinic';
import { useAction } from '@/hooks/useAction';
import { deletePatient } from '@/services/ownerActions';
import { fullName } from '@/services/patients/patientDetails';
import { requireOwner } from '@/stores/signIn';

import { useStaffNavigation } from '../routes';
import { useOwnerCheck } from '../shared/ownerPassword';

export function DeletePatient({ patient }: { patient: Patient }) {
  const navigation = useStaffNavigation();
  const [confirming, setConfirming] = useState(false);
  const { asOwner, dialog } = useOwnerCheck();
  const { run, busy, error } = useAction(async () => {
    await deletePatient(requireOwner(), patient.id);
    // The deletion has already unmounted this form, so `onDone` would not be called.
    navigation.popToTop();
    toast.done('Patient deleted.');
  });

  if (!useIsOwner()) return null;
  return (
    <>
      <Button
        icon="trash-outline"
        label="Delete patient"
        look="dangerTinted"
        onPress={() => setConfirming(true)}
      />
      {confirming && !dialog && (
        <Dialog
          action={{ label: 'Delete', look: 'danger', busy, onPress: () => asOwner(run) }}
          error={error}
          message="They are hidden on every device, and their photos can’t be exported. In Settings you can restore them, or purge them after 30 days."
          onClose={() => setConfirming(false)}
          title={`Delete ${fullName(patient)}?`}
        />
      )}
      {dialog}
    </>
  );
}

import { withdrawalSchema, type Consent } from '@clinic/core';

import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { useFormAction } from '@/hooks/useFormAction';
import { withdrawConsent } from '@/services/consent/withdrawal';
import { requireActor } from '@/stores/signIn';

const schema = withdrawalSchema.pick({ reason: true });

export function WithdrawDialog({ consent, onClose }: { consent: Consent; onClose: () => void }) {
  const { control, submit, busy, error } = useFormAction({
    schema,
    initial: { reason: '' },
    work: ({ reason }) => withdrawConsent(requireActor(), consent, reason),
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Withdraw', look: 'danger', busy, onPress: submit }}
      error={error}
      message="Every export is blocked until the patient signs again. The photos stay in the record. This can’t be undone."
      onClose={onClose}
      title="Withdraw consent?"
    >
      <FormField
        autoFocus
        control={control}
        hint="It also appears on the patient’s copy."
        label="Reason"
        multiline
        name="reason"
      />
    </Dialog>
  );
}

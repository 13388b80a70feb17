import { reauthSchema } from '@clinic/core';
import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { useHasGrant } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { reauthenticate } from '@/stores/signIn';

/** The field and the action of Owner re-authentication, for a page or a dialog to lay out. */
export function useOwnerPassword(onDone?: () => void) {
  const { control, submit, busy, error } = useFormAction({
    schema: reauthSchema,
    initial: { password: '' },
    work: ({ password }) => reauthenticate(password),
    onDone,
  });
  return {
    field: (
      <FormField
        autoFocus
        control={control}
        label="Owner’s password"
        name="password"
        onSubmitEditing={submit}
        secureTextEntry
      />
    ),
    action: { label: 'Continue', busy, onPress: submit },
    error,
  };
}

function OwnerPasswordDialog({ onDone, onClose }: { onDone: () => void; onClose: () => void }) {
  const { field, action, error } = useOwnerPassword(onDone);
  return (
    <Dialog
      action={action}
      error={error}
      message="Only the Owner can do this."
      onClose={onClose}
      title="Owner re-authentication"
    >
      {field}
    </Dialog>
  );
}

/** `asOwner` runs its callback at once with a fresh grant, or else after `dialog` has got one. */
export function useOwnerCheck() {
  const hasGrant = useHasGrant();
  const [waiting, setWaiting] = useState<{ proceed: () => void } | null>(null);
  return {
    asOwner: (proceed: () => void) => (hasGrant ? proceed() : setWaiting({ proceed })),
    dialog: waiting && (
      <OwnerPasswordDialog
        onClose={() => setWaiting(null)}
        onDone={() => {
          setWaiting(null);
          waiting.proceed();
        }}
      />
    ),
  };
}

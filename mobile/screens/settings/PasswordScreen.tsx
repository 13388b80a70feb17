import { MIN_PASSWORD_LENGTH, newPasswordField } from '@clinic/core';
import { z } from 'zod';

import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toasts';
import { useFormAction } from '@/hooks/useFormAction';
import { changePassword } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import { FormPage } from '../shared/FormPage';
import { withPasswordRepeated } from '../shared/passwordRepeated';

const schema = withPasswordRepeated(
  z.object({ password: newPasswordField, passwordAgain: z.string() }),
);

export function PasswordScreen() {
  const form = useFormAction({
    schema,
    initial: { password: '', passwordAgain: '' },
    work: ({ password }) => changePassword(requireOwner(), password),
    onDone: () => toast.done('Password changed.'),
  });
  return (
    <FormPage form={form} title="Change password">
      <FormField
        control={form.control}
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        label="New password"
        name="password"
        secureTextEntry
      />
      <FormField
        control={form.control}
        label="Repeat password"
        name="passwordAgain"
        onSubmitEditing={form.submit}
        secureTextEntry
      />
      <Notice
        message="The clinic’s other devices stop syncing until you sign in on them again. Their unsynced work is kept."
        tone="muted"
      />
    </FormPage>
  );
}

import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@clinic/core';
import { use, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { AppMark } from '@/components/AppMark';
import { Button } from '@/components/Button';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsOwner } from '@/hooks/clinic';
import { SessionContext } from '@/hooks/session';
import { useFormAction } from '@/hooks/useFormAction';
import { host } from '@/platform/host';
import { serverAddressField } from '@/services/account/serverAddress';
import { signInOwner } from '@/stores/signIn';

import type { StaffScreenProps } from '../routes';
import { withPasswordRepeated } from '../shared/passwordRepeated';

const otherFields = {
  serverUrl: serverAddressField(host.allowsPlainHttp),
  passwordAgain: z.string(),
};
const signInForm = signInSchema.extend(otherFields);
const signUpForm = withPasswordRepeated(signUpSchema.extend(otherFields));

type SignInScreenProps = { sameClinicOnly?: boolean; onClose?: () => void };

export function SignInScreen({ sameClinicOnly, onClose }: SignInScreenProps) {
  const identity = use(SessionContext)?.workspace.identity;
  const [newAccount, setNewAccount] = useState(false);
  const { control, submit, busy, error, clearErrors } = useFormAction({
    schema: newAccount ? signUpForm : signInForm,
    initial: {
      serverUrl: identity?.serverUrl ?? host.defaultServerUrl,
      email: identity?.ownerEmail ?? '',
      password: '',
      passwordAgain: '',
    },
    work: async (typed) => void (await signInOwner({ ...typed, newAccount, sameClinicOnly })),
    onDone: onClose,
  });

  return (
    <Page centred onBack={onClose}>
      <View className="items-center gap-2 pb-2">
        <AppMark size={72} />
        <Text className="pt-2 text-center" role="heading" variant="title1">
          {newAccount ? 'Create your account' : 'Owner sign-in'}
        </Text>
        <Text className="text-center" tone="muted" variant="callout">
          {identity && !newAccount
            ? 'Work saved on this device is kept, and syncs once you sign in.'
            : 'Before-and-after photos, shared only with consent.'}
        </Text>
      </View>
      {host.serverIsChoosable && !sameClinicOnly && (
        <FormField control={control} inputMode="url" label="Server address" name="serverUrl" />
      )}
      <FormField control={control} inputMode="email" label="E-mail" name="email" />
      <FormField
        control={control}
        hint={
          newAccount
            ? `At least ${MIN_PASSWORD_LENGTH} characters. Don’t save it on a shared device.`
            : undefined
        }
        label="Password"
        name="password"
        onSubmitEditing={submit}
        secureTextEntry
      />
      {newAccount && (
        <FormField
          control={control}
          label="Repeat password"
          name="passwordAgain"
          onSubmitEditing={submit}
          secureTextEntry
        />
      )}
      <Notice message={error} />
      <View className="gap-2 pb-12">
        <Button busy={busy} label={newAccount ? 'Create account' : 'Sign in'} onPress={submit} />
        {!sameClinicOnly && (
          <Button
            label={newAccount ? 'I already have an account' : 'Set up a new clinic'}
            look="plain"
            onPress={() => {
              clearErrors();
              setNewAccount(!newAccount);
            }}
          />
        )}
      </View>
    </Page>
  );
}

export const SignInAgainScreen = ({ navigation }: StaffScreenProps<'SignInAgain'>) => (
  <SignInScreen onClose={() => navigation.goBack()} sameClinicOnly={!useIsOwner()} />
);

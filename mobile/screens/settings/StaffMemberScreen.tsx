import type { Staff } from '@clinic/core';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Page } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toasts';
import { useStaff } from '@/hooks/clinic';
import { useAction } from '@/hooks/useAction';
import { useFormAction } from '@/hooks/useFormAction';
import { editStaff, resetPin } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';
import { NO_PIN, NewPinFields, newPinSchema } from '../shared/NewPinFields';
import { uniqueNameField } from './staffName';

type EditProps = { person: Staff; onClose: () => void };

function RenameDialog({ person: { id, displayName }, onClose }: EditProps) {
  const { control, submit, busy, error } = useFormAction({
    schema: z.object({ displayName: uniqueNameField(useStaff(), id) }),
    initial: { displayName },
    work: (fields) => editStaff(requireOwner(), id, fields),
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Save', busy, onPress: submit }}
      error={error}
      message="Past visits, consents and exports show the new name too."
      onClose={onClose}
      title="Rename"
    >
      <FormField
        autoCapitalize="words"
        autoFocus
        control={control}
        label="Name"
        name="displayName"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

function ResetPinDialog({ person, onClose }: EditProps) {
  const { control, submit, busy, error } = useFormAction({
    schema: newPinSchema,
    initial: NO_PIN,
    work: ({ pin }) => resetPin(requireOwner(), person.id, pin),
    onDone() {
      toast.done('PIN changed.');
      onClose();
    },
  });
  return (
    <Dialog
      action={{ label: 'Set PIN', busy, onPress: submit }}
      error={error}
      onClose={onClose}
      title={`Reset ${person.displayName}’s PIN`}
    >
      <NewPinFields control={control} onSubmit={submit} />
    </Dialog>
  );
}

export function StaffMemberScreen({
  navigation,
  route: { params },
}: SettingsScreenProps<'StaffMember'>) {
  const person = useStaff().find(({ id }) => id === params.staffId);
  const [editing, setEditing] = useState<'name' | 'pin' | null>(null);
  const setActive = useAction((active: boolean) =>
    editStaff(requireOwner(), params.staffId, { active }),
  );
  if (!person) return null;

  const isOwner = person.role === 'owner';
  const close = () => setEditing(null);
  return (
    <Page onBack={() => navigation.goBack()}>
      <View className="items-center gap-2">
        <Avatar name={person.displayName} size={100} />
        <Text className="text-center" role="heading" variant="title1">
          {person.displayName}
        </Text>
      </View>
      <Card
        footer={
          isOwner
            ? 'The Owner can’t be disabled.'
            : 'A disabled person can’t unlock any device once it has synced. Their name stays in history.'
        }
      >
        <Row onPress={() => setEditing('name')} title="Rename" />
        <Row onPress={() => setEditing('pin')} title="Reset PIN" />
        {!isOwner && (
          <Row
            onPress={() => setActive.run(!person.active)}
            title={person.active ? 'Disable' : 'Enable'}
            tone={person.active ? 'danger' : 'action'}
            trailing={null}
          />
        )}
      </Card>
      <Notice message={setActive.error} />
      {editing === 'name' && <RenameDialog onClose={close} person={person} />}
      {editing === 'pin' && <ResetPinDialog onClose={close} person={person} />}
    </Page>
  );
}

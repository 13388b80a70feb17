import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { FormField } from '@/components/Field';
import { Row } from '@/components/Row';
import { Page } from '@/components/Screen';
import { useStaff } from '@/hooks/clinic';
import { useFormAction } from '@/hooks/useFormAction';
import { useNewId } from '@/hooks/useNewId';
import { addStaff } from '@/services/ownerActions';
import { requireOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';
import { NO_PIN, NewPinFields, newPinSchema } from '../shared/NewPinFields';
import { uniqueNameField } from './staffName';

function AddStaffDialog({ onClose }: { onClose: () => void }) {
  const id = useNewId();
  const { control, submit, busy, error } = useFormAction({
    schema: newPinSchema.safeExtend({ displayName: uniqueNameField(useStaff(), id) }),
    initial: { displayName: '', ...NO_PIN },
    work: (typed) => addStaff(requireOwner(), { id, ...typed }),
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Add', busy, onPress: submit }}
      error={error}
      message="Let them type a PIN that only they know."
      onClose={onClose}
      title="New staff member"
    >
      <FormField
        autoCapitalize="words"
        autoFocus
        control={control}
        label="Name"
        name="displayName"
      />
      <NewPinFields control={control} onSubmit={submit} />
    </Dialog>
  );
}

export function StaffScreen({ navigation }: SettingsScreenProps<'Staff'>) {
  const staff = useStaff();
  const [adding, setAdding] = useState(false);
  return (
    <Page onBack={() => navigation.goBack()} title="Staff">
      <Card>
        {staff.map(({ id, displayName, role, active }) => (
          <Row
            detail={role === 'owner' ? 'Owner' : active ? 'Active' : 'Disabled'}
            key={id}
            leading={<Avatar name={displayName} size={36} />}
            onPress={() => navigation.navigate('StaffMember', { staffId: id })}
            title={displayName}
            tone={active ? 'black' : 'muted'}
          />
        ))}
      </Card>
      <Button icon="add" label="Add staff member" look="tinted" onPress={() => setAdding(true)} />
      {adding && <AddStaffDialog onClose={() => setAdding(false)} />}
    </Page>
  );
}

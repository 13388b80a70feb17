import { countryName } from '@clinic/core';
import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { IconTile, Row } from '@/components/Row';
import { Screen, ScrollColumn } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useClinic } from '@/hooks/clinic';
import { useSnapshot } from '@/hooks/session';
import { useQueueItems } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { countUnsent } from '@/services/sync/status';
import { signOutOwner } from '@/stores/signIn';

import type { SettingsScreenProps } from '../routes';

const GROUPS = {
  Clinic: [
    { route: 'Staff', title: 'Staff', icon: 'people', color: 'blue' },
    { route: 'Templates', title: 'Consent templates', icon: 'document-text', color: 'mint' },
    { route: 'ExportSettings', title: 'Export settings', icon: 'share', color: 'green' },
    { route: 'AutoLock', title: 'Auto-lock', icon: 'lock-closed', color: 'orange' },
    { route: 'DeletedPatients', title: 'Deleted patients', icon: 'trash', color: 'red' },
  ],
  Account: [
    { route: 'Subscription', title: 'Subscription', icon: 'sparkles', color: 'blue' },
    { route: 'Password', title: 'Change password', icon: 'key', color: 'grey' },
  ],
} as const;

function SignOutDialog({ onClose }: { onClose: () => void }) {
  const unsent = countUnsent(useQueueItems());
  const { run, busy, error } = useAction(signOutOwner);
  const fate = unsent
    ? `Work that has not synced (${unsent} waiting) stays on this device, and is sent when you sign in again.`
    : 'Once the server is known to hold everything, this device’s copy is erased.';
  return (
    <Dialog
      action={{ label: 'Sign out', look: 'danger', busy, onPress: run }}
      error={error}
      message={`Staff can’t use this device until you sign in. ${fate}`}
      onClose={onClose}
      title="Sign out of this device?"
    />
  );
}

export function SettingsScreen({ navigation }: SettingsScreenProps<'Overview'>) {
  const clinic = useClinic();
  const draft = useSnapshot(({ state }) => state.templateDraft);
  const [signingOut, setSigningOut] = useState(false);
  return (
    <Screen>
      <ScrollColumn>
        <Text role="heading" variant="large">
          Settings
        </Text>
        <Card>
          {clinic && (
            <Row
              detail={`Clinic details · ${countryName(clinic.country)}`}
              leading={<Avatar name={clinic.name} size={52} />}
              onPress={() => navigation.navigate('ClinicDetails')}
              title={clinic.name}
            />
          )}
          {draft && (
            <Row
              detail={draft.typed.title}
              onPress={() => navigation.navigate('Template', { templateId: draft.previousId })}
              title="Resume editing a template"
              tone="action"
            />
          )}
        </Card>
        {Object.entries(GROUPS).map(([group, rows]) => (
          <Card key={group} title={group}>
            {rows.map(({ route, title, ...tile }) => (
              <Row
                key={route}
                leading={<IconTile {...tile} />}
                onPress={() => navigation.navigate(route)}
                title={title}
              />
            ))}
          </Card>
        ))}
        <Card>
          <Row onPress={() => setSigningOut(true)} title="Sign out" tone="danger" trailing={null} />
        </Card>
      </ScrollColumn>
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Screen>
  );
}

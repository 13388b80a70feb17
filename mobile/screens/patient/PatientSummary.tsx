import { consentStanding, formatDate } from '@clinic/core';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useNow, useSnapshot } from '@/hooks/session';
import { fullName } from '@/services/patients/patientDetails';
import { findUnfinished } from '@/services/unfinished';

import { useStaffNavigation } from '../routes';
import { ConsentBadge } from '../shared/ConsentBadge';
import type { OpenChart } from '../shared/WithChart';

function Actions({ patientId }: { patientId: string }) {
  const navigation = useStaffNavigation();
  const now = useNow();
  const visitIsOpen = useSnapshot(({ state }) => !!findUnfinished(state, 'visit', patientId, now));
  const actions = [
    { route: 'Camera', icon: 'camera', label: visitIsOpen ? 'Resume visit' : 'New visit' },
    { route: 'ChooseTemplate', icon: 'create', label: 'Collect consent' },
    { route: 'Compare', icon: 'contrast', label: 'Compare' },
    { route: 'Export', icon: 'share', label: 'Export' },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-px overflow-hidden rounded-xl bg-hairline">
      {actions.map(({ route, icon, label }) => (
        <Tappable
          className="grow items-center justify-center gap-1 bg-white px-1 py-3.5"
          key={route}
          onPress={() => navigation.navigate(route, { patientId })}
        >
          <Icon name={icon} size={26} />
          <Text className="min-w-15 text-center" tone="action" variant="footnote">
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

export function PatientSummary({ chart }: { chart: OpenChart }) {
  const { patient } = chart;
  const details = Object.entries({
    Phone: patient.phone,
    'E-mail': patient.email,
    Notes: patient.notes,
  }).filter(([, value]) => value);
  return (
    <View className="gap-4 px-4 pb-2">
      <View className="items-center gap-1.5">
        <Avatar name={fullName(patient)} size={100} />
        <Text className="pt-1 text-center" role="heading" variant="title1">
          {fullName(patient)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          <Text tone="muted" variant="subhead">{`Born ${formatDate(patient.dateOfBirth)}`}</Text>
          <ConsentBadge now={useNow()} standing={consentStanding(chart)} />
        </View>
      </View>
      <Actions patientId={patient.id} />
      {details.length > 0 && (
        <Card>
          {details.map(([label, value]) => (
            <View className="px-4 py-2.5" key={label}>
              <Text tone="muted" variant="footnote">
                {label}
              </Text>
              <Text variant="callout">{value}</Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}

import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSession } from '@/hooks/session';
import { useSyncStatus } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';

const LOOKS = {
  upToDate: ['cloud-done-outline', 'muted'],
  waiting: ['cloud-upload-outline', 'muted'],
  offline: ['cloud-offline-outline', 'caution'],
  failing: ['alert-circle-outline', 'danger'],
  setAside: ['alert-circle-outline', 'danger'],
  needsSignIn: ['key-outline', 'danger'],
} as const;

type SyncLineProps = { onSignIn: () => void; onShowSetAside?: () => void };

export function SyncLine({ onSignIn, onShowSetAside }: SyncLineProps) {
  const { sync } = useSession();
  const { kind, text } = useSyncStatus();
  const retry = useAction(() => sync.retry());
  const [icon, tone] = LOOKS[kind];

  const action =
    kind === 'needsSignIn'
      ? { label: 'Sign in', onPress: onSignIn }
      : kind === 'setAside' && onShowSetAside
        ? { label: 'Show', onPress: onShowSetAside }
        : { label: 'Retry', onPress: retry.run, busy: retry.busy };

  return (
    <View className="min-h-target flex-row items-center gap-1.5">
      <Icon color={tone} name={icon} size={16} />
      <Text className="shrink" role="status" tone={tone} variant="footnote">
        {text}
      </Text>
      {tone !== 'muted' && <Button look="plain" small {...action} />}
    </View>
  );
}

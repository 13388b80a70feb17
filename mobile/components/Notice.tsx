import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINTS } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  muted: 'information-circle',
  action: 'information-circle',
  done: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
} as const;

type NoticeProps = {
  tone?: keyof typeof TINTS;
  message: string | null | undefined;
  children?: ReactNode;
};

/** A message that stays in the page. With no message it draws nothing. */
export function Notice({ tone = 'danger', message, children }: NoticeProps) {
  if (!message) return null;
  return (
    <View
      className={clsx('gap-3 rounded-xl p-3', TINTS[tone])}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <View className="flex-row gap-2">
        <Icon color={tone} name={ICONS[tone]} size={20} />
        <Text className="flex-1" tone={tone} variant="subhead">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

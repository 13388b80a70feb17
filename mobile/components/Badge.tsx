import { clsx } from 'clsx';

import { Text } from './Text';

/** The tint behind each tone of text. */
export const TINTS = {
  muted: 'bg-well',
  action: 'bg-action-tint',
  done: 'bg-done-tint',
  caution: 'bg-caution-tint',
  danger: 'bg-danger-tint',
};

export type BadgeProps = { label: string; tone: keyof typeof TINTS };

export const Badge = ({ label, tone }: BadgeProps) => (
  <Text
    className={clsx('shrink overflow-hidden rounded-[10px] px-2 py-0.5', TINTS[tone])}
    strong
    tone={tone}
    variant="caption"
  >
    {label}
  </Text>
);

import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

import { reportActivity } from '@/platform/activity';

export type TappableProps = Omit<PressableProps, 'onPress'> & { onPress: () => void };

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
export function Tappable({ className, disabled, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      className={clsx(
        'min-h-target min-w-target active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
      disabled={disabled}
      onPress={() => {
        reportActivity(); // A screen reader presses without touching.
        onPress();
      }}
      role="button"
      {...props}
    />
  );
}

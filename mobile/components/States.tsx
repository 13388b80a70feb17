import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Screen';
import { Text } from './Text';

type HeroProps = {
  icon: IconName;
  title: string;
  message?: string;
  night?: boolean;
  children?: ReactNode;
};

/** An icon, a title and what to do next: an empty state, or the top of a screen with one purpose. */
export function Hero({ icon, title, message, night, children }: HeroProps) {
  return (
    <Column className="items-center gap-2 px-4 py-6">
      <View
        className={`mb-2 size-18 items-center justify-center rounded-full ${night ? 'bg-night-well' : 'bg-action-tint'}`}
      >
        <Icon color={night ? 'white' : 'blue'} name={icon} size={34} />
      </View>
      <Text
        className="text-center"
        role="heading"
        tone={night ? 'white' : 'black'}
        variant="title2"
      >
        {title}
      </Text>
      {message ? (
        <Text className="text-center" tone={night ? 'pale' : 'muted'} variant="callout">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 max-w-full gap-2">{children}</View> : null}
    </Column>
  );
}

export const ErrorState = ({
  onRetry,
  ...props
}: Pick<HeroProps, 'message' | 'night'> & { onRetry: () => void }) => (
  <Hero icon="alert-circle-outline" title="That didn’t open" {...props}>
    <Button label="Try again" onPress={onRetry} />
  </Hero>
);

export const Skeleton = () => (
  <Column aria-label="Loading" className="gap-3 p-4" role="progressbar">
    <View className="h-19 rounded-xl bg-grey/20" />
    <View className="h-32 rounded-xl bg-grey/20" />
    <View className="h-19 rounded-xl bg-grey/10" />
  </Column>
);

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const percent = Math.round(progress * 100);
  return (
    <View
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-well"
      role="progressbar"
    >
      <View className="h-full rounded-full bg-blue" style={{ width: `${percent}%` }} />
    </View>
  );
}

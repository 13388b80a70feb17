import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { haptics } from '@/platform/haptics';
import { colors, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text, type Tone } from './Text';

type RowProps = Partial<TappableProps> & {
  title: string;
  detail?: string;
  tone?: Tone;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this says otherwise. */
  trailing?: ReactNode;
};

const LAYOUT = 'flex-row items-center gap-3 px-4 py-3';

export function Row({ title, detail, tone, leading, trailing, onPress, ...props }: RowProps) {
  const content = (
    <>
      {leading}
      <View className="flex-1 py-0.5">
        <Text className="text-left" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text className="text-left" tone={tone === 'white' ? 'pale' : 'muted'} variant="footnote">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon color="grey" name="chevron-forward" size={18} />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Tappable className={LAYOUT} onPress={onPress} {...props}>
      {content}
    </Tappable>
  );
}

export const IconTile = ({ icon, color }: { icon: IconName; color: ColorName }) => (
  <View
    className="size-7.5 items-center justify-center rounded-lg"
    style={{ backgroundColor: colors[color] }}
  >
    <Icon color="white" name={icon} size={18} />
  </View>
);

const SwitchTrack = ({ on }: { on: boolean }) => (
  <View
    className={clsx(
      'w-12.5 rounded-full p-0.5',
      on ? 'items-end bg-green' : 'items-start bg-avatar-top',
    )}
  >
    <View className="size-6.5 rounded-full bg-white" />
  </View>
);

type ChoiceRowProps = Pick<RowProps, 'title' | 'detail' | 'tone' | 'disabled'> & {
  kind: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
  onPress: () => void;
};

export function ChoiceRow({ kind, checked, onPress, ...props }: ChoiceRowProps) {
  const box = (
    <Icon
      color={checked ? 'blue' : 'grey'}
      name={checked ? 'checkbox' : 'square-outline'}
      size={28}
    />
  );
  const tick = <View className="w-5.5">{checked && <Icon name="checkmark" />}</View>;
  return (
    <Row
      aria-checked={checked}
      leading={kind === 'checkbox' && box}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
      role={kind}
      trailing={kind === 'switch' ? <SwitchTrack on={checked} /> : kind === 'radio' && tick}
      {...props}
    />
  );
}

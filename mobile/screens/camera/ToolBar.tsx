import Slider from '@react-native-community/slider';
import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { adjustable } from '@/components/adjustable';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { colors, sizes } from '@/theme/tokens';

import { GHOST_OPACITY, type Ghost } from './useGhost';

export type Toggle = { on: boolean; toggle: () => void };

type ToolProps = Toggle & {
  label: string;
  icons: [on: IconName, off: IconName];
  disabled: boolean;
};

const Tool = ({ label, icons, on, toggle, disabled }: ToolProps) => (
  <Tappable
    aria-checked={on}
    aria-label={label}
    className="items-center justify-center"
    disabled={disabled}
    onPress={toggle}
    role="switch"
  >
    <Icon color={on ? 'yellow' : 'white'} name={icons[on ? 0 : 1]} />
  </Tappable>
);

type OpacitySliderProps = Pick<Ghost, 'opacity' | 'setOpacity'> & { disabled: boolean };

const OpacitySlider = memo(function OpacitySlider({
  opacity,
  setOpacity,
  disabled,
}: OpacitySliderProps) {
  return (
    <View
      {...adjustable({
        ...GHOST_OPACITY,
        label: 'Ghost opacity',
        value: opacity,
        text: `${opacity}%`,
        onChange: (value) => disabled || setOpacity(value),
      })}
      aria-disabled={disabled}
      className={clsx('flex-1 flex-row items-center gap-1 pr-2', disabled && 'opacity-40')}
    >
      <View aria-hidden className="flex-1">
        <Slider
          disabled={disabled}
          maximumTrackTintColor={colors.muted}
          maximumValue={GHOST_OPACITY.max}
          minimumTrackTintColor={colors.white}
          minimumValue={GHOST_OPACITY.min}
          onValueChange={setOpacity}
          step={GHOST_OPACITY.step}
          style={{ height: sizes.target }}
          tapToSeek
          thumbTintColor={colors.white}
          value={opacity}
        />
      </View>
      <Text className="min-w-8 text-right" tone="pale" variant="footnote">{`${opacity}%`}</Text>
    </View>
  );
});

type ToolBarProps = { ghost: Ghost; grid: Toggle; flash: Toggle; locked: boolean };

export function ToolBar({ ghost, grid, flash, locked }: ToolBarProps) {
  const noGhost = locked || !ghost.photo;
  return (
    <View className="w-full max-w-column flex-row items-center self-center px-2">
      <Tool
        disabled={noGhost}
        icons={['eye', 'eye-off-outline']}
        label="Ghost"
        on={!ghost.hidden}
        toggle={ghost.toggle}
      />
      <OpacitySlider disabled={noGhost} opacity={ghost.opacity} setOpacity={ghost.setOpacity} />
      <Tool disabled={locked} icons={['grid', 'grid-outline']} label="Grid" {...grid} />
      <Tool disabled={locked} icons={['flash', 'flash-off-outline']} label="Flash" {...flash} />
    </View>
  );
}

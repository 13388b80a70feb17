import type { AreaChip } from '@clinic/core';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { isSideways } from '@/services/photos/shots';
import { colors } from '@/theme/tokens';

import type { Shooting } from './useShooting';

function Progress({ chips }: { chips: AreaChip[] }) {
  const due = chips.filter(({ repeats }) => repeats);
  const taken = due.filter((chip) => chip.taken).length;
  if (!due.length) return null;
  return (
    <Text
      className="text-center"
      strong
      tone={taken === due.length ? 'mint' : 'pale'}
      variant="footnote"
    >
      {`${taken} of ${due.length} repeated`}
    </Text>
  );
}

type ShutterBarProps = {
  shooting: Shooting;
  chips: AreaChip[];
  ready: boolean;
  onShutter: () => void;
};

const LAYOUT = 'min-h-23 w-full max-w-column flex-row items-center self-center px-3';

/** Retake and Accept never lie where the shutter does, so a double tap can't press the next step. */
export function ShutterBar({ shooting, chips, ready, onShutter }: ShutterBarProps) {
  const { shot, capturing } = shooting;
  if (shot) {
    const forward = isSideways(shot)
      ? ({ label: 'Rotate', look: 'filled', onPress: shooting.rotate } as const)
      : ({ label: 'Accept', look: 'done', onPress: shooting.accept } as const);
    return (
      <View className={LAYOUT}>
        <Button className="grow" label="Retake" look="night" onPress={shooting.retake} />
        <View className="w-20 shrink" />
        <Button className="grow" {...forward} />
      </View>
    );
  }
  return (
    <View className={LAYOUT}>
      <View className="flex-1" />
      <Tappable
        aria-busy={capturing}
        aria-label="Take photo"
        className="size-19 rounded-full border-4 border-white p-1"
        disabled={!ready}
        onPress={onShutter}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-white">
          {capturing && <ActivityIndicator aria-hidden color={colors.muted} />}
        </View>
      </Tappable>
      <View className="flex-1 pl-2">
        <Progress chips={chips} />
      </View>
    </View>
  );
}

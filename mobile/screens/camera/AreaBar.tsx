import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useEffect, useRef, type Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { colors } from '@/theme/tokens';

import type { AreaChoice } from './useAreaChoice';

/** Leaves the chip before the current one partly in view. */
const LEAD_IN = 56;

const FadingEdge = () => (
  <LinearGradient
    colors={[colors.transparent, colors.black]}
    end={{ x: 0.85, y: 0 }}
    pointerEvents="none"
    start={{ x: 0, y: 0 }}
    style={{ width: 28, marginLeft: -28, alignSelf: 'stretch' }}
  />
);

type PlacedChipProps = {
  ref: Ref<View>;
  area: string;
  current: boolean;
  taken: boolean;
  disabled: boolean;
  onChoose: (area: string) => void;
};

// A clinic may have dozens of chips, and a tap changes only two.
const PlacedChip = memo(function PlacedChip({
  ref,
  area,
  taken,
  onChoose,
  ...state
}: PlacedChipProps) {
  return (
    <View className="shrink" collapsable={false} ref={ref}>
      <Chip done={taken} label={area} night onPress={() => onChoose(area)} {...state} />
    </View>
  );
});

type AreaBarProps = { choice: AreaChoice; wrapped: boolean; locked: boolean };

/** One scrolling line of chips, with "+ Custom" always in reach. Beside the frame, they wrap. */
export function AreaBar({ choice, wrapped, locked }: AreaBarProps) {
  const { chips, current, naming, choose, setNaming } = choice;
  const scroller = useRef<ScrollView>(null);
  const group = useRef<View>(null);
  const currentChip = useRef<View>(null);
  useEffect(() => {
    if (!group.current) return;
    currentChip.current?.measureLayout(group.current, (x, y) =>
      scroller.current?.scrollTo(
        wrapped ? { y: Math.max(0, y - LEAD_IN) } : { x: Math.max(0, x - LEAD_IN) },
      ),
    );
  }, [current.key, wrapped]);

  return (
    <View className={clsx('py-1', wrapped ? 'shrink gap-2' : 'flex-row items-center')}>
      <ScrollView
        horizontal={!wrapped}
        key={String(wrapped)}
        keyboardShouldPersistTaps="handled"
        ref={scroller}
        scrollEnabled={!locked}
        showsHorizontalScrollIndicator={false}
      >
        <View
          aria-label="Area"
          className={clsx('flex-row gap-2', wrapped ? 'flex-wrap px-3' : 'pl-3 pr-6')}
          ref={group}
          role="radiogroup"
        >
          {chips.map((chip) => (
            <PlacedChip
              area={chip.area}
              current={chip === current && !naming}
              disabled={locked && chip !== current}
              key={chip.key}
              onChoose={choose}
              ref={chip === current ? currentChip : null}
              taken={chip.taken}
            />
          ))}
        </View>
      </ScrollView>
      {!wrapped && <FadingEdge />}
      <Button
        className={wrapped ? 'ml-3 self-start' : 'mr-3'}
        disabled={locked}
        label="+ Custom"
        look={naming ? 'filled' : 'night'}
        onPress={() => setNaming(naming ?? { typed: '' })}
        small
      />
    </View>
  );
}

import type { Alignment } from '@clinic/core';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';

export type ViewChoices = { sideBySide: boolean; aligned: boolean };

type ViewControlsProps = {
  view: ViewChoices;
  /** Undefined while it is being measured, and null if it can't be. */
  alignment: Alignment | null | undefined;
  onChange: (view: ViewChoices) => void;
};

export function ViewControls({ view, alignment, onChange }: ViewControlsProps) {
  const aligned = view.aligned && !!alignment;
  return (
    <View className="flex-row flex-wrap justify-center gap-2 px-2">
      <View
        aria-label="View"
        className="shrink flex-row rounded-3xl bg-night-well"
        role="radiogroup"
      >
        {[false, true].map((sideBySide) => (
          <Chip
            current={view.sideBySide === sideBySide}
            key={String(sideBySide)}
            label={sideBySide ? 'Side by side' : 'Slider'}
            night
            onPress={() => onChange({ ...view, sideBySide })}
          />
        ))}
      </View>
      <Button
        aria-checked={aligned}
        disabled={!alignment}
        icon={aligned ? 'checkmark-circle' : 'ellipse-outline'}
        label={alignment === null ? 'Can’t align' : 'Aligned'}
        look="night"
        onPress={() => onChange({ ...view, aligned: !aligned })}
        role="switch"
        small
      />
    </View>
  );
}

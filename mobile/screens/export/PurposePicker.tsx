import { PURPOSES, consentFor, type ConsentRecords, type Purpose } from '@clinic/core';
import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/session';
import { haptics } from '@/platform/haptics';

import { PURPOSE_CHOICES } from './purposes';

type PurposePickerProps = {
  history: ConsentRecords;
  chosen: Purpose | null;
  onChoose: (purpose: Purpose) => void;
};

export function PurposePicker({ history, chosen, onChoose }: PurposePickerProps) {
  const now = useNow();
  return (
    <View aria-label="Purpose" className="flex-row flex-wrap gap-2" role="radiogroup">
      {PURPOSES.map((purpose) => {
        const { label, icon } = PURPOSE_CHOICES[purpose];
        const { allowed } = consentFor(purpose, history, now);
        const isChosen = purpose === chosen;
        return (
          <Tappable
            aria-checked={isChosen}
            className={clsx(
              'grow items-center gap-0.5 rounded-xl border-2 px-1 py-2.5',
              isChosen ? 'border-blue bg-action-tint' : 'border-white bg-white',
            )}
            key={purpose}
            onPress={() => {
              haptics.tap();
              onChoose(purpose);
            }}
            role="radio"
          >
            <Icon color={allowed ? 'blue' : 'grey'} name={icon} size={24} />
            <Text className="min-w-20 pt-0.5 text-center" strong variant="footnote">
              {label}
            </Text>
            <Text tone={allowed ? 'done' : 'muted'} variant="caption">
              {allowed ? 'Consented' : 'Blocked'}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

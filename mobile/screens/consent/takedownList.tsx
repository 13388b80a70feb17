import { AFTER_WITHDRAWAL, countOf, type OpenTakedown } from '@clinic/core';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { markTakenDown } from '@/services/consent/takedown';
import { requireActor } from '@/stores/signIn';

import type { OpenChart } from '../shared/WithChart';
import { ExportCard } from './ExportCard';

export const TakedownHeading = () => (
  <View className="gap-0.5 px-4 pt-4">
    <Text role="heading" variant="headline">
      To take down
    </Text>
    <Text tone="muted" variant="footnote">
      Remove these photos wherever they were posted or saved, then tick them off.
    </Text>
  </View>
);

type TakedownCardProps = {
  chart: OpenChart;
  takedown: OpenTakedown;
  onTickOff: (takedown: OpenTakedown) => void;
};

export function TakedownCard({ chart, takedown, onTickOff }: TakedownCardProps) {
  const { exportLog, photoIds, reasons } = takedown;
  return (
    <ExportCard
      badges={reasons.map((label) => ({ label, tone: 'danger' }))}
      chart={chart}
      exportLog={exportLog}
      photoIds={photoIds}
    >
      {reasons.includes(AFTER_WITHDRAWAL) && (
        <Text tone="danger" variant="footnote">
          The patient had already withdrawn on another device, and the exporting device had not
          heard. Tell the Owner.
        </Text>
      )}
      <Button
        icon="checkmark"
        label="Mark as taken down"
        look="tinted"
        onPress={() => onTickOff(takedown)}
        small
      />
    </ExportCard>
  );
}

type TakedownDialogProps = { takedown: OpenTakedown; onClose: () => void };

export function TakedownDialog({ takedown, onClose }: TakedownDialogProps) {
  const { run, busy, error } = useAction(() => markTakenDown(requireActor(), takedown), {
    onDone: onClose,
  });
  return (
    <Dialog
      action={{ label: 'Yes, taken down', busy, onPress: () => run() }}
      error={error}
      message="Confirm that every copy the clinic controls has been removed. Your name and the time are logged, and this can’t be undone."
      onClose={onClose}
      title={`${countOf(takedown.photoIds.length, 'photo')} taken down?`}
    />
  );
}

import { LIMITS, countOf, type ExportVerdict, type Photo, type Purpose } from '@clinic/core';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Column } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isProblem } from '@/services/errors';
import { TOO_MANY_PHOTOS } from '@/services/export/gate';
import { MissingOriginals } from '@/services/export/originals';

import { useStaffNavigation } from '../routes';
import { ProgressCover } from './ProgressCover';
import { PURPOSE_CHOICES } from './purposes';
import { useExport } from './useExport';

/** The purpose that staff chose, and how their selection fares under it. */
export type Choice = ExportVerdict & { purpose: Purpose };

const reasonsOf = ({ blocked }: Choice) => [...new Set(blocked.values())].join(', ');

function summaryOf(choice: Choice | null): { text: string; refused?: true; ready?: true } {
  if (!choice) return { text: 'Then select the photos' };
  const { allowed, blocked } = choice;
  if (allowed.length > LIMITS.exportPhotos) {
    const excess = allowed.length - LIMITS.exportPhotos;
    return { text: `${TOO_MANY_PHOTOS} Deselect ${excess}.`, refused: true };
  }
  if (allowed.length === 0) {
    return blocked.size
      ? { text: `Blocked: ${reasonsOf(choice)}`, refused: true }
      : { text: 'No photos selected' };
  }
  const format = allowed.length === 1 ? 'One JPEG' : 'One ZIP';
  return { text: blocked.size ? `${blocked.size} blocked` : format, ready: true };
}

type ExportBarProps = {
  patientId: string;
  choice: Choice | null;
  watermarkText: string | null;
  onDeselect: (photos: Photo[]) => void;
};

/** The main action, and everything that follows from it. */
export function ExportBar({ patientId, choice, watermarkText, onDeselect }: ExportBarProps) {
  const navigation = useStaffNavigation();
  const { run, progress, stage, cancel, succeeded, error, failure, reset } = useExport();
  const [asking, setAsking] = useState<Choice | null>(null);
  const { text, refused, ready } = summaryOf(choice);

  function start({ purpose, allowed, blocked }: Choice) {
    setAsking(null);
    const photoIds = allowed.map(({ id }) => id);
    run({ request: { patientId, purpose, photoIds, blockedCount: blocked.size }, watermarkText });
  }

  function deselectAction({ photos }: MissingOriginals) {
    const onPress = () => {
      onDeselect(photos);
      reset();
    };
    return { label: `Deselect ${countOf(photos.length, 'photo')}`, onPress };
  }

  return (
    <View className="border-t border-hairline">
      <Column className="flex-row flex-wrap items-center gap-x-3 gap-y-1 px-4 py-2.5">
        <View className="grow-[4] basis-[7rem]" role="status">
          <Text strong variant="subhead">
            {choice ? PURPOSE_CHOICES[choice.purpose].label : 'Choose a purpose'}
          </Text>
          <Text tone={refused ? 'danger' : 'muted'} variant="footnote">
            {text}
          </Text>
        </View>
        <Button
          className="max-w-full grow"
          disabled={!ready}
          label={choice && ready ? `Export ${countOf(choice.allowed.length, 'photo')}` : 'Export'}
          onPress={() => choice && (choice.blocked.size ? setAsking(choice) : start(choice))}
        />
      </Column>

      {asking && (
        <Dialog
          action={{
            label: 'Export the rest',
            onPress: () => start(asking),
          }}
          message={`${reasonsOf(asking)}. Blocked photos are left out of the file.`}
          onClose={() => setAsking(null)}
          title={`${asking.blocked.size} of ${asking.blocked.size + asking.allowed.length} photos blocked`}
        />
      )}
      {progress && <ProgressCover onCancel={cancel} progress={progress} stage={stage} />}
      {succeeded && (
        <Dialog
          action={{
            label: 'Done',
            onPress: () => navigation.popTo('Patient', { patientId, tab: 'Exports' }),
          }}
          closeLabel="Export more"
          message="The export is in the patient’s log. The app can’t tell where it went from there."
          onClose={reset}
          title="Handed to the share sheet"
        />
      )}
      {error && !isProblem(failure, 'abandoned') && (
        <Dialog
          action={failure instanceof MissingOriginals ? deselectAction(failure) : undefined}
          closeLabel="Close"
          error={error}
          onClose={reset}
          title="Nothing was exported"
        />
      )}
    </View>
  );
}

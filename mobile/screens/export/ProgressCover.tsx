import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Overlay } from '@/components/Overlay';
import { Page } from '@/components/Screen';
import { Hero, ProgressBar } from '@/components/States';
import type { ExportProgress } from '@/services/export/exportPhotos';

function shown(progress: ExportProgress): { text: string; share: number } {
  if (!('total' in progress)) {
    return progress.step === 'checking'
      ? { text: 'Checking consent…', share: 0 }
      : { text: 'Opening the share sheet…', share: 1 };
  }
  const { step, done, total } = progress;
  const subject = step === 'fetching' ? 'Fetching original' : 'Photo';
  return { text: `${subject} ${done + 1} of ${total}`, share: done / total };
}

type ProgressCoverProps = {
  progress: ExportProgress;
  /** Where a phone draws the watermark. It has to be on screen, so the cover hides it. */
  stage: ReactNode;
  onCancel: () => void;
};

export function ProgressCover({ progress, stage, onCancel }: ProgressCoverProps) {
  const { text, share } = shown(progress);
  const tooLate = progress.step === 'handingOver';
  return (
    <Overlay onClose={onCancel}>
      {stage}
      <Page centred>
        <Hero icon="share-outline" message={text} title="Preparing the export">
          <View className="w-60 gap-8">
            <ProgressBar label="Export" progress={share} />
            {/* Not at the foot, where a double tap on Export would land on it. */}
            <Button disabled={tooLate} label="Cancel" look="grey" onPress={onCancel} />
          </View>
        </Hero>
      </Page>
    </Overlay>
  );
}

import { formatDate, orientationOf, sideOf, type Orientation } from '@clinic/core';
import capitalize from 'lodash/capitalize';
import { View } from 'react-native';

import { Caption, type CaptionProps } from '@/components/Caption';
import { Tappable } from '@/components/Tappable';

import type { Ghost } from './useGhost';

const HOLDS = { portrait: 'upright', landscape: 'on its side' };

function ghostNote({ photo, uri, whyMissing }: Ghost, frame: Orientation): CaptionProps | null {
  if (!photo) return { text: 'First photo for this area.' };
  if (whyMissing) {
    const text = `The earlier photo can’t be shown. ${whyMissing}`;
    return { text, icon: 'cloud-offline-outline', tone: 'yellow' };
  }
  if (orientationOf(photo) !== frame) {
    const text = `Turn the device ${HOLDS[orientationOf(photo)]} to match the ghost.`;
    return { text, icon: 'sync', tone: 'yellow' };
  }
  return uri ? null : { text: 'Fetching the earlier photo…' };
}

function GhostDate({ ghost: { photo, choice, canSwitch, switchPhoto } }: { ghost: Ghost }) {
  if (!photo) return null;
  const date = formatDate(photo.capturedAt);
  if (!canSwitch) return <Caption text={`Ghost · ${date}`} />;
  const text = `${choice === 'latest' ? 'Latest' : 'First'} · ${date}`;
  return (
    <Tappable
      aria-label={`${text}. Use the ${choice === 'latest' ? 'first' : 'latest'} photo as the ghost`}
      className="max-w-full justify-center"
      onPress={switchPhoto}
    >
      <Caption icon="swap-horizontal" text={text} />
    </Tappable>
  );
}

type AimingNotesProps = { area: string; ghost: Ghost; frame: Orientation };

/** What is written over the live picture. */
export function AimingNotes({ area, ghost, frame }: AimingNotesProps) {
  const note = ghostNote(ghost, frame);
  const side = sideOf(area);
  return (
    <View className="absolute inset-0 justify-between px-2 pb-1 pt-2.5" pointerEvents="box-none">
      <View aria-live="polite" className="items-center gap-1.5" pointerEvents="none">
        {note && <Caption {...note} />}
        {side ? (
          <Caption icon="person-outline" text={`“${capitalize(side)}” is the patient’s ${side}`} />
        ) : null}
      </View>
      <View className="min-h-target items-center justify-center" pointerEvents="box-none">
        <GhostDate ghost={ghost} />
      </View>
    </View>
  );
}

import { correctionsFor, type Alignment } from '@clinic/core';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/Button';
import { Caption, type CaptionProps } from '@/components/Caption';
import { Picture } from '@/components/Picture';
import { usePhotoFile, useShotAlignment } from '@/hooks/photos';
import { isSideways, type Shot } from '@/services/photos/shots';

/** Slow enough to stay well under three flashes a second. */
const BLINK_MS = 450;

function verdictOn(shot: Shot, alignment: Alignment | null | undefined): CaptionProps | null {
  if (isSideways(shot)) {
    return { text: 'This came out sideways. Rotate it, or retake.', icon: 'sync', tone: 'yellow' };
  }
  if (!alignment) return null;
  const corrections = correctionsFor(alignment);
  return corrections.length
    ? { text: `To match the ghost, ${corrections.join(' and ')}.`, icon: 'move', tone: 'yellow' }
    : { text: 'Lined up with the ghost.', icon: 'checkmark-circle', tone: 'mint' };
}

/** While held, shows the ghost and the shot beneath it in turn, so that any difference moves. */
function Blinker({ ghostUri }: { ghostUri: string }) {
  const [beat, setBeat] = useState(0);
  const held = beat > 0;
  useEffect(() => {
    if (!held) return;
    const timer = setInterval(() => setBeat((count) => count && count + 1), BLINK_MS);
    return () => clearInterval(timer);
  }, [held]);
  return (
    <Pressable
      aria-label="Hold to blink between this photo and the ghost"
      onPressIn={() => setBeat(1)}
      onPressOut={() => setBeat(0)}
      role="button"
      style={StyleSheet.absoluteFill}
    >
      <View style={[StyleSheet.absoluteFill, { opacity: beat % 2 }]}>
        <Picture contentFit="contain" label="" style={StyleSheet.absoluteFill} uri={ghostUri} />
      </View>
      <View className="absolute inset-x-14 bottom-3 items-center">
        <Caption text={held ? (beat % 2 ? 'Ghost' : 'New photo') : 'Hold to blink'} />
      </View>
    </Pressable>
  );
}

/** Covers the live picture, which keeps running so that the next shot needs no wait. */
export function Review({ shot, onRotate }: { shot: Shot; onRotate: () => void }) {
  const ghost = usePhotoFile(shot.ghost);
  return (
    <View className="absolute inset-0 bg-black">
      <Picture
        contentFit="contain"
        label={`New photo: ${shot.area}`}
        style={StyleSheet.absoluteFill}
        uri={shot.photo.uri}
      />
      {!isSideways(shot) && (
        <>
          {ghost.uri ? <Blinker ghostUri={ghost.uri} /> : null}
          <IconButton
            className="absolute bottom-1.5 right-1.5"
            icon="sync"
            label="Turn upside down"
            look="night"
            onPress={onRotate}
          />
        </>
      )}
    </View>
  );
}

/** What the alignment check found. It speaks only of the framing, and is silent if it can't tell. */
export function Verdict({ shot }: { shot: Shot }) {
  const verdict = verdictOn(shot, useShotAlignment(shot));
  return (
    <View
      aria-live="polite"
      className="absolute inset-x-2 top-2.5 items-center"
      pointerEvents="none"
    >
      {verdict && <Caption {...verdict} />}
    </View>
  );
}

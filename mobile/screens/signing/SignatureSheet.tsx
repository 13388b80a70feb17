import { inkProblem, type Ink } from '@clinic/core';
import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { FieldNote } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { haptics } from '@/platform/haptics';
import { SignaturePad, type SignaturePadHandle } from '@/platform/SignaturePad';
import { sizes } from '@/theme/tokens';

const SIDE_MARGINS = 32;
/** What the buttons, the note and the system's bars need of a short window. */
const AROUND_THE_PAD = 190;
const PAD_HEIGHT = { min: 120, max: 260 };

type SignatureSheetProps = { onSigned: (ink: Ink) => void; onClose: () => void };

function PadWithControls({ onSigned, onClose }: SignatureSheetProps) {
  const pad = useRef<SignaturePadHandle>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const { width, height } = useWindowDimensions();
  const size = {
    width: Math.min(width, sizes.column) - SIDE_MARGINS,
    height: clamp(height - AROUND_THE_PAD, PAD_HEIGHT.min, PAD_HEIGHT.max),
  };
  const shape = `${size.width}×${size.height}`;
  const [inkedShape, setInkedShape] = useState<string | null>(null);
  if (inkedShape && inkedShape !== shape) {
    setInkedShape(null);
    setProblem('Turning the screen cleared the pad. Please sign again.');
  }

  function judge(ink: Ink) {
    const found = inkProblem(ink);
    setProblem(found);
    if (found) haptics.refusal();
    else onSigned(ink);
  }

  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Button label="Cancel" look="white" onPress={onClose} small />
        <View className="grow flex-row justify-center gap-2">
          <IconButton icon="arrow-undo-outline" label="Undo" onPress={() => pad.current?.undo()} />
          <IconButton icon="trash-outline" label="Clear" onPress={() => pad.current?.clear()} />
        </View>
        <Button label="Done" onPress={() => pad.current?.read()} small />
      </View>
      <View aria-label="Signature pad" className="overflow-hidden rounded-xl bg-white" role="group">
        <SignaturePad
          key={shape}
          onRead={judge}
          onStroke={() => {
            setInkedShape(shape);
            setProblem(null);
          }}
          ref={pad}
          size={size}
        />
        {/* Over the pad, so that a longer note never moves it under the pen. */}
        <View
          className="absolute inset-x-4 bottom-0 min-h-12 border-t border-avatar-top py-1.5"
          style={{ pointerEvents: 'none' }}
        >
          <FieldNote error={problem} hint="Sign above the line." />
        </View>
      </View>
    </View>
  );
}

export const SignatureSheet = (props: SignatureSheetProps) => (
  <Sheet label="Your signature" onClose={props.onClose}>
    <PadWithControls {...props} />
  </Sheet>
);

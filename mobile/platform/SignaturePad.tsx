import { NO_INK, type Ink } from '@clinic/core';
import { useImperativeHandle, useRef, type Ref } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { reportActivity } from './activity';
import { PEN } from './pen';

export type SignaturePadHandle = {
  undo: () => void;
  clear: () => void;
  /** Answers through `onRead`. */
  read: () => void;
};

export type SignaturePadProps = {
  ref: Ref<SignaturePadHandle>;
  /** Fixed for the pad's life. Resizing would cut off ink that still counted, so mount a new one. */
  size: { width: number; height: number };
  onStroke: () => void;
  onRead: (ink: Ink) => void;
};

const BARE_PAGE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

/**
 * The system can restart the pad's page and wipe it without a word. So no count is kept between
 * strokes: the strokes and the image are read together, from the page as it is.
 */
export function SignaturePad({ ref, size, onStroke, onRead }: SignaturePadProps) {
  const page = useRef<SignatureViewRef>(null);
  const strokes = useRef(NO_INK.strokes);
  useImperativeHandle(ref, () => ({
    undo: () => page.current?.undo(),
    clear: () => page.current?.clearSignature(),
    read() {
      page.current?.getData();
      page.current?.readSignature();
    },
  }));
  return (
    <SignatureCanvas
      {...PEN}
      onBegin={() => {
        reportActivity(); // A web view keeps its touches to itself.
        onStroke();
      }}
      onEmpty={() => onRead(NO_INK)}
      onEnd={reportActivity}
      onGetData={(json) => (strokes.current = JSON.parse(json) as Ink['strokes'])}
      onOK={(image) => onRead({ strokes: strokes.current, image })}
      ref={page}
      showsVerticalScrollIndicator={false}
      style={{ flex: 0, ...size }}
      webStyle={BARE_PAGE}
    />
  );
}

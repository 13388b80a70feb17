import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';

import { PEN } from './pen';
import type { SignaturePadProps } from './SignaturePad';

/** Sharp in print, whatever screen it was signed on. */
const DENSITY = 3;

export function SignaturePad({ ref, size, onStroke, onRead }: SignaturePadProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const pad = useRef<Pad>(null);
  const hearStroke = useEffectEvent(onStroke);

  useEffect(() => {
    if (!canvas.current) return;
    canvas.current.getContext('2d')?.setTransform(DENSITY, 0, 0, DENSITY, 0, 0);
    const opened = new Pad(canvas.current, { ...PEN, throttle: 0 });
    opened.addEventListener('beginStroke', () => hearStroke());
    pad.current = opened;
    return () => opened.off();
  }, []);

  useImperativeHandle(ref, () => ({
    undo: () => pad.current?.fromData(pad.current.toData().slice(0, -1)),
    clear: () => pad.current?.clear(),
    read() {
      if (pad.current) onRead({ strokes: pad.current.toData(), image: pad.current.toDataURL() });
    },
  }));

  return (
    <canvas height={size.height * DENSITY} ref={canvas} style={size} width={size.width * DENSITY} />
  );
}

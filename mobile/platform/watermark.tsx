import { SECOND_MS, jpegSize, type Size } from '@clinic/core';
import { Image } from 'expo-image';
import { toUint8Array } from 'js-base64';
import uniqueId from 'lodash/uniqueId';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { discardImage, redrawImage } from './images';
import type { Bytes } from './ports';
import { WATERMARK_QUALITY, watermarkLook } from './watermarkLook';

export type Original = Size & { uri: string };

export type Watermarker = {
  /** Keep this mounted while drawing, under something opaque. */
  stage: ReactNode;
  /** A JPEG of the original's size with the text on it. */
  draw: (original: Original, text: string) => Promise<Bytes>;
};

const DRAW_TIMEOUT_MS = 20 * SECOND_MS;

type Job = {
  original: Original;
  text: string;
  onCaptured: (base64: string) => void;
  onFailed: (error: unknown) => void;
};

function Stage({ original, text, onCaptured, onFailed }: Job) {
  const view = useRef<View>(null);
  const [laidOut, setLaidOut] = useState(false);
  const [displayed, setDisplayed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => onFailed(new Error('Drawing timed out.')), DRAW_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      onFailed(new Error('The stage was taken down.'));
    };
  }, [onFailed]);

  useEffect(() => {
    if (!laidOut || !displayed) return;
    // The default method on iOS can return a blank picture of a large view.
    const capture = async () =>
      captureRef(view, {
        format: 'jpg',
        quality: WATERMARK_QUALITY,
        result: 'base64',
        useRenderInContext: true,
      });
    const frame = requestAnimationFrame(() => void capture().then(onCaptured, onFailed));
    return () => cancelAnimationFrame(frame);
  }, [laidOut, displayed, onCaptured, onFailed]);

  // The capture's own size options are points on iOS and pixels on Android, so the view sets it.
  const width = original.width / PixelRatio.get();
  const height = original.height / PixelRatio.get();
  const { backgroundColor, pillHeight, padding, margin, ...font } = watermarkLook(width, height);
  return (
    <View
      aria-hidden
      collapsable={false}
      onLayout={() => setLaidOut(true)}
      ref={view}
      style={{
        position: 'absolute',
        width,
        height,
        alignItems: 'center',
        justifyContent: 'flex-end',
      }}
    >
      <Image
        allowDownscaling={false}
        cachePolicy="none"
        onDisplay={() => setDisplayed(true)}
        onError={({ error }) => onFailed(new Error(error))}
        source={{ uri: original.uri }}
        style={StyleSheet.absoluteFill}
        transition={0}
      />
      <View
        style={{
          backgroundColor,
          margin,
          height: pillHeight,
          borderRadius: pillHeight / 2,
          paddingHorizontal: padding,
          justifyContent: 'center',
        }}
      >
        <Text adjustsFontSizeToFit allowFontScaling={false} numberOfLines={1} style={font}>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** A size in points can round to a pixel more or less. Anything further off is a failed capture. */
async function atExactSize(base64: string, { width, height }: Size): Promise<Bytes> {
  const jpeg = new Uint8Array(toUint8Array(base64));
  const size = jpegSize(jpeg);
  const pixelsOff = size && Math.max(Math.abs(size.width - width), Math.abs(size.height - height));
  if (pixelsOff === 0) return jpeg;
  if (pixelsOff !== 1) throw new Error('The capture has the wrong size.');

  const source = `data:image/jpeg;base64,${base64}`;
  const exact = await redrawImage(source, () => ({ size: { width, height } }), WATERMARK_QUALITY);
  discardImage(exact.uri);
  return exact.bytes;
}

export function useWatermarker(): Watermarker {
  const [stage, setStage] = useState<ReactNode>(null);
  async function draw(original: Original, text: string) {
    const captured = await new Promise<string>((onCaptured, onFailed) =>
      // A reused view could still be showing the photo before.
      setStage(<Stage key={uniqueId()} {...{ original, text, onCaptured, onFailed }} />),
    ).finally(() => setStage(null));
    return atExactSize(captured, original);
  }
  return { stage, draw };
}

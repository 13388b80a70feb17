import type { Orientation } from '@clinic/core';
import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';

export type Lens = {
  /** A temporary image. A phone turns it by how it is held, so it may not match `frame`. */
  capture: (frame: Orientation) => Promise<string>;
};

export type ViewfinderProps = {
  ref: Ref<Lens>;
  flash: boolean;
  onReady: () => void;
  onFail: () => void;
};

/** The live picture, filling its parent. */
export function Viewfinder({ ref, flash, onReady, onFail }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    capture: async () => (await camera.current!.takePictureAsync({ exif: false })).uri,
  }));
  return (
    <CameraView
      facing="back"
      flash={flash ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onFail}
      // On Android a picture size would override the ratio.
      pictureSize={Platform.OS === 'ios' ? 'Photo' : undefined}
      ratio="4:3"
      ref={camera}
      style={StyleSheet.absoluteFill}
      zoom={0}
    />
  );
}

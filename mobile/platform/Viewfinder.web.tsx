import { frameIn, type Orientation } from '@clinic/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { ViewfinderProps } from './Viewfinder';

// expo-camera's browser view can't ask for more than 640×480, and mirrors a webcam's preview.
const LARGEST_BACK_CAMERA = {
  facingMode: 'environment',
  width: { ideal: 4096 },
  height: { ideal: 4096 },
};

/** Takes only the part of the stream that the frame shows, whatever the stream's own shape. */
async function captureFrame(video: HTMLVideoElement, frame: Orientation): Promise<string> {
  const shown = frameIn({ width: video.videoWidth, height: video.videoHeight }, frame);
  const canvas = new OffscreenCanvas(shown.width, shown.height);
  canvas.getContext('2d', { alpha: false })!.drawImage(video, -shown.originX, -shown.originY);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.99 }));
}

export function Viewfinder({ ref, flash, onReady, onFail }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  useImperativeHandle(ref, () => ({ capture: (frame) => captureFrame(video.current!, frame) }));

  const fail = useEffectEvent(onFail);
  useEffect(() => {
    let mounted = true;
    const opening = navigator.mediaDevices.getUserMedia({ video: LARGEST_BACK_CAMERA }).then(
      (stream) => {
        const [opened] = stream.getVideoTracks();
        opened?.addEventListener('ended', () => fail());
        if (mounted && video.current) video.current.srcObject = stream;
        setTrack(opened);
        return opened;
      },
      () => void (mounted && fail()),
    );
    return () => {
      mounted = false;
      void opening.then((opened) => opened?.stop());
    };
  }, []);

  useEffect(() => {
    // A page has no flash. The lamp stands in for it, on a camera that has one.
    if (!track || !('torch' in track.getSettings())) return;
    const lamp = { torch: flash } as MediaTrackConstraintSet;
    track.applyConstraints({ advanced: [lamp] }).catch(() => undefined);
  }, [track, flash]);

  return (
    <video
      aria-hidden
      autoPlay
      disablePictureInPicture
      muted
      onPlaying={onReady}
      playsInline
      ref={video}
      style={{ width: '100%', height: '100%', objectFit: 'cover', pointerEvents: 'none' }}
    />
  );
}

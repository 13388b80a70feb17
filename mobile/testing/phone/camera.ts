// expo-camera, pointed at whatever JPEG a test puts in `camera.scene`.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { File, Paths } from './fileSystem';

const working = () => ({
  scene: Buffer.alloc(0),
  permission: { granted: true, canAskAgain: true },
  broken: false,
  captures: 0,
  /** Replace these to refuse, fail or hang. */
  whileAsking: async () => undefined,
  whileExposing: async () => undefined,
  props: null,
});

export const camera = working();
export const resetCamera = () => Object.assign(camera, working());

export const Camera = {
  getCameraPermissionsAsync: async () => camera.permission,
  requestCameraPermissionsAsync: () => camera.whileAsking().then(() => camera.permission),
};

async function takePictureAsync() {
  const original = new File(Paths.cache, 'Camera', `${++camera.captures}.jpg`);
  await camera.whileExposing();
  original.create({ intermediates: true });
  original.write(camera.scene);
  // The size that a phone reports can't be relied on.
  return { uri: original.uri, width: -1, height: -1 };
}

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  const start = useEffectEvent(() =>
    camera.broken ? props.onMountError() : props.onCameraReady(),
  );
  useEffect(() => void start(), []);
  useEffect(() => void Object.assign(camera, { props }));
  return null;
}

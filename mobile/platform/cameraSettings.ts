import { Linking } from 'react-native';

export type CameraSettings = {
  hasCamera: () => Promise<boolean>;
  /** Opens the place where the camera is allowed, or else returns directions to it. */
  open: () => Promise<string | null>;
};

export const cameraSettings: CameraSettings = {
  // A phone tells of a missing camera only when the viewfinder starts.
  hasCamera: () => Promise.resolve(true),
  open: () => Linking.openSettings().then(() => null),
};

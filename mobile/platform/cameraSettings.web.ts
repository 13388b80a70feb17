import { CameraView } from 'expo-camera';

import type { CameraSettings } from './cameraSettings';

export const cameraSettings: CameraSettings = {
  hasCamera: () => CameraView.isAvailableAsync(),
  open: () =>
    Promise.resolve(
      'A page can’t open the browser’s settings. Choose the icon beside the address, allow the camera, then try again.',
    ),
};

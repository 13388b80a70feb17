import { useQuery } from '@tanstack/react-query';
import { Camera } from 'expo-camera';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollColumn } from '@/components/Screen';
import { Hero } from '@/components/States';
import { useAction } from '@/hooks/useAction';
import { cameraSettings } from '@/platform/cameraSettings';
import { withPermissionDialog } from '@/stores/access';

async function obtainCamera(): Promise<'granted' | 'refused' | 'missing'> {
  if (!(await cameraSettings.hasCamera())) return 'missing';
  let permission = await Camera.getCameraPermissionsAsync();
  if (!permission.granted && permission.canAskAgain) {
    permission = await withPermissionDialog(Camera.requestCameraPermissionsAsync);
  }
  return permission.granted ? 'granted' : 'refused';
}

/** Asks once on opening, and after that only on `retry`: asking at every resume can loop. */
export function useCameraAccess() {
  const { data, isError, refetch } = useQuery({ queryKey: ['camera'], queryFn: obtainCamera });
  return { access: isError ? 'missing' : data, retry: () => void refetch() };
}

export function CameraRefused({ onRetry }: { onRetry: () => void }) {
  const [directions, setDirections] = useState<string | null>(null);
  const open = useAction(cameraSettings.open, { onDone: setDirections, onFail: setDirections });
  return (
    <ScrollColumn centred>
      <Hero
        icon="camera-outline"
        message="Patients’ photos are taken here, and never come from the photo library. Allow this app to use the camera."
        night
        title="The camera isn’t allowed"
      >
        <Button label="Open settings" onPress={() => open.run()} />
        <Button label="Try again" look="night" onPress={onRetry} />
      </Hero>
      <Notice message={directions} tone="action" />
    </ScrollColumn>
  );
}

export const CameraMissing = ({ onRetry }: { onRetry: () => void }) => (
  <ScrollColumn centred>
    <Hero
      icon="videocam-off-outline"
      message="Check that this device has a camera, and that no other app is using it."
      night
      title="No camera is available"
    >
      <Button label="Try again" onPress={onRetry} />
    </Hero>
  </ScrollColumn>
);

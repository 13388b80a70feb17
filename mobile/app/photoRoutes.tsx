import { CameraScreen } from '@/screens/camera/CameraScreen';

import { AS_MODAL, StaffStack } from './staffStack';

export const photoRoutes = (
  <StaffStack.Group screenOptions={AS_MODAL}>
    <StaffStack.Screen component={CameraScreen} name="Camera" />
  </StaffStack.Group>
);

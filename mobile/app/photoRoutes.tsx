import { CameraScreen } from '@/screens/camera/CameraScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { PhotoScreen } from '@/screens/photo/PhotoScreen';

import { AS_MODAL, StaffStack } from './staffStack';

// As modals they have no swipe to go back, which would fight with dragging a photo or the divider.
export const photoRoutes = (
  <StaffStack.Group screenOptions={AS_MODAL}>
    <StaffStack.Screen component={CameraScreen} name="Camera" />
    <StaffStack.Screen component={PhotoScreen} name="Photo" />
    <StaffStack.Screen component={CompareScreen} name="Compare" />
  </StaffStack.Group>
);

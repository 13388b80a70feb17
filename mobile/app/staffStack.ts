import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StaffRoutes } from '@/screens/routes';

export const StaffStack = createNativeStackNavigator<StaffRoutes>();

/** Looks like a modal. A real one on iOS would sit above dialogs and the privacy cover. */
export const AS_MODAL = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

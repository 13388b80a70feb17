import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics';

// Many tablets have no haptic engine, and that is no fault.
const play = (effect: Promise<void>) => void effect.catch(() => undefined);

export const haptics = {
  tap: () => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  refusal: () => play(notificationAsync(NotificationFeedbackType.Error)),
};

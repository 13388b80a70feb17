import { AppState, Platform } from 'react-native';

export type Presence = 'active' | 'unfocused' | 'background';

export function onPresenceChange(listener: (presence: Presence) => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (state) =>
      listener(state === 'active' || state === 'background' ? state : 'unfocused'),
    ),
  ];
  if (Platform.OS === 'android') {
    // Android has no inactive state: the notification shade and system dialogs only take the focus.
    const whileInFront = (presence: Presence) => () => {
      if (AppState.currentState === 'active') listener(presence);
    };
    subscriptions.push(
      AppState.addEventListener('blur', whileInFront('unfocused')),
      AppState.addEventListener('focus', whileInFront('active')),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

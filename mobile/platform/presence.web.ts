import type { Presence } from './presence';
import { onWindowEvents } from './windowEvents.web';

export const onPresenceChange = (listener: (presence: Presence) => void) =>
  onWindowEvents(['visibilitychange', 'pagehide', 'blur', 'focus'], ({ type, target }) => {
    if (target instanceof Element) return; // Focus moved inside the page.
    if (type === 'pagehide' || document.visibilityState === 'hidden') listener('background');
    else listener(type === 'blur' ? 'unfocused' : 'active');
  });

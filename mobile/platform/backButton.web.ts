import { onWindowEvents } from './windowEvents.web';

const GUARD = 'guard';
const listeners: (() => void)[] = [];

/** One spare history entry turns the browser's Back into an event instead of an exit. */
function armGuard() {
  if (window.history.state !== GUARD) window.history.pushState(GUARD, '');
}

onWindowEvents(['popstate', 'keydown'], (event) => {
  const newest = listeners.at(-1);
  if (!newest || (event instanceof KeyboardEvent && event.key !== 'Escape')) return;
  armGuard();
  newest();
});

/** Takes over the browser's Back button and Escape. The newest listener is the only one called. */
export function onBack(listener: () => void): () => void {
  armGuard();
  listeners.push(listener);
  return () => void listeners.splice(listeners.lastIndexOf(listener), 1);
}

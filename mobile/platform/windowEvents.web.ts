/** Listens in the capture phase, so that no view can swallow the event. Returns the way to stop. */
export function onWindowEvents<E extends Event>(types: string[], listener: (event: E) => void) {
  const listening = new AbortController();
  const options = { capture: true, passive: true, signal: listening.signal };
  for (const type of types) window.addEventListener(type, listener as EventListener, options);
  return () => listening.abort();
}

const listeners = new Set<() => void>();

/** The root view reports touches, and fields report typing, which sends it no touch. */
export const reportActivity = (): void => listeners.forEach((listener) => listener());

export function onActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

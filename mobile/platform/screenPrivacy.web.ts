/** A page can't refuse screenshots. The app's own cover is all that a browser gets. */
export const protectScreen = (): Promise<void> => Promise.resolve();

import { onWindowEvents } from './windowEvents.web';

// In Chromium, NetInfo watches only `navigator.connection`, which can miss going on and offline.
export const onConnectionChange = (listener: () => void) =>
  onWindowEvents(['online', 'offline'], listener);

export const isConnected = async () => navigator.onLine;

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { SecretStore } from './ports';

// A browser has no secure storage. A database of their own at least keeps secrets out of the cache.
const store = createAsyncStorage('secrets');

export const secrets: SecretStore = {
  get: (key) => store.getItem(key),
  set: (key, value) => store.setItem(key, value),
  remove: (key) => store.removeItem(key),
};

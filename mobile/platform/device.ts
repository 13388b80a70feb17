import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from 'expo-crypto';

import { openMediaFolder } from './mediaFolder';
import { moment } from './moment';
import { isConnected } from './network';
import type { Device } from './ports';
import { secrets } from './secrets';

export const device: Device = {
  openStore: createAsyncStorage,
  openMediaFolder,
  secrets,
  sha256Hex: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  moment,
  isConnected,
};

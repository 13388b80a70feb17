// jest-expo's own doubles store nothing and hash everything to '', which would let any PIN match.

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
  };
});

jest.mock('expo-secure-store', () => {
  const { secrets } = jest.requireActual('./storage').phoneStorage.device;
  return { getItemAsync: secrets.get, setItemAsync: secrets.set, deleteItemAsync: secrets.remove };
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.requireActual('./storage').phoneStorage.device.openStore,
}));

jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'));

jest.mock('react-native-webview', () => jest.requireActual('./signaturePage'));

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));

// expo-sensors loads this on Android, and jest-expo has no double for it.
jest.mock('expo-sensors/build/ExpoLightSensor', () => ({}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// These phones are in airplane mode.
jest.mock('axios', () => ({
  create: () => ({ request: () => Promise.reject(new Error('Network Error')) }),
}));

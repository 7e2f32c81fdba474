// Stands in for what only a phone has. Our own modules are never mocked.

// React Native sets this, and ECharts relies on it.
globalThis.self ??= globalThis;

// Hermes lacks these, so code that uses them must fail here too.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']) {
  delete Intl[name];
}
delete Intl.Segmenter;
delete Intl.DateTimeFormat.prototype.formatRange;
delete Array.prototype.toSorted;

// Without Nitro, MMKV keeps its data in memory.
jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(390, 800),
    measureFirstChildLayout: size(390, 800),
    measureItemLayout: size(390, 64),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

// Its import throws under the Android preset. A test of push brings a fuller one.
jest.mock('expo-notifications', () => {
  const listen = () => jest.fn(() => ({ remove() {} }));
  const undetermined = { status: 'undetermined', granted: false, canAskAgain: true };
  return {
    AndroidImportance: { DEFAULT: 3, HIGH: 4 },
    getPermissionsAsync: jest.fn(async () => undetermined),
    requestPermissionsAsync: jest.fn(async () => undetermined),
    getExpoPushTokenAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    setBadgeCountAsync: jest.fn(async () => true),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    useLastNotificationResponse: jest.fn(() => null),
    addNotificationReceivedListener: listen(),
    addNotificationResponseReceivedListener: listen(),
    addPushTokenListener: listen(),
  };
});

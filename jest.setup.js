// Stand-ins for the native modules that jest-expo does not cover.
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-haptic-feedback', () => {
  const trigger = jest.fn();
  return { __esModule: true, default: { trigger }, trigger };
});

jest.mock('react-native-keychain', () => {
  const saved = new Map();
  return {
    ACCESSIBLE: new Proxy({}, { get: (_, name) => name }),
    setGenericPassword: jest.fn(async (username, password, options) => {
      saved.set(options?.service, { username, password });
      return { service: options?.service };
    }),
    getGenericPassword: jest.fn(async (options) => saved.get(options?.service) ?? false),
    resetGenericPassword: jest.fn(async (options) => saved.delete(options?.service)),
  };
});

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    getRandomValues: (array) => crypto.getRandomValues(array),
  };
});

jest.mock('expo-av', () => ({
  Audio: {
    Recording: { createAsync: jest.fn() },
    RecordingOptionsPresets: { HIGH_QUALITY: {}, LOW_QUALITY: {} },
    Sound: { createAsync: jest.fn() },
    requestPermissionsAsync: jest.fn(async () => ({ granted: true, status: 'granted' })),
    setAudioModeAsync: jest.fn(async () => {}),
  },
  ResizeMode: { CONTAIN: 'contain', COVER: 'cover' },
  Video: 'Video',
}));

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async () => {}),
  unregisterTaskAsync: jest.fn(async () => {}),
}));

// On import it warns that Expo Go has no remote push, which this app never uses.
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

// Nothing is laid out under jest, so lists are given a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(390, 844),
    measureFirstChildLayout: box(390, 844),
    measureItemLayout: box(390, 60),
  };
});

// A first render compiles much of React Native, which is slow on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });

// On Android the picker looks up its native dialogs as it is imported.
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));

// A toast that is still up would keep its timer, and so the worker, running.
afterAll(() => require('./lib/toast').toasts.set([]));

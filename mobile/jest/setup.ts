// Native modules that jest-expo has no stand-in for.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('react-native-maps', () => require('./reactNativeMaps'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Only gesture-handler imports it, and does without.
jest.mock('react-native-reanimated', () => ({}));

// Hermes has none of these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale'])
  Reflect.deleteProperty(Intl, name);

// The app's caches keep timers for weeks, which would outlive the tests.
const timers = new Set();
const startTimer = setTimeout;
globalThis.setTimeout = (...timing) => {
  const timer = startTimer(...timing);
  timers.add(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => timer.close()));

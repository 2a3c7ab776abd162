/* global jest */
// jest-expo mocks the Expo modules. These libraries ship their own mocks.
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
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// createURL needs the app's manifest, which only a build has.
jest.mock('expo-linking', () => ({
  createURL: (path) => `lugmark://${path}`,
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

// On Android, the import throws without the native dialog modules.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

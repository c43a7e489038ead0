// Stand-ins for code that only exists on a phone. Everything else in the app runs as shipped.
require('@shopify/flash-list/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('./phoneStorage').createAsyncStorage,
}));

jest.mock('../../../src/lib/device/storeSync', () => ({
  storeSync: { sync: async () => undefined },
}));

jest.mock('@react-native-community/netinfo', () => require('./phoneNetwork').createNetInfo());

// Node has crypto.getRandomValues already.
jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-pager-view', () => require('./PagerView'));

// An open picker is a host element of this name. Tests answer it by firing `change` on it.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => typeof error?.code === 'string',
}));

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(async () => ({ success: true, message: '' })) },
}));

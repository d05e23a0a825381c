// The libraries' own stand-ins for their native sides.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// backend.js carries the requests of the tests that make any, so there is no address.
jest.mock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: '' } } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

require('./nativeFiles');

const { NativeModules } = require('react-native');

NativeModules.AndroidWidget = require('./launcher').AndroidWidget;
for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  NativeModules[`RNC${picker}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
}

require('react-native-reanimated').setUpTests();

// Nothing is laid out under Jest, and a list with no size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});

// Hermes lacks these, and Node would hide a use of them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;

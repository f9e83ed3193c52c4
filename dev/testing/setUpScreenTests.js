require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();

const { configure } = require('@testing-library/react-native');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, and FlashList renders no rows in a viewport of size 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1500 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Timers are simulated, so sheets and delays take no real time. `findBy` queries advance them.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
configure({ asyncUtilTimeout: 5000 });

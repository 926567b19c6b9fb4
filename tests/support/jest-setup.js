require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The supplied mock does not render the handle, which holds a sheet's title and buttons.
  default: ({ handleComponent: Handle, children }) => (
    <>
      <Handle />
      {children}
    </>
  ),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `castquill://${path}`,
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
}));

// Jest lays nothing out, so FlashList is given the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

require('react-native-reanimated').setUpTests();
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

const { Dimensions } = require('react-native');

beforeEach(() => {
  const phoneWindow = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phoneWindow, screen: phoneWindow });
});

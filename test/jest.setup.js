/* global jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// measure() returns null under Jest, which gives a swipeable row an action width of 0.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 390, height: 56 }),
}));

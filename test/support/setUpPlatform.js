// Set-up for the tests that run under a React Native platform.
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// The sheet always logs this under Jest, where views have no native handles.
const NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (message, ...details) =>
  message !== NODE_HANDLE_WARNING && logWarning(message, ...details);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
});

afterEach(() => {
  jest.clearAllTimers();
  expect(console.error).not.toHaveBeenCalled();
});

import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Timers then fire only while a test waits, inside `act`, and a delay takes no real time.
beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
});

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A test's first render loads React Native's modules, which is slow on a busy machine.
configure({asyncUtilTimeout: 15_000});

import 'react-native-gesture-handler/jestSetup';

// The libraries' own test doubles for their native halves, which exist only on a phone.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

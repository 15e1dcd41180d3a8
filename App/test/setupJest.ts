jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React keeps this clock, which fake timers do not replace. The preset's version
// records every call, and its real time makes React capture a stack per element.
performance.now = () => 0;

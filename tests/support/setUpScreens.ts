// The preset has no mock for this native module.
jest.mock('expo-glass-effect', () => ({
  GlassView: jest.requireActual('react-native').View,
  isLiquidGlassAvailable: () => jest.requireActual('react-native').Platform.OS === 'ios',
}));

// Jest resolves this subpath to its CommonJS build, whose gesture callbacks are not compiled to worklets. Metro uses src.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

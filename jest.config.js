const TRANSFORMED_PACKAGES =
  '@?react-native|@?expo|standard-navigation|@shopify|phosphor|@reduxjs|react-redux|immer|p-limit|yocto-queue';

module.exports = {
  // The first test of a cold run also compiles the app.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{acceptance,ui,device}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/setUpScreens.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
    clearMocks: true,
  })),
};

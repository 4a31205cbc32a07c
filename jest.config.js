module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/tests/support/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.js'],
  // Metro compiles this component from source, which makes its callbacks worklets.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // The first route test of a run also transforms React Native.
  testTimeout: 240_000,
  workerIdleMemoryLimit: '2GB',
};

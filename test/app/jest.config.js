const UNCOMPILED_PACKAGES = '@?react-native|@react-navigation|lucide-react-native|nativewind';

module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  // Timers advance only in `waitFor` and `advanceTimers`, so none fires outside `act`.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/app/skipStylesheet.js' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES})`],
};

module.exports = {
  displayName: 'app',
  rootDir: '../..',
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
};

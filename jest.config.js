module.exports = {
  projects: ['<rootDir>/test/app/jest.config.js', '<rootDir>/test/server/jest.config.js'],
  testTimeout: 120_000,
};

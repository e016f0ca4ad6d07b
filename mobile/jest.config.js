const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/jest/setup.ts'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/jest/transform.js', { platform }] },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Unlike Metro, jest does not find a picture that comes in one density only.
    '^(?:\\.|@assets/markers)/(\\w+)\\.png$': '<rootDir>/assets/markers/$1@3x.png',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  globalSetup: './jest/startServer.js',
  globalTeardown: './jest/stopServer.js',
  projects: [
    project('ios'),
    // Pure rules are the same on both phones, so they run once.
    { ...project('android'), testPathIgnorePatterns: ['/src/(domain|design|i18n)/'] },
  ],
};

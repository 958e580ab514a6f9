const path = require('node:path');

// Tests of local times need one zone on every machine. This one has daylight saving time.
process.env.TZ = 'Europe/Lisbon';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/dev/package.json', '<rootDir>/modules/.*/package.json'],
};

/** Screens and adapters run once for each phone platform. */
function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{screens,platform}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: [path.join(__dirname, '__tests__/support/setupPhone.ts')],
  };
}

module.exports = {
  // The first render of a test file compiles React Native, which is slow with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/screens/', '/__tests__/platform/'],
      setupFilesAfterEnv: [path.join(__dirname, '__tests__/support/setupProperties.ts')],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

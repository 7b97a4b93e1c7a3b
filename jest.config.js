function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  };
}

module.exports = {
  projects: [createPhoneProject('ios'), createPhoneProject('android')],
  // The first test of a file pays for transforming React Native on a cold cache.
  testTimeout: 60_000,
};

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/device.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))',
  ],
  // Jest has no XMLHttpRequest, so requests reach the real server through Node's own client.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/startServer.js',
  globalTeardown: '<rootDir>/tests/support/stopServer.js',
  // The first test to launch the app also compiles all of it, which takes minutes on a busy machine.
  testTimeout: 600_000,
};

const project = (name, folder, extra) => ({
  displayName: name,
  testEnvironment: 'node',
  transform: {},
  roots: [`<rootDir>/${folder}`],
  ...extra,
});

export default {
  testTimeout: 60_000,
  projects: [
    project('rules', 'rules'),
    project('server', 'backend', {
      globalSetup: '<rootDir>/backend/tests/setup/startDatabase.js',
      globalTeardown: '<rootDir>/backend/tests/setup/stopDatabase.js',
    }),
  ],
};

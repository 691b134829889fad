const project = (name, folder, extra) => ({
  displayName: name,
  testEnvironment: 'node',
  transform: {},
  roots: [`<rootDir>/${folder}`],
  ...extra,
});

export default {
  testTimeout: 30_000,
  projects: [project('rules', 'rules'), project('server', 'backend')],
};

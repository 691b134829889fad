import appConfig from '../app.config';
import { dependencies } from '../package.json';

/** The API's address as the real expo-constants leads to it, under a launcher's manifest or none. */
function originUnder(manifest, env = {}) {
  const before = { ...process.env };
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: '', ...env });
  jest.resetModules();
  require('react-native').NativeModules.EXDevLauncher = manifest && {
    manifestString: JSON.stringify(manifest),
  };
  try {
    return require('../src/config/server').SERVER_ORIGIN;
  } finally {
    delete process.env.EXPO_PUBLIC_API_PORT;
    Object.assign(process.env, before);
  }
}

const servedFrom = (hostUri) => ({
  id: '3f2f6f3e-5c3b-4d0e-9d53-0c1f6a1f6f10',
  metadata: {},
  extra: { expoClient: { ...appConfig(), hostUri } },
});

test('a development build has a launcher, and finds the API beside Metro', () => {
  expect(dependencies).toHaveProperty('expo-dev-client');
  expect(originUnder(servedFrom('192.168.1.5:8081'))).toBe('http://192.168.1.5:4000');
  expect(originUnder(servedFrom('192.168.1.5:8081'), { EXPO_PUBLIC_API_PORT: '4100' })).toBe(
    'http://192.168.1.5:4100',
  );
});

test('a build with no launcher says what to do, unless it was given an address', () => {
  expect(() => originUnder(null)).toThrow(/can’t tell where its server is/);
  expect(originUnder(null, { EXPO_PUBLIC_API_URL: 'https://tennis.example.org/' })).toBe(
    'https://tennis.example.org',
  );
});

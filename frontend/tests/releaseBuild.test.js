import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import appConfig from '../app.config';

function configWith(env) {
  const { NODE_ENV, EXPO_PUBLIC_API_URL } = { ...process.env };
  Object.assign(process.env, { DOUBLES_WEB_BUILD: '', EXPO_PUBLIC_API_URL: '', ...env });
  try {
    return appConfig();
  } finally {
    Object.assign(process.env, { NODE_ENV, EXPO_PUBLIC_API_URL });
  }
}

test.each(['', 'tennis.example.org', 'http://192.168.1.5:4000'])(
  'a phone release is refused with the API address %j',
  (EXPO_PUBLIC_API_URL) => {
    expect(() => configWith({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL })).toThrow(
      /Set EXPO_PUBLIC_API_URL/,
    );
  },
);

test.each([
  { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://tennis.example.org/' },
  { NODE_ENV: 'production', DOUBLES_WEB_BUILD: '1' },
  { NODE_ENV: 'development' },
])('a build with %j goes ahead', (env) => {
  expect(configWith(env).scheme).toBe('doublestennis');
});

// The second is what Xcode and Gradle run for a release.
test.each([
  ['export', '--output-dir', 'dist-refused'],
  ['export:embed', '--dev', 'false', '--bundle-output', path.join(tmpdir(), 'refused.bundle')],
])('expo %s stops when there is no API address', (...args) => {
  const { status, stderr, stdout } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args, '--platform', Platform.OS],
    {
      cwd: path.dirname(require.resolve('../app.config')),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  expect(stdout + stderr).toContain('Set EXPO_PUBLIC_API_URL');
  expect(status).not.toBe(0);
});

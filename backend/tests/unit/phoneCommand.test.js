import { phoneCommand } from '../../../scripts/lib/expo.js';

test('npm run phone serves Expo Go offline, with the API’s port', () => {
  expect(phoneCommand(['--clear'], {}, 4100)).toMatchObject([
    ['start', '--go', '--clear'],
    { env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: '4100' } },
  ]);
});

test('it can be told to go online, which Expo Go on an iPhone needs', () => {
  expect(phoneCommand([], { EXPO_OFFLINE: '0' }, 4000)[1].env.EXPO_OFFLINE).toBe('0');
});

test('it can be told to serve a development build', () => {
  expect(phoneCommand(['--dev-client'], {}, 4000)[0]).toEqual(['start', '--dev-client']);
});

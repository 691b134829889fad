import { emailedCode, groupOfFour, newEmail } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone, setConnected } from './support/phone';

test('a newcomer signs in, sets up a profile and creates a group', async () => {
  const email = newEmail();
  const { see, tap, type } = launchApp();
  await type('Email address', ` ${email.toUpperCase()} `);
  await tap('Email me a code');
  await see('Check your email');
  await type('Sign-in code', `${await emailedCode(email)} `);
  await type('Your name', 'Ann');
  await tap('Continue');

  await see('No groups yet');
  await tap('Create group');
  await type('Group name', 'Monday Group');
  await tap('Create group');
  await see(/^[2-9A-Z]{4} [2-9A-Z]{4}$/);

  const token = phone.keychain.get('token');
  expect(token).toMatch(/^eyJ/);
  expect([...phone.storage.values()].join()).not.toContain(token);
});

test('a two-set win is recorded with a haptic, and moves the ratings', async () => {
  const { ann, savedMatches } = await groupOfFour();
  signInOnPhone(ann);
  const { see, tap } = launchApp();

  for (const label of [
    'Record match',
    'Bo',
    'Cy',
    'Di',
    'Set 1, Cy & Di: 3',
    'Add a set',
    'Set 2, Cy & Di: 4',
    'Save match',
  ])
    await tap(label);

  await see('1500 → 1516');
  expect(require('expo-haptics').notificationAsync).toHaveBeenCalledTimes(1);
  expect(await savedMatches()).toMatchObject([
    { winner: 'A', sets: [{ gamesB: 3 }, { gamesB: 4 }] },
  ]);
});

test('with no connection after a restart, the app browses and records, then syncs', async () => {
  const { ann, savedMatches } = await groupOfFour();
  signInOnPhone(ann);
  const online = launchApp();
  await online.waitFor(() =>
    expect(phone.storage.get('cache')).toMatch(/(?=.*"pages")(?=.*"seasons")(?=.*"linkedGuests")/),
  );

  setConnected(false);
  const { see, tap } = launchApp();
  await see(/^Offline, updated/);
  for (const label of ['Record match', 'Bo', 'Cy', 'Di', 'Set 1, Cy & Di: 3', 'Save match'])
    await tap(label);
  await see('Pending');

  setConnected(true);
  await see('1500 → 1516');
  expect(await savedMatches()).toHaveLength(1);
});

test('the system’s date picker gives the day on the phone’s own clock', async () => {
  signInOnPhone((await groupOfFour()).ann);
  const { see, tap, screen, act } = launchApp();
  await tap('Record match');
  await tap('Date: Today');

  let picker;
  if (require('react-native').Platform.OS === 'android') {
    await tap(/^Another day: /);
    [picker] =
      require('@react-native-community/datetimepicker').DateTimePickerAndroid.open.mock.lastCall;
  } else {
    picker = (await screen.findByLabelText('Another day')).props;
  }
  act(() => void picker.onValueChange({}, new Date(2025, 6, 3, 23, 59)));
  await tap('Use this date');
  await tap('Yes, in 2025');

  expect(await see('3 Jul 2025')).toBeTruthy();
});

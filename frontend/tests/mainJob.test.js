import { emailedCode, groupOfFour, newEmail } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone } from './support/phone';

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

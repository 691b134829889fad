import { emailedCode, groupOfFour, newEmail, signIn } from './support/api';
import { launchApp, signInOnPhone } from './support/app';
import { phone } from './support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/card.png' }));

const linkTo = (group) => `doublestennis://join/${group.inviteCode}`;

test('a link opens the closed app, and survives a restart while the email is fetched', async () => {
  const { group } = await groupOfFour();
  const email = newEmail();
  phone.launchLink = linkTo(group);
  const first = launchApp();
  await first.see('Monday Group');
  await first.type('Email address', email);
  await first.tap('Email me a code');
  await first.see('Check your email');

  phone.launchLink = null;
  const { see, tap, type } = launchApp();
  await type('Sign-in code', await emailedCode(email));
  await type('Your name', 'Eli');
  await tap('Continue');
  await tap('Join Monday Group');

  expect(await see(/^Good \w+, Eli$/)).toBeTruthy();
});

test('a link reaches the running app, and joining is one tap', async () => {
  const { group } = await groupOfFour();
  const eli = await signIn('Eli');
  signInOnPhone(eli);
  const { see, tap } = launchApp();
  await see('No groups yet');

  phone.linkListeners.forEach((listener) => listener({ url: linkTo(group) }));
  await tap('Join Monday Group');

  await see('Ready for the first match');
  expect(await eli.call('get', '/groups')).toMatchObject([{ id: group.id, role: 'member' }]);
});

test('the share sheet gets the message, and the QR card as a file', async () => {
  const { ann, group } = await groupOfFour();
  signInOnPhone(ann);
  phone.launchLink = 'doublestennis://invite';
  const { tap, waitFor } = launchApp();
  const share = jest
    .spyOn(require('react-native').Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await tap('Share invitation');
  await tap('Share the QR card as a picture');

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(group.inviteUrl) });
  await waitFor(() =>
    expect(require('expo-sharing').shareAsync).toHaveBeenCalledWith(
      'file:///cache/card.png',
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
});

test('a link to a group’s screen waits for a sign-in, and then opens in that group', async () => {
  const { bo, group } = await groupOfFour();
  phone.launchLink = `doublestennis://groups/${group.id}/record`;
  const { see, tap, type } = launchApp();
  await see('Sign in, and your link will open.');

  await type('Email address', bo.user.email);
  await tap('Email me a code');
  await see('Check your email');
  await type('Sign-in code', await emailedCode(bo.user.email));

  expect(await see('Save match')).toBeTruthy();
});

test('a link to another of the player’s groups switches the running app to it', async () => {
  const { ann } = await groupOfFour();
  signInOnPhone(ann);
  const { see } = launchApp();
  await see('Monday Group');
  const body = { name: 'Thursday Four', seasonName: '2025', today: '2025-01-01' };
  const other = await ann.call('post', '/groups', body);

  const url = `doublestennis://groups/${other.id}/settings`;
  phone.linkListeners.forEach((listener) => listener({ url }));

  expect(await see('Privacy')).toBeTruthy();
  expect(await see('Thursday Four')).toBeTruthy();
});

import sharp from 'sharp';
import { newEmail, signIn } from '../backend/tests/support/people.js';
import { groupOfFour, newGroup } from '../backend/tests/support/groups.js';
import {
  control,
  field,
  requestCode,
  see,
  setUpProfile,
  tap,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const spaced = (code) => `${code.slice(0, 4)} ${code.slice(4)}`;
const isActive = (page, name) => expect(control(page, `${name}. Switch group`)).toBeVisible();

test('a newcomer goes from the link to the Clubhouse, through restarts on the way', async ({
  server,
  openPhone,
}) => {
  const { ann, group } = await groupOfFour(server);
  const organiser = await openPhone({ as: ann, path: '/invite' });
  const page = await openPhone({ path: new URL(group.inviteUrl).pathname });
  await see(page, 'Monday Group');
  await see(page, spaced(group.inviteCode));
  await expect(control(page, 'Have the app? Open it there')).toBeVisible();

  const email = newEmail();
  await requestCode(page, email);
  await page.goto('/');
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(email));
  await see(page, 'Dominant hand');
  await page.reload();
  await setUpProfile(page, 'Eli');

  await see(page, '4 members');
  await tap(page, 'Join Monday Group');
  await see(page, /^Good \w+, Eli$/);
  await see(organiser, 'Eli');

  await page.reload();
  await isActive(page, 'Monday Group');
});

test('signed in, another group’s link takes one tap and makes it active', async ({
  server,
  openPhone,
}) => {
  const { bo } = await groupOfFour(server);
  const other = await newGroup(await signIn(server, 'Eli'), 'Thursday Four');
  const page = await openPhone({ as: bo, path: `/join/${other.inviteCode.toLowerCase()}` });

  await tap(page, 'Join Thursday Four');

  await isActive(page, 'Thursday Four');
});

test('an invitation outlives a token that had expired, but not a tap on Back', async ({
  server,
  openPhone,
}) => {
  const { group } = await groupOfFour(server);
  const eli = await signIn(server, 'Eli');
  const page = await openPhone({ as: eli });
  await see(page, 'No groups yet');
  await eli.post('/auth/sign-out');

  await page.goto(`/join/${group.inviteCode}`);
  await requestCode(page, eli.email);
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(eli.email));
  await expect(control(page, 'Join Monday Group')).toBeVisible();

  await tap(page, 'Back');
  await see(page, 'No groups yet');
  await page.reload();
  await see(page, 'No groups yet');
});

test('the shared message, pasted whole, names the group and joins it', async ({
  server,
  openPhone,
}) => {
  const { ann, group } = await groupOfFour(server);
  const organiser = await openPhone({
    as: ann,
    path: '/invite',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await see(organiser, /works on this network only/);
  await tap(organiser, 'Share invitation');
  await see(organiser, /^Invitation copied/);
  const message = await organiser.evaluate('navigator.clipboard.readText()');
  expect(message).toContain(group.inviteUrl);
  expect(message).toContain(spaced(group.inviteCode));

  const page = await openPhone({ as: await signIn(server, 'Eli'), path: '/join' });
  const code = field(page, 'Invitation code');
  await code.fill('K7MO');
  await see(page, 'Codes never contain 0, O, 1, I or L. Check the “O”.');
  await code.fill('2222-2222');
  await see(page, 'Code not recognised');
  await expect(code).toHaveValue('2222-2222');

  await code.clear();
  await page.keyboard.insertText(message);
  await see(page, '4 members');
  await tap(page, 'Join Monday Group');
  await isActive(page, 'Monday Group');
});

test('the QR card is shared as a picture that holds the code’s squares', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: (await groupOfFour(server)).ann, path: '/invite' });
  const download = page.waitForEvent('download');
  await tap(page, 'Share the QR card as a picture');

  const picture = sharp(await (await download).path());
  const { width, height } = await picture.metadata();
  const middle = await picture
    .extract({
      left: Math.round(width / 2) - 50,
      top: Math.round(height / 2) - 50,
      width: 100,
      height: 100,
    })
    .toBuffer();
  expect((await sharp(middle).stats()).channels[0].stdev).toBeGreaterThan(80);
});

test('rotating asks first, and ends the old link at once', async ({ server, openPhone }) => {
  const { ann, group } = await groupOfFour(server);
  const organiser = await openPhone({ as: ann, path: '/invite' });
  const latecomer = await openPhone({
    as: await signIn(server, 'Eli'),
    path: `/join/${group.inviteCode}`,
  });
  await see(latecomer, '4 members');

  await tap(organiser, 'New code');
  await tapInSheet(organiser, 'Cancel');
  await see(organiser, spaced(group.inviteCode));
  await tap(organiser, 'New code');
  await tapInSheet(organiser, 'Replace code');
  await expect(text(organiser, spaced(group.inviteCode))).toHaveCount(0);

  await tap(latecomer, 'Join Monday Group');
  await see(latecomer, 'Code not recognised');
  await field(latecomer, 'Invitation code').fill(
    await organiser.getByTestId('invite-code').textContent(),
  );
  await tap(latecomer, 'Join Monday Group');
  await isActive(latecomer, 'Monday Group');
});

test('an admin’s own code just switches to that group', async ({ server, openPhone }) => {
  const { ann } = await groupOfFour(server);
  const second = await newGroup(ann, 'Thursday Four');
  const page = await openPhone({ as: ann, path: `/join/${second.inviteCode}` });

  await tap(page, 'Join Thursday Four');

  await see(page, 'You’re already in Thursday Four.');
  await isActive(page, 'Thursday Four');
});

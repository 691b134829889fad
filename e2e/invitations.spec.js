import sharp from 'sharp';
import { newEmail, signIn } from '../backend/tests/support/people.js';
import { addGuests, groupOfFour, joinAll, newGroup } from '../backend/tests/support/groups.js';
import {
  control,
  field,
  loseNextReply,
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

  await see(page, '4 players');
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
  await see(page, '4 players');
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
  await see(latecomer, '4 players');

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

test('a member’s own link switches to that group, once', async ({ server, openPhone }) => {
  const { ann, bo } = await groupOfFour(server);
  const second = await newGroup(ann, 'Thursday Four');
  await joinAll(second, [bo]);
  const page = await openPhone({ as: bo, path: `/join/${second.inviteCode}` });

  await see(page, 'You’re already in Thursday Four.');
  await isActive(page, 'Thursday Four');
  await expect(page).toHaveURL(second.path);

  await page.goto('/');
  await isActive(page, 'Thursday Four');
  await expect(text(page, 'You’re invited to')).toHaveCount(0);
});

test('a member who types their own group’s code is offered a switch', async ({
  server,
  openPhone,
}) => {
  const { ann } = await groupOfFour(server);
  const second = await newGroup(ann, 'Thursday Four');
  const page = await openPhone({ as: ann, path: '/join' });

  await field(page, 'Invitation code').fill(second.inviteCode);
  await tap(page, 'Switch to Thursday Four');

  await isActive(page, 'Thursday Four');
});

test('the first response shows the group as text, and counts its guests', async ({
  server,
  openPhone,
}) => {
  const name = `<img src=x> "Aces" $& Co’s`;
  const ann = await signIn(server, 'Ann');
  const group = await newGroup(ann, name);
  await addGuests(ann, group, 2);
  const path = `/join/${group.inviteCode}`;

  const painted = await openPhone({ path, javaScriptEnabled: false });
  await see(painted, name);
  await see(painted, /3 players/);
  await expect(painted.locator('img')).toHaveCount(0);
  const tag = (property) => painted.locator(`meta[property="${property}"]`).getAttribute('content');
  expect(await tag('og:title')).toBe(`Join ${name}`);
  const picture = await painted.request.get(new URL(await tag('og:image')).pathname);
  expect(await sharp(await picture.body()).metadata()).toMatchObject({ width: 1200, height: 630 });
});

test('an invitation needs only the first download, and typing outlasts the second', async ({
  server,
  openPhone,
}) => {
  const { group } = await groupOfFour(server);
  const page = await openPhone({ path: '/manifest.json', serviceWorkers: 'block' });
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/main-|\/api\/invites\//, (route) => released.then(() => route.continue()));

  await page.goto(`/join/${group.inviteCode}`, { waitUntil: 'commit' });
  const email = newEmail();
  await field(page, 'Email address').fill(email);
  await see(page, 'Monday Group');
  await see(page, '4 players');
  const arrival = page.waitForResponse(/\/main-/);
  release();
  await (await arrival).finished();

  await expect(field(page, 'Email address')).toBeFocused();
  await tap(page, 'Email me a code');
  await see(page, email);
});

for (const [kind, code, notice] of [
  ['a dead link', '22222222', 'Code not recognised'],
  ['a link cut short', 'K7MP2QX', 'This link is incomplete'],
]) {
  test(`signed out, ${kind} says so, and can be dismissed`, async ({ openPhone }) => {
    const page = await openPhone({ path: `/join/${code}` });
    await see(page, notice);

    await tap(page, 'Dismiss');
    await see(page, /^Every match/);
    await page.reload();

    await see(page, /^Every match/);
    await expect(text(page, notice)).toHaveCount(0);
  });

  test(`signed in, ${kind} says so, and does not come back`, async ({ server, openPhone }) => {
    const page = await openPhone({ as: await signIn(server, 'Eli'), path: `/join/${code}` });
    await see(page, notice);
    await expect(field(page, 'Invitation code')).toHaveValue(code);

    await page.goto('/');
    await see(page, 'No groups yet');
    await expect(text(page, notice)).toHaveCount(0);
  });
}

test('a joiner whose reply is lost is welcomed, and asked which guest they are', async ({
  server,
  openPhone,
}) => {
  const { ann, group } = await groupOfFour(server);
  await addGuests(ann, group, 2);
  const path = `/join/${group.inviteCode}`;
  const page = await openPhone({ as: await signIn(server, 'Eli'), path });
  await loseNextReply(page, 'POST', '**/api/groups/join');

  await tap(page, 'Join Monday Group');

  await see(page, 'Welcome to Monday Group.');
  await expect(page).toHaveURL(`${group.path}/claim`);
});

import { groupOfFour, joinAll, newGroup } from '../backend/tests/support/groups.js';
import { newEmail, signIn } from '../backend/tests/support/people.js';
import {
  control,
  field,
  openTab,
  requestCode,
  see,
  signUp,
  tap,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const isActive = (page, name) => expect(control(page, `${name}. Switch group`)).toBeVisible();
const showsMatch = (page) => expect(page.getByLabel(/^Ann: from 1,?500/)).toBeVisible();

/** Monday Group with one match. Eli joined Thursday Four first, so that is the one he opens on. */
async function twoGroups(server) {
  const club = await groupOfFour(server);
  const eli = await signIn(server, 'Eli');
  const other = await newGroup(eli, 'Thursday Four');
  await joinAll(club.group, [eli]);
  const match = await club.record('6-3 6-4');
  return { ...club, eli, other, match, link: `${club.path}/matches/${match.id}` };
}

async function signInAgain(page, server, { email }) {
  await requestCode(page, email);
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(email));
}

test('the address names the group, and follows a switch', async ({ server, openPhone }) => {
  const { eli, other, path } = await twoGroups(server);
  const page = await openPhone({ as: eli });
  await isActive(page, 'Thursday Four');

  await openTab(page, 'Matches');
  await expect(page).toHaveURL(`${other.path}/matches`);
  await tap(page, 'Thursday Four. Switch group');
  await tapInSheet(page, /^Monday Group/);

  await expect(page).toHaveURL(`${path}/matches`);
});

test('a link to another of my groups switches to it', async ({ server, openPhone }) => {
  const { eli, link, path } = await twoGroups(server);
  const page = await openPhone({ as: eli });
  await isActive(page, 'Thursday Four');

  await page.goto(link);
  await showsMatch(page);
  await expect(page).toHaveURL(link);

  await tap(page, 'Back');
  await isActive(page, 'Monday Group');
  await expect(page).toHaveURL(path);
});

test('a tab’s choices survive a reload', async ({ server, openPhone }) => {
  const { eli, path } = await twoGroups(server);
  const address = `${path}/standings?view=ratings`;
  const page = await openPhone({ as: eli, path: address });
  await isActive(page, 'Monday Group');

  await page.reload();

  await expect(control(page, 'Ratings', 'radio')).toBeChecked();
  await expect(page).toHaveURL(address);
});

test('opened while signed out, a link survives sign-in and a restart', async ({
  server,
  openPhone,
}) => {
  const { eli, link } = await twoGroups(server);
  const page = await openPhone({ path: link });
  await see(page, 'Sign in, and your link will open.');
  await requestCode(page, eli.email);

  await page.goto('/');
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(eli.email));

  await showsMatch(page);
  await expect(page).toHaveURL(link);
});

test('a link survives a sign-in that turns out to have ended', async ({ server, openPhone }) => {
  const { eli, link } = await twoGroups(server);
  const page = await openPhone({ as: eli });
  await expect.poll(() => page.evaluate('localStorage.cache')).toContain('Monday Group');
  await page.goto('/manifest.json');
  await eli.post('/auth/sign-out');

  await page.goto(link);
  await signInAgain(page, server, eli);

  await showsMatch(page);
});

test('an address with no group opens in the active one, after sign-in too', async ({
  server,
  openPhone,
}) => {
  const { bo, match } = await twoGroups(server);
  const page = await openPhone({ path: `/matches/${match.id}` });

  await signInAgain(page, server, bo);

  await showsMatch(page);
});

test('an outsider learns only to ask for an invitation', async ({ server, openPhone }) => {
  const { link } = await twoGroups(server);
  const page = await openPhone({ path: link });
  await signUp(page, server, 'Zed', newEmail());

  await see(page, /^Ask whoever sent you the link for an invitation/);
  const shown = await page.locator('body').innerText();
  expect(shown).not.toMatch(/Monday|Ann/);

  await page.goto('/groups/no-such-group/standings');
  await see(page, /^Ask whoever sent you/);
  expect(await page.locator('body').innerText()).toBe(shown);
  await tap(page, 'Back');
  await see(page, 'No groups yet');
});

for (const screen of ['record', 'head-to-head']) {
  test(`a member removed while on /${screen} lands on Home`, async ({ server, openPhone }) => {
    const { ann, eli, other, path } = await twoGroups(server);
    const page = await openPhone({ as: eli, path: `${path}/${screen}` });
    await expect(page).toHaveTitle(/^(Record match|Head-to-head)/);

    await ann.delete(`${path}/players/${eli.id}`);

    await see(page, /^You are no longer in Monday Group/, { timeout: 25_000 });
    await expect(page).toHaveURL(other.path);
    await tapInSheet(page, 'OK');
    await isActive(page, 'Thursday Four');
    await expect(text(page, 'Save match')).toHaveCount(0);
  });
}

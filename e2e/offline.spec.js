import { groupOfFour, newGroup } from '../backend/tests/support/groups.js';
import {
  control,
  enterWin,
  field,
  openTab,
  requestCode,
  seatPlayers,
  see,
  tap,
  tapGames,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

const WITHIN_30_SECONDS = { timeout: 30_000 };

/** Ann's phone, with the app and her group stored on it, now in airplane mode. */
async function offlineAnn({ server, openPhone }, prepare) {
  const four = await groupOfFour(server);
  await prepare?.(four);
  const page = await openPhone({ as: four.ann });
  await page.evaluate('navigator.serviceWorker.ready');
  await expect
    .poll(() => page.evaluate('localStorage.cache'))
    .toMatch(/(?=.*"standings")(?=.*"pages")(?=.*"linkedGuests")/);
  await page.context().setOffline(true);
  await see(page, /^Offline, updated/);

  const losingGames = async () =>
    (await four.bo.get(`${four.path}/matches`)).items.map(({ sets }) => sets[0].gamesB);
  return { ...four, page, losingGames, reconnect: () => page.context().setOffline(false) };
}

async function saveWin(page, losingGames) {
  await enterWin(page, losingGames);
  await tap(page, 'Save match');
  await see(page, 'Pending');
}

test('check 9: a match recorded in airplane mode is Pending, then reaches the others', async ({
  server,
  openPhone,
}) => {
  const { page, bo, reconnect } = await offlineAnn({ server, openPhone });
  const other = await openPhone({ as: bo });
  await saveWin(page);

  await page.reload();
  await see(page, 'Pending');
  await page.goto('/matches');
  await expect(control(page, /6–3, 6–4.*Pending$/)).toBeVisible();

  await reconnect();
  await expect(text(page, 'Pending')).toHaveCount(0);
  await expect(control(page, /^Ann & Bo beat Cy & Di/)).toHaveCount(1);
  await expect(control(other, /^Ann & Bo beat Cy & Di 6–3, 6–4/)).toBeVisible(WITHIN_30_SECONDS);
});

test('the app opens and browses after two restarts offline, and other actions say why not', async ({
  server,
  openPhone,
}) => {
  const { page } = await offlineAnn({ server, openPhone }, ({ record }) => record('6-3 6-4'));
  await page.goto('/standings');
  await expect(control(page, /^Cy: .*Rating 1484$/)).toBeVisible();
  await openTab(page, 'Matches');
  await tap(page, /^Ann & Bo beat/);
  await see(page, 'Why 16?');
  await expect.poll(() => page.evaluate('localStorage.cache')).toContain('"match"');

  await tap(page, 'Delete');
  await tapInSheet(page, 'Delete match');
  await see(page, /^This needs a connection/);
});

test('pending matches are edited or discarded before they go', async ({ server, openPhone }) => {
  const { page, losingGames, reconnect, bo, path } = await offlineAnn({ server, openPhone });
  await saveWin(page, [0]);
  await tap(page, 'Discard');
  await tapInSheet(page, 'Discard');
  await saveWin(page, [1]);
  await tap(page, 'Edit');
  await tapGames(page, 1, 'Cy & Di', 2);
  await tap(page, 'Save changes');
  await see(page, 'Pending');

  await reconnect();
  await see(page, 'Why 16?');
  expect(await losingGames()).toEqual([2]);
  expect(await bo.get(`${path}/deleted-matches`)).toEqual([]);
});

test('a match refused by a closed season is held, and doesn’t block the one behind it', async ({
  server,
  openPhone,
}) => {
  const { page, ann, path, losingGames, reconnect } = await offlineAnn({ server, openPhone });
  await enterWin(page, [1]);
  await tap(page, 'Date: Today');
  await field(page, 'Another day').fill('2025-06-01');
  await tapInSheet(page, 'Use this date');
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await tap(page, 'Back');
  await saveWin(page, [2]);
  await tap(page, 'Back');
  const [season] = await ann.get(`${path}/seasons`);
  await ann.patch(`${path}/seasons/${season.id}`, { status: 'closed' });

  await reconnect();
  await expect.poll(losingGames).toEqual([2]);
  await expect(control(page, /Needs attention$/)).toBeVisible();
  await tap(page, 'Take a look');
  await see(page, 'Season closed');
  await tap(page, 'Edit');
  await tap(page, /^Date: /);
  await tapInSheet(page, 'Yesterday');
  await tap(page, 'Save changes');

  await see(page, 'Rating changes');
  expect(await losingGames()).toEqual([2, 1]);
});

test('two tabs keep each other’s matches, and each is saved once', async ({
  server,
  openPhone,
}) => {
  const { page, losingGames, reconnect } = await offlineAnn({ server, openPhone });
  const second = await page.context().newPage();
  await second.goto('/');

  await saveWin(page, [1]);
  await saveWin(second, [2]);
  await tap(page, 'Back');
  await expect(text(page, 'Pending')).toHaveCount(2);

  await reconnect();
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(await losingGames()).toEqual([2, 1]);
});

test('signing out or leaving with an unsent match asks first, and it goes at the next sign-in', async ({
  server,
  openPhone,
}) => {
  const { page, ann, losingGames, reconnect } = await offlineAnn(
    { server, openPhone },
    ({ ann, bo, path }) => ann.patch(`${path}/players/${bo.id}`, { role: 'admin' }),
  );
  await saveWin(page, [4]);
  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await tap(page, 'Leave group');
  await see(page, /1 match on this device has not been sent/);
  await tapInSheet(page, 'Cancel');
  await tap(page, 'Sign out');
  await see(page, '1 match not sent yet');
  await tapInSheet(page, 'Sign out anyway');

  await reconnect();
  await requestCode(page, ann.email);
  expect(await losingGames()).toEqual([]);
  await field(page, 'Sign-in code').fill(server.mailbox.codeFor(ann.email));
  await expect.poll(losingGames).toEqual([4]);
});

/** Ann and Bo beat Cy and a guest whom she adds on the spot. */
async function saveWinWithGus(page) {
  await tap(page, 'Record match');
  await seatPlayers(page, ['Bo', 'Cy']);
  await tap(page, 'Add a guest');
  await field(page, 'Guest’s name').fill('Gus');
  await tapInSheet(page, 'Add guest');
  await tapGames(page, 1, 'Cy & Gus', 3);
  await tap(page, 'Save match');
  await see(page, 'Pending');
}

const guestsOf = async ({ bo, path }) =>
  (await bo.get(`${path}/players`)).filter(({ guest }) => guest);

test('a match with a new guest is recorded with no signal, and follows them when it returns', async ({
  server,
  openPhone,
}) => {
  const club = await offlineAnn({ server, openPhone });
  const { page, reconnect } = club;
  await saveWinWithGus(page);
  await page.reload();
  await see(page, 'Cy & Gus');

  // The signal returns in the middle of their next match.
  await tap(page, 'Same four, next match');
  await tapGames(page, 1, 'Gus & Bo', 1);
  await reconnect();
  await expect.poll(() => guestsOf(club)).toMatchObject([{ displayName: 'Gus', rating: 1484 }]);
  await tap(page, 'Save match');
  await see(page, 'Rating changes');
  expect(await guestsOf(club)).toMatchObject([{ matchCount: 2 }]);
});

test('a guest whose name has appeared meanwhile is asked about', async ({ server, openPhone }) => {
  const club = await offlineAnn({ server, openPhone });
  const { page, bo, path, reconnect } = club;
  await saveWinWithGus(page);
  const theirs = await bo.post(`${path}/guests`, { displayName: 'Gus' });

  await reconnect();
  await see(page, 'Is this the same Gus?');
  await see(page, 'Needs attention');
  await tap(page, 'Same person');
  await expect(control(page, /^Gus: from 1500 to 1484/)).toBeVisible();
  expect(await guestsOf(club)).toMatchObject([{ id: theirs.id, matchCount: 1 }]);
});

test('with no signal, a player’s matches are filtered from those stored, and it says so', async ({
  server,
  openPhone,
}) => {
  const { page } = await offlineAnn(
    { server, openPhone },
    async ({ ann, bo, cy, path, record }) => {
      await record('6-0');
      await record('6-1', {}, [
        ann,
        bo,
        cy,
        await ann.post(`${path}/guests`, { displayName: 'Gus' }),
      ]);
    },
  );
  await saveWin(page, [2]);
  await tap(page, 'Back');
  await openTab(page, 'Matches');
  await tap(page, 'Player: All players');
  await tapInSheet(page, /^Di\b/);

  await see(page, /There may be more\.$/);
  await expect(control(page, / beat /)).toHaveCount(2);
  await expect(control(page, /^Ann & Bo beat Cy & Di 6–0/)).toBeVisible();
});

test('a Pending match sits under its own date', async ({ server, openPhone }) => {
  const { page } = await offlineAnn({ server, openPhone }, async ({ record }) => {
    await record('6-0', { playedOn: today() });
    await record('6-1', { playedOn: today(-1) });
  });
  await enterWin(page, [2]);
  await tap(page, 'Date: Today');
  await tapInSheet(page, 'Yesterday');
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await tap(page, 'Back');
  await openTab(page, 'Matches');

  await expect(text(page, /^(Today|Yesterday|Pending)$/)).toHaveText([
    'Today',
    'Yesterday',
    'Pending',
  ]);
});

test('a match held by a closed season is offered the open one that covers its date', async ({
  server,
  openPhone,
}) => {
  const dates = { startDate: today(-30), endDate: today(30) };
  const { page, ann, path, reconnect } = await offlineAnn({ server, openPhone }, ({ ann, path }) =>
    ann.post(`${path}/seasons`, { name: 'Autumn', ...dates }),
  );
  await saveWin(page);
  const autumn = (await ann.get(`${path}/seasons`)).find(({ name }) => name === 'Autumn');
  await ann.patch(`${path}/seasons/${autumn.id}`, { status: 'closed' });
  const winter = await ann.post(`${path}/seasons`, {
    ...dates,
    name: 'Winter',
    startDate: today(),
  });

  await reconnect();
  await tap(page, 'Save in Winter');
  await see(page, 'Rating changes');
  expect((await ann.get(`${path}/matches`)).items).toMatchObject([{ seasonId: winter.id }]);
});

test('Settings lists what is pending, and opens a match in its own group', async ({
  server,
  openPhone,
}) => {
  const { page } = await offlineAnn({ server, openPhone }, ({ ann }) => newGroup(ann, 'Sundays'));
  await saveWinWithGus(page);
  await tap(page, 'Back');
  await tap(page, /Switch group$/);
  await tapInSheet(page, /^Sundays/);
  await openTab(page, 'Settings');
  await tap(page, /^Pending 2 on this device/);
  await see(page, 'New guest: Gus');

  await tap(page, /6–3 Monday Group/);
  await see(page, 'Ann & Bo won');
});

import { groupOfFour } from '../backend/tests/support/groups.js';
import {
  control,
  enterWin,
  field,
  openTab,
  requestCode,
  see,
  tap,
  tapGames,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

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

  await page.goto('/group');
  await tap(page, 'Add guest');
  await field(page, 'Guest’s name').fill('Gus');
  await tapInSheet(page, 'Add guest');
  await see(page, /^This needs a connection/);
  await expect(field(page, 'Guest’s name')).toHaveValue('Gus');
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
  await tap(page, /Needs attention$/);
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

import { groupOfFour } from '../backend/tests/support/groups.js';
import {
  control,
  enterWin,
  loseNextReply,
  see,
  tap,
  tapGames,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { chooseDay } from './support/matchForm.js';

const WEEK_MS = 7 * 24 * 3_600_000;

test('a half-entered match from last week says so, and can be started again', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: (await groupOfFour(server)).ann, path: 'about:blank' });
  await page.clock.setSystemTime(Date.now() - WEEK_MS);
  await page.goto('/');
  await enterWin(page, [3]);
  await tap(page, 'Back');
  await page.clock.setSystemTime(Date.now());
  await page.reload();

  await tap(page, 'Record match');
  await see(page, 'You began this match earlier');
  await see(page, 'Ann & Bo win 6–3');
  await expect(control(page, 'Date: Today')).toHaveCount(0);
  await tap(page, 'Start again');
  await see(page, 'Choose 3 more players');
  await expect(control(page, 'Date: Today')).toBeVisible();
  await expect(text(page, 'You began this match earlier')).toHaveCount(0);
});

test('a late entry’s “Same four” keeps its date, but does not pass it on to “+”', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone({ as: (await groupOfFour(server)).ann });
  await enterWin(page, [3]);
  await chooseDay(page, '2025-03-10');
  await tap(page, 'Save match');
  await see(page, 'Why 16?');
  await tap(page, 'Same four, next match');
  await expect(control(page, 'Date: 10 Mar 2025')).toBeVisible();
  await expect(text(page, 'You began this match earlier')).toHaveCount(0);

  await tap(page, 'Back');
  await tap(page, 'Record match');
  await expect(control(page, 'Date: Today')).toBeVisible();
  await see(page, 'Choose 3 more players');
});

test('an edit that was backed out of is offered, and never saved unasked', async ({
  server,
  openPhone,
}) => {
  const { ann, path, record } = await groupOfFour(server);
  const match = await record();
  const page = await openPhone({ as: ann, path: `/matches/${match.id}` });
  async function swapAndLeave() {
    await tap(page, 'Edit');
    await tap(page, 'Swap partners');
    await tap(page, 'Back');
    await tap(page, 'Edit');
    await see(page, 'Ann & Bo win 6–3, 6–4');
  }

  await swapAndLeave();
  await chooseDay(page, '2025-03-11');
  await tap(page, 'Save changes');
  await see(page, 'Ann & Bo won');
  expect(await ann.get(`${path}/matches/${match.id}`)).toMatchObject({
    playedOn: '2025-03-11',
    teamA: match.teamA,
  });

  await swapAndLeave();
  await tap(page, 'Bring my changes back');
  await see(page, 'Ann & Cy win 6–3, 6–4');
});

test('Edit, reached by address, says who can before any typing', async ({ server, openPhone }) => {
  const { bo, record } = await groupOfFour(server);
  const match = await record();
  const page = await openPhone({ as: bo, path: `/matches/${match.id}/edit` });
  await see(page, /Ask .*Ann/);
  await expect(control(page, 'Save changes')).toHaveCount(0);
  await tap(page, 'See the match');
  await see(page, 'Ann & Bo won');
});

test('an edit that makes a duplicate asks, and keeps what was typed if it is dismissed', async ({
  server,
  openPhone,
}) => {
  const { ann, path, record } = await groupOfFour(server);
  await record('6-3');
  const typo = await record('6-2');
  const page = await openPhone({ as: ann, path: `/matches/${typo.id}/edit` });
  await tapGames(page, 1, 'Cy & Di', 3);
  await tap(page, 'Save changes');
  await see(page, 'Is this a different match?');
  await tapInSheet(page, 'Close');
  await see(page, 'Ann & Bo win 6–3');

  await tap(page, 'Save changes');
  await tapInSheet(page, /^Same match/);
  await see(page, 'Why 16?');
  expect((await ann.get(`${path}/matches`)).items).toHaveLength(1);
});

test('an edit whose reply is lost blames nobody', async ({ server, openPhone }) => {
  const { ann, path, record } = await groupOfFour(server);
  const match = await record('6-3');
  const page = await openPhone({ as: ann, path: `/matches/${match.id}/edit` });
  await tapGames(page, 1, 'Cy & Di', 1);
  await loseNextReply(page, 'PUT', `**/matches/${match.id}`);
  await tap(page, 'Save changes');
  await see(page, 'Ann & Bo won');
  expect(await ann.get(`${path}/matches/${match.id}`)).toMatchObject({ version: 2 });
});

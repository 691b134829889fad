import { groupOfFour } from '../backend/tests/support/groups.js';
import {
  control,
  enterWin,
  field,
  loseNextReply,
  see,
  tap,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

const addSeason = (admin, path, name) =>
  admin.post(`${path}/seasons`, { name, startDate: today(-30), endDate: today(30) });

test('check 11: a closed season refuses a match with "Season closed"', async ({
  server,
  openPhone,
}) => {
  const { ann, path } = await groupOfFour(server);
  await addSeason(ann, path, 'Winter');
  const page = await openPhone({ as: ann, path: '/seasons' });
  await tap(page, /^Winter .*Open$/);
  await tap(page, 'Close season');
  await tapInSheet(page, 'Close season');
  await expect(control(page, 'Reopen season')).toBeVisible();

  await page.goto('/');
  await expect(control(page, 'Manage seasons')).toBeVisible();
  await enterWin(page);
  await see(page, 'Season closed');
  await tap(page, 'Save match');
  await see(page, /^Season closed\. Choose another date/);
  expect((await ann.get(`${path}/matches`)).items).toEqual([]);
});

test('only admins are told that no season covers today, and one starts it', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, path } = await groupOfFour(server);
  const member = await openPhone({ as: bo });
  await see(member, 'Ready for the first match');
  await expect(text(member, 'No season covers today')).toHaveCount(0);

  const page = await openPhone({ as: ann });
  await tap(page, 'Start a season');
  await field(page, 'Last day').fill(today(-1));
  await tap(page, 'Create season');
  await see(page, 'The season’s name needs 1 to 40 characters.');
  await see(page, 'A season can’t end before it starts.');
  await field(page, 'First day').fill('');
  await see(page, /^The first day must be a real date/);
  await tap(page, 'Back');
  await tapInSheet(page, 'Stay');
  expect(await ann.get(`${path}/seasons`)).toHaveLength(1);

  await field(page, 'Season name').fill('  Spring ');
  await field(page, 'First day').fill(today());
  await field(page, 'Last day').fill(today(90));
  await tap(page, 'Create season');
  await see(page, 'Ready for the first match');
  await expect(text(page, 'No season covers today')).toHaveCount(0);
  expect(await ann.get(`${path}/seasons`)).toContainEqual(
    expect.objectContaining({ name: 'Spring', startDate: today(), endDate: today(90) }),
  );
});

test('a new season can end the current one the day before, and be edited', async ({
  server,
  openPhone,
}) => {
  const { ann, path } = await groupOfFour(server);
  await addSeason(ann, path, 'Winter');
  const page = await openPhone({ as: ann, path: '/seasons' });
  await tap(page, 'New season');
  await field(page, 'Season name').fill('Sprnig');
  await tap(page, /^End Winter on /, 'checkbox');
  await tap(page, 'Create season');

  await tap(page, /^Sprnig /);
  await page.reload();
  await field(page, 'Season name').fill('Spring');
  await tap(page, 'Save season');
  await expect(control(page, 'Save season')).toHaveCount(0);
  expect(await ann.get(`${path}/seasons`)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Winter', endDate: today(-1) }),
      expect.objectContaining({ name: 'Spring', startDate: today() }),
    ]),
  );
});

test('reopening a season says how many matches will join it', async ({ server, openPhone }) => {
  const { ann, path, record } = await groupOfFour(server);
  const { id } = await addSeason(ann, path, 'Winter');
  await addSeason(ann, path, 'All year');
  await ann.patch(`${path}/seasons/${id}`, { status: 'closed' });
  await record('6-3 6-4', { playedOn: today() });

  const page = await openPhone({ as: ann, path: `/seasons/${id}` });
  await tap(page, 'Reopen season');
  await see(page, '1 match recorded since it closed will join its table.');
  await tapInSheet(page, 'Reopen season');
  await expect(control(page, 'Close season')).toBeVisible();
  expect((await ann.get(`${path}/standings?seasonId=${id}`)).rows).toHaveLength(4);
});

/** A group whose season, Winter, has two matches played today. */
async function lastEvening(server) {
  const scene = await groupOfFour(server);
  const winter = await addSeason(scene.ann, scene.path, 'Winter');
  for (const score of ['6-1', '6-2']) await scene.record(score, { playedOn: today() });
  const matchCounts = async () => {
    const seasons = (await scene.ann.get(`${scene.path}/seasons`)).slice(1);
    const tables = seasons.map(({ id }) => scene.ann.get(`${scene.path}/standings?seasonId=${id}`));
    return (await Promise.all(tables)).map(({ matchCount }) => matchCount);
  };
  return { ...scene, winter, matchCounts };
}

test('the season after a closed one opens empty', async ({ server, openPhone }) => {
  const { ann, path, winter, matchCounts } = await lastEvening(server);
  await ann.patch(`${path}/seasons/${winter.id}`, { status: 'closed' });
  const page = await openPhone({ as: ann, path: '/seasons' });
  await tap(page, 'New season');
  await field(page, 'Season name').fill('Spring');
  await see(page, 'Winter shares days with it, with no matches so far.');
  await tap(page, 'Create season');

  await expect(control(page, /^Spring .*Upcoming$/)).toBeVisible();
  expect(await matchCounts()).toEqual([2, 0]);
  await page.goto('/');
  await see(page, /until you reopen Winter\. Spring starts on /);
});

test('ending a season takes none of its matches, unless the form says so', async ({
  server,
  openPhone,
}) => {
  const { ann, matchCounts } = await lastEvening(server);
  const page = await openPhone({ as: ann, path: '/seasons' });
  await tap(page, 'New season');
  await expect(field(page, 'First day')).toHaveValue(today(1));
  await field(page, 'First day').fill(today());
  await see(page, 'Winter has 2 matches on these days, which both seasons will count.');
  await see(page, 'It would lose 2 matches played after that day.');

  await field(page, 'First day').fill(today(1));
  await field(page, 'Season name').fill('Spring');
  await tap(page, /^End Winter on .*It keeps all of its matches/, 'checkbox');
  await tap(page, 'Create season');
  await expect(control(page, /^Spring .*Upcoming$/)).toBeVisible();
  expect(await matchCounts()).toEqual([2, 0]);
});

test('a past season is not called open, and deleting it keeps its matches', async ({
  server,
  openPhone,
}) => {
  const { ann, path, record, ratingOf } = await groupOfFour(server);
  await record();
  const page = await openPhone({ as: ann, path: '/seasons' });
  await tap(page, /^2025 .*Ended$/);
  await tap(page, 'Delete season');
  await loseNextReply(page, 'DELETE', '**/seasons/*');
  await tapInSheet(page, 'Delete season');
  await see(page, '2025 is deleted. Its matches stay.');
  await see(page, 'No seasons');

  expect((await ann.get(`${path}/matches`)).items).toHaveLength(1);
  expect(await ratingOf(ann)).toBe(1516);
  await page.goto('/standings');
  await see(page, '1516');
});

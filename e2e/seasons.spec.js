import { groupOfFour } from '../backend/tests/support/groups.js';
import { control, enterWin, field, see, tap, tapInSheet, text } from './support/actions.js';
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

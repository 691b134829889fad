import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import { control, see, tap, tapGames, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

test('check 8: six attendees make one court, with two sitting out', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, group, path, record } = await groupOfFour(server);
  const guests = await addGuests(ann, group, 3);
  await record('6-3 6-4', {}, [ann, bo, guests[0], guests[1]]);

  const page = await openPhone({ as: ann });
  await tap(page, /^Connect attendance/);
  await tap(page, /^Tick list/);
  for (const name of ['Ann', 'Bo', 'Cy', 'Di', 'Guest 0', 'Guest 1']) {
    await tap(page, `${name} Not coming`);
  }
  await tap(page, 'Save list');

  await see(page, 'Sitting out: Guest 0, Guest 1');
  await expect(control(page, /^Record this match/)).toHaveCount(1);
  await expect(text(page, 'avg 1508')).toHaveCount(2);
  await see(page, 'List updated just now');

  // Di goes home, and a guest who was sitting out takes her place.
  const member = await openPhone({ as: bo });
  await tap(member, 'All matchups');
  await tap(member, 'Record this match: Ann & Di v Bo & Cy');
  await tap(member, 'Take Di off team A');
  await tap(member, 'Guest 0', 'checkbox');
  await tapGames(member, 1, 'Bo & Cy', 2);
  await tap(member, 'Save match');
  await see(member, 'Rating changes');
  const [latest] = (await di.get(`${path}/matches`)).items;
  expect(latest).toMatchObject({ teamA: [ann.id, guests[0].id], teamB: [bo.id, cy.id] });
});

test('members see no prompt, and can’t connect a source', async ({ server, openPhone }) => {
  const { bo } = await groupOfFour(server);
  const page = await openPhone({ as: bo });
  await see(page, 'Ready for the first match');
  await expect(control(page, /^Connect attendance/)).toHaveCount(0);
  await page.goto('/attendance');
  await see(page, 'For admins only');
});

test('fewer than four is said, failed ticks are kept, and disconnecting clears it', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, path } = await groupOfFour(server);
  await ann.put(`${path}/attendance-source`, { type: 'list' });
  await ann.put(`${path}/attendance/${today()}`, { attendees: [ann.id, bo.id] });
  const page = await openPhone({ as: ann });
  await see(page, 'Fewer than four are coming today');
  await see(page, 'So far: Ann, Bo');

  await tap(page, 'Tick who’s coming');
  await tap(page, 'Cy Not coming');
  await page.context().setOffline(true);
  await tap(page, 'Save list');
  await see(page, /^This needs a connection/);
  await tapInSheet(page, 'OK');
  await page.context().setOffline(false);
  await tap(page, 'Save list');
  await see(page, 'So far: Ann, Bo, Cy');

  await tap(page, 'Tick who’s coming');
  await tap(page, 'Disconnect attendance');
  await tapInSheet(page, 'Disconnect');
  await see(page, /^Choose where the list/);
  await tap(page, 'Back');
  await expect(control(page, /^Connect attendance/)).toBeVisible();
});

test('two admins who tick at the same time keep each other’s ticks', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, di, path } = await groupOfFour(server);
  await ann.patch(`${path}/players/${bo.id}`, { role: 'admin' });
  await ann.put(`${path}/attendance-source`, { type: 'list' });
  const list = `${path}/attendance/${today()}`;
  await ann.put(list, { attendees: [ann.id] });
  const [first, second] = await Promise.all([ann, bo].map((as) => openPhone({ as })));
  for (const page of [first, second]) await tap(page, 'Tick who’s coming');

  await tap(first, 'Cy Not coming');
  for (const row of ['Di Not coming', 'Ann Coming', 'Cy Not coming', 'Cy Coming'])
    await tap(second, row);
  await tap(first, 'Save list');
  await see(first, 'So far: Ann, Cy');
  await tap(second, 'Save list');
  await see(second, 'So far: Cy, Di');
  expect((await ann.get(list)).attendees).toEqual([cy.id, di.id]);
});

test('between club days the Clubhouse has no empty list of courts', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, path, record } = await groupOfFour(server);
  await ann.put(`${path}/attendance-source`, { type: 'list' });
  await record();

  const admin = await openPhone({ as: ann });
  await expect(control(admin, /^Tick who’s coming/)).toBeVisible();
  const member = await openPhone({ as: bo, path: '/matchups' });
  await see(member, 'Nobody is on the list.');
  await tap(member, 'Back');
  await see(member, 'Recent results');
  for (const page of [admin, member]) {
    await expect(text(page, /^Today’s courts$|^Fewer than four/)).toHaveCount(0);
  }
});

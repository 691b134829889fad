import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import {
  control,
  doubleTap,
  loseNextReply,
  see,
  tap,
  tapGames,
  tapInSheet,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

const COURT_2 = 'Record this match: Guest 0 & Guest 3 v Guest 1 & Guest 2';

/** Ann, Bo, Cy and Di on court 1, and guests after them, all ticked for today. */
async function evening(server, count) {
  const scene = await groupOfFour(server);
  const { ann, four, group, path } = scene;
  const guests = await addGuests(ann, group, count - 4);
  const list = `${path}/attendance/${today()}`;
  await ann.put(`${path}/attendance-source`, { type: 'list' });
  await ann.put(list, { attendees: [...four, ...guests].map(({ id }) => id) });
  return { ...scene, guests, list, matchups: () => ann.get(`${path}/matchups?date=${today()}`) };
}

test('court 1 shows its score while court 2 holds still, and the next round rotates', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, guests, list } = await evening(server, 9);
  const page = await openPhone({ as: bo });
  await tap(page, 'Record this match: Ann & Di v Bo & Cy');
  await tapGames(page, 1, 'Bo & Cy', 2);
  await tap(page, 'Save match');
  await see(page, 'Rating changes');
  await ann.patch(list, { remove: [guests[1].id] });

  await page.goto('/matchups');
  await see(page, '1 of 2 courts played');
  await expect(control(page, /Ann & Di.*Court 1.*Played/)).toContainText('6');
  await expect(control(page, COURT_2)).toBeVisible();
  await see(page, /^Guest 1 is no longer on the list/);
  await see(page, 'Sitting out: Guest 4');

  await tap(page, 'Next round');
  await see(page, 'Round 2');
  await expect(control(page, /^Record this match: .*Guest 4/)).toBeVisible();
  await expect(control(page, /^Record this match: .*(Ann & Di|Bo & Cy|Guest 1)/)).toHaveCount(0);
  await tap(page, 'Previous round');
  await expect(control(page, COURT_2)).toBeVisible();
});

test('a court played with a substitute and no signal shows as Pending, then as played', async ({
  server,
  openPhone,
}) => {
  const { bo, matchups } = await evening(server, 5);
  const page = await openPhone({ as: bo });
  await tap(page, 'Record this match: Ann & Di v Bo & Cy');
  await tap(page, 'Take Di off team A');
  await tap(page, 'Guest 0', 'checkbox');
  await tapGames(page, 1, 'Bo & Cy', 2);
  await page.context().setOffline(true);
  await tap(page, 'Save match');
  await see(page, 'Pending');
  await tap(page, 'Back');
  await expect(control(page, /Ann & Guest 0.*Court 1.*Pending/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(control(page, /Ann & Guest 0.*Court 1.*Played/)).toBeVisible();
  expect((await matchups()).courts[0].matchId).not.toBeNull();
});

test('"Next round" moves on once, tapped twice or with its reply lost', async ({
  server,
  openPhone,
}) => {
  const { bo, matchups } = await evening(server, 4);
  const page = await openPhone({ as: bo, path: '/matchups' });
  await doubleTap(control(page, 'Next round'));
  await see(page, 'Round 2');

  await loseNextReply(page, 'PUT', '**/round');
  await tap(page, 'Next round');
  await see(page, 'Round 3');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await matchups()).round).toBe(3);
});

test('16 players can be told that there are three courts', async ({ server, openPhone }) => {
  const { bo } = await evening(server, 16);
  const page = await openPhone({ as: bo, path: '/matchups' });
  await expect(control(page, /^Record this match/)).toHaveCount(4);
  await tap(page, /^Courts available/);
  await tapInSheet(page, '3 courts');
  await expect(control(page, /^Record this match/)).toHaveCount(3);
  await expect(text(page, 'Sitting out: Guest 8, Guest 9, Guest 10, Guest 11')).toBeVisible();
});

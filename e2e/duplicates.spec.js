import { groupOfFour, matchBody } from '../backend/tests/support/groups.js';
import { enterWin, see, tap, tapGames, tapInSheet, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { today } from './support/today.js';

/** Bo has entered today's 6–3. */
async function enteredByBo(server) {
  const club = await groupOfFour(server);
  const { bo, four, path } = club;
  const theirs = await bo.post(`${path}/matches`, matchBody(four, '6-3', { playedOn: today() }));
  const recorders = async () =>
    (await bo.get(`${path}/matches`)).items.map(({ recordedBy }) => recordedBy);
  return { ...club, recorders, deleteTheirs: () => bo.delete(`${path}/matches/${theirs.id}`) };
}

async function correctTypo({ ann, record }, openPhone) {
  const mine = await record('6-2', { playedOn: today() });
  const page = await openPhone({ as: ann, path: `/matches/${mine.id}` });
  await tap(page, 'Edit');
  await tapGames(page, 1, 'Cy & Di', 3);
  await tap(page, 'Save changes');
  await see(page, /^Bo has already entered this one/);
  return page;
}

test('a typo corrected into someone else’s entry counts once', async ({ server, openPhone }) => {
  const club = await enteredByBo(server);
  const page = await correctTypo(club, openPhone);
  await tapInSheet(page, 'Close');
  await tap(page, 'Save changes');
  await tapInSheet(page, 'Same match, delete this copy');

  await see(page, 'Recorded by Bo');
  expect(await club.recorders()).toEqual([club.bo.id]);
});

test('a corrected match that is a different one counts too', async ({ server, openPhone }) => {
  const club = await enteredByBo(server);
  const page = await correctTypo(club, openPhone);
  await tapInSheet(page, 'Different match, save it too');

  await see(page, 'Score: 6–2 → 6–3');
  expect(await club.recorders()).toEqual([club.ann.id, club.bo.id]);
});

test('a corrected match is kept if the other copy goes while the question is up', async ({
  server,
  openPhone,
}) => {
  const club = await enteredByBo(server);
  const page = await correctTypo(club, openPhone);
  await club.deleteTheirs();
  await tapInSheet(page, 'Same match, delete this copy');

  await see(page, 'Score: 6–2 → 6–3');
  expect(await club.recorders()).toEqual([club.ann.id]);
});

test('"discard mine" saves mine when the other copy has been deleted', async ({
  server,
  openPhone,
}) => {
  const { ann, recorders, deleteTheirs } = await enteredByBo(server);
  const page = await openPhone({ as: ann });
  await enterWin(page, [3]);
  await tap(page, 'Save match');
  await see(page, 'Is this a different match?');
  expect(await text(page, /needs your attention/).count()).toBe(0);
  await deleteTheirs();
  await tap(page, 'Same match, discard mine');

  await see(page, 'The other entry has been deleted, so yours is kept.');
  await see(page, 'Recorded by Ann');
  expect(await recorders()).toEqual([ann.id]);
});

test('restoring a deleted duplicate asks first', async ({ server, openPhone }) => {
  const { ann, bo, path, record, recorders } = await enteredByBo(server);
  const mine = await record('6-3', { playedOn: today(), allowDuplicate: true });
  await ann.delete(`${path}/matches/${mine.id}`);
  const page = await openPhone({ as: ann, path: '/deleted-matches' });

  await tap(page, 'Restore');
  await tapInSheet(page, 'Same match, leave it deleted');
  expect(await recorders()).toEqual([bo.id]);

  await tap(page, 'Restore');
  await tapInSheet(page, 'Different match, restore it too');
  await see(page, 'Nothing deleted');
  expect(await recorders()).toEqual([ann.id, bo.id]);
});

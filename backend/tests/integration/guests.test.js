import { serverForTests, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour, setsFrom } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

/** The guest Gil has won a match beside Ann, and turns out to be Di. */
async function groupWithGuest() {
  const scene = await groupOfFour(server);
  const { ann, bo, cy, path } = scene;
  const gil = await bo.post(`${path}/guests`, { displayName: 'Gil' });
  const lineUp = [ann, gil, bo, cy];
  const guestPath = `${path}/guests/${gil.id}`;
  return {
    ...scene,
    gil,
    lineUp,
    guestPath,
    match: await scene.record('6-3', {}, lineUp),
    link: ({ id }) => ann.attempt.post(`${guestPath}/link`, { userId: id }),
    unlink: () => ann.delete(`${guestPath}/link`),
  };
}

test('a guest counts like anyone else, and can be renamed, retired and brought back', async () => {
  const { ann, gil, path, guestPath } = await groupWithGuest();
  expect(gil).toMatchObject({ guest: true, active: true, rating: 1500, role: 'member' });
  expect((await ann.get(path)).memberCount).toBe(4);
  expect(await ann.patch(guestPath, { displayName: 'Gill', active: false })).toMatchObject({
    displayName: 'Gill',
    active: false,
    rating: 1516,
  });
  expect(await ann.patch(guestPath, { active: true })).toMatchObject({
    active: true,
    leftOn: null,
  });
  const promotion = ann.attempt.patch(`${path}/players/${gil.id}`, { role: 'admin' });
  expect(await verdictOf(promotion)).toBe('400 INVALID_INPUT');
});

test('a link moves the history over, and undoing it moves even edited matches back', async () => {
  const { ann, di, gil, path, match, link, unlink, edit, ratingOf } = await groupWithGuest();
  expect((await link(di)).data).toMatchObject({
    id: di.id,
    rating: 1516,
    matchCount: 1,
    linkedGuests: [{ id: gil.id, displayName: 'Gil' }],
  });
  expect(await ann.get(`${path}/players`)).toHaveLength(4);
  const moved = await ann.get(`${path}/matches/${match.id}`);
  expect(moved.teamA).toEqual([ann.id, di.id]);
  await edit(moved, { teamA: [di.id, ann.id], sets: setsFrom('3-6') });

  expect(await unlink()).toMatchObject({ id: gil.id, rating: 1484, matchCount: 1 });
  expect(await ratingOf(di)).toBe(1500);
});

test('queued and deleted matches follow a link', async () => {
  const { ann, bo, di, gil, path, match, lineUp, link, record } = await groupWithGuest();
  await ann.delete(`${path}/matches/${match.id}`);
  await link(di);
  expect((await record('6-1', {}, lineUp)).teamA).toEqual([ann.id, di.id]);
  expect((await ann.post(`${path}/matches/${match.id}/restore`)).teamA).toEqual([ann.id, di.id]);
  await expect(record('6-3', {}, lineUp.with(1, di))).rejects.toThrow('POSSIBLE_DUPLICATE');
  await expect(record('6-2', {}, [ann, gil, bo, di])).rejects.toThrow('four different');
});

test('two who share a match or a tournament can’t be linked', async () => {
  const { ann, bo, di, gil, group, path, link } = await groupWithGuest();
  expect(await verdictOf(link(bo))).toBe('409 PLAYED_TOGETHER');
  const others = await addGuests(ann, group, 6);
  const ids = [gil, ...others, di].map(({ id }) => id);
  const teams = [0, 2, 4, 6].map((index) => ids.slice(index, index + 2));
  await ann.post(`${path}/tournaments`, { name: 'Cup', teams });
  expect(await verdictOf(link(di))).toBe('409 PLAYED_TOGETHER');
  expect(await verdictOf(link(others[0]))).toBe('400 INVALID_INPUT');
});

test('a deleted match is not restored with one person on both sides', async () => {
  const { ann, bo, path, match, link } = await groupWithGuest();
  await ann.delete(`${path}/matches/${match.id}`);
  expect(await verdictOf(link(bo))).toBe('200');
  const restore = ann.attempt.post(`${path}/matches/${match.id}/restore`);
  expect(await verdictOf(restore)).toBe('400 INVALID_INPUT');
});

import { randomUUID } from 'node:crypto';
import { LIMITS } from '@doubles/rules';
import { databaseText, serverForTests, times, verdictOf } from '../setup/harness.js';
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
  await expect(record('6-2', {}, [ann, gil, bo, di])).rejects.toThrow(
    'The guest Gil has been linked to the member Di',
  );
});

test('two who share a match or a tournament can’t be linked', async () => {
  const { ann, bo, di, gil, group, path, link } = await groupWithGuest();
  expect(await verdictOf(link(bo))).toBe('409 PLAYED_TOGETHER');
  const others = await addGuests(ann, group, 6);
  const ids = [gil, ...others, di].map(({ id }) => id);
  const teams = [0, 2, 4, 6].map((index) => ids.slice(index, index + 2));
  await ann.post(`${path}/tournaments`, { name: 'Cup', teams });
  expect(await verdictOf(link(di))).toBe('409 PLAYED_TOGETHER');
  expect(await verdictOf(link(others[0]))).toBe('409 PLAYED_TOGETHER');
});

test('a deleted match is not restored with one person on both sides', async () => {
  const { ann, bo, path, match, link } = await groupWithGuest();
  await ann.delete(`${path}/matches/${match.id}`);
  expect(await verdictOf(link(bo))).toBe('200');
  const restore = ann.attempt.post(`${path}/matches/${match.id}/restore`);
  expect(await verdictOf(restore)).toBe('400 INVALID_INPUT');
});

describe('merging', () => {
  /** Gil, with a win, is merged into Gilbert, with a loss. */
  async function groupWithMerge() {
    const scene = await groupWithGuest();
    const { ann, bo, cy, path, record, link } = scene;
    const gilbert = await ann.post(`${path}/guests`, { displayName: 'Gilbert' });
    await record('2-6', {}, [ann, gilbert, bo, cy]);
    const linkOf = ({ id }) => `${path}/guests/${id}/link`;
    return { ...scene, gilbert, linkOf, merged: (await link(gilbert)).data };
  }

  test('links resolve through a chain, and come apart one by one', async () => {
    const { ann, di, gil, gilbert, merged, linkOf, playerOf } = await groupWithMerge();
    expect(merged).toMatchObject({ id: gilbert.id, matchCount: 2 });
    expect(await ann.post(linkOf(gilbert), { userId: di.id })).toMatchObject({
      id: di.id,
      rating: merged.rating,
      linkedGuests: [{ id: gil.id, via: gilbert.id }, { id: gilbert.id }],
    });
    expect(await ann.delete(linkOf(gilbert))).toEqual(merged);
    expect(await ann.delete(linkOf(gil))).toMatchObject({ id: gil.id, matchCount: 1 });
    expect((await playerOf(di)).matchCount).toBe(0);
  });

  test('a guest can’t be linked to itself, in a loop, or to an opponent of either half', async () => {
    const { ann, bo, gil, gilbert, linkOf } = await groupWithMerge();
    const link = (guest, { id }) => verdictOf(ann.attempt.post(linkOf(guest), { userId: id }));
    expect(await link(gilbert, gilbert)).toBe('400 INVALID_INPUT');
    expect(await link(gilbert, gil)).toBe('400 INVALID_INPUT');
    expect(await link(gilbert, bo)).toBe('409 PLAYED_TOGETHER');
  });

  test('a guest who still plays brings back the retired one that they are merged into', async () => {
    const { ann, group, path, link } = await groupWithGuest();
    const [old] = await addGuests(ann, group, 1);
    await ann.patch(`${path}/guests/${old.id}`, { active: false });
    expect((await link(old)).data).toMatchObject({ id: old.id, active: true, leftOn: null });
  });

  test('a deleted account takes every name in its chain with it', async () => {
    const { ann, di, gilbert, group, linkOf } = await groupWithMerge();
    await ann.post(linkOf(gilbert), { userId: di.id });
    await di.delete('/me');
    const names = server.db.collection('memberships').distinct('guestName', { groupId: group.id });
    expect(await names).toEqual([null, 'Former player']);
  });
});

describe('deleting a guest', () => {
  test('works for one with no past, and frees the name', async () => {
    const { ann, group, path } = await groupOfFour(server);
    const [typo, twin] = await addGuests(ann, group, 2);
    await ann.post(`${path}/guests/${twin.id}/link`, { userId: typo.id });
    expect(await ann.delete(`${path}/guests/${typo.id}`)).toEqual({});
    expect(await ann.get(`${path}/players`)).toHaveLength(4);
    await ann.post(`${path}/guests`, { displayName: twin.displayName, askIfNamesake: true });
  });

  test('is refused for a match, a deleted match, a merged guest’s match or a tournament', async () => {
    const { ann, gil, group, path, match, link } = await groupWithGuest();
    const remove = ({ id }) => verdictOf(ann.attempt.delete(`${path}/guests/${id}`));
    const [heir, ...entered] = await addGuests(ann, group, 9);
    const teams = [0, 2, 4, 6].map((at) => entered.slice(at, at + 2).map(({ id }) => id));
    await ann.post(`${path}/tournaments`, { name: 'Cup', teams });

    expect(await remove(entered[0])).toBe('409 GUEST_HAS_MATCHES');
    expect(await remove(gil)).toBe('409 GUEST_HAS_MATCHES');
    await ann.delete(`${path}/matches/${match.id}`);
    expect(await remove(gil)).toBe('409 GUEST_HAS_MATCHES');
    await link(heir);
    expect(await remove(heir)).toBe('409 GUEST_HAS_MATCHES');
    expect([await remove(gil), await remove(ann)]).toEqual(['404 NOT_FOUND', '404 NOT_FOUND']);
  });
});

describe('adding', () => {
  const listOf = (names) => ({
    guests: names.map((displayName) => ({ displayName })),
    clientId: randomUUID(),
  });
  const namesIn = (players) => players.map(({ displayName }) => displayName);

  test('a list keeps its order, leaves out who is there, and is added once', async () => {
    const { bo, path } = await groupOfFour(server);
    const body = listOf([' Zoë ', 'ANN', 'Eve', 'zoe']);
    body.guests.push({ displayName: 'Cy', allowNamesake: true });
    const first = await bo.attempt.post(`${path}/guests/batch`, body);
    const again = await bo.attempt.post(`${path}/guests/batch`, body);
    expect([first.status, namesIn(first.data)]).toEqual([201, ['Zoë', 'Eve', 'Cy']]);
    expect([again.status, again.data]).toEqual([200, first.data]);
    expect((await bo.get(`${path}/players`)).slice(4)).toEqual(first.data);
  });

  test('a list with a bad name, or one too many, adds nobody', async () => {
    const { bo, path } = await groupOfFour(server);
    const add = (names) => verdictOf(bo.attempt.post(`${path}/guests/batch`, listOf(names)));
    const crowd = times(LIMITS.playersPerGroup - 3, (index) => `Guest ${index}`);
    expect(await add(['Eve', ' X '])).toBe('400 INVALID_INPUT');
    expect(await add(crowd)).toBe('409 GROUP_FULL');
    expect(await bo.get(`${path}/players`)).toHaveLength(4);
    expect(await add(crowd.slice(1))).toBe('201');
  });

  test('a namesake is pointed out on request, but never to the repeat of a request', async () => {
    const { ann, di, path, link } = await groupWithGuest();
    await link(di);
    const add = (displayName, clientId) =>
      ann.attempt.post(`${path}/guests`, { displayName, clientId, askIfNamesake: true });
    expect((await add('GÍL')).error).toMatchObject({
      code: 'NAME_IN_USE',
      details: { player: { id: di.id } },
    });
    const clientId = randomUUID();
    const [first, again] = [await add('Eve', clientId), await add('Eve', clientId)];
    expect([first.status, again.status, again.data]).toEqual([201, 200, first.data]);
  });

  test('past players have a limit too, and a group that is beyond it still opens', async () => {
    const { ann, gil, group, path, guestPath, record } = await groupWithGuest();
    const retired = times(LIMITS.playersEverInGroup, (index) => {
      const id = group.id.slice(4) + index.toString(16).padStart(4, '0');
      const names = { _id: id, playerId: id, guestName: `Old ${index}`, linkedTo: null };
      return { ...names, groupId: group.id, order: 1, role: 'member', active: false };
    });
    await server.db.collection('memberships').insertMany(retired);
    await ann.patch(guestPath, { active: false });

    const refused = ann.attempt.post(`${path}/guests`, { displayName: 'Eve' });
    expect(await verdictOf(refused)).toBe('409 GROUP_FULL');
    expect(await ann.get(`${path}/players`)).toHaveLength(LIMITS.playersEverInGroup + 5);
    expect(await ann.patch(guestPath, { active: true })).toMatchObject({ id: gil.id });
    await record('6-0');
  });
});

test('a write that changes nothing stores nothing', async () => {
  const { ann, bo, cy, di, path, guestPath, link } = await groupWithGuest();
  await ann.delete(`${path}/players/${cy.id}`);
  const repeats = async (write) => {
    const before = await databaseText(server.db);
    await write();
    expect(await databaseText(server.db)).toBe(before);
  };
  await repeats(() => ann.patch(path, { name: 'Monday Group' }));
  await repeats(() => ann.patch(guestPath, { displayName: 'Gil', active: true }));
  await repeats(() => ann.patch(`${path}/players/${bo.id}`, { role: 'member' }));
  await repeats(() => ann.delete(`${path}/players/${cy.id}`));
  await repeats(() => ann.delete(`${path}/players/${bo.id}/claim`));
  await link(di);
  await repeats(() => link(di));
});

import { randomUUID } from 'node:crypto';
import { countVerdicts, serverForTests, times, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour, joinAll, matchBody } from '../support/groups.js';
import { signIn, signInAll, via } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

/** The guests Gil and Hal have beaten Bo and Cy. Di and Eve have joined, and never played. */
async function groupWithHistory() {
  const scene = await groupOfFour(server);
  const { ann, bo, cy, group, path, record } = scene;
  const [eve] = await signInAll(server, ['Eve']);
  await joinAll(group, [eve]);
  const [gil, hal] = await addGuests(ann, group, 2);
  await record('6-3', {}, [gil, hal, bo, cy]);
  const claimOf = ({ id }) => `${path}/players/${id}/claim`;
  return {
    ...scene,
    eve,
    gil,
    hal,
    claimOf,
    claim: (member, { id }) => member.attempt.put(claimOf(member), { guestId: id }),
    link: (admin, guest, { id }) =>
      admin.attempt.post(`${path}/guests/${guest.id}/link`, { userId: id }),
    approve: (admin, ...pairs) =>
      admin.attempt.post(`${path}/claims/approve`, {
        claims: pairs.map(([member, guest]) => ({ playerId: member.id, guestId: guest.id })),
      }),
  };
}

const NO_CLAIM = { claimedGuestId: null, declinedGuestId: null };

test('a claim moves nothing until an admin links the two, which declines its rival', async () => {
  const { ann, di, eve, gil, claim, link, playerOf } = await groupWithHistory();
  expect((await claim(di, gil)).data).toMatchObject({ claimedGuestId: gil.id, rating: 1500 });
  await claim(eve, gil);
  expect(await verdictOf(link(di, gil, di))).toBe('403 NOT_ALLOWED');

  expect((await link(ann, gil, di)).data).toMatchObject({ ...NO_CLAIM, rating: 1516 });
  expect(await playerOf(eve)).toMatchObject({ claimedGuestId: null, declinedGuestId: gil.id });
  expect(await verdictOf(claim(eve, gil))).toBe('400 INVALID_INPUT');
  expect((await claim(di, gil)).data).toMatchObject(NO_CLAIM);
});

test('an admin’s own claim is approved at once', async () => {
  const { ann, gil, claim } = await groupWithHistory();
  expect((await claim(ann, gil)).data).toMatchObject({ ...NO_CLAIM, rating: 1516 });
});

test('nobody claims an opponent, a member, or on another’s behalf', async () => {
  const { ann, bo, di, eve, gil, claim, claimOf } = await groupWithHistory();
  expect(await verdictOf(claim(bo, gil))).toBe('409 PLAYED_TOGETHER');
  expect(await verdictOf(claim(di, bo))).toBe('400 INVALID_INPUT');
  for (const other of [ann, eve]) {
    const attempt = other.attempt.put(claimOf(di), { guestId: gil.id });
    expect(await verdictOf(attempt)).toBe('403 NOT_ALLOWED');
  }
});

test('a declined claim is kept for its maker to read, and a withdrawn one is not', async () => {
  const { ann, di, gil, claim, claimOf } = await groupWithHistory();
  await claim(di, gil);
  expect(await di.delete(claimOf(di))).toMatchObject(NO_CLAIM);

  await claim(di, gil);
  await ann.delete(claimOf(di));
  expect(await ann.delete(claimOf(di))).toMatchObject({ ...NO_CLAIM, declinedGuestId: gil.id });
  expect(await di.delete(claimOf(di))).toMatchObject(NO_CLAIM);
});

test('a claim ends when its maker leaves, or its guest is deleted or merged', async () => {
  const { ann, di, eve, gil, group, path, claim, link, playerOf } = await groupWithHistory();
  await claim(eve, gil);
  await eve.post(`${path}/leave`);
  expect(await playerOf(eve)).toMatchObject(NO_CLAIM);

  const [typo, twin] = await addGuests(ann, group, 2);
  await claim(di, typo);
  await ann.delete(`${path}/guests/${typo.id}`);
  expect(await playerOf(di)).toMatchObject({ ...NO_CLAIM, declinedGuestId: typo.id });
  await claim(di, twin);
  await link(ann, twin, gil);
  expect(await playerOf(di)).toMatchObject({ ...NO_CLAIM, declinedGuestId: twin.id });
});

test('claims are approved all or none, as the admin saw them', async () => {
  const { ann, di, eve, gil, hal, claim, approve, ratingOf } = await groupWithHistory();
  await claim(di, gil);
  await claim(eve, gil);
  expect(await verdictOf(approve(ann, [di, gil], [eve, gil]))).toBe('400 INVALID_INPUT');
  expect(await verdictOf(approve(ann, [di, gil], [eve, hal]))).toBe('409 CLAIM_CHANGED');
  expect(await ratingOf(di)).toBe(1500);

  await claim(eve, hal);
  const { data } = await approve(ann, [di, gil], [eve, hal]);
  expect(data).toMatchObject(times(2, () => ({ ...NO_CLAIM, rating: 1516 })));
  expect((await approve(ann, [di, gil], [eve, hal])).data).toEqual(data);
});

describe('across two processes', () => {
  let second;
  beforeAll(async () => (second = await server.addServer()));
  const there = (person) => via(second, person);
  const rounds = test.each(times(4, (round) => round + 1));

  /** The players, which both processes must agree on, with no claim left on a missing guest. */
  async function settledPlayers({ ann, path }) {
    const players = await ann.get(`${path}/players`);
    expect(await there(ann).get(`${path}/players`)).toEqual(players);
    const claimable = [null, ...players.filter(({ guest }) => guest).map(({ id }) => id)];
    for (const { claimedGuestId } of players) expect(claimable).toContain(claimedGuestId);
    return players;
  }

  rounds('one of two rival claims is approved (%i)', async () => {
    const scene = await groupWithHistory();
    const { ann, di, eve, gil, claim, approve } = scene;
    await Promise.all([claim(di, gil), claim(there(eve), gil)]);
    const counts = await countVerdicts([approve(ann, [di, gil]), approve(there(ann), [eve, gil])]);
    expect(counts).toEqual({ 200: 1, '409 CLAIM_CHANGED': 1 });
    const heirs = (await settledPlayers(scene)).filter((player) => player.linkedGuests.length > 0);
    expect(heirs).toMatchObject([{ rating: 1516 }]);
  });

  rounds('no claim outlives a link or a deletion that it races (%i)', async () => {
    const scene = await groupWithHistory();
    const { ann, di, eve, gil, group, path, claim, link } = scene;
    const [typo] = await addGuests(ann, group, 1);
    await Promise.all([
      claim(there(di), gil),
      link(ann, gil, ann),
      claim(there(eve), typo),
      ann.delete(`${path}/guests/${typo.id}`),
    ]);
    expect(await settledPlayers(scene)).toHaveLength(6);
  });

  rounds('two guests merged into each other make one player (%i)', async () => {
    const scene = await groupWithHistory();
    const { ann, gil, group, link } = scene;
    const [twin] = await addGuests(ann, group, 1);
    const counts = await countVerdicts([link(ann, gil, twin), link(there(ann), twin, gil)]);
    expect(counts).toEqual({ 200: 1, '400 INVALID_INPUT': 1 });
    expect(await settledPlayers(scene)).toHaveLength(7);
  });

  rounds('a match, and a link or deletion that rules it out, never both succeed (%i)', async () => {
    const scene = await groupWithHistory();
    const { ann, bo, cy, di, group, path, link } = scene;
    const [ivy, jo] = await addGuests(ann, group, 2);
    const record = (guest) =>
      there(bo).attempt.post(`${path}/matches`, matchBody([guest, bo, cy, di]));
    for (const race of [
      () => [record(ivy), link(ann, ivy, di)],
      () => [record(jo), ann.attempt.delete(`${path}/guests/${jo.id}`)],
    ]) {
      expect((await Promise.all(race())).filter(({ error }) => !error)).toHaveLength(1);
    }
    await settledPlayers(scene);
  });

  test('a group, a guest and a list that are sent many times at once are made once', async () => {
    const ann = await signIn(server, 'Ann');
    const sendSix = (url, body) =>
      countVerdicts(times(6, (turn) => (turn % 2 ? there(ann) : ann).attempt.post(url, body())));
    const once =
      (body, clientId = randomUUID()) =>
      () => ({ ...body, clientId });
    const ONE_MADE = { 200: 5, 201: 1 };

    const group = { name: 'Mondays', seasonName: '2025', today: '2025-01-01' };
    expect(await sendSix('/groups', once(group))).toEqual(ONE_MADE);
    const [{ id }, ...more] = await ann.get('/groups');
    expect(more).toEqual([]);
    expect(await sendSix(`/groups/${id}/guests`, once({ displayName: 'Gil' }))).toEqual(ONE_MADE);
    const list = () => ({ guests: [{ displayName: 'Hal' }], clientId: randomUUID() });
    expect(await sendSix(`/groups/${id}/guests/batch`, list)).toEqual(ONE_MADE);
    expect(await ann.get(`/groups/${id}/players`)).toHaveLength(3);
  });
});

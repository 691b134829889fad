import { serverForTests, countVerdicts, times, verdictOf } from '../setup/harness.js';
import { signIn, signInAll, via } from '../support/people.js';
import {
  editBody,
  groupOfFour,
  joinAll,
  matchBody,
  newGroup,
  setsFrom,
} from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });
const servers = [];
beforeAll(async () => servers.push(server.process, await server.addServer()));

/** The person, calling the two servers by turns. */
const on = (turn, person) => via(servers[turn % 2], person);
const join = (person, { inviteCode }) => person.attempt.post('/groups/join', { code: inviteCode });
const ROUNDS = 5;

test('ten joins at once make one membership', async () => {
  const [ann, bo] = await signInAll(server, ['Ann', 'Bo']);
  const group = await newGroup(ann);
  const answers = await Promise.all(times(10, (turn) => join(on(turn, bo), group)));
  expect(answers.filter(({ data }) => !data.alreadyMember)).toHaveLength(1);
  expect(await ann.get(`${group.path}/players`)).toHaveLength(2);
  expect((await ann.get(group.path)).memberCount).toBe(2);
});

test('nobody gets a 21st group, by joining or by creating', async () => {
  const [ann, bo] = await signInAll(server, ['Ann', 'Bo']);
  const open = await Promise.all(times(6, () => newGroup(ann)));
  await Promise.all(times(18, (turn) => newGroup(on(turn, bo))));
  const body = { name: 'One more', seasonName: '2025', today: '2025-01-01' };
  const counts = await countVerdicts([
    ...open.map((group, turn) => join(on(turn, bo), group)),
    ...times(4, (turn) => on(turn, bo).attempt.post('/groups', body)),
  ]);
  expect(counts['409 GROUP_LIMIT']).toBe(8);
  expect(await bo.get('/groups')).toHaveLength(20);
});

test.each([
  ['leave', (admin, path) => admin.attempt.post(`${path}/leave`)],
  [
    'demote each other',
    (admin, path, { id }) => admin.attempt.patch(`${path}/players/${id}`, { role: 'member' }),
  ],
  ['remove each other', (admin, path, { id }) => admin.attempt.delete(`${path}/players/${id}`)],
])('two admins who %s at once leave one admin', async (_what, act) => {
  const [ann, bo, cy] = await signInAll(server, ['Ann', 'Bo', 'Cy']);
  for (let round = 0; round < ROUNDS; round += 1) {
    const group = await newGroup(ann);
    await joinAll(group, [bo, cy]);
    await ann.patch(`${group.path}/players/${bo.id}`, { role: 'admin' });
    const counts = await countVerdicts([
      act(on(0, ann), group.path, bo),
      act(on(1, bo), group.path, ann),
    ]);
    expect(counts[200]).toBe(1);
    const players = await cy.get(`${group.path}/players`);
    expect(players.filter(({ role, active }) => active && role === 'admin')).toHaveLength(1);
  }
});

test('a rotation or a removal holds at once on the other server', async () => {
  const { ann, bo, group, path } = await groupOfFour(server);
  const eve = on(1, await signIn(server, 'Eve'));
  await on(1, bo).get(path);
  await ann.post(`${path}/invite-code`);
  expect(await verdictOf(join(eve, group))).toBe('404 CODE_NOT_RECOGNISED');
  await ann.delete(`${path}/players/${bo.id}`);
  expect(await verdictOf(on(1, bo).attempt.get(path))).toBe('404 NOT_FOUND');
});

test('an account deleted while it joins is left in no group', async () => {
  const ann = await signIn(server, 'Ann');
  const group = await newGroup(ann);
  for (let round = 0; round < ROUNDS; round += 1) {
    const bo = await signIn(server, 'Bo');
    const [joined] = await Promise.all([join(on(1, bo), group), bo.delete('/me')]);
    expect([200, 401]).toContain(joined.status);
  }
  expect((await ann.get(`${group.path}/players`)).filter(({ active }) => active)).toHaveLength(1);
  expect((await ann.get(group.path)).memberCount).toBe(1);
});

test('50 matches saved at once, each to both servers, are neither lost nor doubled', async () => {
  const { ann, four, path } = await groupOfFour(server);
  const bodies = times(50, (index) =>
    matchBody(four, index % 3 ? '6-3' : '3-6', { allowDuplicate: true }),
  );
  const saves = bodies.flatMap((body) =>
    times(2, (turn) => on(turn, ann).attempt.post(`${path}/matches`, body)),
  );
  expect(await countVerdicts(saves)).toEqual({ 200: 50, 201: 50 });

  const [{ items }, other] = await Promise.all(
    times(2, (turn) => on(turn, ann).get(`${path}/matches?limit=200`)),
  );
  expect(other.items).toEqual(items);
  expect(items.map(({ clientId }) => clientId).sort()).toEqual(
    bodies.map(({ clientId }) => clientId).sort(),
  );
  const changes = items.reverse().map(({ ratingChanges }) => ratingChanges[0]);
  expect(changes.map(({ before }) => before)).toEqual([
    1500,
    ...changes.slice(0, -1).map(({ after }) => after),
  ]);
});

test('of four players entering one match at once, one is saved', async () => {
  const { four, path } = await groupOfFour(server);
  const saves = four.map((person, turn) =>
    on(turn, person).attempt.post(`${path}/matches`, matchBody(four)),
  );
  expect(await countVerdicts(saves)).toEqual({ 201: 1, '409 POSSIBLE_DUPLICATE': 3 });
});

test('of several edits to one version, one is saved', async () => {
  const { ann, path, record } = await groupOfFour(server);
  const match = await record();
  const edits = times(4, (turn) =>
    on(turn, ann).attempt.put(
      `${path}/matches/${match.id}`,
      editBody(match, { sets: setsFrom(`6-${turn}`) }),
    ),
  );
  expect(await countVerdicts(edits)).toEqual({ 200: 1, '409 MATCH_CHANGED': 3 });
});

test('a reader never sees a score with another score’s rating changes', async () => {
  const { ann, path, record, edit } = await groupOfFour(server);
  let match = await record();
  let editing = true;
  async function read(turn) {
    while (editing) {
      const [{ winner, ratingChanges }] = (await on(turn, ann).get(`${path}/matches`)).items;
      expect(ratingChanges[0].after).toBe(winner === 'A' ? 1516 : 1484);
    }
  }
  async function flip() {
    for (let turn = 0; turn < 30; turn += 1)
      match = await edit(match, { sets: setsFrom(turn % 2 ? '6-0' : '0-6') });
  }
  await Promise.all([flip().finally(() => (editing = false)), ...times(4, read)]);
});

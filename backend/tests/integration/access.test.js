import { API_ROUTES } from '../../src/routes/index.js';
import { serverForTests, databaseText, verdict, verdictOf } from '../setup/harness.js';
import { callRoute, populatedGroup, lineOf, validInputs } from '../support/everyRoute.js';
import { signIn } from '../support/people.js';
import { joinAll, newGroup } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const GROUP = '/groups/:groupId';
const NO = '403 NOT_ALLOWED';

// What a plain member gets, what the only admin gets, and whether the admin's call changes the
// group. The match is the admin's.
const EXPECTED = {
  'GET ': ['200', '200'],
  'PATCH ': [NO, '200', 'changes'],
  'DELETE ': [NO, '409 GROUP_NOT_EMPTY'],
  'POST /invite-code': [NO, '200', 'changes'],
  'POST /leave': ['200', '409 LAST_ADMIN'],
  'GET /players': ['200', '200'],
  'GET /players/:playerId': ['200', '200'],
  'PATCH /players/:playerId': [NO, '200', 'changes'],
  'DELETE /players/:playerId': [NO, '200', 'changes'],
  'POST /guests': ['201', '201', 'changes'],
  'PATCH /guests/:guestId': [NO, '200', 'changes'],
  'POST /guests/:guestId/link': [NO, '200', 'changes'],
  'DELETE /guests/:guestId/link': [NO, '200'],
  'POST /guests/batch': ['201', '201', 'changes'],
  'DELETE /guests/:guestId': [NO, '200', 'changes'],
  'PUT /players/:playerId/claim': [NO, NO],
  'DELETE /players/:playerId/claim': [NO, '200', 'changes'],
  'POST /claims/approve': [NO, '200', 'changes'],
  'POST /matches': ['201', '201', 'changes'],
  'GET /matches': ['200', '200'],
  'GET /matches/:matchId': ['200', '200'],
  'PUT /matches/:matchId': [NO, '200', 'changes'],
  'DELETE /matches/:matchId': [NO, '200', 'changes'],
  'POST /matches/:matchId/restore': [NO, '200'],
  'GET /deleted-matches': ['200', '200'],
  'GET /imports': [NO, '200'],
  'POST /imports': [NO, '201', 'changes'],
  'DELETE /imports/:importId': [NO, '200', 'changes'],
  'GET /export': ['200', '200'],
  'GET /standings': ['200', '200'],
  'GET /head-to-head': ['200', '200'],
  'GET /meetings': ['200', '200'],
  'GET /days/:date': ['200', '200'],
  'GET /seasons': ['200', '200'],
  'GET /seasons/preview': [NO, '200'],
  'DELETE /seasons/:seasonId': [NO, '200', 'changes'],
  'POST /seasons': [NO, '201', 'changes'],
  'PATCH /seasons/:seasonId': [NO, '200', 'changes'],
  'GET /tournaments': ['200', '200'],
  'POST /tournaments': [NO, '201', 'changes'],
  'GET /tournaments/:tournamentId': ['200', '200'],
  'PUT /tournaments/:tournamentId': [NO, '200', 'changes'],
  'PUT /tournaments/:tournamentId/slots/:slotId': ['200', '200'],
  'POST /tournaments/:tournamentId/start': [NO, '200', 'changes'],
  'DELETE /tournaments/:tournamentId': [NO, '200', 'changes'],
  'PUT /attendance-source': [NO, '200', 'changes'],
  'DELETE /attendance-source': [NO, '200'],
  'GET /attendance/:date': ['200', '200'],
  'PUT /attendance/:date': [NO, '200', 'changes'],
  'PATCH /attendance/:date': [NO, '200', 'changes'],
  'PUT /attendance/:date/round': ['200', '200'],
  'GET /matchups': ['200', '200'],
  'GET /coach-messages': ['200', '200'],
};

const OPEN_TO_VISITORS = [
  'GET /health',
  'POST /auth/request-code',
  'POST /auth/verify',
  'GET /media/photos/:file',
  'GET /media/videos/:videoId/:pass',
  'GET /invites/:code',
];

const groupRoutes = API_ROUTES.filter(({ path }) => path.startsWith(GROUP));
const keyOf = (route) => lineOf(route).replace(GROUP, '');

let shared;
let outsider;
beforeAll(async () => {
  shared = await populatedGroup(server);
  outsider = await signIn(server, 'Eve');
});

test('the table knows every group route', () => {
  expect(groupRoutes.map(keyOf).sort()).toEqual(Object.keys(EXPECTED).sort());
});

test('visitors reach only the routes that are meant for them', async () => {
  const reached = [];
  for (const route of API_ROUTES) {
    const answer = await callRoute(server.visitor, route, shared.params);
    if (verdict(answer) !== '401 SIGNED_OUT') reached.push(lineOf(route));
  }
  expect(reached.sort()).toEqual([...OPEN_TO_VISITORS].sort());
});

test.each(groupRoutes)('$method $path', async (route) => {
  const [forMember, forAdmin, changes] = EXPECTED[keyOf(route)];
  const scene = route.method === 'GET' ? shared : await populatedGroup(server);
  const { ann, cy, former, four, group, path } = scene;
  const call = (person, params = scene.params) =>
    callRoute(person, route, params, validInputs(scene)[lineOf(route)]);
  const revision = async () => (await ann.get(path)).revision;

  const untouched = await revision();
  const unknown = await call(ann, { ...scene.params, groupId: 'f'.repeat(24) });
  expect(verdict(unknown)).toBe('404 NOT_FOUND');
  expect(await verdictOf(call(server.visitor))).toBe('401 SIGNED_OUT');
  for (const answer of [
    await call(outsider),
    await call(former),
    await call(ann, { ...scene.params, groupId: 'x' }),
  ]) {
    expect([answer.status, answer.error]).toEqual([404, unknown.error]);
  }
  expect(await revision()).toBe(untouched);

  const asMember = await call(cy);
  expect(verdict(asMember)).toBe(forMember);
  const before = await revision();
  const asAdmin = await call(ann);
  expect(verdict(asAdmin)).toBe(forAdmin);
  expect((await revision()) > before).toBe(Boolean(changes));

  expect(JSON.stringify(asMember)).not.toContain(group.inviteCode);
  for (const { email } of four) expect(JSON.stringify([asMember, asAdmin])).not.toContain(email);
});

test('ids from another group are never honoured, even for an admin of both', async () => {
  const { ann, params } = shared;
  const own = await newGroup(ann);
  await joinAll(own, [outsider]);
  const before = await databaseText(server.db);

  const inputs = validInputs(shared);
  const namesAnId = (route) =>
    /:(?!groupId)\w+Id/.test(route.path) ||
    /"[0-9a-f]{24}"/.test(JSON.stringify(inputs[lineOf(route)] ?? {}));
  // Attendance drops whoever is not in the group, which its own test covers.
  const routes = groupRoutes.filter(
    (route) => namesAnId(route) && !route.path.includes('attendance'),
  );
  expect(routes.length).toBeGreaterThan(15);
  for (const route of routes) {
    const answer = await callRoute(
      ann,
      route,
      { ...params, groupId: own.id },
      inputs[lineOf(route)],
    );
    expect(`${lineOf(route)} ${verdict(answer)}`).toMatch(/404 NOT_FOUND$|400 INVALID_INPUT$/);
  }
  expect(await databaseText(server.db)).toBe(before);
});

import { serverForTests, countVerdicts, times, verdictOf } from '../setup/harness.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { signIn, signInAll } from '../support/people.js';
import { newGroup } from '../support/groups.js';

const server = serverForTests();
beforeEach(() => server.db.collection('quotas').deleteMany({}));

const join = (person, code) => person.attempt.post('/groups/join', { code });

test('sixty people behind one IP address sign in and join together', async () => {
  const ann = await signIn(server, 'Ann');
  const { inviteCode, path } = await newGroup(ann);
  const arrive = async (index) => {
    await server.visitor.get(`/invites/${inviteCode}`);
    const person = await signIn(server, `Player ${index}`);
    await join(person, 'TYPQ2345');
    return join(person, inviteCode);
  };
  expect(await countVerdicts(times(60, arrive))).toEqual({ 200: 60 });
  expect((await ann.get(path)).memberCount).toBe(61);
});

test('an account gets 30 wrong codes, even at once, and right ones never count', async () => {
  const [ann, bo, guesser] = await signInAll(server, ['Ann', 'Bo', 'Eve']);
  const { inviteCode } = await newGroup(ann);
  expect(await countVerdicts(times(40, () => join(ann, inviteCode)))).toEqual({ 200: 40 });
  expect(await countVerdicts(times(40, () => join(guesser, 'ABCD2345')))).toEqual({
    '404 CODE_NOT_RECOGNISED': 30,
    '429 RATE_LIMITED': 10,
  });
  const { status, headers } = await guesser.attempt.get(`/invites/${inviteCode}`);
  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await verdictOf(join(bo, inviteCode))).toBe('200');
});

test('an IP address gets 300 wrong codes, whatever it claims to be forwarding', async () => {
  const answers = [];
  while (answers.length < 302) {
    const visitor = apiCaller(server.url, null, {
      'X-Forwarded-For': `127.1.${answers.length % 200}.1`,
    });
    answers.push(await visitor.attempt.get('/invites/ABCD2345'));
  }
  expect(await countVerdicts(answers)).toEqual({
    '404 CODE_NOT_RECOGNISED': 300,
    '429 RATE_LIMITED': 2,
  });
});

test('an account that makes over 1,200 requests in a minute is slowed, and nobody else', async () => {
  const [ann, bo] = [await signIn(server), await signIn(server)];
  // An unknown route needs no database, so the count is reached well within the minute.
  for (let sent = 0; sent < 1200; sent += 50) {
    expect(await countVerdicts(times(50, () => ann.attempt.get('/nothing')))).toEqual({
      '404 NOT_FOUND': 50,
    });
  }
  const { error, headers } = await ann.attempt.get('/me');
  expect(error.code).toBe('RATE_LIMITED');
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  expect(await verdictOf(bo.attempt.get('/me'))).toBe('200');
});

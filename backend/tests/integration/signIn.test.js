import jwt from 'jsonwebtoken';
import { serverForTests, countVerdicts, databaseText, times, verdictOf } from '../setup/harness.js';
import { apiCaller } from '../../../scripts/lib/apiCaller.js';
import { newEmail, signIn } from '../support/people.js';

const server = serverForTests();

const request = (email) => server.visitor.attempt.post('/auth/request-code', { email });
const verify = (email, code) => server.visitor.attempt.post('/auth/verify', { email, code });
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const expireAll = (collection, filter = {}) =>
  server.db.collection(collection).updateMany(filter, { $set: { expiresAt: new Date(0) } });

async function emailedCode(email) {
  expect(await verdictOf(request(email))).toBe('200');
  return server.mailbox.codeFor(email);
}

test('an emailed code signs a new person in, once, to an empty account', async () => {
  const email = newEmail();
  const { data } = await request(email);
  expect(Object.keys(data)).toEqual(['expiresAt']);
  expect(Math.round((Date.parse(data.expiresAt) - Date.now()) / 60_000)).toBe(10);
  const code = server.mailbox.codeFor(email);
  expect(await databaseText(server.db)).not.toContain(`"${code}"`);

  const { token, user } = (await verify(email, code)).data;
  expect(user).toEqual({
    id: expect.any(String),
    email,
    displayName: null,
    hand: null,
    photoUrl: null,
    createdAt: expect.any(String),
    analyticsConsent: false,
    trackingStatus: 'notAsked',
  });
  expect(await apiCaller(server.url, token).get('/groups')).toEqual([]);
  expect(await verdictOf(verify(email, code))).toBe('400 CODE_EXPIRED');
});

test('case and spaces in the address or the code make no difference', async () => {
  const ann = await signIn(server, 'Ann', 'ann@example.com');
  await request('Ann@Example.com ');
  const { data } = await verify(' ANN@example.com', `${server.mailbox.codeFor(ann.email)} `);
  expect(data.user.id).toBe(ann.id);
});

test('only five of many guesses sent at once are judged, until a new code is requested', async () => {
  const email = newEmail();
  const code = await emailedCode(email);
  expect(await countVerdicts(times(20, () => verify(email, otherThan(code))))).toEqual({
    '400 CODE_WRONG': 5,
    '429 CODE_LOCKED': 15,
  });
  const locked = await verify(email, code);
  expect(locked.error.code).toBe('CODE_LOCKED');
  expect(locked.headers.get('Retry-After')).toBeNull();
  expect(await verdictOf(verify(email, await emailedCode(email)))).toBe('200');
});

test('the right code sent twice at once signs in once', async () => {
  const email = newEmail();
  const code = await emailedCode(email);
  expect(await countVerdicts(times(2, () => verify(email, code)))).toEqual({
    200: 1,
    '400 CODE_EXPIRED': 1,
  });
});

test('a code ends when a new one is sent, and when its time is up', async () => {
  const email = newEmail();
  const old = await emailedCode(email);
  let latest = old;
  while (latest === old) latest = await emailedCode(email);
  expect(await verdictOf(verify(email, old))).toBe('400 CODE_WRONG');
  await expireAll('signInCodes');
  expect(await verdictOf(verify(email, latest))).toBe('400 CODE_EXPIRED');
});

test('an address gets 5 codes in 15 minutes and 20 in a day', async () => {
  const email = newEmail();
  for (let burst = 0; burst < 4; burst += 1) {
    expect(await countVerdicts(times(5, () => request(email)))).toEqual({ 200: 5 });
    expect(await verdictOf(request(email))).toBe('429 RATE_LIMITED');
    await expireAll('quotas', { _id: /^codes-burst/ });
  }
  const { headers, error } = await request(email);
  expect(error.message).toMatch(/Try again in 24 hours/);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(86_000);
  expect(server.mailbox.messagesTo(email)).toHaveLength(20);
});

test('with the mail server down, the answer is a 503 and nothing is spent', async () => {
  const email = newEmail();
  const code = await emailedCode(email);
  await server.mailbox.stop();
  const answers = [];
  while (answers.length < 7) answers.push(await request(email));
  await server.mailbox.restart();

  expect(await countVerdicts(answers)).toEqual({ '503 UNAVAILABLE': 7 });
  expect(answers[0].error.message).toMatch(/email can’t be sent/);
  expect(await verdictOf(verify(email, code))).toBe('200');
  expect(await countVerdicts(times(4, () => request(email)))).toEqual({ 200: 4 });
});

test.each(['nobody@example.com', 'a@b', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: x'])(
  '%j is refused as an address',
  async (email) => {
    expect(await request(email)).toMatchObject({
      status: 400,
      error: { details: { field: 'email' } },
    });
  },
);

test('signing out revokes that login and no other', async () => {
  const phone = await signIn(server, 'Ann');
  const laptop = await signIn(server, null, phone.email);
  await phone.post('/auth/sign-out');
  expect(await verdictOf(phone.attempt.get('/me'))).toBe('401 SIGNED_OUT');
  expect((await laptop.get('/me')).displayName).toBe('Ann');
});

test('a token lasts 180 days, and an expired, forged or unsigned one is refused', async () => {
  const claims = jwt.decode((await signIn(server)).token);
  expect(Math.round((claims.exp - claims.iat) / 86_400)).toBe(180);
  for (const token of [
    jwt.sign({ ...claims, exp: claims.iat - 1 }, server.jwtSecret),
    jwt.sign(claims, 'another secret'),
    jwt.sign(claims, null, { algorithm: 'none' }),
    'junk',
  ]) {
    expect(await verdictOf(apiCaller(server.url, token).attempt.get('/me'))).toBe('401 SIGNED_OUT');
  }
});

import { countVerdicts, serverForTests, times, verdictOf } from '../setup/harness.js';
import { signIn } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });
const LOGS = '/me/session-logs';
const log = (person, fields) =>
  person.attempt.post(LOGS, { sessionId: 'cover-the-net', ...fields });

test('an exercise that is sent again is logged once, for each account', async () => {
  const [ann, bo] = [await signIn(server, 'Ann'), await signIn(server, 'Bo')];
  const repeats = times(5, () => log(ann, { clientId: 'exercise-1' }));
  expect(await countVerdicts(repeats)).toEqual({ 201: 1, 200: 4 });
  expect(await ann.get(LOGS)).toEqual([(await repeats[4]).data]);
  expect(await verdictOf(log(bo, { clientId: 'exercise-1' }))).toBe('201');
  expect(await countVerdicts(times(2, () => log(ann)))).toEqual({ 201: 2 });
});

test('one sent late keeps the time when it was done, which is never in the future', async () => {
  const ann = await signIn(server, 'Ann');
  const completedAt = '2025-03-10T18:30:00.000Z';
  expect((await log(ann, { completedAt })).data).toMatchObject({ completedAt });
  const { data } = await log(ann, { completedAt: '2999-01-01T00:00:00.000Z' });
  expect(Date.parse(data.completedAt)).toBeLessThanOrEqual(Date.now());
  for (const junk of ['yesterday', '2025-02-30T18:30:00.000Z']) {
    expect(await verdictOf(log(ann, { completedAt: junk }))).toBe('400 INVALID_INPUT');
  }
});

test('only its owner removes an entry', async () => {
  const [ann, eve] = [await signIn(server, 'Ann'), await signIn(server, 'Eve')];
  const [{ data: kept }, { data: mistake }] = [await log(ann), await log(ann)];
  expect(await verdictOf(eve.attempt.delete(`${LOGS}/${mistake.id}`))).toBe('404 NOT_FOUND');
  await ann.delete(`${LOGS}/${mistake.id}`);
  expect(await ann.get(LOGS)).toEqual([kept]);
});

import { serverForTests, verdictOf } from '../setup/harness.js';
import { editBody, groupOfFour, matchBody, setsFrom } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const attemptEdit = (person, path, match, changes) =>
  person.attempt.put(`${path}/matches/${match.id}`, editBody(match, changes));

test.each([
  ['score', '6-2 6-4', {}, { sets: setsFrom('6-3 6-4') }],
  ['date', '6-3 6-4', { playedOn: '2025-03-11' }, { playedOn: '2025-03-10' }],
])('correcting the %s to that of a later match asks first', async (_, score, typo, correction) => {
  const { ann, path, record, ratingOf } = await groupOfFour(server);
  const mine = await record(score, typo);
  const theirs = await record('6-3 6-4');
  const { revision } = await ann.get(path);

  const { error } = await attemptEdit(ann, path, mine, correction);
  expect(error).toMatchObject({ code: 'POSSIBLE_DUPLICATE', details: { matchId: theirs.id } });
  expect((await ann.get(path)).revision).toBe(revision);

  const allowed = await attemptEdit(ann, path, mine, { ...correction, allowDuplicate: true });
  expect([allowed.data.version, await ratingOf(ann)]).toEqual([2, 1530.5]);
});

test('correcting the teams to those of an earlier match asks, whichever way round', async () => {
  const { ann, bo, cy, di, path, record } = await groupOfFour(server);
  await record('6-3');
  const mine = await record('3-6', {}, [di, bo, cy, ann]);
  const teams = { teamA: [di.id, cy.id], teamB: [bo.id, ann.id] };
  expect(await verdictOf(attemptEdit(ann, path, mine, teams))).toBe('409 POSSIBLE_DUPLICATE');
});

test('an edit that keeps the date, teams and score is not asked again', async () => {
  const { ann, bo, path, record, edit } = await groupOfFour(server);
  await record();
  const second = await record(undefined, { allowDuplicate: true });
  const [season] = await ann.get(`${path}/seasons`);
  const edited = await edit(second, { seasonId: season.id, teamA: [bo.id, ann.id] });
  expect(edited).toMatchObject({ version: 2, seasonId: season.id });
});

test('restoring a deleted duplicate asks first', async () => {
  const { ann, path, record, ratingOf } = await groupOfFour(server);
  const first = await record();
  await ann.delete(`${path}/matches/${first.id}`);
  const second = await record();
  const restore = (body) => ann.attempt.post(`${path}/matches/${first.id}/restore`, body);

  for (const body of [undefined, {}, { allowDuplicate: false }]) {
    expect((await restore(body)).error).toMatchObject({
      code: 'POSSIBLE_DUPLICATE',
      details: { match: { id: second.id } },
    });
  }
  expect(await ratingOf(ann)).toBe(1516);
  await restore({ allowDuplicate: true });
  expect(await ratingOf(ann)).toBe(1530.5);
  expect((await restore()).data.id).toBe(first.id);
});

test('a match tiebreak repeats the same last set entered as 7–6', async () => {
  const { ann, four, path, record } = await groupOfFour(server);
  await record('6-4 3-6 [10-8]');
  const again = ann.attempt.post(`${path}/matches`, matchBody(four, '6-4 3-6 7-6'));
  expect(await verdictOf(again)).toBe('409 POSSIBLE_DUPLICATE');
});

test('of two typos corrected to one score at the same instant, one is asked', async () => {
  const { ann, path, record } = await groupOfFour(server);
  const typos = [await record('6-1'), await record('6-2')];
  const answers = await Promise.all(
    typos.map((match) => attemptEdit(ann, path, match, { sets: setsFrom('6-3') })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

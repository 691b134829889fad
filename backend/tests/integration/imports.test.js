import { randomUUID } from 'node:crypto';
import { daysAgo, ratingsByName } from '../../../scripts/lib/players.js';
import { allMatches } from '../operations/play.js';
import {
  countVerdicts,
  databaseText,
  serverForTests,
  times,
  verdict,
  verdictOf,
} from '../setup/harness.js';
import { editBody, groupOfFour, matchBody, newGroup } from '../support/groups.js';
import { HEADER, importForm, sampleFile } from '../support/imports.js';
import { signIn, via } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

async function emptyGroup(guestNames = []) {
  const admin = await signIn(server, 'Organiser');
  const { path } = await newGroup(admin);
  const guests = [];
  for (const displayName of guestNames)
    guests.push(await admin.post(`${path}/guests`, { displayName }));
  return { admin, path, guests, ...importsOf(admin, path) };
}

const importsOf = (admin, path) => ({
  run: (file, options) => admin.post(`${path}/imports`, importForm(file, options)),
  attempt: (file, options) => admin.attempt.post(`${path}/imports`, importForm(file, options)),
  undo: ({ id }) => admin.delete(`${path}/imports/${id}`),
  ratings: () => ratingsByName(admin, path),
  matches: async () => (await allMatches(admin, path)).reverse(),
});

const table = (...rows) => [HEADER, ...rows].join('\n');
const SAMPLES = ['teams-in-one-cell', 'winners-first', 'column-per-set'];

test.each(SAMPLES)('%s gives the same ratings, and the others then add nothing', async (name) => {
  const { run, ratings, matches } = await emptyGroup();
  expect(await run(sampleFile(name))).toMatchObject({ added: 3, alreadyThere: 0, problems: [] });
  expect(await ratings()).toEqual({
    Organiser: 1500,
    'Ann Reid': 1516,
    'José Núñez': 1516,
    'Cy Moss': 1516,
    'Di Fox': 1452,
  });
  const [, second] = await matches();
  expect(second).toMatchObject({ playedOn: '2026-03-16', importId: expect.any(String) });
  expect(second.sets[2].matchTiebreak).toEqual([10, 8]);
  for (const other of SAMPLES) {
    expect(await run(sampleFile(other))).toMatchObject({
      added: 0,
      alreadyThere: 3,
      newPlayers: [],
    });
  }
});

test('problems stop an import until they are skipped, and a preview writes nothing', async () => {
  const { admin, path, attempt, matches } = await emptyGroup();
  const file = sampleFile('problems');
  const { revision } = await admin.get(path);
  const before = await databaseText(server.db);

  const preview = await attempt(file, { dryRun: true });
  expect([preview.status, preview.data.id, preview.data.added]).toEqual([200, null, 4]);
  const { problems } = preview.data;
  expect(problems).toEqual(
    [/walkover/, /twice/, /only one player/, /no such date/, /into a date/, /9–1/].map(
      (cause, index) => ({ sheet: null, row: index + 4, message: expect.stringMatching(cause) }),
    ),
  );
  const refused = await attempt(file);
  expect([verdict(refused), refused.error.details]).toEqual(['409 ROWS_UNREADABLE', { problems }]);
  expect(await databaseText(server.db)).toBe(before);

  const { status, data } = await attempt(file, { skipProblems: true });
  expect([status, data]).toMatchObject([
    201,
    { added: 4, problems, newPlayers: ['Ann', 'Bo', 'Cy', 'Di'] },
  ]);
  const [, second] = await matches();
  expect([second.playedOn, second.sets[1].status]).toEqual(['2026-01-13', 'unfinished']);
  expect((await admin.get(path)).revision).toBe(revision + 4);
});

test('the admin is asked about dates and columns that the file leaves open', async () => {
  const { run, attempt, matches } = await emptyGroup();
  const rows = ['03/05/2026', '04/05/2026'].map((date) => `${date},Ann/Bo,Cy/Di,6-1`);
  const file = ['Datum,Wir,Ihr,Ergebnis', ...rows].join('\n');
  const columns = { date: [0], teamA: [1], teamB: [2], score: [3] };
  expect(await verdictOf(attempt(file))).toBe('409 COLUMNS_UNKNOWN');
  expect(await verdictOf(attempt(file, { columns }))).toBe('409 DATES_AMBIGUOUS');
  expect(await verdictOf(attempt(file, { columns: { ...columns, teamB: [1] } }))).toBe(
    '400 INVALID_INPUT',
  );
  await run(file, { columns, dateOrder: 'mdy' });
  expect((await matches()).map(({ playedOn }) => playedOn)).toEqual(['2026-03-05', '2026-04-05']);
});

test('a sheet of singles adds nothing, and says why', async () => {
  const { attempt } = await emptyGroup();
  const { error } = await attempt('Date,Player 1,Player 2,Score\n2026-03-02,Ann,Bo,6-1');
  expect(error.message).toMatch(/Nothing was added.*One row must hold one doubles match/);
});

describe('names', () => {
  const DAVE = table('2026-03-02,Dave/Bo,Cy/Di,6-1');

  test('a first name alone is offered, and never assumed', async () => {
    const { guests, run, ratings } = await emptyGroup(['Dave Kent', 'Dave Wilson']);
    const preview = await run(DAVE, { dryRun: true });
    expect(preview.newPlayers).toContain('Dave');
    expect(preview.names[0].near).toEqual(guests.map(({ id }) => ({ playerId: id })));

    const { newPlayers } = await run(DAVE, { players: { Dave: guests[1].id } });
    expect(newPlayers).toEqual(['Bo', 'Cy', 'Di']);
    expect(await ratings()).toMatchObject({ 'Dave Kent': 1500, 'Dave Wilson': 1516 });
  });

  test('a choice holds for a longer copy of the file, but not for another file', async () => {
    const { guests, run } = await emptyGroup(['Dave Kent']);
    await run(DAVE, { players: { Dave: guests[0].id } });
    const later = '2026-03-09,Dave/Cy,Bo/Di,6-2';
    expect(await run(table(later), { dryRun: true })).toMatchObject({ newPlayers: ['Dave'] });
    expect(await run(`${DAVE}\n${later}`)).toMatchObject({
      added: 1,
      alreadyThere: 1,
      newPlayers: [],
    });
  });

  test('twins in the file are offered, and can be made one', async () => {
    const { run, attempt } = await emptyGroup();
    const file = table('2026-03-02,J. Smith/Bo,Cy/Di,6-1', '2026-03-09,John Smith/Bo,Cy/Di,6-1');
    const { names } = await run(file, { dryRun: true });
    expect(names[0]).toMatchObject({ name: 'J. Smith', near: [{ name: 'John Smith' }] });

    for (const players of [{ Bo: 'Cy', Cy: 'Bo' }, { Bo: 'Nobody' }, { Bo: 'f'.repeat(24) }]) {
      expect(await verdictOf(attempt(file, { players }))).toBe('400 INVALID_INPUT');
    }
    const clash = await run(file, { dryRun: true, players: { Bo: 'Cy' } });
    expect(clash.problems.map(({ message }) => /twice/.test(message))).toEqual([true, true]);
    const { newPlayers } = await run(file, { players: { 'J. Smith': 'John Smith' } });
    expect(newPlayers.sort()).toEqual(['Bo', 'Cy', 'Di', 'John Smith']);
  });

  test('neither of two namesakes is assumed, and a linked guest’s name finds the member', async () => {
    const { admin, path, guests, run, ratings } = await emptyGroup(['Sam', 'Sam', 'The Boss']);
    await admin.post(`${path}/guests/${guests[2].id}/link`, { userId: admin.id });
    const { newPlayers } = await run(table('2026-03-02,the boss/Sam,Cy/Di,6-1'));
    expect(newPlayers).toEqual(['Sam', 'Cy', 'Di']);
    expect(await ratings()).toMatchObject({ Organiser: 1516 });
  });

  test('a long name is shortened, and one who has not played for a year arrives retired', async () => {
    const { admin, path, run } = await emptyGroup();
    const long = 'María del Carmen Rodríguez Fernández';
    const file = table(`${daysAgo(400)},${long}/Bo,Cy/Di,6-1`, `${daysAgo(3)},Ann/Bo,Cy/Di,6-1`);
    await run(file);
    const retired = (await admin.get(`${path}/players`)).filter(({ active }) => !active);
    expect(retired.map(({ displayName }) => displayName)).toEqual([long.slice(0, 30)]);
    expect(await run(file)).toMatchObject({ added: 0, newPlayers: [] });
  });
});

test('matches are counted off one for one against those that are there', async () => {
  const { ann, path, record } = await groupOfFour(server);
  const { run } = importsOf(ann, path);
  await record('6-3');
  const row = '2025-03-10,Di/Cy,Ann/Bo,3-6';
  expect(await run(table(row, row))).toMatchObject({ added: 1, alreadyThere: 1 });
  expect(await run(table(row, row, row))).toMatchObject({ added: 1, alreadyThere: 2 });
});

test('an imported match is in its season, and a correction to it outlasts a second import', async () => {
  const { admin, path, run, matches } = await emptyGroup();
  const file = table('2025-03-02,Ann/Bo,Cy/Di,6-1');
  await run(file);
  const [[match], [season]] = [await matches(), await admin.get(`${path}/seasons`)];
  expect(match.seasonId).toBe(season.id);
  await admin.put(`${path}/matches/${match.id}`, editBody(match, { playedOn: '2025-04-02' }));
  expect(await run(file)).toMatchObject({ added: 0, alreadyThere: 1 });

  await admin.patch(`${path}/seasons/${season.id}`, { status: 'closed' });
  const { problems } = await run(`${file}\n2025-03-09,Ann/Bo,Cy/Di,6-2`, { dryRun: true });
  expect(problems).toEqual([
    { sheet: null, row: 3, message: expect.stringMatching(/closed season/) },
  ]);
});

test('the same import at the same instant, with or without a clientId, adds its matches once', async () => {
  const { attempt, matches } = await emptyGroup();
  const file = sampleFile('winners-first');
  const clientId = randomUUID();
  const attempts = times(3, () => attempt(file, { clientId }));
  expect(await countVerdicts(attempts)).toEqual({ 200: 2, 201: 1 });
  const [first, ...repeats] = (await Promise.all(attempts)).map(({ data }) => data);
  expect(repeats).toEqual([first, first]);

  const longer = table('2026-05-04,Ann/Bo,Cy/Di,6-1');
  await Promise.all(times(3, () => attempt(longer)));
  expect(await matches()).toHaveLength(4);
});

test('guests past the group’s limit refuse the whole import', async () => {
  const { attempt, matches } = await emptyGroup();
  const rows = times(125, (n) => `${daysAgo(1)},An ${n}/Bo ${n},Cy ${n}/Di ${n},6-1`);
  expect(await verdictOf(attempt(table(...rows)))).toBe('409 GROUP_FULL');
  expect(await matches()).toEqual([]);
});

describe('an undo', () => {
  test('removes the matches on every server, and only the guests with no other past', async () => {
    const { admin, path, run, undo, ratings, matches } = await emptyGroup(['Ed', 'Flo']);
    const elsewhere = via(await server.addServer(), admin);
    const imported = await run(sampleFile('teams-in-one-cell'), { clientId: 'first-try' });
    const [, ed, flo, ann] = await elsewhere.get(`${path}/players`);
    const own = await admin.post(`${path}/matches`, matchBody([admin, ann, ed, flo]));
    expect(await admin.get(`${path}/imports`)).toMatchObject([
      { id: imported.id, fileName: 'results.csv', added: 3, firstDay: '2026-03-02' },
    ]);

    await undo(imported);
    await undo(imported);
    await run(sampleFile('teams-in-one-cell'), { clientId: 'first-try' });
    const expected = { Organiser: 1516, 'Ann Reid': 1516, Ed: 1484, Flo: 1484 };
    expect(await ratings()).toEqual(expected);
    expect(await ratingsByName(elsewhere, path)).toEqual(expected);
    expect((await matches()).map(({ id }) => id)).toEqual([own.id]);
    expect(await admin.get(`${path}/deleted-matches`)).toEqual([]);
    expect(await admin.get(`${path}/imports`)).toEqual([]);
    expect(await run(sampleFile('teams-in-one-cell'))).toMatchObject({ added: 3 });
  });

  test('of every import leaves no guest behind, in either order', async () => {
    const { run, undo, ratings } = await emptyGroup();
    const first = await run(table('2026-03-02,Ann/Bo,Cy/Di,6-1'));
    const second = await run(table('2026-03-09,Ann/Bo,Cy/Ed,6-1'));
    await undo(first);
    expect(Object.keys(await ratings())).toEqual(['Organiser', 'Ann', 'Bo', 'Cy', 'Ed']);
    await undo(second);
    expect(await ratings()).toEqual({ Organiser: 1500 });
  });

  test('keeps a guest whom another has been merged into', async () => {
    const { admin, path, guests, run, undo, ratings } = await emptyGroup(['Annie']);
    const imported = await run(table('2026-03-02,Ann/Bo,Cy/Di,6-1'));
    const ann = (await admin.get(`${path}/players`)).find(
      ({ displayName }) => displayName === 'Ann',
    );
    await admin.post(`${path}/guests/${guests[0].id}/link`, { userId: ann.id });
    await undo(imported);
    expect(await ratings()).toEqual({ Organiser: 1500, Ann: 1500 });
  });
});

test('deleting a group deletes its imports', async () => {
  const { admin, path, run } = await emptyGroup();
  const { id } = await run(sampleFile('column-per-set'));
  await admin.delete(path);
  expect(await databaseText(server.db)).not.toContain(id);
});

import { serverForTests, countVerdicts, times, verdictOf } from '../setup/harness.js';
import { signIn } from '../support/people.js';
import { groupOfFour, matchBody, newGroup, setsFrom } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

describe('recording', () => {
  test('6–3, 6–4 among four new members gives 1516 and 1484', async () => {
    const { ann, bo, cy, di, four, path } = await groupOfFour(server);
    expect(await di.get(`${path}/standings`)).toEqual({ rows: [], matchCount: 0 });

    const { status, data } = await cy.attempt.post(`${path}/matches`, matchBody(four));
    expect(status).toBe(201);
    expect(data).toMatchObject({
      winner: 'A',
      recordedBy: cy.id,
      seasonId: null,
      sets: [{ index: 0, gamesA: 6, gamesB: 3, status: 'completed' }, { index: 1 }],
      ratingChanges: [
        { userId: ann.id, before: 1500, after: 1516 },
        { userId: bo.id, before: 1500, after: 1516 },
        { userId: cy.id, before: 1500, after: 1484 },
        { userId: di.id, before: 1500, after: 1484 },
      ],
    });
    expect(await bo.get(`${path}/matches/${data.id}`)).toEqual({ ...data, history: [] });
    expect(await bo.get(`${path}/matches`)).toEqual({ items: [data], nextCursor: null });
    const { rows } = await di.get(`${path}/standings`);
    expect(rows.map((row) => [row.rank, row.won, row.setDifference, row.rating])).toEqual([
      [1, 1, 2, 1516],
      [1, 1, 2, 1516],
      [3, 0, -2, 1484],
      [3, 0, -2, 1484],
    ]);
  });

  test.each([
    ['6-4 3-6 [10-8]', 'A', { played: 1, setsWon: 2, setsLost: 1, gamesWon: 10, gamesLost: 10 }],
    ['6-3 4-6', 'none', { played: 1, setsWon: 1, setsLost: 1, winPercent: null }],
    ['6-3 2-5u', 'A', { played: 1, gamesWon: 6, gamesLost: 3, winPercent: 100 }],
    ['4-4u', 'none', { played: 0, setsWon: 0, gamesWon: 0 }],
  ])('%s has the winner %s', async (score, winner, stats) => {
    const { ann, record, playerOf } = await groupOfFour(server);
    const match = await record(score);
    expect(match.winner).toBe(winner);
    expect(match.ratingChanges).toHaveLength(winner === 'none' ? 0 : 4);
    expect(await playerOf(ann)).toMatchObject({ stats, rating: winner === 'A' ? 1516 : 1500 });
  });

  test('a back-dated match is replayed in its place', async () => {
    const { ann, record, ratingOf } = await groupOfFour(server);
    await record('6-3', { playedOn: '2025-03-10' });
    await record('3-6', { playedOn: '2025-03-03' });
    expect(await ratingOf(ann)).toBe(1501.5);
  });

  test('a bad match is refused by field, and nothing changes', async () => {
    const { ann, bo, cy, four, path } = await groupOfFour(server);
    const stranger = await signIn(server, 'Eve');
    const [foreignSeason] = await stranger.get(`${(await newGroup(stranger)).path}/seasons`);
    const [season] = await ann.get(`${path}/seasons`);
    const before = await ann.get(path);

    for (const [fields, field, message] of [
      [{ sets: setsFrom('6-5') }, 'sets[0]', /6–5/],
      [{ sets: setsFrom('4-2') }, 'sets[0]', /unfinished/],
      [{ teamA: [ann.id, bo.id], teamB: [ann.id, cy.id] }, 'teamB', /four different/],
      [{ teamA: [ann.id, stranger.id] }, 'teamA', /isn’t in this group/],
      [{ playedOn: '2999-01-01' }, 'playedOn', /still to come/],
      [{ seasonId: foreignSeason.id }, 'seasonId', /this group’s seasons/],
      [{ seasonId: season.id, playedOn: '2024-12-31' }, 'seasonId', /outside 2025/],
      [{ winner: 'B' }, 'winner', /not something/],
    ]) {
      const { status, error } = await ann.attempt.post(
        `${path}/matches`,
        matchBody(four, '6-3', fields),
      );
      expect({ status, ...error }).toEqual({
        status: 400,
        code: 'INVALID_INPUT',
        message: expect.stringMatching(message),
        details: { field },
      });
    }
    expect(await ann.get(path)).toEqual(before);
    expect((await ann.get(`${path}/matches`)).items).toEqual([]);
  });
});

describe('sending twice', () => {
  test.each([false, true])('makes one match (allowDuplicate: %s)', async (allowDuplicate) => {
    const { ann, four, path } = await groupOfFour(server);
    const body = matchBody(four, '6-3', { allowDuplicate });
    const saves = times(5, () => ann.attempt.post(`${path}/matches`, body));
    expect(await countVerdicts(saves)).toEqual({ 201: 1, 200: 4 });
    expect((await ann.get(`${path}/matches`)).items).toHaveLength(1);
  });

  test('a resend writes nothing, whatever has happened since', async () => {
    const { ann, four, path, edit } = await groupOfFour(server);
    const body = matchBody(four);
    const edited = await edit(await ann.post(`${path}/matches`, body), { sets: setsFrom('0-6') });
    const [season] = await ann.get(`${path}/seasons`);
    await ann.patch(`${path}/seasons/${season.id}`, { status: 'closed' });
    const { revision } = await ann.get(path);
    expect(await ann.attempt.post(`${path}/matches`, body)).toMatchObject({
      status: 200,
      data: edited,
    });
    expect((await ann.get(path)).revision).toBe(revision);

    await ann.delete(`${path}/matches/${edited.id}`);
    expect(await ann.post(`${path}/matches`, body)).toMatchObject({ id: edited.id, deleted: true });
    expect((await ann.get(`${path}/matches`)).items).toEqual([]);
  });

  test('the same match from the other team’s side is offered as a duplicate', async () => {
    const { ann, bo, cy, di, path, record } = await groupOfFour(server);
    const first = await record('6-3 4-6 [10-8]');
    const save = (score, fields) =>
      di.attempt.post(`${path}/matches`, matchBody([di, cy, bo, ann], score, fields));

    expect((await save('3-6 6-4 [8-10]')).error).toMatchObject({
      code: 'POSSIBLE_DUPLICATE',
      details: { matchId: first.id, match: first },
    });
    expect(await verdictOf(save('4-6 6-3 [8-10]'))).toBe('201');
    expect(await verdictOf(save('3-6 6-4 [8-10]', { playedOn: '2025-03-11' }))).toBe('201');
    expect(await verdictOf(save('3-6 6-4 [8-10]', { allowDuplicate: true }))).toBe('201');
  });
});

describe('reading', () => {
  test('pages run newest first, and a cursor outlives the match that it came from', async () => {
    const { ann, path, record } = await groupOfFour(server);
    const ids = [];
    for (const day of ['05', '01', '05', '09', '03']) {
      ids.push((await record('6-0', { playedOn: `2025-03-${day}`, allowDuplicate: true })).id);
    }
    const page = (cursor) => ann.get(`${path}/matches?limit=2&cursor=${cursor}`);
    const first = await page('');
    await ann.delete(`${path}/matches/${ids[2]}`);
    const second = await page(first.nextCursor);
    const third = await page(second.nextCursor);

    const listed = [first, second, third].flatMap(({ items }) => items.map(({ id }) => id));
    expect(listed).toEqual([3, 2, 0, 4, 1].map((index) => ids[index]));
    expect(third.nextCursor).toBeNull();
    for (const query of [
      'limit=0',
      'limit=201',
      'limit=1&limit=2',
      'cursor=x',
      'playerId[$ne]=1',
    ]) {
      expect(await verdictOf(ann.attempt.get(`${path}/matches?${query}`))).toBe(
        '400 INVALID_INPUT',
      );
    }
  });

  test('filters, profiles and head-to-heads agree with the matches', async () => {
    const { ann, bo, cy, di, path, record, playerOf } = await groupOfFour(server);
    const gil = await bo.post(`${path}/guests`, { displayName: 'Gil' });
    const won = await record('6-3', { playedOn: '2024-12-31' });
    const split = await record('6-3 3-6', { playedOn: '2025-01-01' });
    const lost = await record('2-6', {}, [ann, gil, bo, di]);
    const [season] = await ann.get(`${path}/seasons`);

    const listed = async (query) => (await cy.get(`${path}/matches?${query}`)).items;
    expect(await listed(`playerId=${gil.id}`)).toEqual([lost]);
    expect(await listed(`seasonId=${season.id}&playerId=${cy.id}`)).toEqual([split]);

    expect(await playerOf(ann)).toMatchObject({
      matchCount: 3,
      lastPlayedOn: '2025-03-10',
      stats: { played: 3, won: 1, lost: 1, winPercent: 50 },
      form: ['won', 'split', 'lost'],
      history: [
        { playedOn: '2024-12-31', rating: 1516 },
        { playedOn: '2025-03-10', rating: 1499.6 },
      ],
      partners: [
        { playerId: bo.id, played: 2, won: 1, lost: 0 },
        { playerId: gil.id, played: 1, won: 0, lost: 1 },
      ],
    });
    expect(await cy.get(`${path}/head-to-head?playerA=${bo.id}&playerB=${ann.id}`)).toEqual({
      opponents: {
        matchCount: 1,
        played: 1,
        won: 1,
        lost: 0,
        setsWon: 1,
        setsLost: 0,
        gamesWon: 6,
        gamesLost: 2,
        matches: [lost],
        nextCursor: null,
      },
      partners: {
        matchCount: 2,
        played: 2,
        won: 1,
        lost: 0,
        setsWon: 2,
        setsLost: 1,
        gamesWon: 15,
        gamesLost: 12,
        matches: [split, won],
        nextCursor: null,
      },
    });
    const self = cy.attempt.get(`${path}/head-to-head?playerA=${bo.id}&playerB=${bo.id}`);
    expect(await verdictOf(self)).toBe('400 INVALID_INPUT');
  });
});

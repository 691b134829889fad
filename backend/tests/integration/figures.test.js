import { dayOf, ratedResultOf } from '@doubles/rules';
import { serverForTests, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const idsOf = (matches) => matches.map(({ id }) => id);

test('a match dated before a closed season, recorded after its close, leaves its table alone', async () => {
  const { ann, bo, cy, di, path, record, ratingOf } = await groupOfFour(server);
  await record();
  const [season] = await ann.get(`${path}/seasons`);
  const table = () => bo.get(`${path}/standings?seasonId=${season.id}`);
  await ann.patch(`${path}/seasons/${season.id}`, { status: 'closed' });
  const closed = await table();
  expect(closed.rows.map(({ rank }) => rank)).toEqual([1, 1, 3, 3]);

  await record('6-0', { playedOn: '2024-06-01' }, [bo, cy, ann, di]);

  expect(await table()).toEqual(closed);
  expect(await ratingOf(bo)).toBe(1532);
  await ann.patch(`${path}/seasons/${season.id}`, { status: 'open' });
  expect((await table()).rows.map(({ rank }) => rank)).toEqual([1, 2, 3, 4]);
});

describe('a day', () => {
  test('has its matches in order of play, and figures that follow a correction', async () => {
    const { ann, bo, cy, di, path, record } = await groupOfFour(server);
    const earlier = await record('6-3', { playedOn: '2025-03-03' });
    const upset = await record('4-6');
    const stopped = await record('3-3u');
    await record('6-1', { playedOn: '2025-03-11' });
    const day = () => bo.get(`${path}/days/2025-03-10`);

    const row = ({ id }, won, change) => ({
      playerId: id,
      matchCount: 2,
      played: 1,
      won,
      lost: 1 - won,
      change,
    });
    expect(await day()).toEqual({
      date: '2025-03-10',
      matchCount: 2,
      players: [row(cy, 1, 17.5), row(di, 1, 17.5), row(ann, 0, -17.5), row(bo, 0, -17.5)],
      climberIds: [cy.id, di.id],
      upset: { percent: 45.4, match: upset },
      matches: [upset, stopped],
    });
    const { players, matches } = await day();
    expect(dayOf(matches.map(ratedResultOf)).players).toEqual(players);

    await ann.delete(`${path}/matches/${earlier.id}`);
    expect(await day()).toMatchObject({
      upset: null,
      players: [16, 16, -16, -16].map((change) => ({ change })),
    });
  });

  test('with no matches is empty, and one that is no date is refused', async () => {
    const { ann, path } = await groupOfFour(server);
    expect(await ann.get(`${path}/days/2025-03-10`)).toMatchObject({
      matchCount: 0,
      matches: [],
      upset: null,
    });
    expect(await verdictOf(ann.attempt.get(`${path}/days/2025-02-30`))).toBe('400 INVALID_INPUT');
  });
});

test('a head-to-head has sets and games, and filters by season', async () => {
  const { ann, cy, group, path, record } = await groupOfFour(server);
  const [guest] = await addGuests(ann, group, 1);
  await record('6-0', { playedOn: '2024-12-31' });
  await record('6-4 3-6 [8-10]');
  await record('6-3 3-6');
  await record('4-4u');
  const [season] = await ann.get(`${path}/seasons`);
  const address = `${path}/head-to-head?playerA=${ann.id}&playerB=${cy.id}`;

  expect((await ann.get(address)).opponents).toMatchObject({ matchCount: 4, played: 3, won: 1 });
  expect((await ann.get(`${address}&seasonId=${season.id}`)).opponents).toMatchObject({
    matchCount: 3,
    played: 2,
    won: 0,
    lost: 1,
    setsWon: 2,
    setsLost: 3,
    gamesWon: 18,
    gamesLost: 20,
    nextCursor: null,
  });
  expect(await verdictOf(ann.attempt.get(`${address}&seasonId=${guest.id}`))).toBe('404 NOT_FOUND');
});

test('of 230 matches on one day, meetings page through all, and the day counts all', async () => {
  const { ann, cy, path, record } = await groupOfFour(server);
  const matches = [];
  while (matches.length < 230) {
    matches.push(await record(matches.length === 229 ? '0-6' : '6-0', { allowDuplicate: true }));
  }
  const pair = `playerA=${ann.id}&playerB=${cy.id}`;

  const { opponents } = await ann.get(`${path}/head-to-head?${pair}`);
  const listed = [...opponents.matches];
  for (let cursor = opponents.nextCursor; cursor;) {
    const page = await ann.get(`${path}/meetings?${pair}&as=opponents&cursor=${cursor}`);
    listed.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(opponents.matches).toHaveLength(20);
  expect(idsOf(listed.reverse())).toEqual(idsOf(matches));

  const day = await ann.get(`${path}/days/2025-03-10`);
  expect(idsOf(day.matches)).toEqual(idsOf(matches.slice(0, 200)));
  expect(day.players[0]).toMatchObject({ matchCount: 230, won: 229 });
  expect(day.upset.match.id).toBe(matches.at(-1).id);
}, 120_000);

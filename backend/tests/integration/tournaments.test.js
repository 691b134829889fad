import { serverForTests, times, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour, setsFrom } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

async function groupWithGuests(count) {
  const scene = await groupOfFour(server);
  const { ann, group, path, record } = scene;
  const ids = (await addGuests(ann, group, count)).map(({ id }) => id);
  const pairs = (size) => times(size, (index) => ids.slice(index * 2, index * 2 + 2));
  const draft = (size) => ann.post(`${path}/tournaments`, { name: 'Cup', teams: pairs(size) });
  return {
    ...scene,
    pairs,
    draft,
    start: async (size) => ann.post(`${path}/tournaments/${(await draft(size)).id}/start`),
    reload: ({ id }) => ann.get(`${path}/tournaments/${id}`),
    play: ({ teams }, slot, score = '6-3') =>
      record(score, { tournamentMatchId: slot.id, allowDuplicate: true }, [
        ...teams[slot.teamIndexA],
        ...teams[slot.teamIndexB],
      ]),
    remove: (match) => ann.delete(`${path}/matches/${match.id}`),
    restore: (match) => ann.post(`${path}/matches/${match.id}/restore`),
  };
}

test('every size from 4 to 16 plays out in one match fewer than teams', async () => {
  const { ann, path, start, reload, play } = await groupWithGuests(32);
  for (let size = 4; size <= 16; size += 1) {
    let cup = await start(size);
    let played = 0;
    for (; cup.status === 'running'; played += 1) {
      await play(
        cup,
        cup.matches.find(({ open }) => open),
        played % 2 ? '6-3' : '3-6',
      );
      cup = await reload(cup);
    }
    expect(played).toBe(size - 1);
    expect(cup).toMatchObject({
      status: 'finished',
      championIndex: cup.matches.at(-1).winnerTeamIndex,
    });
    expect(cup.matches.filter(({ bye, round }) => bye && round > 1)).toEqual([]);
  }
  const listed = await ann.get(`${path}/tournaments`);
  expect(listed.map(({ teams }) => teams.length)).toEqual(times(13, (index) => 16 - index));
}, 120_000);

test('a draft has no bracket, and starting it gives the best-rated team a bye', async () => {
  const { ann, four, path, pairs, draft, record } = await groupWithGuests(14);
  const cup = await draft(7);
  expect(cup).toMatchObject({ status: 'draft', matches: [], championIndex: null });
  await record('6-0', {}, [...pairs(7)[5], ...four.slice(0, 2)]);
  const started = await ann.post(`${path}/tournaments/${cup.id}/start`);
  expect(started.matches.filter(({ bye }) => bye)).toMatchObject([
    { winnerTeamIndex: 5, open: false },
  ]);
  expect(await ann.post(`${path}/tournaments/${cup.id}/start`)).toEqual(started);
});

test('a semi-final can be reversed before the final, but not after it', async () => {
  const { start, reload, play, edit, remove } = await groupWithGuests(8);
  const cup = await start(4);
  const semi = await play(cup, cup.matches[0]);
  await play(cup, cup.matches[1]);
  const reversed = await edit(semi, { sets: setsFrom('3-6') });
  const final = (await reload(cup)).matches[2];
  expect(final.teamIndexA).toBe(cup.matches[0].teamIndexB);

  await play(cup, final);
  await expect(edit(reversed, { sets: setsFrom('6-3') })).rejects.toThrow('409 NEXT_ROUND_PLAYED');
  await expect(remove(reversed)).rejects.toThrow('409 NEXT_ROUND_PLAYED');
  expect((await edit(reversed, { sets: setsFrom('0-6') })).winner).toBe('B');
});

test('a slot takes one result, between its own two teams', async () => {
  const { start, reload, play, edit, remove, restore } = await groupWithGuests(8);
  const cup = await start(4);
  const [first, second, final] = cup.matches;
  await expect(play(cup, { ...second, id: first.id })).rejects.toThrow('400 INVALID_INPUT');
  await expect(play(cup, { ...first, id: final.id })).rejects.toThrow('409 ROUND_NOT_READY');

  const rainedOff = await play(cup, first, '2-2u');
  expect((await reload(cup)).matches[0]).toMatchObject({ open: true, matchId: null });
  const replay = await play(cup, first);
  expect((await reload(cup)).matches[0]).toMatchObject({ open: false, matchId: replay.id });
  await expect(play(cup, first)).rejects.toThrow('409 ROUND_TAKEN');
  await expect(edit(rainedOff, { sets: setsFrom('6-2') })).rejects.toThrow('409 ROUND_TAKEN');

  await remove(replay);
  await edit(rainedOff, { sets: setsFrom('6-2') });
  await expect(restore(replay)).rejects.toThrow('409 ROUND_TAKEN');
});

test('a bracket survives a guest’s link and its undoing', async () => {
  const { ann, di, path, start, reload, play } = await groupWithGuests(8);
  const { id, teams } = await start(4);
  const link = `${path}/guests/${teams[0][0]}/link`;
  await ann.post(link, { userId: di.id });
  const cup = await reload({ id });
  expect(cup.teams[0][0]).toBe(di.id);
  const match = await play(cup, cup.matches[0]);

  await ann.delete(link);
  expect((await ann.get(`${path}/matches/${match.id}`)).teamA).toEqual(teams[0]);
  expect((await reload(cup)).matches[0].winnerTeamIndex).toBe(0);
});

test('a tournament is deleted only with no live match, which can then be restored alone', async () => {
  const { ann, path, start, play, remove, restore } = await groupWithGuests(8);
  const cup = await start(4);
  const match = await play(cup, cup.matches[0]);
  const deleteCup = () => verdictOf(ann.attempt.delete(`${path}/tournaments/${cup.id}`));
  expect(await deleteCup()).toBe('409 TOURNAMENT_PLAYED');
  await remove(match);
  expect(await deleteCup()).toBe('200');
  expect(await restore(match)).toMatchObject({ tournamentMatchId: null, winner: 'A' });
});

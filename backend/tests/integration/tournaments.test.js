import { LIMITS } from '@doubles/rules';
import { newId } from '../../src/models/define.js';
import { countVerdicts, serverForTests, times, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour, matchBody, setsFrom } from '../support/groups.js';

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
    award: (person, { id }, slot, awardedTo) =>
      person.put(`${path}/tournaments/${id}/slots/${slot.id}`, { awardedTo }),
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

test('a repeated clientId makes one tournament, even at the same instant', async () => {
  const { ann, path, pairs } = await groupWithGuests(8);
  const body = { clientId: 'club-cup-1', name: 'Cup', teams: pairs(4) };
  const attempts = times(4, () => ann.attempt.post(`${path}/tournaments`, body));
  expect(await countVerdicts(attempts)).toEqual({ 200: 3, 201: 1 });
  expect(await ann.get(`${path}/tournaments`)).toHaveLength(1);
});

test('a group past the limit still opens, and takes no more tournaments', async () => {
  const { ann, group, path, pairs, draft } = await groupWithGuests(8);
  const stored = { groupId: group.id, name: 'Old', teams: pairs(4), seeding: [], slotIds: [] };
  await server.db
    .collection('tournaments')
    .insertMany(
      times(LIMITS.tournamentsPerGroup + 1, (order) => ({ ...stored, _id: newId(), order })),
    );
  await ann.patch(path, { name: 'Renamed' });
  expect(await ann.get(`${path}/tournaments`)).toHaveLength(LIMITS.tournamentsPerGroup + 1);
  await expect(draft(4)).rejects.toThrow('409 LIMIT_REACHED');
});

test('a draft names those who have left, and starts once its pairs are changed', async () => {
  const { ann, bo, cy, path, pairs, draft } = await groupWithGuests(8);
  const cup = await draft(4);
  const address = `${path}/tournaments/${cup.id}`;
  for (const id of cup.teams[3]) await ann.patch(`${path}/guests/${id}`, { active: false });
  expect((await ann.attempt.post(`${address}/start`)).error.message).toBe(
    'No longer in the group: Guest 6, Guest 7. Change the pairs first.',
  );

  const changed = { name: 'Plate', teams: [...pairs(3), [bo.id, cy.id]] };
  await ann.put(address, changed);
  expect(await ann.post(`${address}/start`)).toMatchObject({ ...changed, status: 'running' });
  await expect(ann.put(address, changed)).rejects.toThrow('409 TOURNAMENT_STARTED');
});

describe('an award', () => {
  test('takes a draw to its champions with no match and no rating change', async () => {
    const { ann, bo, path, start, award } = await groupWithGuests(10);
    let cup = await start(5);
    while (cup.status === 'running') {
      const slot = cup.matches.find(({ open }) => open);
      cup = await award(bo, cup, slot, slot.teamIndexB);
    }
    const final = cup.matches.at(-1);
    expect(final).toMatchObject({ awardedTo: final.teamIndexB, awardedBy: bo.id, matchId: null });
    expect(cup.championIndex).toBe(final.teamIndexB);
    const ratings = (await ann.get(`${path}/players`)).map(({ rating }) => rating);
    expect(new Set(ratings)).toEqual(new Set([1500]));
  });

  test('outranks the score of a pair that retires, until it is taken back', async () => {
    const { ann, start, play, award, ratingOf, edit } = await groupWithGuests(8);
    const cup = await start(4);
    const [slot] = cup.matches;
    const match = await play(cup, slot, '6-3 2-1u');
    const awarded = await award(ann, cup, slot, slot.teamIndexB);
    expect(awarded.matches[0].matchId).toBe(match.id);
    expect(awarded.matches[2].teamIndexA).toBe(slot.teamIndexB);
    expect(await ratingOf({ id: match.teamA[0] })).toBe(1516);

    const ready = await award(ann, cup, cup.matches[1], cup.matches[1].teamIndexA);
    const final = await play(cup, ready.matches[2]);
    // The score can still be reversed, since the same pair goes through either way.
    const reversed = await edit(match, { sets: setsFrom('3-6 2-1u') });
    await edit(reversed, { sets: match.sets });
    await expect(award(ann, cup, slot, null)).rejects.toThrow('409 NEXT_ROUND_PLAYED');
    await edit(final, { tournamentMatchId: null });
    expect((await award(ann, cup, slot, null)).matches[2].teamIndexA).toBe(slot.teamIndexA);
  });

  test('is changed only by its giver, the match’s recorder or an admin', async () => {
    const { ann, bo, cy, di, path, start, award } = await groupWithGuests(8);
    const cup = await start(4);
    const [slot] = cup.matches;
    const [a, b] = [slot.teamIndexA, slot.teamIndexB];
    const players = [...cup.teams[a], ...cup.teams[b]];
    await bo.post(`${path}/matches`, matchBody(players, '4-4u', { tournamentMatchId: slot.id }));
    await award(cy, cup, slot, a);
    await expect(award(di, cup, slot, b)).rejects.toThrow('403 NOT_ALLOWED');
    await award(cy, cup, slot, b);
    await award(bo, cup, slot, a);
    expect((await award(ann, cup, slot, null)).matches[0].open).toBe(true);
  });

  test('needs a ready slot and one of its teams, and a repeat writes nothing', async () => {
    const { ann, path, start, award } = await groupWithGuests(10);
    const cup = await start(5);
    const slot = cup.matches.find(({ open }) => open);
    for (const unready of [cup.matches[0], cup.matches.at(-1)]) {
      await expect(award(ann, cup, unready, 0)).rejects.toThrow('409 ROUND_NOT_READY');
    }
    for (const awardedTo of [0, undefined, '3']) {
      await expect(award(ann, cup, slot, awardedTo)).rejects.toThrow('400 INVALID_INPUT');
    }
    await expect(award(ann, await start(4), slot, null)).rejects.toThrow('404 NOT_FOUND');

    await award(ann, cup, slot, slot.teamIndexA);
    const { revision } = await ann.get(path);
    await award(ann, cup, slot, slot.teamIndexA);
    expect((await ann.get(path)).revision).toBe(revision);
  });

  test('holds the round before it, as a match does', async () => {
    const { ann, start, play, award, remove } = await groupWithGuests(8);
    const cup = await start(4);
    const [first, second, final] = cup.matches;
    const semi = await play(cup, first);
    await play(cup, second);
    await award(ann, cup, final, first.teamIndexA);
    await expect(remove(semi)).rejects.toThrow('409 NEXT_ROUND_PLAYED');
    await award(ann, cup, final, null);
    await remove(semi);
  });
});

test('a part score is named by its slot, and finishing it decides the round', async () => {
  const { start, reload, play, edit } = await groupWithGuests(8);
  const cup = await start(4);
  const match = await play(cup, cup.matches[0], '6-4 4-6');
  expect((await reload(cup)).matches[0]).toMatchObject({ open: true, partMatchId: match.id });
  await edit(match, { sets: setsFrom('6-4 4-6 [10-8]') });
  expect((await reload(cup)).matches[0]).toMatchObject({ matchId: match.id, partMatchId: null });
});

test('an edit attaches a match to its round, leaves it there, or detaches it', async () => {
  const { start, reload, record, edit } = await groupWithGuests(8);
  const cup = await start(4);
  const [slot, other] = cup.matches;
  const matchInSlot = async () => (await reload(cup)).matches[0].matchId;
  const match = await record('6-3', {}, [
    ...cup.teams[slot.teamIndexB],
    ...cup.teams[slot.teamIndexA],
  ]);
  await expect(edit(match, { tournamentMatchId: other.id })).rejects.toThrow('400 INVALID_INPUT');

  const attached = await edit(match, { tournamentMatchId: slot.id });
  const corrected = await edit(attached, { sets: setsFrom('6-2') });
  expect(await matchInSlot()).toBe(match.id);
  await edit(corrected, { tournamentMatchId: null });
  expect(await matchInSlot()).toBeNull();
});

test('a later round is named, and comes back as an ordinary match once the draw has changed', async () => {
  const { ann, path, start, reload, play, edit, remove, restore } = await groupWithGuests(8);
  const cup = await start(4);
  const semi = await play(cup, cup.matches[0]);
  await play(cup, cup.matches[1]);
  const final = await play(cup, (await reload(cup)).matches[2]);

  const { error } = await ann.attempt.delete(`${path}/matches/${semi.id}`);
  expect(error.message).toContain('Final, Guest 0 & Guest 1 v Guest 2 & Guest 3');
  expect(error.details.matchId).toBe(final.id);
  await remove(final);
  await edit(semi, { sets: setsFrom('3-6') });
  expect(await restore(final)).toMatchObject({ tournamentMatchId: null, winner: 'A' });
});

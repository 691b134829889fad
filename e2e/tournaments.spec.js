import { addGuests, groupOfFour, matchBody } from '../backend/tests/support/groups.js';
import {
  control,
  field,
  loseNextReply,
  seatPlayers,
  see,
  tap,
  tapGames,
  tapInSheet,
  tapOnWeakSignal,
  text,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const LIST = '/standings?view=tournaments';
const OPEN_SLOT = /^Record this match: /;

async function groupWithDraft(server) {
  const { ann, bo, four, group, path } = await groupOfFour(server);
  const ids = [...four, ...(await addGuests(ann, group, 4))].map(({ id }) => id);
  const teams = [0, 2, 4, 6].map((index) => ids.slice(index, index + 2));
  const { id } = await ann.post(`${path}/tournaments`, { name: 'Club Cup', teams });
  return { ann, bo, path, teams, address: `/tournaments/${id}` };
}

const SEMI = 'Ann & Bo v Guest 2 & Guest 3';

/** A running cup whose first semi-final is `SEMI`. `play` records a slot as Bo. */
async function groupWithCup(server) {
  const scene = await groupWithDraft(server);
  const { ann, bo, path, teams, address } = scene;
  await ann.post(`${path}${address}/start`);
  const slots = async () => (await ann.get(path + address)).matches;
  async function play(index, score) {
    const { id, teamIndexA, teamIndexB } = (await slots())[index];
    const players = [...teams[teamIndexA], ...teams[teamIndexB]];
    return bo.post(`${path}/matches`, matchBody(players, score, { tournamentMatchId: id }));
  }
  return {
    ...scene,
    play,
    slots,
    expectThrough: (teamIndex) =>
      expect
        .poll(async () => (await slots())[0].winnerTeamIndex, { timeout: 30_000 })
        .toBe(teamIndex),
    matches: async () => (await ann.get(`${path}/matches`)).items,
  };
}

/** From the bracket: records the first open slot as a win for its second team. */
async function recordUpset(page) {
  const label = await control(page, OPEN_SLOT).first().getAttribute('aria-label');
  const [losers, winners] = label.replace(OPEN_SLOT, '').split(' v ');
  await tap(page, label);
  await tapGames(page, 1, losers, 3);
  await tap(page, 'Save match');
  await see(page, `${winners} won`);
  await tap(page, 'Back');
  await expect(control(page, label)).toHaveCount(0);
  return winners;
}

test('five pairs are entered, and play through the bracket to a champion', async ({
  server,
  openPhone,
}) => {
  const { ann, group, path } = await groupOfFour(server);
  const guests = (await addGuests(ann, group, 6)).map((guest) => guest.displayName);
  const page = await openPhone({ as: ann, path: LIST });
  await see(page, 'No tournaments yet');
  await tap(page, 'New tournament');
  await field(page, 'Tournament name').fill('Club Cup');
  const enter = async (names) => {
    for (const name of names) await tap(page, `${name} Not entered`);
  };

  await enter(['Ann', 'Bo', 'Cy', 'Di']);
  await tap(page, 'Create tournament');
  await see(page, 'A tournament has 4 to 16 teams.');
  await enter(guests);
  await tap(page, 'Bo Team 1, with Ann');
  await see(page, 'Choose two players for each team.');
  await enter(['Bo']);
  await loseNextReply(page, 'POST', '**/tournaments');
  await tap(page, 'Create tournament');
  await see(page, /^This needs a connection/);
  await tap(page, 'Create tournament');

  await see(page, 'Draft · 5 teams');
  expect(await ann.get(`${path}/tournaments`)).toHaveLength(1);
  await tap(page, 'Start tournament');
  await see(page, 'Running · 5 teams');
  await expect(page.getByText('Bye', { exact: true })).toHaveCount(3);
  let champions;
  for (let played = 0; played < 4; played += 1) champions = await recordUpset(page);

  await expect(text(page, `Champions: ${champions}`).first()).toBeInViewport();
  await expect(control(page, OPEN_SLOT)).toHaveCount(0);
  await tap(page, 'Back');
  await expect(control(page, `Club Cup Won by ${champions} Finished`)).toBeVisible();
  const { items } = await ann.get(`${path}/matches`);
  expect(items.map((match) => match.ratingChanges.length)).toEqual([4, 4, 4, 4]);
});

test('a round recorded with no signal shows as pending, then advances its winners', async ({
  server,
  openPhone,
}) => {
  const { bo, address } = await groupWithCup(server);
  const page = await openPhone({ as: bo, path: address });
  await expect(control(page, OPEN_SLOT)).toHaveCount(2);
  await expect(control(page, 'Delete tournament')).toHaveCount(0);

  await page.context().setOffline(true);
  await recordUpset(page);
  await see(page, 'Pending');
  await see(page, 'Winners of semi-final, match 1');
  await page.context().setOffline(false);
  await expect(page.getByText('Winners of semi-final, match 1')).toHaveCount(0, {
    timeout: 30_000,
  });
});

test('an unplayed tournament can be deleted, and its address then says so', async ({
  server,
  openPhone,
}) => {
  const { ann, address } = await groupWithDraft(server);
  const page = await openPhone({ as: ann, path: address });
  await tap(page, 'Delete tournament');
  await tapInSheet(page, 'Delete tournament');
  await see(page, 'No tournaments yet');
  await page.goto(address);
  await see(page, 'No such tournament');
});

test('a walkover moves the draw on with no match, and can be undone', async ({
  server,
  openPhone,
}) => {
  const { bo, matches, expectThrough } = await groupWithCup(server);
  const page = await openPhone({ as: bo });
  await tap(page, /^Club Cup Semi-final: 2 matches to play/);
  await tap(page, `Walkover: ${SEMI}`);
  await tapOnWeakSignal(control(page, /^Send Guest 2 & Guest 3 through/), 'PUT', '**/slots/*');
  await see(page, 'Guest 2 & Guest 3 go through.');
  await expectThrough(3);
  expect(await matches()).toEqual([]);

  await tap(page, `Change: ${SEMI}`);
  await tapInSheet(page, /^Leave the round open/);
  await expect(control(page, `Record this match: ${SEMI}`)).toBeVisible();
});

test('when the leaders retire, the form asks who goes through, with no signal too', async ({
  server,
  openPhone,
}) => {
  const { bo, address, matches, expectThrough } = await groupWithCup(server);
  const page = await openPhone({ as: bo, path: address });
  await tap(page, `Record this match: ${SEMI}`);
  await page.context().setOffline(true);
  await tapGames(page, 1, 'Guest 2 & Guest 3', 3);
  await tap(page, 'Add a set');
  await tap(page, 'Unfinished', 'radio');
  await tapGames(page, 2, 'Ann & Bo', 2);
  await tapGames(page, 2, 'Guest 2 & Guest 3', 1);
  await tap(page, 'Save match');
  await tapInSheet(page, 'Close');
  await tap(page, 'Save match');
  await tapInSheet(page, /^Send Guest 2 & Guest 3 through/);
  await see(page, 'Pending');
  await tap(page, 'Back');
  await see(page, 'Guest 2 & Guest 3 go through.');

  await page.context().setOffline(false);
  await expectThrough(3);
  expect(await matches()).toMatchObject([{ winner: 'A' }]);
});

test('a round survives a player taken off and put back', async ({ server, openPhone }) => {
  const { bo, address, expectThrough } = await groupWithCup(server);
  const page = await openPhone({ as: bo, path: address });
  await tap(page, `Record this match: ${SEMI}`);
  await tap(page, 'Take Bo off team A');
  await seatPlayers(page, ['Bo']);
  await tapGames(page, 1, 'Guest 2 & Guest 3', 3);
  await tap(page, 'Save match');
  await expectThrough(0);

  await tap(page, 'Club Cup: Semi-final Ann & Bo go through.');
  await see(page, 'Running · 4 teams');
});

test('with a substitute the match is an ordinary one, and can send its winners’ pair through', async ({
  server,
  openPhone,
}) => {
  const { bo, address, matches, expectThrough } = await groupWithCup(server);
  const page = await openPhone({ as: bo, path: address });
  await tap(page, `Record this match: ${SEMI}`);
  await tap(page, 'Take Ann off team A');
  await seatPlayers(page, ['Cy']);
  await see(page, /^With Cy standing in, this saves as an ordinary match/);
  await tapGames(page, 1, 'Guest 2 & Guest 3', 3);
  await tap(page, 'Save match');
  await tapInSheet(page, /^Send Ann & Bo through/);
  await expectThrough(0);
  expect(await matches()).toMatchObject([{ tournamentMatchId: null }]);
});

test('“+” offers the round of the two pairs on the court, and Edit attaches a saved match', async ({
  server,
  openPhone,
}) => {
  const { ann, path, teams, slots, expectThrough } = await groupWithCup(server);
  const page = await openPhone({ as: ann, path: '/record' });
  await tap(page, 'Take Ann off team A');
  await seatPlayers(page, ['Guest 3', 'Guest 2', 'Ann', 'Bo']);
  await tapGames(page, 1, 'Ann & Bo', 3);
  await tap(page, 'Count it as this round');
  await tap(page, 'Save match');
  await expectThrough(3);

  const match = await ann.post(`${path}/matches`, matchBody([...teams[1], ...teams[2]]));
  await page.goto(`/matches/${match.id}/edit`);
  await tap(page, 'Count it as this round');
  await tap(page, 'Save changes');
  await see(page, 'Cy & Di go through.');
  expect((await slots())[1].matchId).toBe(match.id);
});

test('a round’s form that was backed out of leaves nothing in the next', async ({
  server,
  openPhone,
}) => {
  const { bo, address } = await groupWithCup(server);
  const page = await openPhone({ as: bo, path: address });
  await tap(page, `Record this match: ${SEMI}`);
  await tap(page, 'Back');
  await tap(page, 'Back');
  await tap(page, 'Record match');
  await see(page, 'Choose 3 more players');
  await expect(control(page, 'Tournament round')).toBeVisible();
});

test('a part score shows in the bracket, and is finished as the same match', async ({
  server,
  openPhone,
}) => {
  const { bo, address, play, matches, expectThrough } = await groupWithCup(server);
  await play(0, '6-4 4-6');
  const page = await openPhone({ as: bo, path: address });
  await expect(control(page, new RegExp(`^${SEMI} 6–4, 4–6`))).toBeVisible();
  await tap(page, `Finish this match: ${SEMI}`);
  await tap(page, 'Add a match tiebreak');
  await tap(page, 'Match tiebreak, Ann & Bo: 8', 'radio');
  await tap(page, 'Save changes');
  await expectThrough(3);
  expect(await matches()).toHaveLength(1);
});

test('correcting an earlier round names the later match, which is kept as an ordinary one', async ({
  server,
  openPhone,
}) => {
  const { bo, play, matches, expectThrough } = await groupWithCup(server);
  const semi = await play(0, '6-3');
  await play(1, '6-3');
  await play(2, '6-1');
  const page = await openPhone({ as: bo, path: `/matches/${semi.id}/edit` });
  await tapGames(page, 1, 'Ann & Bo', 3);
  await tapGames(page, 1, 'Guest 2 & Guest 3', 6);
  await tap(page, 'Save changes');
  await see(page, /Final, Ann & Bo v Cy & Di\./);
  await tapInSheet(page, 'Open that match');
  await tap(page, 'Keep as an ordinary match');
  await tapInSheet(page, 'Keep as an ordinary match');
  await expect(text(page, 'Club Cup: Final')).toHaveCount(0);

  await tap(page, 'Back');
  await tap(page, 'Save changes');
  await expectThrough(3);
  expect(await matches()).toHaveLength(3);
});

test('a draft names a player who has left, and a guest added in their place is entered', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, path, address } = await groupWithDraft(server);
  await bo.post(`${path}/leave`);
  const page = await openPhone({ as: ann, path: address });
  await see(page, 'No longer in the group: Bo. Change the pairs first.');
  await tap(page, 'Change pairs');
  await tap(page, 'Bo Team 1, no longer in the group');
  await tap(page, 'Add a guest');
  await page.getByRole('dialog').getByRole('textbox').fill('Eve');
  await tapInSheet(page, 'Add guest');
  await expect(control(page, 'Eve Team 1, with Ann')).toBeVisible();
  await tap(page, 'Save changes');
  await tap(page, 'Start tournament');
  await expect(control(page, /^Record this match: Ann & Eve v /)).toBeVisible();
});

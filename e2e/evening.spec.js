import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import {
  control,
  enterWin,
  seatPlayers,
  see,
  tap,
  tapGames,
  tapOnWeakSignal,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { chooseDay, watchThumb } from './support/matchForm.js';
import { today } from './support/today.js';

const benchOf = (page) =>
  page.getByRole('checkbox').evaluateAll((chips) => chips.map((chip) => chip.ariaLabel));

test('a further court takes 6 taps, or 8 unfinished, or 7 after an unfinished one', async ({
  server,
  openPhone,
}) => {
  const { ann, group, path } = await groupOfFour(server);
  await addGuests(ann, group, 10);
  const page = await openPhone({ as: ann });
  await tap(page, 'Record match');
  const bench = await benchOf(page);
  expect(bench).toHaveLength(14);
  await seatPlayers(page, ['Bo', 'Cy', 'Di']);
  await tapGames(page, 1, 'Cy & Di', 3);
  await chooseDay(page, today(-1));
  await tapOnWeakSignal(control(page, 'Save and add another'), 'POST', '**/matches');

  /** Enters the court of the four guests from `first` on, and gives its count of taps. */
  async function enterCourt(first, { winners, losers, marks }) {
    await see(page, 'Choose 4 more players');
    expect(await benchOf(page)).toEqual(bench);
    const [a, b, c, d] = [0, 1, 2, 3].map((seat) => `Guest ${first + seat}`);
    const thumb = await watchThumb(page);
    await seatPlayers(page, [a, b, c, d]);
    if (marks) await tap(page, 'Unfinished', 'radio');
    if (winners) await tapGames(page, 1, `${a} & ${b}`, winners);
    await tapGames(page, 1, `${c} & ${d}`, losers);
    await tap(page, 'Save and add another');
    await see(page, new RegExp(`^Saved: ${a} & ${b} `));
    const { taps, keyboard } = await thumb();
    expect(keyboard).toBe(false);
    return taps;
  }

  expect(await enterCourt(0, { losers: 4 })).toBe(6);
  expect(await enterCourt(6, { marks: true, winners: 4, losers: 3 })).toBe(8);
  expect(await enterCourt(2, { winners: 5, losers: 2 })).toBe(7);
  expect(await enterCourt(4, { losers: 1 })).toBe(6);
  await tap(page, 'Done');
  await expect(control(page, 'Clubhouse', 'tab')).toBeVisible();

  const entered = async () =>
    (await ann.get(`${path}/matches`)).items.map(
      ({ playedOn, sets: [set] }) => `${playedOn} ${set.gamesA}-${set.gamesB} ${set.status}`,
    );
  const scores = [
    '6-1 completed',
    '5-2 unfinished',
    '4-3 unfinished',
    '6-4 completed',
    '6-3 completed',
  ];
  await expect.poll(entered).toEqual(scores.map((score) => `${today(-1)} ${score}`));
});

test('the bench has all who are on today’s list or have played today, however many', async ({
  server,
  openPhone,
}) => {
  const { ann, group, path, record } = await groupOfFour(server);
  const guests = await addGuests(ann, group, 36);
  const [listed, played] = [guests.slice(10, 32), guests.slice(32)];
  await ann.put(`${path}/attendance-source`, { type: 'list' });
  await ann.put(`${path}/attendance/${today()}`, { attendees: listed.map(({ id }) => id) });
  await record('6-3', { playedOn: today() }, played);
  const page = await openPhone({ as: ann });
  await expect(control(page, /^Record this match: /).first()).toBeVisible();
  await expect(control(page, /^Guest 32 & Guest 33 beat/).first()).toBeVisible();
  await page.context().setOffline(true);

  await tap(page, 'Record match');
  const names = [...listed, ...played].map(({ displayName }) => displayName);
  await expect.poll(() => benchOf(page)).toEqual(['Ann', ...names]);
});

test('a match that the server holds back is shown while the next is entered', async ({
  server,
  openPhone,
}) => {
  const { ann, record } = await groupOfFour(server);
  await record('6-3 6-4', { playedOn: today() });
  const page = await openPhone({ as: ann });
  await enterWin(page);
  await tap(page, 'Save and add another');
  await tap(page, 'Open that match');
  await see(page, 'Is this a different match?');
});

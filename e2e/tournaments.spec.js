import { addGuests, groupOfFour } from '../backend/tests/support/groups.js';
import { control, field, see, tap, tapGames, tapInSheet } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const LIST = '/standings?view=tournaments';
const OPEN_SLOT = /^Record this match: /;

async function groupWithDraft(server) {
  const { ann, bo, four, group, path } = await groupOfFour(server);
  const ids = [...four, ...(await addGuests(ann, group, 4))].map(({ id }) => id);
  const teams = [0, 2, 4, 6].map((index) => ids.slice(index, index + 2));
  const { id } = await ann.post(`${path}/tournaments`, { name: 'Club Cup', teams });
  return { ann, bo, path, address: `/tournaments/${id}` };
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
  await tap(page, 'Create tournament');

  await see(page, 'Draft · 5 teams');
  await tap(page, 'Start tournament');
  await see(page, 'Running · 5 teams');
  await expect(page.getByText('Bye', { exact: true })).toHaveCount(3);
  let champions;
  for (let played = 0; played < 4; played += 1) champions = await recordUpset(page);

  await see(page, `Champions: ${champions}`);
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
  const { ann, bo, path, address } = await groupWithDraft(server);
  await ann.post(`${path}${address}/start`);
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

import { buildRoster, searchPlayers } from '../src/utils/roster';

const player = (id, displayName, fields) => ({
  id,
  displayName,
  active: true,
  linkedGuests: [],
  ...fields,
});
const labelsOf = (players) => players.map(({ label }) => label);

test('a claim’s two halves are offered as the member, who is found by either name', () => {
  const roster = buildRoster([
    player('g', 'Dee', { guest: true, lastPlayedOn: '2025-03-10' }),
    player('m', 'Deirdre', { claimedGuestId: 'g', lastPlayedOn: null }),
  ]);
  expect(searchPlayers(roster.offered, 'dee')).toMatchObject([
    { id: 'm', lastPlayedOn: '2025-03-10' },
  ]);
  expect([roster.offeredId('g'), roster.get('g').id]).toEqual(['m', 'g']);
});

test('a member who claims their own name gets no number', () => {
  const roster = buildRoster([
    player('g', 'Sam', { guest: true }),
    player('m', 'Sam', { claimedGuestId: 'g' }),
  ]);
  expect(labelsOf(roster.players)).toEqual(['Sam (guest)', 'Sam']);
});

test('a guest added on the device keeps their name at each step, and is offered at most once', () => {
  const ann = player('a', 'Ann');
  const queued = { id: 'temporary', displayName: 'Gus', savedId: null };
  const delivered = { ...queued, savedId: 'g' };
  const steps = [
    buildRoster([ann], [queued]),
    buildRoster([ann], [delivered]),
    buildRoster([ann, player('g', 'Gus')], [delivered]),
  ];
  expect(labelsOf(steps.map((roster) => roster.get('temporary')))).toEqual(['Gus', 'Gus', 'Gus']);
  expect(steps.map(({ offered }) => offered.map(({ id }) => id))).toEqual([
    ['a', 'temporary'],
    ['a'],
    ['a', 'g'],
  ]);
});

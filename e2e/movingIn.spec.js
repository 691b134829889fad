import { groupOfFour, joinAll, matchBody, newGroup } from '../backend/tests/support/groups.js';
import { signIn } from '../backend/tests/support/people.js';
import { control, field, see, tap, tapInSheet, tapOnWeakSignal, text } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const WITHIN_A_POLL = { timeout: 30_000 };

const REGULARS = [
  ...['Łukasz', 'Søren', 'Đức', 'Yıldız', 'Weiß', 'Pat O’Neil', 'Priya', 'Dave K.', 'Dave W.'],
  ...[
    'Anne-Marie',
    'Bo',
    'Cy',
    'Di',
    'Eli',
    'Fay',
    'Gus',
    'Hal',
    'Ivy',
    'José',
    'Kim',
    'Lou',
    'Mo',
  ],
];

const namedGuests = (admin, path, names) =>
  admin.post(`${path}/guests/batch`, {
    guests: names.map((displayName) => ({ displayName, allowNamesake: true })),
    clientId: crypto.randomUUID(),
  });

/** The guests Sam and Pat have beaten Bo and Cy. The members Sam and Patricia claim them. */
async function groupWithClaims(server) {
  const scene = await groupOfFour(server);
  const { ann, bo, cy, group, path, record } = scene;
  const guests = await namedGuests(ann, path, ['Sam', 'Pat']);
  await record('6-3', {}, [...guests, bo, cy]);
  const members = [await signIn(server, 'Sam'), await signIn(server, 'Patricia')];
  await joinAll(group, members);
  const claim = (member, guest) =>
    member.put(`${path}/players/${member.id}/claim`, { guestId: guest.id });
  await Promise.all(members.map((member, index) => claim(member, guests[index])));
  return { ...scene, guests, members, claim };
}

test('one paste, one claim and one approval give a joiner their old rating', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  const group = await newGroup(ann);
  const admin = await openPhone({ as: ann });
  const lines = ['Ann', ...REGULARS].map((name, index) => `${index + 1}. ${name} ✅`);
  await tap(admin, 'Add guests');
  await field(admin, 'Names').fill(['Monday tennis 🎾', ...lines, 'See you there!'].join('\n'));
  await see(admin, 'Already here (1)');
  await see(admin, 'Left out (2)');
  await tapOnWeakSignal(control(admin, 'Add 22 guests'), 'POST', '**/guests/batch');
  await see(admin, '22 guests added.');
  const players = await ann.get(`${group.path}/players`);
  expect(players.map(({ displayName }) => displayName)).toEqual(['Ann', ...REGULARS]);
  await ann.post(`${group.path}/matches`, matchBody(players.slice(1)));

  const soren = await signIn(server, 'Soren Holm');
  const joiner = await openPhone({ as: soren, path: `/join/${group.inviteCode}` });
  await tap(joiner, 'Join Monday Group');
  await see(joiner, 'Have you played in this group already?');
  await expect(control(joiner, /Guest ·/).first()).toHaveAccessibleName(/^Søren/);
  await tapOnWeakSignal(control(joiner, /^Søren/), 'PUT', '**/claim');
  await see(joiner, 'Waiting for an admin');
  expect((await ann.get(`${group.path}/players/${soren.id}`)).rating).toBe(1500);

  await see(admin, 'Claims Søren · 1 match', WITHIN_A_POLL);
  await admin.context().setOffline(true);
  await tap(admin, 'Approve Soren Holm');
  await see(admin, /needs a connection/);
  await tapInSheet(admin, 'OK');
  await admin.context().setOffline(false);
  await tapOnWeakSignal(control(admin, 'Approve Soren Holm'), 'POST', '**/claims/approve');
  await see(admin, '1 match moved to Soren Holm.');

  await expect(text(joiner, 'Waiting for an admin')).toBeHidden(WITHIN_A_POLL);
  await joiner.goto(`/players/${soren.id}`);
  await see(joiner, '1516');
});

test('a joiner skips, and later claims and withdraws from their profile', async ({
  server,
  openPhone,
}) => {
  const { ann, group, path } = await groupOfFour(server);
  await namedGuests(ann, path, ['Gus']);
  const gustav = await signIn(server, 'Gustav');
  const page = await openPhone({ as: gustav, path: `/join/${group.inviteCode}` });
  await tap(page, 'Join Monday Group');
  await tap(page, 'Skip, I’m new here');
  await see(page, 'Ready for the first match');

  await page.goto(`/players/${gustav.id}`);
  await tap(page, /^Played here as a guest/);
  await tap(page, /^Gus Guest/);
  await tap(page, 'Change your claim');
  await tapInSheet(page, 'Withdraw claim');
  await see(page, 'Played here as a guest?');
});

test('all claims are approved in two taps, and until then each person is offered once', async ({
  server,
  openPhone,
}) => {
  const { ann, members, ratingOf } = await groupWithClaims(server);
  const page = await openPhone({ as: ann });
  await tap(page, 'Record match');
  await expect(control(page, /^(Sam|Pat)/, 'checkbox')).toHaveCount(2);
  await expect(control(page, 'Sam', 'checkbox')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Approve all');
  await see(page, /^2 matches will move/);
  await tapInSheet(page, 'Approve');
  await see(page, '2 claims approved, with 2 matches.');
  expect(await Promise.all(members.map(ratingOf))).toEqual([1516, 1516]);
});

test('rival claims are decided one by one, and a declined one is told to its maker', async ({
  server,
  openPhone,
}) => {
  const { ann, di, guests, claim } = await groupWithClaims(server);
  await claim(di, guests[0]);
  const admin = await openPhone({ as: ann });
  await expect(text(admin, 'Claimed twice')).toHaveCount(2);
  await expect(control(admin, 'Approve all')).toBeHidden();
  await tap(admin, 'Decline Di');
  await tapInSheet(admin, 'Decline');
  await see(admin, '2 claims to approve');

  const page = await openPhone({ as: di });
  await see(page, /^An admin didn’t link you to the guest Sam/);
  await expect(control(page, /^Approve/)).toHaveCount(0);
  await tap(page, 'OK');
  await expect(text(page, 'Your claim was declined')).toBeHidden();
});

test('a name that the group has is asked about', async ({ server, openPhone }) => {
  const { ann, path } = await groupOfFour(server);
  await namedGuests(ann, path, ['Dée']);
  const page = await openPhone({ as: ann, path: '/record' });
  const addDee = async (answer) => {
    await tap(page, 'Add a guest');
    await field(page, 'Guest’s name').fill('dee');
    await tapInSheet(page, 'Add guest');
    await see(page, 'Is it the same person?');
    await tapInSheet(page, answer);
  };

  await addDee('Yes, the same person');
  await expect(control(page, 'Take Dée off team A')).toBeVisible();
  expect(await ann.get(`${path}/players`)).toHaveLength(5);
  await addDee('Add as a new guest');
  await expect(control(page, 'Take dee (2) off team B')).toBeVisible();
  await expect.poll(() => ann.get(`${path}/players`)).toHaveLength(6);
});

test('namesakes are merged, linked and separated in words that tell them apart', async ({
  server,
  openPhone,
}) => {
  const { ann, bo, cy, group, path, record } = await groupOfFour(server);
  const [, second] = await namedGuests(ann, path, ['Sam', 'Sam']);
  await record('6-3', {}, [ann, second, bo, cy]);
  await joinAll(group, [await signIn(server, 'Sam')]);
  const page = await openPhone({ as: ann, path: '/group' });

  await tap(page, 'Sam (2) Guest');
  await expect(control(page, 'Delete guest')).toBeHidden();
  await tapInSheet(page, 'Merge with another guest');
  await tapInSheet(page, /^Sam \(1\)/);
  await see(page, 'Merge this Sam into the other Sam?');
  await tapInSheet(page, 'Merge');
  await see(page, '6 players');

  await tap(page, 'Sam (1) Guest');
  await tapInSheet(page, 'Link to member');
  await tapInSheet(page, /^Sam \(2\)/);
  await see(page, 'Link the guest Sam to the member Sam?');
  await tapInSheet(page, 'Link');
  await see(page, '5 players');
  await see(page, '1 match moved to Sam.');
  await tap(page, 'Undo');

  await tap(page, 'Sam (1) Guest');
  await tapInSheet(page, 'Undo merge with Sam');
  await tapInSheet(page, 'Undo merge');
  await see(page, '7 players');
});

test('a long list of players is alphabetical, and plain letters search it', async ({
  server,
  openPhone,
}) => {
  const ann = await signIn(server, 'Ann');
  await namedGuests(ann, (await newGroup(ann)).path, REGULARS);
  const page = await openPhone({ as: ann, path: '/group' });
  const rows = control(page, / Guest$/);
  await expect(rows.first()).toHaveAccessibleName('Anne-Marie Guest');
  await expect(rows.last()).toHaveAccessibleName('Yıldız Guest');
  await field(page, 'Search players').fill('oneil');
  await expect(rows).toHaveAccessibleName('Pat O’Neil Guest');
});

import { fileURLToPath } from 'node:url';
import { serverForTests, verdictOf } from '../setup/harness.js';
import { addGuests, groupOfFour, newGroup } from '../support/groups.js';
import { signIn } from '../support/people.js';

const server = serverForTests({
  WEB_DIR: fileURLToPath(new URL('../../../frontend/public', import.meta.url)),
  PUBLIC_URL: 'https://tennis.example.org',
});

const pageAt = async (address) => (await fetch(server.url + address)).text();
const tagOf = (page, property) =>
  new RegExp(`property="${property}"\\s+content="([^"]*)"`).exec(page)?.[1];

test('an invitation counts active members and guests, and tells only a member its group', async () => {
  const { ann, bo, di, group, path } = await groupOfFour(server);
  const [retired, linked] = await addGuests(ann, group, 4);
  await ann.patch(`${path}/guests/${retired.id}`, { active: false });
  await ann.post(`${path}/guests/${linked.id}/link`, { userId: bo.id });
  await di.post(`${path}/leave`);
  const address = `/invites/${group.inviteCode}`;

  const preview = { name: 'Monday Group', memberCount: 3, playerCount: 5 };
  expect(await server.visitor.get(address)).toEqual(preview);
  expect(await di.get(address)).toEqual(preview);
  expect(await bo.get(address)).toEqual({ ...preview, groupId: group.id });
});

test.each(['', '/', '.', '%20', '?from=chat'])(
  'a live link ending in "%s" names its group for a chat’s preview',
  async (ending) => {
    const { group } = await groupOfFour(server);
    const reply = await fetch(`${server.url}/join/${group.inviteCode.toLowerCase()}${ending}`);
    const page = await reply.text();

    expect(reply.headers.get('Cache-Control')).toBe('no-store');
    expect(tagOf(page, 'og:title')).toBe('Join Monday Group');
    expect(tagOf(page, 'og:image')).toBe('https://tennis.example.org/invitation.png');
    expect(page).toContain('<h1>Monday Group</h1>');
    expect(page).not.toMatch(new RegExp(`\\bAnn\\b|${group.id}`));
  },
);

test('a name stays text, whatever it contains', async () => {
  const group = await newGroup(await signIn(server, 'Ann'), `"><b>$& $' </title><div id="root">`);
  const page = await pageAt(`/join/${group.inviteCode}`);

  expect(tagOf(page, 'og:title')).toBe(
    'Join &quot;&gt;&lt;b&gt;$&amp; $&#39; &lt;/title&gt;&lt;div id=&quot;root&quot;&gt;',
  );
  expect(page.match(/<\/title>|<div id="root">|"><b>/g)).toEqual(['</title>', '<div id="root">']);
});

// Last, because it uses up this network's guesses.
test('a wrong code gets the plain page and counts as a guess, up to the limit', async () => {
  const { ann, group, path } = await groupOfFour(server);
  const { inviteCode } = await ann.post(`${path}/invite-code`);
  const plain = await pageAt('/');

  expect(await pageAt('/join/%E0%A4%A')).toBe(plain);
  for (let guess = 1; guess < 300; guess += 1) {
    expect(await pageAt(`/join/${group.inviteCode}`)).toBe(plain);
  }

  expect(await pageAt(`/join/${inviteCode}`)).toBe(plain);
  const lookUp = server.visitor.attempt.get(`/invites/${inviteCode}`);
  expect(await verdictOf(lookUp)).toBe('429 RATE_LIMITED');
}, 60_000);

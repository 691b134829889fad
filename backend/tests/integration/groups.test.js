import { invitationMessage } from '@doubles/rules';
import { serverForTests, databaseText, verdictOf } from '../setup/harness.js';
import { signIn, signInAll } from '../support/people.js';
import {
  addGuests,
  groupOfFour,
  joinAll,
  matchBody,
  newGroup,
  setsFrom,
} from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off', PUBLIC_URL: 'https://tennis.example.org' });

const join = (person, code) => person.attempt.post('/groups/join', { code });

describe('creating and joining', () => {
  test('the creator is admin, with a code and a first season of a year less a day', async () => {
    const ann = await signIn(server, 'Ann');
    const body = { name: '  Monday   Group ', seasonName: 'Spring', today: '2025-03-01' };
    const { status, data: group } = await ann.attempt.post('/groups', body);
    expect(status).toBe(201);
    expect(group).toEqual({
      id: expect.any(String),
      name: 'Monday Group',
      role: 'admin',
      inviteCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      inviteUrl: `https://tennis.example.org/join/${group.inviteCode}`,
      memberCount: 1,
      revision: expect.any(Number),
      setupRevision: expect.any(Number),
      attendanceSource: null,
    });
    expect(await ann.get(`/groups/${group.id}/seasons`)).toMatchObject([
      { name: 'Spring', startDate: '2025-03-01', endDate: '2026-02-28', status: 'open' },
    ]);
  });

  test('a profile comes first', async () => {
    const group = await newGroup(await signIn(server, 'Ann'));
    const nameless = await signIn(server);
    expect(await verdictOf(join(nameless, group.inviteCode))).toBe('409 PROFILE_NEEDED');
    await expect(newGroup(nameless)).rejects.toThrow('409 PROFILE_NEEDED');
  });

  test('a code works as typed, as a link and inside a whole message', async () => {
    const [ann, bo] = await signInAll(server, ['Ann', 'Bo']);
    const group = await newGroup(ann);
    const typed = ` ${group.inviteCode.toLowerCase().replace(/..../, '$&-')} `;
    const answers = [];
    for (const text of [typed, group.inviteUrl, invitationMessage(group)]) {
      const preview = await server.visitor.get(`/invites/${encodeURIComponent(text)}`);
      const count = answers.length > 0 ? 2 : 1;
      expect(preview).toEqual({ name: 'Monday Group', memberCount: count, playerCount: count });
      answers.push((await join(bo, text)).data);
    }
    expect(answers.map(({ alreadyMember }) => alreadyMember)).toEqual([false, true, true]);
    expect(answers[0].group).toMatchObject({ role: 'member', inviteCode: null, inviteUrl: null });
  });

  test('a wrong or rotated code is not recognised', async () => {
    const [ann, bo] = await signInAll(server, ['Ann', 'Bo']);
    const group = await newGroup(ann);
    const rotated = await ann.post(`${group.path}/invite-code`);
    const refusal = { code: 'CODE_NOT_RECOGNISED', message: 'Code not recognised' };
    for (const text of [group.inviteCode, 'ABCD', '00000000']) {
      expect(await join(bo, text)).toMatchObject({ status: 404, error: refusal });
      expect((await server.visitor.attempt.get(`/invites/${text}`)).error).toEqual(refusal);
    }
    expect(await verdictOf(join(bo, rotated.inviteCode))).toBe('200');
  });

  test('an admin who enters their own code changes nothing', async () => {
    const { ann, group, record } = await groupOfFour(server);
    await record();
    const before = await databaseText(server.db);
    const { data } = await join(ann, group.inviteCode);
    expect(data).toMatchObject({ alreadyMember: true, group: { role: 'admin' } });
    expect(await databaseText(server.db)).toBe(before);
  });

  test('groups are listed in join order, and keep their results apart', async () => {
    const eve = await signIn(server, 'Eve');
    const older = await newGroup(eve, 'Older');
    const { bo, group, record } = await groupOfFour(server);
    await record();
    await joinAll(older, [bo]);
    expect((await bo.get('/groups')).map(({ id }) => id)).toEqual([group.id, older.id]);
    expect(await bo.get(`${older.path}/players/${bo.id}`)).toMatchObject({
      rating: 1500,
      matchCount: 0,
    });
  });

  test('a group holds 500 active players', async () => {
    const [ann, bo] = await signInAll(server, ['Ann', 'Bo']);
    const group = await newGroup(ann);
    const [guest] = await addGuests(ann, group, 499);
    const oneMore = ann.attempt.post(`${group.path}/guests`, { displayName: 'Gil' });
    expect(await verdictOf(oneMore)).toBe('409 GROUP_FULL');
    expect(await verdictOf(join(bo, group.inviteCode))).toBe('409 GROUP_FULL');

    await ann.patch(`${group.path}/guests/${guest.id}`, { active: false });
    expect(await verdictOf(join(bo, group.inviteCode))).toBe('200');
    const back = ann.attempt.patch(`${group.path}/guests/${guest.id}`, { active: true });
    expect(await verdictOf(back)).toBe('409 GROUP_FULL');
  }, 120_000);
});

describe('belonging', () => {
  test('someone who leaves at 1516 rejoins at 1516, in their old place, as a member', async () => {
    const { ann, bo, four, group, path, record, playerOf } = await groupOfFour(server);
    await record();
    await ann.patch(`${path}/players/${bo.id}`, { role: 'admin' });
    const { joinedAt } = await playerOf(bo);
    await bo.post(`${path}/leave`);
    expect(await playerOf(bo)).toMatchObject({
      displayName: 'Bo',
      active: false,
      leftOn: expect.any(String),
    });
    expect(await bo.get('/groups')).toEqual([]);
    expect((await ann.get(path)).memberCount).toBe(3);

    await joinAll(group, [bo]);
    expect(await playerOf(bo)).toMatchObject({
      rating: 1516,
      role: 'member',
      leftOn: null,
      joinedAt,
    });
    expect((await bo.get(`${path}/players`)).map(({ id }) => id)).toEqual(four.map(({ id }) => id));
    expect((await bo.get(`${path}/standings`)).rows).toHaveLength(4);
  });

  test('a removed member needs a rotated code', async () => {
    const { ann, cy, group, path } = await groupOfFour(server);
    await ann.delete(`${path}/players/${cy.id}`);
    expect(await verdictOf(join(cy, group.inviteCode))).toBe('403 REMOVED_FROM_GROUP');
    const { inviteCode } = await ann.post(`${path}/invite-code`);
    expect(await verdictOf(join(cy, inviteCode))).toBe('200');
  });

  test('a removed member’s matches stay editable, and new ones fit until the next day', async () => {
    const { ann, bo, path, record, edit } = await groupOfFour(server);
    const match = await record();
    // A day of leaving in the past, which the API has no way to make.
    await ann.delete(`${path}/players/${bo.id}`);
    await server.db
      .collection('memberships')
      .updateOne({ playerId: bo.id }, { $set: { leftOn: '2025-04-30' } });
    await ann.patch(path, { name: 'Reloaded' });

    expect((await edit(match, { sets: setsFrom('1-6') })).winner).toBe('B');
    expect((await record('6-0', { playedOn: '2025-05-01' })).winner).toBe('A');
    await expect(record('6-0', { playedOn: '2025-05-02' })).rejects.toThrow(/400.*Bo had left/);
  });

  test('the last admin can’t leave, step down or be removed until there is another', async () => {
    const { ann, bo, path } = await groupOfFour(server);
    const self = `${path}/players/${ann.id}`;
    expect(await verdictOf(ann.attempt.post(`${path}/leave`))).toBe('409 LAST_ADMIN');
    expect(await verdictOf(ann.attempt.patch(self, { role: 'member' }))).toBe('409 LAST_ADMIN');
    expect(await verdictOf(ann.attempt.delete(self))).toBe('409 LAST_ADMIN');
    await ann.patch(`${path}/players/${bo.id}`, { role: 'admin' });
    expect(await verdictOf(ann.attempt.post(`${path}/leave`))).toBe('200');
  });

  test('only a sole member deletes a group, and nothing of it is left', async () => {
    const { ann, bo, cy, di, group, path, record } = await groupOfFour(server);
    await record();
    await ann.put(`${path}/attendance/2025-03-10`, { attendees: [ann.id] });
    expect(await verdictOf(ann.attempt.delete(path))).toBe('409 GROUP_NOT_EMPTY');
    for (const member of [bo, cy, di]) await member.post(`${path}/leave`);
    await ann.delete(path);
    expect(await verdictOf(ann.attempt.get(path))).toBe('404 NOT_FOUND');
    expect(await databaseText(server.db)).not.toContain(group.id);
  });

  test('two members called Sam have separate ratings', async () => {
    const { ann, cy, path, record } = await groupOfFour(server);
    for (const person of [ann, cy]) await person.patch('/me', { displayName: 'Sam' });
    await record();
    const sams = (await ann.get(`${path}/players`)).filter(
      ({ displayName }) => displayName === 'Sam',
    );
    expect(sams.map(({ rating }) => rating)).toEqual([1516, 1484]);
  });

  test('a member’s new name raises the revision, and a private change does not', async () => {
    const { ann, bo, four, path } = await groupOfFour(server);
    const revision = async () => (await ann.get('/groups'))[0].revision;
    const start = await revision();
    await bo.patch('/me', { hand: 'left', displayName: 'Bo' });
    expect(await revision()).toBe(start);
    await bo.patch('/me', { displayName: 'Boris' });
    await bo.post(`${path}/matches`, matchBody(four));
    expect(await revision()).toBe(start + 2);
  });
});

import { EXERCISES, PRACTICE_NOTE, signedText } from '@doubles/rules';
import { serverForTests, countVerdicts, times, verdict, verdictOf } from '../setup/harness.js';
import { signIn, via } from '../support/people.js';
import { groupOfFour, joinAll, newGroup } from '../support/groups.js';

const server = serverForTests({ RATE_LIMITS: 'off' });

const attempt = (person, group, text, context) =>
  person.attempt.post('/coach/messages', { groupId: group.id, text, context });

async function ask(...args) {
  const { status, data } = await attempt(...args);
  expect(status).toBe(201);
  expect(data.text.endsWith(PRACTICE_NOTE)).toBe(true);
  return data;
}

const threadOf = (person, group) => person.get(`${group.path}/coach-messages`);
const stored = (filter) => server.db.collection('coachMessages').countDocuments(filter);

describe('with a history', () => {
  let scene, last;
  const reply = async (text, context) => (await ask(scene.ann, scene.group, text, context)).text;
  beforeAll(async () => {
    scene = await groupOfFour(server);
    const { ann, bo, cy, di, record } = scene;
    for (const score of ['6-0', '6-1', '2-6']) await record(score);
    for (const score of ['6-2', '6-4 3-6 4-6', '6-3 3-6 [8-10]', '6-4 4-6', '3-6 6-1 1-6']) {
      last = await record(score, {}, [ann, cy, bo, di]);
    }
    await record('4-4u');
  });

  test('a comparison quotes the figures that the API gives', async () => {
    const { ann, bo, path, playerOf } = scene;
    const [mine, theirs] = await Promise.all([ann, bo].map(playerOf));
    const met = await ann.get(`${path}/head-to-head?playerA=${ann.id}&playerB=${bo.id}`);
    const figures = ({ rating, stats: { played, won, lost, winPercent } }, has) =>
      `rated ${rating}, and in ${played} matches ${has} won ${won} and lost ${lost}, a win rate of ${winPercent}%.`;
    const text = await reply('how do i compare with BO');
    expect(text.split('\n')).toEqual([
      `You are ${figures(mine, 'have')}`,
      `Bo is ${figures(theirs, 'has')}`,
      `Head-to-head, you have won ${met.opponents.won} and lost ${met.opponents.lost}.`,
      `As partners, you have won ${met.partners.won} and lost ${met.partners.lost}.`,
      'These results are for all time.',
      PRACTICE_NOTE,
    ]);
    for (const other of ['Bo?', 'Should I partner Bo?', 'What is Bo’s rating?']) {
      expect(await reply(other)).toBe(text);
    }
    const stats = { mine: { rating: 9999 }, theirs: { rating: 1 } };
    expect(await reply('And this one?', { playerId: bo.id, stats })).toBe(text);
  });

  test('form is the last five played', async () => {
    expect(await reply('How is my form?', { playerId: scene.bo.id })).toContain(
      'In your last 5 matches you won 1 and lost 3.\nNewest first: lost, split, lost, lost, won.',
    );
  });

  test('the best partner has the best win rate, not the most matches', async () => {
    expect(await reply('Who is my best partner?')).toContain(
      'with Bo: won 2 and lost 1, a win rate of 66.7%.\nNext comes Cy: won 1 and lost 3, a win rate of 25%.',
    );
  });

  test('a rating change is that of the last match with a winner, from either side', async () => {
    for (const [person, outcome] of [
      [scene.ann, 'you and Cy lost to Bo and Di'],
      [scene.di, 'you and Bo beat Ann and Cy'],
    ]) {
      const { before, after } = last.ratingChanges.find(({ userId }) => userId === person.id);
      const { text } = await ask(person, scene.group, 'Why did my rating change?');
      expect(text).toContain(`Your rating is ${await scene.ratingOf(person)}.`);
      expect(text).toContain(
        `On 10 March 2025, ${outcome}. That took you from ${before} to ${after} (${signedText(after - before)}).`,
      );
      const upset = Number(/the other ([\d.]+)%/.exec(text)[1]);
      expect((32 * upset) / 100).toBeCloseTo(Math.abs(after - before), 0);
    }
  });

  test.each([
    ['What should I practise?', 'third-set-stamina'],
    ['drills for my serve', 'trunk-and-shoulders'],
    ['How do I improve at the net?', 'cover-the-net'],
    ['footwork exercises', 'split-step-and-go'],
    ['How should I warm up?', 'before-you-play'],
    ['Which stretches?', 'after-the-match'],
    ['My backhand keeps going in the net', 'shadow-strokes'],
    ['My serve keeps going in the net', 'trunk-and-shoulders'],
    ['tips for low balls', 'legs-for-low-balls'],
  ])('“%s” points at %s', async (question, id) => {
    const { text, sessionId } = await ask(scene.ann, scene.group, question);
    expect(sessionId).toBe(id);
    expect(text).toContain(EXERCISES.find((session) => session.id === id).title);
  });

  test.each([
    ['Compare me with Zed', /can’t find another player by that name.*\nI can tell you how/],
    ['Who won Wimbledon?', /can’t answer that.*\nI can tell you how/],
    ['My knee hurts. What should I practise to beat Bo?', /^I can’t give medical advice/],
  ])('“%s” gets no figure and no exercise', async (question, expected) => {
    const { text, sessionId } = await ask(scene.ann, scene.group, question);
    expect(text).toMatch(expected);
    expect(text).not.toMatch(/\d/);
    expect(sessionId).toBeNull();
  });
});

test('it says when there are too few matches', async () => {
  const { ann, group, record } = await groupOfFour(server);
  expect((await ask(ann, group, 'why did my rating change')).text).toContain(
    'No match has changed',
  );
  for (const played of [0, 1]) {
    if (played) await record();
    for (const question of ['me v Cy', 'my form', 'best partner', 'what to practise']) {
      const { text } = await ask(ann, group, question);
      expect(text).toContain('too few');
      expect(text).not.toMatch(/null|NaN|undefined/);
    }
  }
  expect((await ask(ann, group, 'me v Cy')).text).toMatch(/rated 1516.*\nCy is rated 1484/);
});

test('it asks which of two Sams, and takes either kind of answer', async () => {
  const { ann, group, path } = await groupOfFour(server);
  const sams = [await signIn(server, 'Sam')];
  await joinAll(group, sams);
  sams.push(await ann.post(`${path}/guests`, { displayName: 'Sam' }));

  const which = await ask(ann, group, 'How do I compare with sam?');
  expect(which.text).toContain('Which do you mean: Sam (1) or Sam (2)?');
  expect(which.choices).toEqual(sams.map(({ id }) => id));
  expect((await ask(ann, group, 'sam 2')).text).toContain('Sam (2) is rated 1500');
  const picked = await ask(ann, group, 'Compare me with Sam', { playerId: sams[0].id });
  expect(picked.text).toContain('Sam (1) is rated 1500');
});

test('a thread is kept for each user and group, with text as it was typed', async () => {
  const { ann, bo, group } = await groupOfFour(server);
  const other = await newGroup(ann);
  const typed = `<b>$& <@${bo.id}>`;
  const { question, ...answer } = await ask(ann, group, ` ${typed} `);
  await ask(ann, group, 'my form');
  const thread = await threadOf(ann, group);
  expect(thread.map(({ role }) => role)).toEqual(['user', 'coach', 'user', 'coach']);
  expect(thread.slice(0, 2)).toEqual([question, answer]);
  expect(question).toMatchObject({ userId: ann.id, groupId: group.id, text: typed });
  expect([await threadOf(bo, group), await threadOf(ann, other)]).toEqual([[], []]);
  expect(await verdictOf(attempt(bo, other, 'my form'))).toBe('404 NOT_FOUND');
});

test('bad messages are refused, and 50 good ones a day hold across servers', async () => {
  const { ann, bo, group } = await groupOfFour(server);
  const stranger = await signIn(server, 'Eve');
  for (const [text, context, field] of [
    ['x'.repeat(1001), undefined, 'text'],
    ['  \n', undefined, 'text'],
    ['compare', { playerId: stranger.id }, 'context'],
    ['compare', { playerId: ann.id }, 'context'],
    ['compare', 'Bo', 'context'],
  ]) {
    const { status, error } = await attempt(ann, group, text, context);
    expect([status, error.details.field]).toEqual([400, field]);
  }

  const callers = [ann, via(await server.addServer(), ann)];
  const burst = times(60, (index) => attempt(callers[index % 2], group, '🎾'.repeat(1000)));
  expect(await countVerdicts(burst)).toEqual({ 201: 50, '429 COACH_LIMIT': 10 });
  expect(await stored({ userId: ann.id })).toBe(100);

  const refused = await attempt(ann, await newGroup(ann), 'my form');
  expect(verdict(refused)).toBe('429 COACH_LIMIT');
  expect(refused.error.message).toMatch(/50 messages.*Try again in (a minute|\d+ \w+)\.$/);
  const opensAt = Date.now() + refused.headers.get('retry-after') * 1000;
  expect(new Date(opensAt + 30_000).toISOString()).toMatch(/T00:00:/);
  await ask(bo, group, 'my form');
});

test('a deleted account loses its chats, and its name in other people’s replies', async () => {
  const { ann, bo, group } = await groupOfFour(server);
  await ask(bo, group, 'my form');
  await ask(ann, group, 'Compare us', { playerId: bo.id });
  await bo.delete('/me');
  expect(await stored({ userId: bo.id })).toBe(0);
  expect((await threadOf(ann, group))[1].text).toContain('Former player is rated 1500');
});

test('a question that was made by picking a player loses their name too', async () => {
  const { ann, bo, group } = await groupOfFour(server);
  const { question } = await ask(ann, group, 'How do I compare with Bo?', { playerId: bo.id });
  expect(question.text).toBe('How do I compare with Bo?');
  await bo.delete('/me');
  expect((await threadOf(ann, group))[0].text).toBe('How do I compare with Former player?');
  expect(await stored({ userId: ann.id, $or: [{ text: /Bo/ }, { memory: /Bo/ }] })).toBe(0);
});

test('a deleted group loses its chats, even those sent as it goes', async () => {
  const ann = await signIn(server, 'Ann');
  const group = await newGroup(ann);
  await ask(ann, group, 'my form');
  const late = times(10, () => attempt(ann, group, 'my form'));
  await Promise.all([ann.delete(group.path), ...late]);
  expect(await stored({ groupId: group.id })).toBe(0);
});

test('a question that is sent again gets its first answer, and uses none of the day’s 50', async () => {
  const { ann, group } = await groupOfFour(server);
  const callers = [ann, via(await server.addServer(), ann)];
  const send = (caller, clientId) =>
    caller.attempt.post('/coach/messages', { groupId: group.id, text: 'my form', clientId });
  const repeats = times(6, (index) => send(callers[index % 2], 'question-1'));
  expect(await countVerdicts(repeats)).toEqual({ 201: 1, 200: 5 });
  const [{ data: first }, ...rest] = await Promise.all(repeats);
  expect(rest.map(({ data }) => data)).toEqual(times(5, () => first));
  expect(first.question.role).toBe('user');
  expect(await threadOf(ann, group)).toHaveLength(2);

  for (let sent = 1; sent < 50; sent += 1) await ask(ann, group, 'my form');
  expect(await verdictOf(send(ann, 'question-2'))).toBe('429 COACH_LIMIT');
  expect(await send(ann, 'question-1')).toMatchObject({ status: 200, data: first });
});

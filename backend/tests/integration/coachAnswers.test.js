import { PRACTICE_NOTE } from '@doubles/rules';
import { serverForTests } from '../setup/harness.js';
import { matchBody, newGroup } from '../support/groups.js';
import { signIn } from '../support/people.js';

const server = serverForTests({ RATE_LIMITS: 'off' });
const [WON, LOST] = ['6-3', '2-6'];
const ALL_TIME = 'These results are for all time.';

let ann, group, ids;

async function send(text, playerId) {
  return ann.post('/coach/messages', { groupId: group.id, text, context: { playerId } });
}

/** The lines of the answer to the last of these messages. */
async function linesAfter(...texts) {
  let answer;
  for (const text of texts) answer = await send(text);
  return answer.text.split('\n').filter((line) => line !== PRACTICE_NOTE);
}

// Ann is 3–1 with Cara, 2–0 with Mark, 1–2 with Ben and 0–1 with Dev.
beforeAll(async () => {
  ann = await signIn(server, 'Ann');
  group = await newGroup(ann);
  ids = { Ann: ann.id };
  for (const displayName of ['Cara Lund', 'Mark Ellis', 'Ben Okafor', 'Dev', 'Will', 'Tore']) {
    ids[displayName.split(' ')[0]] = (await ann.post(`${group.path}/guests`, { displayName })).id;
  }
  const matches = [
    ['2024-06-01', 'Cara Ben Will', WON],
    ['2024-06-02', 'Cara Ben Will', WON],
    ['2025-03-01', 'Cara Ben Tore', WON],
    ['2025-03-02', 'Cara Ben Tore', LOST],
    ['2025-03-03', 'Mark Dev Will', WON],
    ['2025-03-04', 'Mark Dev Will', WON],
    ['2025-03-05', 'Ben Dev Will', WON],
    ['2025-03-06', 'Ben Tore Will', LOST],
    ['2025-03-07', 'Ben Tore Dev', LOST],
    ['2025-03-08', 'Dev Tore Mark', LOST],
  ];
  for (const [playedOn, others, score] of matches) {
    const four = ['Ann', ...others.split(' ')].map((name) => ids[name]);
    await ann.post(`${group.path}/matches`, matchBody(four, score, { playedOn }));
  }
});

// Each test starts a conversation of its own, with the day's 50 messages ahead of it.
beforeEach(() =>
  Promise.all(['coachMessages', 'quotas'].map((name) => server.db.collection(name).deleteMany({}))),
);

test('“we” and “him” are the player last discussed', async () => {
  expect(await linesAfter('How do I compare with Ben?', 'And when we play together?')).toEqual([
    'You and Ben Okafor have played 3 matches as partners, and won 1 and lost 2, a win rate of 33.3%.',
    'Sets: won 1 and lost 2. Games: won 10 and lost 15.',
    ALL_TIME,
  ]);
  expect((await linesAfter('How many times have I beaten him?'))[0]).toBe(
    'Head-to-head with Ben Okafor, you have won 3 and lost 1, in 4 matches with any partners.',
  );
});

test('“we” against someone counts that pair’s matches alone', async () => {
  expect(await linesAfter('How do I compare with Ben?', 'How do we do against Will?')).toEqual([
    'As partners, you and Ben Okafor have won 1 and lost 1 against Will.',
    'Sets: won 1 and lost 1. Games: won 8 and lost 9.',
    ALL_TIME,
  ]);
  expect((await linesAfter('Have we beaten Mark?'))[0]).toBe(
    'As partners, you and Ben Okafor haven’t played Mark Ellis.',
  );
});

test('the player whom an answer names is the one discussed next', async () => {
  const lines = await linesAfter(
    'Who do I play best with?',
    'How many games have we won together?',
  );
  expect(lines.join(' ')).toMatch(
    /^You and Cara Lund .*won 3 and lost 1.*Games: won 20 and lost 15/,
  );
});

test('the worst partner is among those with enough matches, and it says so', async () => {
  expect(await linesAfter('Who is my worst partner?')).toEqual([
    'Your worst record is with Ben Okafor: won 1 and lost 2, a win rate of 33.3%.',
    'I count partners with at least 3 matches won or lost with you.',
    ALL_TIME,
  ]);
});

test.each([
  ['Who do I lose to most?', /^You have lost to Tore most: won 1 and lost 4/],
  ['Who is my toughest opponent?', /^Your worst record is against Tore: won 1 and lost 4/],
  ['Who have I beaten most?', /^You have beaten Will most: won 5 and lost 1/],
  ['Who do I play with most?', /^You have partnered Cara Lund most/],
  ['Who is Ben’s best partner?', /^Ben Okafor’s only regular partner so far is Ann: won 1 and/],
  [
    'Is Mark my best partner?',
    /^Your best record is with Cara.*with Mark Ellis: won 2 and lost 0/s,
  ],
  ['Is Mark better than me?', /^You are rated.*\nMark Ellis is rated.*won 3 and lost 0/],
  ['Is Will any good?', /\nWill is rated/],
  ['How do I compare with Tore?', /\nTore is rated/],
  ['am i better than okafur', /^I take that to mean Ben Okafor.\nYou are rated/],
  [
    'Is Ben better than Cara?',
    /^Ben Okafor is.*\nCara Lund is.*\nHead-to-head, Ben Okafor has won 1/,
  ],
  [
    'How do I compare with Ben in 2024?',
    /Head-to-head, you have won 2 and lost 0.*are for 2024\.$/s,
  ],
  [
    'How do I compare with Ben this week?',
    /won 3 and lost 1.*can’t pick out that period.*all time/s,
  ],
  ['Am I on a streak?', /That is 3 lost in a row/],
  ['When did I last beat Ben?', /^On 1 March 2025, you and Cara Lund beat Ben Okafor and Tore/],
  ['What is my highest rating?', /The highest after any match, over all time, was 15\d\d/],
  ['How do ratings work?', /^Everyone starts on 1500/],
  ['thanks!', /^You’re welcome[^\n]*$/],
  ['My backhand keeps going in the net', /^For the backhand/],
])('“%s”', async (question, expected) => {
  expect((await linesAfter(question)).join('\n')).toMatch(expected);
});

test('this season’s figures and ranks are those of its table', async () => {
  const [season] = await ann.get(`${group.path}/seasons`);
  const covers = `These results are for the season “${season.name}”.`;
  const { rows } = await ann.get(`${group.path}/standings?seasonId=${season.id}`);
  expect(rows.slice(0, 2)).toMatchObject([
    { rank: 1, playerId: ids.Tore, won: 4 },
    { rank: 2, playerId: ann.id, won: 4, lost: 4 },
  ]);
  const ranks = await linesAfter('What rank am I?');
  expect(ranks).toEqual([
    'You are 2nd of 7 in the standings, and have won 4 and lost 4.',
    expect.stringMatching(/^By today’s rating you are \d\w\w of 7, on 1\d{3}/),
    covers,
  ]);
  expect(await linesAfter('Who is top?')).toContain('1st: Tore, won 4 and lost 1.');
  expect(await linesAfter('How do I compare with Ben this season?')).toEqual(
    expect.arrayContaining(['Head-to-head, you have won 1 and lost 1.', covers]),
  );
});

test('tonight’s pairs are left to the courts', async () => {
  const { text, link } = await send('Who should play with whom tonight?');
  expect([text, link]).toEqual([expect.stringMatching(/^Today’s courts/), 'matchups']);
});

test.each(['What racket does Ben use?', 'Will it rain?'])(
  '“%s” gets questions to tap, each of which has an answer',
  async (question) => {
    const { text, suggestions } = await send(question);
    expect(text).toMatch(/^I can’t answer that/);
    expect(suggestions.length).toBeGreaterThan(2);
    for (const { text: offered, playerId } of suggestions) {
      const answer = await send(offered, playerId ?? undefined);
      expect(answer).toMatchObject({ suggestions: [], question: { text: offered } });
      expect(answer.text.includes('Ben Okafor') || !playerId).toBe(true);
    }
  },
);

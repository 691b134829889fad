import fc from 'fast-check';
import { playersNamed } from '../../src/services/coach/players.js';
import { topicOf } from '../../src/services/coach/topics.js';
import { wordsOf } from '../../src/services/coach/words.js';

const PHRASINGS = {
  comparison: [
    'How do I compare with Bo?',
    'COMPARE ME TO BO',
    'me vs. Bo',
    'Ann v Bo',
    'Am I better than Bo?',
    'am i a worse player than bo',
    'What’s my record against Bo?',
    'Head-to-head with Bo please',
    'h2h bo',
    'Who’s better, me or Bo?',
    'How do I stack up next to Bo',
    'Have I ever beaten Bo?',
    'Why is Bo’s rating higher than mine?',
  ],
  form: [
    'How is my form?',
    "how's my FÓRM",
    'How am I doing?',
    'How have I been playing lately?',
    'Am I improving?',
    'am i getting better',
    'Am I on a winning streak?',
    'What’s my win %?',
    'what is my win rate',
    'show my stats',
    'am I in a slump',
    'How’s my season going?',
    'How many matches have I won?',
    'How did my last 5 matches go?',
    'I’m sick of losing',
    'What is hurting my form?',
  ],
  partner: [
    'Who is my best partner?',
    'whos my best partner',
    'Who should I play with?',
    'Who do I play best with?',
    'With whom do I win most?',
    'who do i win the most with',
    'Who should I team up with?',
    'Best team-mate?',
    'best person to play with',
    'Who suits me best?',
    'Which partnership works for me?',
  ],
  ratingChange: [
    'Why did my rating change?',
    'why has my RATING gone down',
    'Why did I lose 16 points?',
    'Explain my rating',
    'why did my score drop',
    'What happened to my Elo?',
    'How come my rating dropped?',
    'my rating went up, why?',
    'Why did my rating fall after we beat Bo?',
  ],
  rating: ['What’s my rating?', 'How does the rating work?', 'why did I go down'],
  practice: [
    'What should I practise?',
    'what should i practice',
    'What do I need to work on?',
    'How can I improve?',
    'how do I get better at doubles',
    'Any drills for volleys?',
    'Give me an exercise',
    'How should I train?',
    'Got any tips?',
    'Help me with my backhand',
    'What can I do to win more?',
    'What are my weaknesses?',
    'What should I practise to beat Bo?',
  ],
  health: [
    'My elbow hurts, what should I practise?',
    'I have knee PAIN',
    'exercises for tennis elbow',
    'Can I play with a sprained ankle?',
    'I injured my wrist. How is my form?',
    'sore shoulder after serving',
    'Should I take ibuprofen before a match?',
    'My knee is playing up',
    'I pulled a muscle',
    'I tweaked my back',
    'My ankle gave way',
    'What should I do about my shoulder?',
    'I get dizzy in the third set',
    'drills for a bad back',
    'Is this tendonitis?',
  ],
};

test.each(
  Object.entries(PHRASINGS).flatMap(([topic, texts]) => texts.map((text) => [text, topic])),
)('“%s” is about %s', (text, topic) => {
  expect(topicOf(wordsOf(text))).toBe(topic);
});

test.each(['Hello', 'Will it rain on Monday?', 'Which racket should I buy?', '🎾', '???'])(
  '“%s” has no topic',
  (text) => expect(topicOf(wordsOf(text))).toBeUndefined(),
);

describe('finding a player', () => {
  const roster = {
    players: Object.entries({
      me: 'Ann Lee',
      ann: 'Ann Park',
      bo: 'Bo',
      zoe: 'Zoë Müller',
      soren: 'Søren',
      jones: 'Sam Jones',
      patel: 'Sam Patel',
      kim1: 'Kim',
      kim2: 'kim',
      will: 'Will',
      jl: 'Jean-Luc O’Neil',
      gone: 'Former player',
      ball: '🎾🎾',
    }).map(([id, displayName]) => ({ id, displayName })),
  };
  const named = (text) => playersNamed(wordsOf(text), roster, 'me');

  test.each([
    ['compare me with BO!', ['bo']],
    ['is bo’s record better', ['bo']],
    ['compare me with Bob', []],
    ['how about both of us', []],
    ['me vs zoe', ['zoe']],
    ['me vs  ZOE   muller', ['zoe']],
    ['me vs Bó', ['bo']],
    ['me vs soren', ['soren']],
    ['me vs Sam', ['jones', 'patel']],
    ['me vs sam patel', ['patel']],
    ['me vs Kim', ['kim1', 'kim2']],
    ['Kim (2)', ['kim2']],
    ['me vs Ann', ['ann']],
    ['how is Ann Lee doing', []],
    ['How will I do against Bo?', ['bo']],
    ['how do i compare with will', ['will']],
    ['Will', ['will']],
    ['me vs jean luc oneil', ['jl']],
    ['Bo and Zoë', ['bo', 'zoe']],
    ['my former partner', []],
  ])('“%s” names %j', (text, ids) => expect(named(text)).toEqual(ids));

  test('no text names the asker or a stranger', () => {
    const others = roster.players.map(({ id }) => id).filter((id) => id !== 'me');
    const texts = fc.array(fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('Ann', 'Lee')));
    const namesOthers = (parts) => named(parts.join(' ')).every((id) => others.includes(id));
    fc.assert(fc.property(texts, namesOthers), { seed: 6 });
  });
});

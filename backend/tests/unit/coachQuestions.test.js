import fc from 'fast-check';
import { readQuestion } from '../../src/services/coach/question/read.js';

const players = Object.entries({
  me: 'Ann Lee',
  ann: 'Ann Park',
  bo: 'Bo',
  ben: 'Ben Okafor',
  cara: 'Cara Lund',
  mark: 'Mark Ellis',
  zoe: 'Zoë Müller',
  soren: 'Søren',
  jones: 'Sam Jones',
  patel: 'Sam Patel',
  kim1: 'Kim',
  kim2: 'kim',
  will: 'Will',
  may: 'May Best',
  tore: 'Tore',
  painter: 'Jo Painter',
  politis: 'Nik Politis',
  jl: 'Jean-Luc O’Neil',
  gone: 'Former player',
  ball: '🎾🎾',
}).map(([id, displayName]) => ({ id, displayName }));

const season = (id, name, year) => ({
  id,
  name,
  startDate: `${year}-01-01`,
  endDate: `${year}-12-31`,
  status: 'open',
});
const GROUP = {
  roster: { players },
  seasons: [season('old', 'Winter League', 2024), season('new', '2025', 2025)],
  today: '2025-03-10',
  userId: 'me',
};

/** What the last of these messages is taken to ask, as "topic subject+partner other period". */
function meaningOf(...texts) {
  const read = (before, text) => readQuestion(text, { ...GROUP, last: before.memory });
  const reading = texts.reduce(read, {});
  const { doubt, topic, subjectId, partnerId, otherId, choices = [], period = {} } = reading;
  if (doubt) return [`${doubt}?`, ...choices].join(' ');
  const when = period.seasonId ?? period.prefix ?? (period.isWider && 'wider');
  const subject = partnerId ? `${subjectId}+${partnerId}` : subjectId;
  return [topic, subject, otherId, when].filter(Boolean).join(' ');
}

// A " > " divides the messages of one conversation.
const WORDINGS = {
  'comparison me bo': [
    'How do I compare with Bo?',
    'COMPARE ME TO BO',
    'me vs. Bo',
    'Ann Lee v Bo',
    'Am I better than Bo?',
    'am i a worse player than bo',
    'Who’s better, me or Bo?',
    'How do I stack up next to Bo',
    'Why is Bo’s rating higher than mine?',
    'is bo’s record better than mine',
    'me vs Bó',
    'Bo?',
    'What are my chances against Bo?',
    'Bo tore me apart, is he better than me?',
    'What is Bo’s rating?',
    'How do I compare with Ben? > what about Bo',
  ],
  'headToHead me bo': [
    'What’s my record against Bo?',
    'Head-to-head with Bo please',
    'h2h bo',
    'Have I ever beaten Bo?',
    'How will I do against Bo?',
    'Am I better than Bo? > How many times have I beaten him?',
    'Am I better than Bo? > thanks > what rank am I > has he ever beaten me',
    'How often have I lost to Ben? > and Bo?',
    'Who do I lose to most? > what about Bo',
    'Is Bo good? > Who wins when we play each other?',
    'Is Bo good? > how many times has she beaten me',
    'Is Bo good? > How many sets have I taken off him?',
    'Losing to Bo hurts, what’s my record against him?',
    'who wins when I play Bo',
    'I’m sore about losing to Bo, what’s my record against him?',
    'Bo hurt me again, how often do I beat him?',
    'Do you think I’ll beat Bo?',
  ],
  'headToHead me+ben bo': [
    'Have Ben and I ever beaten Bo?',
    'my record with Ben against Bo',
    'Is Ben good? > How do we do against Bo?',
    'Is Ben good? > how do we do together against Bo',
    'How do Ben and I do against Cara? > have we beaten Bo?',
  ],
  'headToHead me+ben bo new': ['How do Ben and I do against Bo? > and this season?'],
  'record mark': ['Does Mark usually win?', 'does mark lose a lot'],
  'together me ben': [
    'How do I compare with Ben? > And when we play together?',
    'How do Ben and I do together?',
    'my record with ben',
    'Is Ben good? > Do we win a lot?',
    'Is Ben good? > how about when we’re partners',
    'How often do Ben and I win?',
    'Is Ben good? > Should we team up?',
    'Is Ben good? > what about when he’s on my side',
    'Tell me about Ben > how many have we won?',
    'Who is my best partner? > and Ben?',
  ],
  'comparison me mark': ['Is Mark better than me?', 'is mark any good', 'me vs Marc', 'me v ellis'],
  'comparison me will': ['Is Will any good?', 'how do i compare with will', 'Will', 'will vs me'],
  'comparison me may': ['Is May better than me?', 'compare me with best', 'may best'],
  'comparison me ben': [
    'How do I compare with Okafor?',
    'how do i compare with okafur',
    'Ben is stiff competition, how do I compare?',
    'Ben is a pain to play, am I better than him?',
    'Will I beat Ben?',
    'Ben played superbly, is he better than me?',
    'Ben is a real pain at the net, am I better than him?',
    'how do i comapre with benn',
  ],
  'comparison me tore': ['How do I compare with Tore?', 'is tore better than me'],
  'comparison me painter': ['compare me with painter'],
  'comparison me politis': ['How do I compare with Politis?', 'politis vs me'],
  'comparison me zoe': ['me vs zoe', 'me vs  ZOE   muller'],
  'comparison me soren': ['me vs soren'],
  'comparison me jl': ['me vs jean luc oneil', 'me vs O’Neil'],
  'comparison me ann': ['me vs Ann'],
  'comparison me kim2': ['Kim (2)', 'me vs Kim > kim 2'],
  'comparison me patel': ['me vs sam patel', 'me vs Sam P', 'me vs Sam Patell', 'me v sam > Patel'],
  'comparison ben cara': ['Is Ben better than Cara?', 'ben vs cara'],
  'comparison me ben new': [
    'How do I compare with Ben this season?',
    'How do I compare with Ben? > and this season?',
  ],
  'headToHead me ben old': [
    'my record against Ben last season',
    'h2h with ben in the winter league',
  ],
  'record me 2025-02': ['How many matches did I win last month?', 'my record in February'],
  'record me 2024-05': ['how many sets did I win in May'],
  'record me wider': ['my stats for the past two weeks'],
  'whichPlayer? jones patel': ['me vs Sam', 'Who is Sam’s best partner?'],
  'whichPlayer? kim1 kim2': ['me vs Kim'],
  'whichPlayer? bo zoe': ['Compare me with Bo and Zoë', 'Bo vs Zoe > have I beaten her?'],
  'stranger?': ['compare me with Bob', 'Who is Zed’s best partner?', 'how is zed doing'],
  'noPlayer?': ['How many times have I beaten him?', 'How do we do together?'],
  'form me': [
    'How is my form?',
    "how's my FÓRM",
    'How am I doing?',
    'how is Ann Lee doing',
    'How have I been playing lately?',
    'Am I improving?',
    'am i getting better',
    'Am I on a winning streak?',
    'am I in a slump',
    'How’s my season going?',
    'How did my last 5 matches go?',
    'I’m sick of losing',
    'What is hurting my form?',
  ],
  'form cara': ['How is Cara playing lately?', 'show me cara’s form', 'my form > and Cara?'],
  'record me': [
    'What’s my win %?',
    'what is my win rate',
    'show my stats',
    'Do I win more than I lose?',
    'What percentage of my matches do I win?',
    'How many matches have I won?',
  ],
  'bestPartner me': [
    'Who is my best partner?',
    'whos my best parnter',
    'Who should I play with?',
    'Who do I play best with?',
    'With whom do I win most?',
    'who do i win the most with',
    'Who should I team up with?',
    'Best team-mate?',
    'best person to play with',
    'Who suits me best?',
    'Which partnership works for me?',
    'Who is Ben’s best partner? > and mine?',
  ],
  'bestPartner ben': [
    'Who is Ben’s best partner?',
    'bens best partner',
    'Who plays best with Ben?',
    'Who does Ben play best with?',
    'Is Ben good? > who is his best partner',
    'Who is my best partner? > and Ben’s?',
  ],
  'bestPartner patel': ['Who is Sam’s best partner? > Sam Patel'],
  'worstPartner me': [
    'Who is my worst partner?',
    'Who do I lose most with?',
    'who should I avoid partnering',
    'which partner drags me down',
    'Who is my best partner? > and the worst?',
  ],
  'usualPartner me': ['Who do I play with most?', 'who is my regular partner'],
  'mostLosses me': [
    'Who do I lose to most?',
    'Who beats me the most?',
    'who gets the better of me',
  ],
  'mostLosses ben': ['Who does Ben lose to most?', 'who has beaten ben most often'],
  'mostWins me': ['Who have I beaten most?', 'who loses to me most'],
  'toughestOpponent me': ['Who is my toughest opponent?', 'who’s my nemesis', 'Who can’t I beat?'],
  'easiestOpponent me': ['Who is my easiest opponent?', 'Who do I do best against?'],
  'usualOpponent me': ['Who do I play against most?'],
  'ratingChange me': [
    'Why did my rating change?',
    'why has my RATING gone down',
    'Why did I lose 16 points?',
    'Explain my rating',
    'why did my score drop',
    'What happened to my Elo?',
    'How come my rating dropped?',
    'my rating went up, why?',
    'why did I go down',
    'What’s my rating? > why so low?',
  ],
  'ratingChange me bo': ['Why did my rating fall after we beat Bo?'],
  'rating me': ['What’s my rating?'],
  ratingRule: ['How does the rating work?', 'how are ratings calculated'],
  'peakRating me': ['What is my highest ever rating?'],
  'rank me': ['What rank am I?', 'where am I in the table', 'How do I compare with the rest?'],
  'rank ben': ['What rank is Ben?', 'What rank am I? > what about Ben'],
  leaders: ['Who is top?', 'who is the best', 'Who has the highest rating?'],
  'lastMatch me': ['How did my last match go?', 'did I win yesterday'],
  courts: ['Who should play with whom tonight?', 'Who am I playing with today?'],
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
    'My backhand keeps going in the net',
    'my back hand is bad',
    'Tore says my backhand is weak',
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
    'I tore my calf against Tore',
    'I feel stiff after matches',
    'I got hurt playing against Bo',
    'My knee hurts more than Bo’s',
  ],
  thanks: ['thanks!', 'ok great', 'Cheers coach'],
  greeting: ['Hello', 'good morning coach'],
  help: ['What can you do?'],
  'topic?': [
    'Will it rain on Monday?',
    'Which racket should I buy?',
    '🎾',
    '???',
    'how about both of us',
    'my former partner',
    'How do I record a match?',
    'who brings my win rate down',
    'Who is bottom of the table?',
    'What racket does Ben use?',
    'What’s my record on clay?',
    'How many aces have I hit?',
    'Who have I never played with?',
    'What is the best partnership in the group?',
    'Who has the longest winning streak?',
  ],
};

test.each(
  Object.entries(WORDINGS).flatMap(([meaning, texts]) => texts.map((text) => [text, meaning])),
)('“%s” means %s', (text, meaning) => {
  expect(meaningOf(...text.split(' > '))).toBe(meaning);
});

test('no conversation is about a stranger, or compares someone with themselves', () => {
  const known = [undefined, ...players.map(({ id }) => id)];
  const words = Object.values(WORDINGS)
    .flat()
    .flatMap((text) => text.split(' '));
  const word = fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...words) },
    fc.string({ unit: 'binary' }),
  );
  const message = fc.array(word, { maxLength: 6 }).map((parts) => parts.join(' '));
  const conversation = fc.array(message, { maxLength: 4 });
  const isSound = (texts) => {
    let last;
    return texts.every((text) => {
      const { subjectId, otherId, memory } = readQuestion(text, { ...GROUP, last });
      last = memory;
      return (
        known.includes(subjectId) && known.includes(otherId) && (!otherId || otherId !== subjectId)
      );
    });
  };
  fc.assert(fc.property(conversation, isSound), { seed: 6, numRuns: 500 });
});

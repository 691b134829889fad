import { anyOf, ONE, SOON, THEN } from './patterns.js';

const BODY_PART =
  '(knees?|elbows?|wrists?|ankles?|shoulders?|hips?|back|neck|calf|calves|hamstrings?|groin|thighs?|heels?|foot|feet|arms?|legs?|chest|heart|muscles?)';
const SHOT =
  '(serves?|serving|volleys?|volleying|forehands?|backhands?|groundstrokes?|returns?|returning|smash|smashes|overheads?|lobs?|slice|toss|footwork|fitness|stamina|net (play|game)|double (faults?|faulting))';
const RATING = '(ratings?|rated|elo|points|ME score)';
const MOVED =
  '(changed?|changes|changing|drop|dropped|dropping|fall|fallen|falling|fell|rise|risen|rose|moved?|jumped|increased?|decreased?|(go|goes|going|gone|went) (up|down))';
const WHO = '(who|(which|what) (players?|person|one|opponents?))';
const PARTNER = '(partners?|partnerships?|teammates?|team mates?|pairings?|sidekick)';
const OPPONENT = '(opponents?|opposition|rivals?|match ?ups?)';
const WITH = `(with|alongside|partner|partnered|partnering|(pair|paired|team|teamed) up)`;
const WIN = '(win|wins|won|winning)';
const LOSE = '(lose|loses|lost|losing|loose|losses|defeats)';
const BEAT = '(beat|beats|beaten|beating|defeat|defeated|thrash|thrashed)';
const WELL = `(best|better|well|strongest|successful|success|ideal|perfect|top|good|click|gel|${WIN})`;
const BADLY = `(worst|worse|badly|poorly|bad|weakest|poorest|lowest|struggles?|avoid|stop|(drags?|holds?|lets?) ${ONE} (down|back)|should( ${ONE})? not|least (successful|success)|${WIN} (the )?(least|fewest)|${LOSE})`;
const OFTEN = '(most|usual|usually|regular|frequent|frequently|common|often|main|normally)';
const TODAY = '(today|tonight|this (evening|morning|afternoon)|tomorrow|next)';
const TABLE = '(standings?|table|leaderboard|ladder|league|rankings?)';

const all = (...patterns) => {
  const tests = patterns.map((pattern) => anyOf(pattern));
  return { test: (sentence) => tests.every((each) => each.test(sentence)) };
};

const ASKS_PARTNER = `(?<!than |with |against )${PARTNER}(?! PLAYER| with PLAYER)|${WHO}${THEN}${WITH}(?! PLAYER)|${WITH} ${WHO}|(person|player|one) to play with|${WHO} (plays|wins|does) (the )?(best|worst|most|well) with ${ONE}`;
const ASKS_OPPONENT = `${OPPONENT}|${WHO}${THEN}(against|faced?|faces|meet|met)(?! ${ONE})|against ${WHO}`;
const TWO = `${ONE} (or|and|v|vs|versus) ${ONE}`;

// The first that fits is taken. Health leads, so that it never gets an exercise for an answer.
const TOPICS = [
  [
    'health',
    anyOf(
      '(?<!a (real )?)pains?|a pain in ME|painful|painkillers?|injury|injuries|injured|sore(?! loser)|soreness',
      'aches?|ached|aching|achy|headaches?|backache|sprain|sprained|strain|strained',
      `(?<!(losing|loss|defeat)( \\S+){0,2} )(hurt|hurts|hurting)(?! ${ONE} (rating|form|record|rank|ranking|chances))`,
      'swollen|swelling|torn|tore|twisted|twinges?|cramps?|cramping|blisters?|bruised?|numb|bleeding',
      'stiff(?! (competition|opposition|opponent|test|challenge|breeze|wind))|stiffness',
      'dizzy|dizziness|faint(?! (chance|hope))|fainted|breathless|(short|out) of breath|unwell|sick(?! of)|illness|fever|pregnant',
      'doctor|physio|physiotherapist|medical|medicine|medication|surgery|rehab|ibuprofen|paracetamol|supplements?|asthma',
      '\\w{4,}itis|tendons?|ligaments?|(?<!ME )achilles|ME achilles(?! heel)|concussion|fractured?|tennis elbow|pulled (a|ME)',
      `(bad|dodgy|broke|broken|tweaked|rolled|done|tight|about)( ME)? ${BODY_PART}`,
      `ME ${BODY_PART} (is|are|feels?|keeps?|has|have|went|gave|clicks?)|${BODY_PART} (problems?|trouble)`,
    ),
  ],
  [
    'courts',
    anyOf(
      `${WHO} (should|will|is to|gets to) (play|partner|pair up|team up)( with| against)? who`,
      '(who|(which|what) players) (plays|is playing|partners)( with| against)? who|sitting out|sits out|(which|what) court|on court( \\d+)?$|matchups',
      `(who|which|what)(?!${THEN}(did|won|lost|beat|played|practise|practice|work))${THEN}(play|playing|plays|partner|partnering|coming|pairs|pairings|teams|courts|draw|against|with)${THEN}${TODAY}`,
      `${TODAY} (courts|pairs|pairings|teams|draw|line up|lineup)|(courts|pairs|pairings|teams|draw|lineup) (for )?${TODAY}`,
      '(pick|make|suggest|choose|balance|sort out)( \\S+){0,2} (teams|pairs|pairings|courts)',
    ),
  ],
  [
    'practice',
    anyOf(
      'practise|practice|practising|practicing|train|training|drills?|exercises?|workouts?|(work|working|focus) on',
      '(to|(can|should|could|how do) ME|help ME) (improve|get better|get fitter|get faster|get quicker|play better|win more|stop losing)',
      'improve ME|tips?|advice|weakness|weaknesses|weak spots?|achilles heel|warm ?up|warming up|cool ?down|stretch|stretches|stretching',
      `^(?!.*(how many|percent|percentage))(.* )?(${SHOT}|(at|in|into) the net(?!.* (than|compare))|tired|run out of (energy|steam)|too slow)`,
      'how (can|do|should|could) (ME|WE) (beat|win against) PLAYER|how to beat',
    ),
  ],
  [
    'ratingRule',
    anyOf(
      `how( \\S+){0,3} ${RATING}( system)?( \\S+)? (work|works|calculated|worked out|computed|decided)`,
      'what is (an? )?elo|explain (the )?(ratings|elo|rating system)',
      'what does( \\S+){0,2} rating mean|how do you (calculate|work out)',
    ),
  ],
  [
    'ratingChange',
    anyOf(
      `(why|explain|happened|how come)(?!${THEN}than)${THEN}${RATING}`,
      `${RATING}${SOON}${MOVED}|${MOVED} (in |to |of )?${ONE} ${RATING}|why${THEN}${MOVED}`,
      `points did ${ONE} (gain|get|win|lose|drop)`,
    ),
  ],
  [
    'peakRating',
    anyOf(
      `${ONE} (highest|best|top|peak|record)( ever)? (rating|elo)|${ONE} peak`,
      `(highest|best)( rating)? ${ONE} (have|has)( ever)? (been|had|reached)|how high${SOON}rating${SOON}been`,
    ),
  ],
  ['comparison', anyOf(`(who|which)(?!${THEN}${PARTNER})${THEN}${ONE} or ${ONE}`)],
  ['comparison', anyOf(`should ME( \\S+){0,2} (partner|with) PLAYER`)],
  [
    'toughestOpponent',
    anyOf(
      `nemesis|bogey|kryptonite|(toughest|hardest|trickiest|worst|strongest|most difficult|biggest)( \\S+)? ${OPPONENT}`,
      `(toughest|hardest|most difficult)${SOON}to (beat|play)|gives ${ONE}${SOON}(trouble|problems|hardest time|hard time)|has ${ONE} number`,
      `${WHO}${SOON}(${ONE}${SOON}(not|never|struggles? to)|not ${ONE}) ${BEAT}`,
    ),
  ],
  [
    'mostLosses',
    anyOf(
      `${WHO}${SOON}${ONE}${SOON}${LOSE}${SOON}(to|against)(?! ${ONE})|(to|against) who${SOON}${ONE}${SOON}${LOSE}`,
      `${WHO}(?!${SOON}${ONE}${SOON}${BEAT})${SOON}(${BEAT}|${WIN}${SOON}against|the better of) ${ONE}`,
    ),
  ],
  [
    'mostWins',
    anyOf(
      `${WHO}${SOON}${ONE}${SOON}(${BEAT}|${WIN}${SOON}(against|over))(?! ${ONE})|against who${SOON}${ONE}${SOON}${WIN}`,
      `${WHO}${SOON}${LOSE}${SOON}(to|against) ${ONE}`,
    ),
  ],
  [
    'easiestOpponent',
    anyOf(`(easiest|favourite|favorite|weakest)( \\S+)? ${OPPONENT}|easiest${SOON}to beat`),
  ],
  ['toughestOpponent', all(ASKS_OPPONENT, BADLY)],
  ['easiestOpponent', all(ASKS_OPPONENT, WELL)],
  ['usualOpponent', all(ASKS_OPPONENT, `${OFTEN}|${ONE} rivals?`)],
  ['worstPartner', all(ASKS_PARTNER, BADLY)],
  [
    'together',
    anyOf(
      `(PLAYER|WE)${SOON}(a |an )?(good|bad|decent|great|strong) (partners?|pair|pairing|team|partnership)`,
    ),
  ],
  ['bestPartner', all(ASKS_PARTNER, `${WELL}|should|ought|recommend|highest`)],
  ['bestPartner', anyOf(`suits? ${ONE}|brings out the best|which ${PARTNER} works?`)],
  ['usualPartner', all(ASKS_PARTNER, `${OFTEN}|favourite|favorite|who are ${ONE} partners`)],
  ['usualOpponent', anyOf(`${WHO}${SOON}${ONE} (play|played|plays) (the )?most( often)?$`)],
  [
    'lastMatch',
    anyOf(
      '(last|latest|previous|most recent) (match|game|result|time)|last (play|played|meet|met|beat|win|lose|partner)|(play|played) last$',
      `(did|was|were)${THEN}(today|tonight|yesterday|last night)|^did ${ONE} (win|lose)$`,
    ),
  ],
  [
    'rank',
    anyOf(
      `(?=.*(${ONE}|WE))(.* )?(rank|ranks|ranked|ranking|position|placed?|${TABLE}|top (\\d+|three|five|ten)|number (one|1)|what number)`,
      `where${SOON}${ONE}(${SOON}(stand|stands|sit|sits|come|finish|finished)|$)|(am|is) ${ONE}( \\S+)? (the best|the worst|top|first|last|bottom|leading)( player)?( in the (group|club))?$`,
      `${ONE}${THEN}(with|to|against|than) (the )?(rest|others|everyone|everybody|group|average)|(ahead of|behind|above|below) ${ONE}`,
    ),
  ],
  [
    'leaders',
    anyOf(
      `${WHO}${SOON}(top|first|leading|leads|leader|winning|number (one|1)|highest rated|(highest|best|top) (rating|elo)|most wins|${WIN} (the )?most)`,
      `${WHO} (is|was)( the)? (best|strongest)( in the (group|club)| here)?$|(best|top|strongest) players?|top (\\d+|three|five|ten)|${TABLE}|^who won( the season)?$`,
    ),
  ],
  [
    'comparison',
    anyOf(
      'compare|compares|compared|comparing|comparison|stack up|stacks up|measure up|match up|difference between',
      `(better|worse|stronger|weaker|higher|lower|more)( \\S+){0,2} than(?! ${ONE} lose)|as good as|who( is)? (better|stronger)|(is|was) PLAYER (better|stronger|worse)`,
      `PLAYER (any|that|really|very) good|how good is PLAYER|is PLAYER( a)? good( player)?$|^${ONE} (v|vs|versus) ${ONE}$|about PLAYER$(?<=tell.*)`,
      `(can|could|will|would) ${ONE} beat ${ONE}|${ONE} (chances?|odds) (against|of beating) ${ONE}`,
    ),
  ],
  ['headToHead', anyOf(`(together|WE|with PLAYER)${THEN}against PLAYER`)],
  [
    'together',
    anyOf(
      `together|as (a )?(partners?|pair|team|duo|teammates)|(same|${ONE}) (side|team)|${PARTNER}${THEN}(PLAYER|WE)|(PLAYER|WE)${THEN}(${PARTNER}|partnered)`,
      `(?<!head to head |h2h )${WITH} ${ONE}|WE (team|pair) up|(do|did|have) WE( ever)? (${WIN}|${LOSE})(?!.* PLAYER)`,
    ),
  ],
  [
    'headToHead',
    anyOf(
      `head (to|2) head|h2h|each other|as (opponents|rivals)|against(?! ?$(?<!and against))|versus|vs?|${BEAT}|faced?|met`,
      `${LOSE}${SOON}to ${ONE}|(${WIN} over|(take|taken|took) off) ${ONE}|${ONE}( ever)? (play|plays|played) ${ONE}|between ${TWO}|when WE (meet|play each)`,
    ),
  ],
  [
    'record',
    anyOf(
      `record|stats|statistics|(win|winning|success) (rate|percent|percentage|ratio)|win loss|w l|${WIN} more${SOON}${LOSE}|wins|losses|totals?`,
      `(how many|number of|percent of|percentage of) (of )?(ME |PLAYER |the )?(games|sets|matches|times|defeats|have|has|did)|how often${THEN}(${WIN}|${LOSE})`,
      `^(do|does) ${ONE} ((usually|often|ever|always) (win|lose)|(win|lose) (much|often|a lot))$`,
    ),
  ],
  [
    'form',
    anyOf(
      `form|streak|slump|in a row|on a (\\S+ )?(roll|run)|${ONE} (game|season)|lately|recent|recently|results|progress|progressing|performance|performing`,
      `${ONE}( been)? (doing|playing|getting (better|worse|on)|improving|improved|any good|(got|gotten) (better|worse))|how (did|have|has|do|does) (${ONE}|WE) (do|done|play|played|get on|fare)$`,
      `how (is|are|have) (it going|WE( been)? doing)|how good (am|are) (ME|WE)|^am ME good|losing|(last|past) (few|\\d+|two|three|five|ten) (matches|games)`,
    ),
  ],
  ['rating', anyOf(RATING)],
  [
    'help',
    anyOf(
      '^help( ME)?$|what (else )?can (you|ME) (do|ask|answer|tell)|what do you (do|know)|(who|what) are you|how do you work',
    ),
  ],
  [
    'thanks',
    anyOf(
      'thanks|thank you|thankyou|thx|cheers|appreciated|appreciate it|bye|goodbye|see you',
      '^((ok|okay|great|cool|nice|good|perfect|brilliant|awesome|lovely|wow|ta|ty|got it|ME see|makes sense|that|is|helps|helpful|very|to know|one|will do|coach)( |$))+$',
    ),
  ],
  [
    'greeting',
    anyOf(
      '^(hi|hiya|hello|hey|yo|good (morning|afternoon|evening)|morning|evening)( there)?( coach)?( how are you)?$|^how are you',
    ),
  ],
];

const firstTopic = (sentence) => TOPICS.find(([, pattern]) => pattern.test(sentence))?.[0];

const FIGURES_OF_SPEECH = new RegExp(anyOf('pain|painful|hurts?|sore|stiff|sick|tore|torn'), 'g');
const NAMES_BODY_PART = anyOf(BODY_PART);
const ASKS_FOR_FIGURES = anyOf('record|compare|than|how (often|many)|head to head|h2h|rating');

/** What a sentence is about, or undefined. */
export function topicOf(sentence) {
  const topic = firstTopic(sentence);
  if (topic !== 'health' || !sentence.includes('PLAYER') || NAMES_BODY_PART.test(sentence)) {
    return topic;
  }
  // "I'm sore about losing to Bo, what's our record?" asks for figures, not for a doctor.
  const rest = sentence.replace(FIGURES_OF_SPEECH, 'so');
  return ASKS_FOR_FIGURES.test(rest) ? (firstTopic(rest) ?? topic) : topic;
}

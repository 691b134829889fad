const anyOf = (...patterns) => new RegExp(`\\b(${patterns.join('|')})\\b`);

const BODY_PART =
  '(knee|elbow|wrist|ankle|shoulder|hip|back|neck|calf|hamstring|heel|foot|arm|leg|chest|heart)s?';
const RATING = '(ratings?|ranking|elo|points|my score)';

// The first that fits is taken. Health leads, so that it never gets an exercise for an answer.
const TOPICS = {
  health: anyOf(
    'pain\\w*|injur\\w*|sore(ness)?|ach(e|es|ed|ing|y)|(head|back)aches?|sprain\\w*|strain(s|ed)?',
    'hurt(s|ing)?(?! my (rating|form|record|ranking|chances))',
    'swollen|swelling|torn|tore|twisted|twinges?|cramp\\w*|blisters?|bruis\\w*|numb|stiff(ness)?',
    'dizz\\w*|faint\\w*|breathless|(short|out) of breath|unwell|sick(?! of)|illness|fever|pregnan\\w*',
    'doctor|physio\\w*|medic\\w*|surgery|rehab\\w*|ibuprofen|paracetamol|supplements?|asthma',
    '\\w+itis|tendons?|ligaments?|achilles|concuss\\w*|fractur\\w*|tennis elbow|pulled (a|my)',
    `(bad|dodgy|broke|broken|tweaked|rolled|about)( my)? ${BODY_PART}(?! hand)`,
    `${BODY_PART} (is|are|feels?|keeps?|has|have|went|gave|clicks?|problems?|trouble)`,
  ),
  practice: anyOf(
    'practi[cs]\\w*|train|training|drills?|exercis\\w*|workouts?|(work|working|focus) on',
    '(to|can i|do i|should i|could i|me) (improve|get better|get fitter|play better|win more)',
    'improve my|tips?|advice|weakness(es)?|warm ?up|cool ?down|stretch\\w*',
    '(my|better) (serves?|volleys?|forehand|backhand|returns?|smash|footwork|fitness|stamina)',
  ),
  ratingChange: anyOf(
    `(why|explain|happened)\\b(?!.* than ).*\\b${RATING}`,
    `${RATING} (chang\\w*|drop\\w*|f[ae]ll\\w*|r[io]se\\w*|(go|gone|went) (up|down))`,
  ),
  comparison: anyOf(
    'compar\\w*|versus|vs?|against|head (to|2) head|h2h|stack up|measure up|match up',
    '(better|worse|stronger|weaker|higher|lower)( \\w+)? than|as good as|who( is)? (better|stronger)|beat|beaten',
  ),
  partner: anyOf(
    'partner\\w*|team ?mates?|(pair|team)(ed)? up|pairings?',
    'who\\w*\\b.*\\b(with|alongside)|with whom?|to play with|suits me',
  ),
  form: anyOf(
    'form|streak|slump|my (game|season)|lately|recent\\w*|stats|statistics|record|results|progress\\w*|perform\\w*',
    '(am i|i am|im|have i been|ive been|did i) (doing|playing|do|play|getting|improving|any good)',
    'how good am i|have i improved|win(ning)? (rate|percent\\w*|ratio)|wins|losses|losing',
    'how many\\b.*\\b(won|lost|played)|last (few|\\d+|five|ten) (matches|games)',
  ),
  rating: anyOf(RATING, 'rated', '(go|gone|went) (up|down)'),
};

/** What a question is about, or undefined. */
export function topicOf(words) {
  const question = words.join(' ');
  return Object.keys(TOPICS).find((name) => TOPICS[name].test(question));
}

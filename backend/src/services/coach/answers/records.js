import { headToHeadOf, isPlayed, outcomeFor, sideOf } from '@doubles/rules';
import { mention } from '../mentions.js';
import {
  dayText,
  ENOUGH_MATCHES,
  matchCount,
  setsAndGamesLine,
  standingLine,
  tooFewLine,
  withWinRate,
  wonAndLost,
} from './phrases.js';

const FORM_MATCHES = 5;

const meetings = ({ results, subject, other }) => headToHeadOf(results, subject.id, other.id);
const both = ({ subject, other }) => `${subject.Name} and ${other.name}`;

export function comparison(question) {
  const { subject, other, covers } = question;
  const { opponents, partners } = meetings(question);
  const pair = subject.isAsker ? 'you' : 'they';
  const lines = [
    standingLine(subject),
    standingLine(other),
    opponents.played > 0
      ? `Head-to-head, ${subject.name} ${subject.has} ${wonAndLost(opponents)}.`
      : `${subject.isAsker ? 'You' : 'They'} haven’t played against each other yet.`,
    partners.played > 0 && `As partners, ${pair} have ${wonAndLost(partners)}.`,
    Math.min(subject.stats.played, other.stats.played) < ENOUGH_MATCHES &&
      'That is too few matches to tell who is stronger.',
    covers,
  ];
  return { lines };
}

function pairAgainst(question) {
  const { subject, other, partnerId, covers } = question;
  const { results } = headToHeadOf(question.results, subject.id, partnerId).partners;
  const { opponents } = meetings({ ...question, results });
  const pair = `As partners, ${subject.name} and ${mention(partnerId)}`;
  if (opponents.played === 0) return { lines: [`${pair} haven’t played ${other.name}.`, covers] };
  const record = `${pair} have ${wonAndLost(opponents)} against ${other.name}.`;
  return { lines: [record, setsAndGamesLine(opponents), covers] };
}

export function headToHead(question) {
  if (question.partnerId) return pairAgainst(question);
  const { subject, other, covers } = question;
  const { opponents } = meetings(question);
  if (opponents.played === 0) {
    return { lines: [`${both(question)} haven’t played against each other.`, covers] };
  }
  const record = `Head-to-head with ${other.name}, ${subject.name} ${subject.has} ${wonAndLost(opponents)}, in ${matchCount(opponents.played)} with any partners.`;
  return { lines: [record, setsAndGamesLine(opponents), covers] };
}

export function together(question) {
  const { partners } = meetings(question);
  if (partners.played === 0) {
    return { lines: [`${both(question)} haven’t played as partners.`, question.covers] };
  }
  const record = `${both(question)} have played ${matchCount(partners.played)} as partners, and ${withWinRate(partners)}.`;
  return { lines: [record, setsAndGamesLine(partners), question.covers] };
}

export const record = ({ subject, covers }) => ({
  lines: [
    standingLine(subject),
    subject.stats.played > 0 && setsAndGamesLine(subject.stats),
    covers,
  ],
});

const playedBy = (results, ...players) =>
  results.filter((result) => isPlayed(result) && players.every(({ id }) => sideOf(result, id)));
const outcomeOf = (result, { id }) => outcomeFor(result.tally, sideOf(result, id));

const tallyOf = (outcomes) => ({
  won: outcomes.filter((outcome) => outcome === 'won').length,
  lost: outcomes.filter((outcome) => outcome === 'lost').length,
});

export function form({ subject, results, covers }) {
  const overall = standingLine(subject);
  if (subject.stats.played < ENOUGH_MATCHES) {
    return { lines: [tooFewLine(subject, 'form'), overall, covers] };
  }
  const outcomes = playedBy(results, subject).map((result) => outcomeOf(result, subject));
  const recent = outcomes.slice(-FORM_MATCHES).reverse();
  const run = outcomes.length - 1 - outcomes.findLastIndex((outcome) => outcome !== recent[0]);
  const lines = [
    `In ${subject.isAsker ? 'your' : 'the'} last ${recent.length} matches ${subject.name} ${wonAndLost(tallyOf(recent))}.`,
    `Newest first: ${recent.join(', ')}.`,
    run > 1 && recent[0] !== 'split' && `That is ${run} ${recent[0]} in a row.`,
    overall,
    covers,
  ];
  return { lines };
}

const VERBS = { won: 'beat', lost: 'lost to', split: 'finished level with' };

/** "On 10 March 2025, you and Cy lost to Bo and Di" */
export function resultText(result, subject) {
  const teams = [
    [result.a1, result.a2],
    [result.b1, result.b2],
  ];
  const [ours, theirs] = sideOf(result, subject.id) === 'A' ? teams : teams.reverse();
  const partner = mention(ours.find((id) => id !== subject.id));
  const rivals = theirs.map(mention).join(' and ');
  return `On ${dayText(result.playedOn)}, ${subject.name} and ${partner} ${VERBS[outcomeOf(result, subject)]} ${rivals}`;
}

function sharedResults(question) {
  const { results, subject, other, sentence } = question;
  if (!other) return playedBy(results, subject);
  const { opponents, partners } = meetings(question);
  if (/\b(against|beat|lose|lost|meet|met)\b/.test(sentence))
    return opponents.results.filter(isPlayed);
  if (/\b(together|with|partner(ed)?)\b/.test(sentence)) return partners.results.filter(isPlayed);
  return playedBy(results, subject, other);
}

export function lastMatch(question) {
  const { subject, other, sentence, covers } = question;
  const wanted =
    (/\b(beat|win)\b/.test(sentence) && 'won') || (/\blose\b/.test(sentence) && 'lost');
  const shared = sharedResults(question);
  const kind = /\b(when|time)\b/.test(sentence) && wanted;
  const last = shared.findLast((result) => !kind || outcomeOf(result, subject) === kind);
  if (!last) return { lines: ['I can’t find such a match with a completed set.', covers] };
  const thatDay = shared.filter(({ playedOn }) => playedOn === last.playedOn);
  const dayTally = tallyOf(thatDay.map((result) => outcomeOf(result, subject)));
  const lines = [
    `${resultText(last, subject)}. That is the latest${kind ? ` that ${subject.name} ${kind}` : ''}.`,
    !other && thatDay.length > 1 && `That day ${subject.name} ${wonAndLost(dayTally)}.`,
    covers,
  ];
  return { lines };
}

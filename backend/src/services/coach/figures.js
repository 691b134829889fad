import {
  K_FACTOR,
  explainResult,
  headToHeadOf,
  ratingText,
  sideOf,
  signedText,
  winPercentOf,
  winnerOfTally,
} from '@doubles/rules';
import { foldOf } from '../scorebook/results.js';
import { mention } from './players.js';

// Each answer takes `{ scorebook, me }`, where `me` is the asker's profile, and gives lines.

export const ENOUGH_MATCHES = 3;
const FORM_MATCHES = 5;

const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const matchCount = (count) => `${count} ${count === 1 ? 'match' : 'matches'}`;
const wonAndLost = ({ won, lost }) => `won ${won} and lost ${lost}`;

/** A player's rating and record. Without a `name`, it speaks to them. */
function standingLine({ rating, stats }, name) {
  const [is, has] = name ? [`${name} is`, 'has'] : ['You are', 'have'];
  const rated = `${is} rated ${ratingText(rating)}`;
  if (stats.played === 0) return `${rated} and ${has} not played yet.`;
  const share = stats.winPercent === null ? '' : `, a win rate of ${stats.winPercent}%`;
  return `${rated}, and in ${matchCount(stats.played)} ${has} ${wonAndLost(stats)}${share}.`;
}

export const tooFewLine = ({ stats }, what) =>
  `You have played ${matchCount(stats.played)} here, which is too few to tell ${what}. Ask again after ${ENOUGH_MATCHES}.`;

export function comparison({ scorebook, me }, other) {
  const { opponents, partners } = headToHeadOf(scorebook.results, me.id, other.id);
  return [
    standingLine(me),
    standingLine(other, mention(other.id)),
    opponents.played > 0
      ? `Head-to-head, you have ${wonAndLost(opponents)}.`
      : 'You haven’t played against each other yet.',
    partners.played > 0 && `As partners, you have ${wonAndLost(partners)}.`,
    Math.min(me.stats.played, other.stats.played) < ENOUGH_MATCHES &&
      'That is too few matches to tell who is stronger.',
  ];
}

export function form({ me }) {
  const overall = standingLine(me);
  if (me.stats.played < ENOUGH_MATCHES) return [tooFewLine(me, 'your form'), overall];
  const recent = me.form.slice(-FORM_MATCHES);
  const [won, lost] = ['won', 'lost'].map((kind) => recent.filter((each) => each === kind).length);
  return [
    `In your last ${recent.length} matches you ${wonAndLost({ won, lost })}.`,
    `Newest first: ${recent.reverse().join(', ')}.`,
    overall,
  ];
}

export function bestPartner({ me }) {
  const ranked = me.partners
    .filter(({ won, lost }) => won + lost >= ENOUGH_MATCHES)
    .sort((a, b) => winPercentOf(b) - winPercentOf(a));
  if (ranked.length === 0) {
    return [
      `There are too few matches to tell. I need ${ENOUGH_MATCHES} with one partner, each won or lost.`,
    ];
  }
  const [best, ...rest] = ranked;
  const together = (record) => `${wonAndLost(record)}, a win rate of ${winPercentOf(record)}%`;
  return [
    rest.length > 0
      ? `Your best record is with ${mention(best.playerId)}: ${together(best)}.`
      : `${mention(best.playerId)} is your only regular partner so far: ${together(best)}.`,
    rest.length > 0 && `Next comes ${mention(rest[0].playerId)}: ${together(rest[0])}.`,
    `I count partners with at least ${ENOUGH_MATCHES} matches won or lost with you.`,
  ];
}

function ratingWorking(result, changes, userId) {
  const [teamA, teamB] = [changes.slice(0, 2), changes.slice(2)];
  const side = sideOf(result, userId);
  const [ours, theirs] = side === 'A' ? [teamA, teamB] : [teamB, teamA];
  const won = winnerOfTally(result.tally) === side;
  const before = (team) => team.map((change) => change.before);
  const working = explainResult(...(won ? [ours, theirs] : [theirs, ours]).map(before));
  const mine = ours.find((change) => change.userId === userId);
  const partner = ours.find((change) => change !== mine);
  const rivals = theirs.map((change) => mention(change.userId)).join(' and ');
  const percent = Math.round(working.chance * 1000) / 10;
  return [
    `On ${dayFormat.format(new Date(result.playedOn))}, you and ${mention(partner.userId)} ${won ? 'beat' : 'lost to'} ${rivals}. That took you from ${ratingText(mine.before)} to ${ratingText(mine.after)} (${signedText(mine.after - mine.before)}).`,
    `The winners averaged ${ratingText(working.winnerAverage)} against ${ratingText(working.loserAverage)}, so their chance was ${percent}%. A win earns ${K_FACTOR} × the other ${ratingText(100 - percent)}%, and the losers give up the same.`,
  ];
}

/** Explains the latest match that moved the rating, or the latest that `otherId` played in too. */
export function ratingChange({ scorebook: { results }, me }, otherId) {
  const now = `Your rating is ${ratingText(me.rating)}.`;
  const position = results.findLastIndex(
    (result) =>
      winnerOfTally(result.tally) !== 'none' &&
      sideOf(result, me.id) &&
      (!otherId || sideOf(result, otherId)),
  );
  if (position === -1) {
    const match = otherId ? `match with ${mention(otherId)} in it` : 'match';
    return [now, `No ${match} has changed it yet. Only a match with a winner does.`];
  }
  return [
    now,
    ...ratingWorking(results[position], foldOf(results).changesAt(position), me.id),
    'It also moves when an earlier match is added, corrected or deleted.',
  ];
}

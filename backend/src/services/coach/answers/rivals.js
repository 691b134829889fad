import { winPercentOf } from '@doubles/rules';
import { mention } from '../mentions.js';
import { ENOUGH_MATCHES, matchCount, withWinRate } from './phrases.js';

const PARTNERS = { list: 'partners', one: 'partner', word: 'with' };
const OPPONENTS = { list: 'opponents', one: 'opponent', word: 'against' };

/** The player who comes first by `scoreOf`, and those who are level with them. */
function firstBy(records, scoreOf) {
  const [first, ...rest] = records.toSorted((a, b) => scoreOf(b) - scoreOf(a));
  return { first, rest, level: rest.filter((record) => scoreOf(record) === scoreOf(first)) };
}

const recordText = (record) => `${mention(record.playerId)}: ${withWinRate(record)}`;

function levelLine(level) {
  if (level.length === 0) return null;
  const others =
    level.length > 1
      ? ` So ${level.length === 2 ? 'is 1 other' : `are ${level.length - 1} others`}.`
      : '';
  return `Level with that is ${recordText(level[0])}.${others}`;
}

/** The record with someone whom the question names, as in "Is Ben my best partner?" */
function namedLine({ subject, other }, { list, word }, first) {
  if (!other || other.id === first?.playerId) return null;
  const record = subject[list].find(({ playerId }) => playerId === other.id);
  const text = record ? withWinRate(record) : 'no matches';
  return `The record ${word} ${other.name}: ${text}.`;
}

const byWinRate = (kind, end) => (question) => {
  const { subject, covers } = question;
  const regulars = subject[kind.list].filter(({ won, lost }) => won + lost >= ENOUGH_MATCHES);
  const sign = end === 'best' ? 1 : -1;
  const { first, rest, level } = firstBy(regulars, (record) => sign * winPercentOf(record));
  const named = namedLine(question, kind, first);
  if (!first) {
    const tooFew = `There are too few matches to tell. I need ${ENOUGH_MATCHES} ${kind.word} one ${kind.one}, each won or lost.`;
    return { lines: [tooFew, named, covers] };
  }
  const lines = [
    rest.length > 0
      ? `${subject.Whose} ${end} record is ${kind.word} ${recordText(first)}.`
      : `${subject.Whose} only regular ${kind.one} so far is ${recordText(first)}.`,
    levelLine(level) ?? (end === 'best' && rest[0] && `Next comes ${recordText(rest[0])}.`),
    named,
    `I count ${kind.list} with at least ${ENOUGH_MATCHES} matches won or lost ${kind.word} ${subject.name}.`,
    covers,
  ];
  return { lines, playerId: first.playerId };
};

const byCount = (kind, field, verb) => (question) => {
  const { subject, covers } = question;
  // Of two who are level on the count, the one who took fewer matches to get there comes first.
  const records = subject[kind.list].filter((record) => record[field] > 0).toReversed();
  const { first, level } = firstBy(records, (record) => record[field]);
  const { Name, has } = subject;
  if (!first) return { lines: [`${Name} ${has} not ${verb} anyone.`, covers] };
  const lines = [
    `${Name} ${has} ${verb} ${mention(first.playerId)} most: ${withWinRate(first)}, in ${matchCount(first.played)}.`,
    levelLine(level),
    namedLine(question, kind, first),
    covers,
  ];
  return { lines, playerId: first.playerId };
};

export const bestPartner = byWinRate(PARTNERS, 'best');
export const worstPartner = byWinRate(PARTNERS, 'worst');
export const easiestOpponent = byWinRate(OPPONENTS, 'best');
export const toughestOpponent = byWinRate(OPPONENTS, 'worst');
export const usualPartner = byCount(PARTNERS, 'played', 'partnered');
export const usualOpponent = byCount(OPPONENTS, 'played', 'played against');
export const mostWins = byCount(OPPONENTS, 'won', 'beaten');
export const mostLosses = byCount(OPPONENTS, 'lost', 'lost to');

import { ratingRanksOf, ratingText, standingsOf } from '@doubles/rules';
import { playerViews } from '../../group/views.js';
import { readStandings } from '../../stats.service.js';
import { mention } from '../mentions.js';
import { wonAndLost } from './phrases.js';

const SHOWN_LEADERS = 5;
const ENDINGS = { one: 'st', two: 'nd', few: 'rd', other: 'th' };
const ordinals = new Intl.PluralRules('en-GB', { type: 'ordinal' });
const placeText = (rank) => rank + ENDINGS[ordinals.select(rank)];

async function tableOf({ scorebook, results, season }) {
  const isStored = season || results === scorebook.results;
  const { rows } = isStored
    ? await readStandings(scorebook, season?.id)
    : standingsOf(results, null);
  return rows;
}

const ratingListOf = (scorebook) =>
  ratingRanksOf(playerViews(scorebook).filter(({ active }) => active)).filter(({ rank }) => rank);

function placeIn(rows, { rank }) {
  const isShared = rows.filter((row) => row.rank === rank).length > 1;
  return `${isShared ? 'joint ' : ''}${placeText(rank)} of ${rows.length}`;
}

export async function rank(question) {
  const { scorebook, subject, other, covers } = question;
  const [table, rated] = [await tableOf(question), ratingListOf(scorebook)];
  function linesFor({ id, Name, name, is, has }) {
    const row = table.find(({ playerId }) => playerId === id);
    const byRating = rated.find((player) => player.id === id);
    return [
      row
        ? `${Name} ${is} ${placeIn(table, row)} in the standings, and ${has} ${wonAndLost(row)}.`
        : `${Name} ${is} not in the standings, with no completed set.`,
      byRating &&
        `By today’s rating ${name} ${is} ${placeIn(rated, byRating)}, on ${ratingText(byRating.rating)}.`,
    ];
  }
  return { lines: [...[subject, other].filter(Boolean).flatMap(linesFor), covers] };
}

export async function leaders(question) {
  const top = (await tableOf(question)).slice(0, SHOWN_LEADERS);
  if (top.length === 0) return { lines: ['Nobody has played yet.', question.covers] };
  const rated = ratingListOf(question.scorebook).filter((player) => player.rank === 1);
  const names = rated
    .slice(0, SHOWN_LEADERS)
    .map(({ id }) => mention(id))
    .join(' and ');
  const ratingLine =
    rated.length > 0 && `The highest rating today is ${ratingText(rated[0].rating)}: ${names}.`;
  const tableLines = [
    'The top of the standings, which go by wins:',
    ...top.map((row) => `${placeText(row.rank)}: ${mention(row.playerId)}, ${wonAndLost(row)}.`),
    question.covers,
  ];
  return /\b(rat(ed|ing)|elo|best|strongest)\b/.test(question.sentence) && ratingLine
    ? { lines: [ratingLine, ...tableLines], playerId: rated[0].id }
    : { lines: [...tableLines, ratingLine], playerId: top[0].playerId };
}

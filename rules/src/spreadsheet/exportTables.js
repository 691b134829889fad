import { LIMITS } from '../limits.js';
import { playerLabels } from '../names.js';
import { foldRatings } from '../replay.js';
import { seasonsCovering } from '../seasons.js';
import { matchWinner, tallySets } from '../sets.js';
import { standingsOf } from '../standings.js';

// A group's "history" is { players, seasons, matches }, with its matches in replay order.

const PLAYER_HEADINGS = ['A', 'B'].flatMap((team) =>
  [1, 2].map((seat) => `Team ${team} player ${seat}`),
);

const [UNFINISHED, MATCH_TIEBREAK] = ['unfinished', 'match tiebreak'];
/** What a "Set 1 note" cell may say, and the mark that it puts on the set. */
export const SET_NOTES = new Map([
  [UNFINISHED, 'unfinished'],
  [MATCH_TIEBREAK, 'tiebreak'],
]);

/** Text that gets an apostrophe in a CSV, so that a spreadsheet does not run it. */
export const FORMULA_START = /^'*[=+\-@]/;
export const unescapeFormula = (text) => text.replace(/^'(?='*[=+\-@])/, '');

const placesOf = (described, headings) =>
  headings.map((heading) =>
    described.findIndex(({ text }) => text.toLowerCase() === heading.toLowerCase()),
  );

export const isExportHeader = (described) =>
  !placesOf(described, ['Date', ...PLAYER_HEADINGS, 'Set 1 A', 'Set 1 B', 'Set 1 note']).includes(
    -1,
  );

/** An export's columns need no guessing, which a player called "12" would spoil. */
export function exportColumns(described) {
  const [date, a1, a2, b1, b2] = placesOf(described, ['Date', ...PLAYER_HEADINGS]);
  const sets = Array.from({ length: LIMITS.setsPerMatch }, (_, index) =>
    placesOf(described, [`Set ${index + 1} A`, `Set ${index + 1} B`]),
  );
  const score = sets.filter((pair) => !pair.includes(-1)).flat();
  return { date: [date], teamA: [a1, a2], teamB: [b1, b2], score };
}

function setCells(set) {
  if (!set) return [null, null, null];
  if (set.matchTiebreak) return [...set.matchTiebreak, MATCH_TIEBREAK];
  return [set.gamesA, set.gamesB, set.status === 'completed' ? null : UNFINISHED];
}

const WINNER_TEXT = { A: 'Team A', B: 'Team B', none: 'None' };

/** A header and a row for each match. Games are numbers, so that 6-4 never becomes a date. */
export function matchTable({ players, seasons, matches }) {
  const labels = playerLabels(players);
  const setCount = matches.reduce((most, { sets }) => Math.max(most, sets.length), 3);
  const setIndexes = Array.from({ length: setCount }, (_, index) => index);
  const header = [
    'Date',
    ...PLAYER_HEADINGS,
    ...setIndexes.flatMap((index) => ['A', 'B', 'note'].map((part) => `Set ${index + 1} ${part}`)),
    'Winner',
    'Season',
  ];
  const seasonOf = ({ seasonId, playedOn }) =>
    seasons.find(({ id }) => id === seasonId) ?? seasonsCovering(seasons, playedOn)[0];
  const rows = matches.map((match) => [
    match.playedOn,
    ...[...match.teamA, ...match.teamB].map((id) => labels.get(id)),
    ...setIndexes.flatMap((index) => setCells(match.sets[index])),
    WINNER_TEXT[matchWinner(match.sets)],
    seasonOf(match)?.name ?? null,
  ]);
  return [header, ...rows];
}

/** `{ ratings, seasons }`: a table of everyone's rating now, and a `{ name, table }` for each season. */
export function standingsTables({ players, seasons, matches }) {
  const labels = playerLabels(players);
  const results = matches.map(({ order, playedOn, teamA: [a1, a2], teamB: [b1, b2], sets }) => {
    return { order, playedOn, a1, a2, b1, b2, tally: tallySets(sets) };
  });
  const fold = foldRatings(results);
  const records = new Map(standingsOf(results, null, fold).rows.map((row) => [row.playerId, row]));

  const ratingRows = players.map(({ id }) => {
    const { played = 0, won = 0, lost = 0 } = records.get(id) ?? {};
    return [labels.get(id), fold.ratingOf(id), played, won, lost];
  });
  const seasonTable = (season) => [
    ['Rank', 'Player', 'Played', 'Won', 'Lost', 'Set difference', 'Rating'],
    ...standingsOf(results, season, fold).rows.map((row) => [
      row.rank,
      labels.get(row.playerId),
      row.played,
      row.won,
      row.lost,
      row.setDifference,
      row.rating,
    ]),
  ];
  return {
    ratings: [
      ['Player', 'Rating', 'Played', 'Won', 'Lost'],
      ...ratingRows.sort((a, b) => b[1] - a[1]),
    ],
    seasons: seasons.map((season) => ({ name: season.name, table: seasonTable(season) })),
  };
}

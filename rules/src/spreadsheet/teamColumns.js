import { cellsAt, countOf } from './cells.js';
import { says } from './headings.js';
import { readTeam } from './teamCells.js';

const SCORE_WORDS = ['set', 'sets', 'games', 'score', 'result', 'points', 'tiebreak', 'decider'];

function holdsPeople(column) {
  if (!column.isKnown || says(column, 'date', ...SCORE_WORDS)) return false;
  const isNamed = says(column, 'team', 'player', 'partner');
  if (column.kind === 'empty') return isNamed && !column.isMerged;
  const isHinted = column.side || column.marks.length > 0 || says(column, 'name');
  return column.kind === 'names' && Boolean(isNamed || isHinted);
}

/** Whether two columns are partners, unlike "Home team" and "Home player", a club and a person. */
const arePartners = (first, second) =>
  second.isMerged || says(second, 'partner') || says(first, 'player') === says(second, 'player');

/** The ways to narrow one side's columns down to those that hold its names. */
const NARROWINGS = [
  (column) => says(column, 'player', 'partner') || column.marks.length > 0,
  (column) => !column.isMerged,
  () => true,
];

function bySide(people, side, otherSide) {
  const on = (wanted) => people.filter((column) => column.side === wanted);
  // "Player" and "Partner", against "Opponent 1" and "Opponent 2".
  const own = side === 'first' && on(side).length === 0 ? on(undefined) : on(side);
  return NARROWINGS.map((keep) => [own.filter(keep), on(otherSide).filter(keep)]);
}

const markOf = (column) => column.marks.join('');
const halves = (columns) => [
  columns.slice(0, columns.length / 2),
  columns.slice(columns.length / 2),
];

/** Two or four columns as two teams, or null for an order such as "A1, B1, A2, B2", which could be either. */
function asTeams(columns) {
  if (columns.length !== 2 && columns.length !== 4) return null;
  const partners = columns.map((column) => Number(says(column, 'partner'))).join('');
  if (partners.includes('1')) return partners === '0101' ? halves(columns) : null;
  const [left, right] = halves(columns);
  if (String(left.map(markOf)) === String(right.map(markOf))) return [left, right];
  const sorted = halves([...columns].sort((a, b) => markOf(a).localeCompare(markOf(b))));
  return sorted.some((team) => team.every((column) => left.includes(column))) ? sorted : null;
}

function byPosition(people) {
  const unsided = people.filter((column) => !column.side);
  return NARROWINGS.map((keep) => asTeams(unsided.filter(keep))).filter(Boolean);
}

const isLineUp = ([first, second]) =>
  first.length === second.length &&
  (first.length === 1 || (first.length === 2 && arePartners(...first) && arePartners(...second)));

/** `{ teamA, teamB }`, each a list of column numbers, or null. */
export function guessTeamColumns(described, sample) {
  const people = described
    .filter(holdsPeople)
    .map((column, index, all) =>
      says(column, 'partner') && !column.side ? { ...column, side: all[index - 1]?.side } : column,
    );
  // Tables side by side: reading only one of them would lose matches without a word.
  if (people.some(({ side }) => side === 'third')) return null;

  const guesses = [
    ...bySide(people, 'first', 'second'),
    ...byPosition(people),
    ...bySide(people, 'winner', 'loser'),
  ]
    .filter(isLineUp)
    .map((sides) => {
      const teams = sides.map((side) => side.map(({ index }) => index));
      // Letters and numbers say which team is first. Otherwise it is the one on the left.
      if (says(sides[1][0], 'second', 'loser')) teams.sort((a, b) => a[0] - b[0]);
      const isDoubles = (row) => teams.every((team) => readTeam(cellsAt(row, team)).names);
      return { teamA: teams[0], teamB: teams[1], fits: countOf(sample, isDoubles) };
    });
  const best = Math.max(...guesses.map(({ fits }) => fits));
  const good = guesses.filter(({ fits }) => fits >= best * 0.9);
  // Columns of their own have the players' full names, where a pair's may have only surnames.
  return good.find(({ teamA }) => teamA.length === 2) ?? good[0] ?? null;
}

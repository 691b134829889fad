import { plainText, plainWords } from '../names.js';
import { flipSet, matchWinner } from '../sets.js';
import { countOf, isBlank, quoted } from './cells.js';
import { OTHER_SIDE, readHeading, says, sideNamedBy } from './headings.js';

const WON = /^(?:w|won|win|d|def|defeated|bt|beat)\.?$/;
const LOST = /^(?:l|lost|loss|lose|lost to)\.?$/;
const DRAWN = /^(?:draw|drawn|drew|tie|tied|none|split|unfinished)$/;
const FIXED_WINNER = { winner: 'A', loser: 'B' };

const LOST_ON_SCORE =
  'The team that is named as the winner lost on this score. Check the score, and which way round it is written.';

function sideByNames(text, names) {
  const words = plainWords(text).filter((word) => word !== 'and');
  const [inA, inB] = [names.slice(0, 2), names.slice(2)].map((team) => {
    const own = team.flatMap(plainWords);
    return words.every((word) => own.includes(word));
  });
  if (inA === inB) return undefined;
  return inA ? 'A' : 'B';
}

/** "A", "B" or "none" for a cell that says who won, and otherwise undefined. */
function winnerIn(text, names, column, teamA) {
  const plain = plainText(text);
  if (DRAWN.test(plain) || (plain === 'd' && says(column, 'result', 'winner'))) return 'none';
  if (WON.test(plain)) return 'A';
  if (LOST.test(plain)) return 'B';
  if (!says(column, 'winner', 'result') || column.isMerged) return undefined;

  // Under "Won", a number is somebody's count of wins.
  const label = /^\d/.test(plain) ? /winn/i.test(column.text) && `team ${plain}` : plain;
  const heading = readHeading(label || '');
  const side = heading.isKnown && sideNamedBy(heading);
  const sideOfA = teamA.side ?? 'first';
  if (side === sideOfA) return 'A';
  return side === OTHER_SIDE[sideOfA] ? 'B' : sideByNames(text, names);
}

/** A function from an entry to the winner that its row names, or null if the table names none. */
function winnerReader({ described, columns }, entries) {
  const teamA = described[columns.teamA[0]] ?? {};
  if (FIXED_WINNER[teamA.side]) return () => ({ winner: FIXED_WINNER[teamA.side] });

  const used = Object.values(columns).flat();
  const isBetweenTeams = ({ index }) => index > columns.teamA.at(-1) && index < columns.teamB[0];
  const namesWinner = (column) =>
    column.isKnown &&
    says(column, 'winner', 'result') &&
    !['first', 'second'].includes(column.side);
  for (const column of described) {
    if (used.includes(column.index) || !(namesWinner(column) || isBetweenTeams(column))) continue;
    const read = ({ cells, names }) => {
      const text = cells[column.index] ?? '';
      return isBlank(text) ? {} : { text, winner: winnerIn(text, names, column, teamA) };
    };
    const filled = entries.map(read).filter(({ text }) => text);
    if (countOf(filled, ({ winner }) => winner) * 2 > filled.length) return read;
  }
  return null;
}

/** Whether the table gives the winners' games first, where it could give the first team's. */
function isFromWinnersSide({ described, columns }, entries, winnerOf) {
  const [first, second] = columns.score.map((index) => described[index]);
  const side = first && sideNamedBy(first);
  if (FIXED_WINNER[described[columns.teamA[0]]?.side]) return !second || first?.kind !== 'games';
  if (side === 'first' || side === 'second') return false;
  const wonByB = entries.filter((entry) => winnerOf(entry).winner === 'B');
  const led = (team) => countOf(wonByB, ({ sets }) => matchWinner(sets) === team);
  return led('A') > led('B');
}

/** Turns each of a table's scores to team A's side, and checks it against the named winner. */
export function settleWinners(table, entries) {
  const winnerOf = winnerReader(table, entries);
  if (!winnerOf) {
    const [first, second] = table.columns.score.map((index) => table.described[index]);
    if (first?.side !== 'winner' || second?.side !== 'loser') return;
    // "Games won" and "Games lost" are the first team's own, if it ever loses.
    if (entries.some(({ sets }) => matchWinner(sets) === 'B')) return;
    for (const entry of entries) entry.problem = 'This row doesn’t say which team won.';
    return;
  }
  const winnersFirst = isFromWinnersSide(table, entries, winnerOf);
  for (const entry of entries) {
    const { winner, text } = winnerOf(entry);
    if (winnersFirst && winner === 'B') entry.sets = entry.sets.map(flipSet);
    const onScore = matchWinner(entry.sets);
    if (onScore === 'none' || winner === onScore) continue;
    if (winner === 'A' || winner === 'B') entry.problem = LOST_ON_SCORE;
    else if (winnersFirst) {
      entry.problem = `The score is from the winners’ side, but ${text ? quoted(text) : 'this row'} doesn’t say which team won.`;
    }
  }
}

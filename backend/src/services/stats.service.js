import { headToHeadOf, profileOf, standingsOf } from '@doubles/rules';
import { oncePer } from '../utils/oncePer.js';
import { invalid } from '../utils/Refusal.js';
import { playerView } from './group/views.js';
import { playerIn, seasonIn } from './ledger/access.js';
import { foldOf } from './ledger/results.js';
import { withMatches } from './match/reading.service.js';

const tablesOf = oncePer(() => new Map());

/** A season's table, or the all-time one when there is no `seasonId`. */
export function readStandings(book, seasonId) {
  const tables = tablesOf(book);
  if (!tables.has(seasonId)) {
    const season = seasonId ? seasonIn(book, seasonId) : null;
    tables.set(seasonId, standingsOf(book.results, season, foldOf(book.results)));
  }
  return tables.get(seasonId);
}

export function readPlayerProfile(book, playerId) {
  const { id } = playerIn(book, playerId);
  return { ...playerView(book, id), ...profileOf(book.results, foldOf(book.results), id) };
}

export const readHeadToHead = (firstBook, { playerA, playerB }) =>
  withMatches(firstBook, (book) => {
    const [first, second] = [playerA, playerB].map((id) => playerIn(book, id).id);
    if (first === second) throw invalid('playerB', 'Choose two different players.');
    const { opponents, partners } = headToHeadOf(book.results, first, second);
    return {
      results: [...opponents.results, ...partners.results],
      answer(viewOf) {
        const side = ({ results, ...record }) => ({ ...record, matches: results.map(viewOf) });
        return { opponents: side(opponents), partners: side(partners) };
      },
    };
  });

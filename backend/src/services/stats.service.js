import { headToHeadOf, profileOf, standingsOf } from '@doubles/rules';
import { invalid } from '../utils/Refusal.js';
import { playerView } from './group/views.js';
import { playerIn, seasonIn } from './ledger/access.js';
import { answerOnce } from './ledger/answers.js';
import { foldOf } from './ledger/results.js';
import { withMatches } from './match/reading.service.js';

/** A season's table, or the all-time one when there is no `seasonId`. */
export const readStandings = (book, seasonId) =>
  answerOnce(book, ['standings', seasonId], () =>
    standingsOf(book.results, seasonId ? seasonIn(book, seasonId) : null, foldOf(book.results)),
  );

export const readPlayerProfile = (book, playerId) =>
  answerOnce(book, ['profile', playerId], () => {
    const { id } = playerIn(book, playerId);
    return { ...playerView(book, id), ...profileOf(book.results, foldOf(book.results), id) };
  });

export const readHeadToHead = (firstBook, { playerA, playerB }) =>
  withMatches(firstBook, ['head-to-head', playerA, playerB], (book) => {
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

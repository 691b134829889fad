import { headToHeadOf, profileOf, standingsOf } from '@doubles/rules';
import { invalid } from '../utils/HttpError.js';
import { playerView } from './group/views.js';
import { playerIn, seasonIn } from './scorebook/access.js';
import { cachedQuery } from './scorebook/queryCache.js';
import { foldOf } from './scorebook/results.js';
import { withMatches } from './match/reading.service.js';

/** A season's table, or the all-time one when there is no `seasonId`. */
export const readStandings = (scorebook, seasonId) =>
  cachedQuery(scorebook, ['standings', seasonId], () =>
    standingsOf(
      scorebook.results,
      seasonId ? seasonIn(scorebook, seasonId) : null,
      foldOf(scorebook.results),
    ),
  );

export const readPlayerProfile = (scorebook, playerId) =>
  cachedQuery(scorebook, ['profile', playerId], () => {
    const { id } = playerIn(scorebook, playerId);
    return {
      ...playerView(scorebook, id),
      ...profileOf(scorebook.results, foldOf(scorebook.results), id),
    };
  });

export const readHeadToHead = (firstScorebook, { playerA, playerB }) =>
  withMatches(firstScorebook, ['head-to-head', playerA, playerB], (scorebook) => {
    const [first, second] = [playerA, playerB].map((id) => playerIn(scorebook, id).id);
    if (first === second) throw invalid('playerB', 'Choose two different players.');
    const { opponents, partners } = headToHeadOf(scorebook.results, first, second);
    return {
      results: [...opponents.results, ...partners.results],
      answer(viewOf) {
        const side = ({ results, ...record }) => ({ ...record, matches: results.map(viewOf) });
        return { opponents: side(opponents), partners: side(partners) };
      },
    };
  });

import {
  LIMITS,
  cursorAt,
  dayOf,
  headToHeadOf,
  positionOf,
  profileOf,
  ratedResultsOn,
  readCursor,
  standingsOf,
} from '@doubles/rules';
import { invalid } from '../utils/HttpError.js';
import { playerView } from './group/views.js';
import { playerIn, seasonIn } from './scorebook/access.js';
import { cachedQuery } from './scorebook/queryCache.js';
import { foldOf } from './scorebook/results.js';
import { withMatches } from './match/reading.service.js';

const FIRST_MEETINGS = 20;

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

function headToHeadIn(scorebook, { playerA, playerB, seasonId }) {
  const [first, second] = [playerA, playerB].map((id) => playerIn(scorebook, id).id);
  if (first === second) throw invalid('playerB', 'Choose two different players.');
  const { results } = scorebook;
  const firstsResults = [];
  foldOf(results).eachResultOf(first, (position) => firstsResults.push(results[position]));
  return headToHeadOf(firstsResults, first, second, seasonId && seasonIn(scorebook, seasonId));
}

/** The newest of the sorted `results` that come before the cursor. */
function pageOf(results, cursor) {
  const end = cursor ? positionOf(results, readCursor(cursor)) : results.length;
  const start = Math.max(0, end - (cursor ? LIMITS.matchesPerPage : FIRST_MEETINGS));
  return {
    results: results.slice(start, end).reverse(),
    nextCursor: start > 0 ? cursorAt(results[start]) : null,
  };
}

export const readHeadToHead = (firstScorebook, query) =>
  withMatches(firstScorebook, ['head-to-head', query], (scorebook) => {
    const records = headToHeadIn(scorebook, query);
    const [opponents, partners] = [records.opponents, records.partners].map((record) => ({
      ...record,
      ...pageOf(record.results),
    }));
    return {
      results: [...opponents.results, ...partners.results],
      answer(viewOf) {
        const side = ({ results, ...record }) => ({ ...record, matches: results.map(viewOf) });
        return { opponents: side(opponents), partners: side(partners) };
      },
    };
  });

export const readMeetings = (firstScorebook, query) =>
  withMatches(firstScorebook, ['meetings', query], (scorebook) => {
    const meetings = headToHeadIn(scorebook, query)[query.as].results;
    const { results, nextCursor } = pageOf(meetings, query.cursor);
    return { results, answer: (viewOf) => ({ items: results.map(viewOf), nextCursor }) };
  });

/** The figures count every match of the day, though an import can put more on it than are listed. */
export const readDay = (firstScorebook, date) =>
  withMatches(firstScorebook, ['day', date], ({ results }) => {
    const rated = ratedResultsOn(results, foldOf(results), date);
    const { upset, ...figures } = dayOf(rated);
    const listed = rated.slice(0, LIMITS.matchesPerPage);
    return {
      results: upset?.index >= listed.length ? [...listed, rated[upset.index]] : listed,
      answer: (viewOf) => ({
        date,
        ...figures,
        upset: upset && { percent: upset.percent, match: viewOf(rated[upset.index]) },
        matches: listed.map(viewOf),
      }),
    };
  });

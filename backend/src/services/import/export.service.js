import { inReplayOrder } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { latestScorebook } from '../scorebook/cache.js';
import { runJob } from '../spreadsheet/runJob.js';

async function historyOf(groupId) {
  const stored = await Match.find({ groupId, deletedAt: null })
    .select('-_id order playedOn teamA teamB sets seasonId')
    .batchSize(1000)
    .lean();
  // Read after the matches, so that it knows everyone who is in them.
  const { roster, seasons } = await latestScorebook(groupId);
  const matches = stored
    .filter(({ teamA, teamB }) => teamA.every(roster.find) && teamB.every(roster.find))
    .map((match) => ({
      ...match,
      teamA: match.teamA.map(roster.resolve),
      teamB: match.teamB.map(roster.resolve),
    }));
  return {
    players: roster.players.map(({ id, displayName }) => ({ id, displayName })),
    seasons,
    matches: matches.sort(inReplayOrder),
  };
}

/** The bytes of a group's history, as "csv" or "xlsx". */
export const exportHistory = async ({ groupId }, format, signal) =>
  runJob(
    'write',
    { format, history: await historyOf(groupId) },
    {
      heapMegabytes: 1024,
      tooBig: 'This history is too big for one workbook. Export it as CSV.',
      signal,
    },
  );

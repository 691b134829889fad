import { isInClosedSeason, matchWinner, positionOf, seasonIdIn } from '@doubles/rules';
import { foldOf } from '../scorebook/results.js';

/** The fields that an edit replaces, with guests' links resolved. */
export const contentView = ({ roster, seasons }, { playedOn, teamA, teamB, sets, seasonId }) => ({
  playedOn,
  teamA: teamA.map(roster.resolve),
  teamB: teamB.map(roster.resolve),
  sets: sets.map((set, index) => ({ index, ...set })),
  seasonId: seasonIdIn(seasons, seasonId),
});

/** What decides who may correct a match. */
export const ownershipOf = ({ seasons }, match) => ({
  recordedBy: match.recordedBy,
  ...(isInClosedSeason(seasons, match) && { inClosedSeason: true }),
});

const ratingChangesOf = ({ results }, match) =>
  match.deletedAt ? [] : foldOf(results).changesAt(positionOf(results, match));

/** `match` must be as the scorebook has it: no newer, and no older. */
export const matchView = (scorebook, match) => ({
  id: match._id,
  groupId: match.groupId,
  clientId: match.clientId,
  ...contentView(scorebook, match),
  winner: matchWinner(match.sets),
  tournamentMatchId: match.tournamentMatchId,
  ...ownershipOf(scorebook, match),
  ...(match.importId && { importId: match.importId }),
  createdAt: match.createdAt,
  updatedAt: match.updatedAt,
  version: match.version,
  ratingChanges: ratingChangesOf(scorebook, match),
  ...(match.deletedAt && { deleted: true, deletedAt: match.deletedAt, deletedBy: match.deletedBy }),
});

export const historyView = (scorebook, match) =>
  match.history.map(({ before, after, ...entry }) => ({
    ...entry,
    ...(before && { before: contentView(scorebook, before), after: contentView(scorebook, after) }),
  }));

import { couldHavePlayed, lineUpProblem, seasonCovers } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { invalid } from '../../utils/HttpError.js';
import { entrantIds } from '../tournament/slotChecks.js';

// A match's "content" is what an edit replaces: its date, teams, sets and season.

export const playerIdsOf = ({ teamA, teamB }) => [...teamA, ...teamB];

/**
 * The content to store. Someone who is among `storedIds` keeps the id that they have there, so a
 * linked guest's matches go back to the guest if the link is undone.
 */
export function contentOf(input, { resolve }, storedIds = []) {
  const asStored = (id) => storedIds.find((stored) => resolve(stored) === resolve(id)) ?? id;
  return {
    playedOn: input.playedOn,
    teamA: input.teamA.map(asStored),
    teamB: input.teamB.map(asStored),
    sets: input.sets.map(({ gamesA, gamesB, status, matchTiebreak }) => ({
      gamesA,
      gamesB,
      status,
      ...(matchTiebreak && { matchTiebreak }),
    })),
    seasonId: input.seasonId ?? null,
  };
}

/** The document that stores a new match, as accepted at `revision`. */
export function newMatch({ scorebook, revision, userId }, input) {
  const { clientId, tournamentMatchId = null, courtId, importId } = input;
  const now = new Date();
  return {
    _id: newId(),
    groupId: scorebook.group._id,
    clientId,
    order: revision,
    revision,
    version: 1,
    ...contentOf(input, scorebook.roster, entrantIds(scorebook, tournamentMatchId)),
    tournamentMatchId,
    ...(courtId && { courtId }),
    ...(importId && { importId }),
    recordedBy: userId,
    createdAt: now,
    updatedAt: now,
    deletedAt: null,
    deletedBy: null,
    history: [],
  };
}

/** Names the link that has made one person of two of these players, if there is one. */
function linkProblem({ entry, find, resolve }, ids) {
  const isTwice = (id) => ids.some((other) => other !== id && resolve(other) === resolve(id));
  const guestId = ids.find((id) => resolve(id) !== id && isTwice(id));
  if (!guestId) return null;
  const player = find(guestId);
  const link = player.guest ? 'merged with the guest' : 'linked to the member';
  return `The guest ${entry(guestId).displayName} has been ${link} ${player.displayName}, so this match has one person in it twice. If they are two people, an admin can undo that in Group settings.`;
}

/** Those in `alreadyIn` need not still be in the group, so old matches stay editable. */
export function checkPlayers({ roster }, content, alreadyIn = []) {
  for (const field of ['teamA', 'teamB']) {
    for (const id of content[field]) {
      const player = roster.find(id);
      if (!player) throw invalid(field, 'One of those players isn’t in this group. Choose again.');
      if (!alreadyIn.includes(id) && !couldHavePlayed(player, content.playedOn)) {
        throw invalid(
          field,
          `${player.displayName} had left the group by that date. Choose another player or date.`,
        );
      }
    }
  }
  const problem =
    linkProblem(roster, playerIdsOf(content)) ?? lineUpProblem(content.teamA, content.teamB);
  if (problem) throw invalid('teamB', problem);
}

export function checkSeasonFits({ seasons }, { playedOn, seasonId }) {
  if (!seasonId) return;
  const season = seasons.find(({ id }) => id === seasonId);
  if (!season) throw invalid('seasonId', 'Choose one of this group’s seasons.');
  if (!seasonCovers(season, playedOn)) {
    throw invalid(
      'seasonId',
      `That date is outside ${season.name}. Choose another season or date.`,
    );
  }
}

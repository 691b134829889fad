import { SEASON_CLOSED_TEXT, couldHavePlayed, lineUpProblem, seasonCovers } from '@doubles/rules';
import { conflict, invalid } from '../../utils/HttpError.js';

// A match's "content" is what an edit replaces: its date, teams, sets and season.

export const seasonClosed = () => conflict('SEASON_CLOSED', SEASON_CLOSED_TEXT);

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
  const problem = lineUpProblem(
    content.teamA.map(roster.resolve),
    content.teamB.map(roster.resolve),
  );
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

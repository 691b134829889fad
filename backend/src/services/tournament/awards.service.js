import { awardProblem, mayAwardSlot, winnerByScore } from '@doubles/rules';
import { Match } from '../../models/match.model.js';
import { Tournament } from '../../models/tournament.model.js';
import { invalid, notAllowed, notFound } from '../../utils/HttpError.js';
import { UNCHANGED, changeGroup } from '../scorebook/writes.js';
import { decidingResult, matchIdInSlot, tournamentIn } from './bracket.js';
import { checkNewWinner, checkReady, drawAround } from './slotChecks.js';
import { readTournament } from './tournaments.service.js';

async function checkMayAward({ scorebook, session, userId, role }, slot) {
  const matchId = matchIdInSlot(scorebook, slot.id);
  const match = matchId && (await Match.findById(matchId, 'recordedBy').session(session).lean());
  if (!mayAwardSlot(slot, match?.recordedBy, { userId, role })) {
    throw notAllowed(
      'That round is decided. Only an admin or whoever entered its result can change it. Ask one of them.',
    );
  }
}

/** Sends a team through whatever the score says, or with null leaves the slot to the score. */
export async function awardSlot(access, { tournamentId, slotId }, { awardedTo }) {
  const after = await changeGroup(access, async (write) => {
    const { scorebook, session, userId } = write;
    const { slotIds, awards = [] } = tournamentIn(scorebook, tournamentId);
    if (!slotIds.includes(slotId)) throw notFound();
    const draw = drawAround(scorebook, slotId);
    const { teams, slot } = draw;
    checkReady(draw);
    const problem = awardProblem(slot, awardedTo);
    if (problem) throw invalid('awardedTo', problem);
    if (slot.awardedTo === awardedTo) return UNCHANGED;

    await checkMayAward(write, slot);
    const byScore = winnerByScore(teams, slot, decidingResult(scorebook, slotId));
    checkNewWinner(scorebook, draw, awardedTo ?? byScore);

    const others = awards.filter((award) => award.slotId !== slotId);
    const given = awardedTo === null ? [] : [{ slotId, teamIndex: awardedTo, by: userId }];
    return Tournament.updateOne(
      { _id: tournamentId },
      { awards: [...others, ...given] },
      { session },
    );
  });
  return readTournament(after, tournamentId);
}

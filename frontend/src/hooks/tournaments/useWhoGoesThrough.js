import { choose } from '../../store/overlay';
import { useRoster } from '../useGroup';

const LEAVE_OPEN = { title: 'Leave the round open', detail: 'It will be settled later.' };

/**
 * Returns a function that asks who goes through from a round, given its `awardChoices`. It resolves
 * to the award to send, `{ tournamentId, slotId, awardedTo }`, or to null if it is dismissed.
 */
export function useWhoGoesThrough() {
  const { teamName } = useRoster();

  return ({ id, tournament, winnerTeamIndex }, { choices, unasked }) => {
    const sendThrough = (teamIndex) => ({
      title: `Send ${teamName(tournament.teams[teamIndex])} through`,
      detail: teamIndex === unasked ? 'They won more sets.' : 'This choice moves no rating.',
      isChosen: teamIndex === winnerTeamIndex,
    });
    const options = choices.map((choice) => ({
      ...(choice === null ? LEAVE_OPEN : sendThrough(choice)),
      value: {
        tournamentId: tournament.id,
        slotId: id,
        awardedTo: choice === unasked ? null : choice,
      },
    }));
    return choose({ title: 'Who goes through?', options });
  };
}

import { openSheet } from '../../store/overlay';
import { useRoster } from '../useGroup';

/**
 * Returns a function that asks who goes through from a round. `choices` are team indexes, and null
 * for nobody; `unasked` is the one that needs no award. It resolves to the award that is to be sent,
 * `{ tournamentId, slotId, awardedTo }`, or to undefined if the question is dismissed.
 */
export function useWhoGoesThrough() {
  const { teamName } = useRoster();

  return ({ id, tournament, winnerTeamIndex }, { choices, unasked }) =>
    new Promise((resolve) => {
      const optionFor = (choice) => ({
        title:
          choice === null
            ? 'Leave the round open'
            : `Send ${teamName(tournament.teams[choice])} through`,
        detail: choice === null ? 'It will be settled later.' : detailOf(choice, unasked),
        isChosen: choice !== null && choice === winnerTeamIndex,
        onPress: () =>
          resolve({
            tournamentId: tournament.id,
            slotId: id,
            awardedTo: choice === unasked ? null : choice,
          }),
      });
      openSheet({
        title: 'Who goes through?',
        options: choices.map(optionFor),
        // A sheet closes just before its option is pressed.
        onClose: () => queueMicrotask(() => resolve(undefined)),
      });
    });
}

const detailOf = (choice, unasked) =>
  choice === unasked ? 'They won more sets.' : 'This choice moves no rating.';

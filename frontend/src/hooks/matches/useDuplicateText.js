import { useMe } from '../../store/account';
import { useRoster } from '../useGroup';

/** Gives a function that says who entered the match that another seems to repeat. */
export function useDuplicateText() {
  const roster = useRoster();
  const myId = useMe().id;
  return ({ recordedBy }) => {
    const subject = recordedBy === myId ? 'You have' : `${roster.get(recordedBy).label} has`;
    return `${subject} already entered this one, with the same date, teams and score.`;
  };
}

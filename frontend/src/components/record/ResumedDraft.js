import { useToday } from '../../hooks/useToday';
import { dayText } from '../../utils/dayText';
import { Notice } from '../ui';

/** Says that the form holds something from before, and what it would be saved as. */
export function ResumedDraft({ form: { draft, round }, onStartAgain }) {
  const day = dayText(draft.playedOn, useToday());
  return (
    <Notice
      title="You began this match earlier"
      text={`It isn’t saved yet. Date: ${day}.${round ? ` Round: ${round.name}.` : ''}`}
      action={{ label: 'Start again', onPress: onStartAgain }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { fitsRound, joinRound, seatingIn } from '../../utils/draftRound';
import { Notice } from '../ui';

/** Says how the four on the court stand to a tournament round, whenever that is not as expected. */
export function RoundNotice({ form }) {
  const navigation = useNavigation();
  const { teamName } = useRoster();
  const { seats, tournamentMatchId } = form.draft;
  const round = form.round ?? form.rounds.find((each) => each.open && fitsRound(each, seats));
  if (!round || seats.includes(null)) return null;

  const join = () => form.change((latest) => joinRound(round, latest.seats));
  const notice = (text, label, onPress) => (
    <Notice icon="tournament" title={round.name} text={text} action={label && { label, onPress }} />
  );

  if (form.isRoundTaken) {
    return notice('This round already has its result.', 'Make this an ordinary match', () =>
      form.change(() => ({ tournamentMatchId: null })),
    );
  }
  const substitutes = seatingIn(round, seats)?.substitutes;
  if (!substitutes) {
    return notice(
      'These aren’t the round’s pairs, so this saves as an ordinary match.',
      'Put the pairs back',
      join,
    );
  }
  if (substitutes.length > 0) {
    return notice(
      `With ${teamName(substitutes)} standing in, this saves as an ordinary match. You can send the winners’ pair through as you save.`,
    );
  }
  if (round.partMatchId && !form.original) {
    return notice(
      'This round has a part score. Finish that match, so that its sets don’t count twice.',
      'Finish this match',
      () => navigation.replace('EditMatch', { matchId: round.partMatchId }),
    );
  }
  return (
    !tournamentMatchId &&
    notice('These two pairs have this round to play.', 'Count it as this round', join)
  );
}

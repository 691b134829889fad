import { explainResult, matchWinner, scoreText, signedText } from '@doubles/rules';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { usePendingMatches } from '../../hooks/matches/usePending';
import { entryOf, nextStep } from '../../utils/matchDraft';
import { noWinnerText, sidesOf } from '../../utils/resultText';
import { Row, Text } from '../ui';

function useOutcome(draft, original) {
  const roster = useRoster();
  const pending = usePendingMatches(useGroup().id);
  const step = nextStep(draft);
  if (step) return { text: step };

  const entry = entryOf(draft, []);
  const winner = matchWinner(entry.sets);
  if (winner === 'none') return { text: noWinnerText(entry.sets) };

  const { winners, losers } = sidesOf({ ...entry, winner });
  const ratingOf = (id) =>
    original?.ratingChanges.find(({ userId }) => userId === id)?.before ?? roster.get(id).rating;
  const { points } = explainResult(winners.map(ratingOf), losers.map(ratingOf));

  // The figure is exact only when these are the ratings that the four took onto the court.
  const isExact = original
    ? entry.playedOn === original.playedOn &&
      draft.seats.every((id) => original.ratingChanges.some(({ userId }) => userId === id))
    : pending.length === 0 &&
      draft.seats.every((id) => (roster.get(id).lastPlayedOn ?? '') <= entry.playedOn);

  return {
    text: `${roster.teamName(winners)} win ${scoreText(entry.sets, winner)}`,
    gain: isExact ? `${signedText(points)} each` : `about ${signedText(Math.round(points))} each`,
  };
}

/** Who wins and by how much, or what is missing. `original` is the match being edited, if any. */
export function OutcomeLine({ draft, original }) {
  const { text, gain } = useOutcome(draft, original);
  return (
    <Row spread role="status">
      <Text kind="small" tone={gain ? 'text' : 'muted'} strong grow numberOfLines={3}>
        {text}
      </Text>
      {gain && (
        <Text kind="small" tone="gain" strong>
          {gain}
        </Text>
      )}
    </Row>
  );
}

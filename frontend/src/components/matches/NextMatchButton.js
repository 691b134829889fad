import { useStartMatch } from '../../hooks/record/useStartMatch';
import { ONE_SITTING_MS, swapPartners, teamsOf } from '../../utils/matchDraft';
import { Button } from '../ui';

/** Starts a match of the same four with partners swapped. */
export function NextMatchButton({ match }) {
  const start = useStartMatch({ replacesScreen: true });

  function startNext() {
    // Someone catching up on an earlier day's results stays on that day.
    const isSameSitting =
      match.pendingState || Date.now() - new Date(match.createdAt) < ONE_SITTING_MS;
    start({
      ...teamsOf(swapPartners([...match.teamA, ...match.teamB])),
      playedOn: isSameSitting ? match.playedOn : undefined,
    });
  }

  return <Button label="Same four, next match" onPress={startNext} />;
}

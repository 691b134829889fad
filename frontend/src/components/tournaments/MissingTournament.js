import { useTournaments } from '../../hooks/tournaments/queries';
import { useShowTournaments } from '../../hooks/tournaments/useShowTournaments';
import { Button, EmptyState, QueryView, Skeleton } from '../ui';

/** Stands in for a tournament that is not in the list: still loading, out of reach, or gone. */
export function MissingTournament() {
  const query = useTournaments();
  const showAll = useShowTournaments();
  const gone = (
    <EmptyState
      title="No such tournament"
      text="It may have been deleted, or belong to another of your groups."
    >
      <Button label="See all tournaments" onPress={showAll} />
    </EmptyState>
  );
  return <QueryView query={query}>{() => (query.isFetching ? <Skeleton /> : gone)}</QueryView>;
}

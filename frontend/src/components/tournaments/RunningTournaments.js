import { useTournaments } from '../../hooks/tournaments/queries';
import { Card } from '../ui';
import { TournamentItem } from './TournamentItem';

/** The Clubhouse's way in to any tournament that is under way. */
export function RunningTournaments() {
  const running = useTournaments().data?.filter(({ status }) => status === 'running') ?? [];
  if (running.length === 0) return null;
  return (
    <Card list>
      {running.map((tournament) => (
        <TournamentItem key={tournament.id} tournament={tournament} />
      ))}
    </Card>
  );
}

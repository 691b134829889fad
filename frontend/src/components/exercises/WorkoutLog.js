import { EXERCISE_SESSIONS } from '@doubles/rules';
import { useWorkoutLogs } from '../../hooks/queries/useWorkoutLogs';
import { momentText } from '../../utils/dayText';
import { Card, ListItem, Loaded, Section, useFirstRows } from '../ui';

const TITLES = new Map(EXERCISE_SESSIONS.map(({ id, title }) => [id, title]));

function Entries({ logs }) {
  const [shown, showAll] = useFirstRows(logs);
  return (
    <Card list>
      {shown.map(({ id, sessionId, completedAt }) => (
        <ListItem
          key={id}
          icon="tick"
          title={TITLES.get(sessionId) ?? 'Workout'}
          detail={momentText(completedAt)}
        />
      ))}
      {logs.length === 0 && (
        <ListItem tone="muted" title="Workouts that you mark done appear here." />
      )}
      {showAll}
    </Card>
  );
}

export const WorkoutLog = () => (
  <Section title="Your log">
    <Loaded query={useWorkoutLogs()} blocks={1}>
      {(logs) => <Entries logs={logs} />}
    </Loaded>
  </Section>
);

import { EXERCISES } from '@doubles/rules';
import { useExerciseLogs } from '../../hooks/exercises/queries';
import { momentText } from '../../utils/dayText';
import { Card, ListItem, QueryView, Section, useFirstRows } from '../ui';

const TITLES = new Map(EXERCISES.map(({ id, title }) => [id, title]));

function Entries({ logs }) {
  const [shown, showAll] = useFirstRows(logs);
  return (
    <Card list>
      {shown.map(({ id, sessionId, completedAt }) => (
        <ListItem
          key={id}
          icon="tick"
          title={TITLES.get(sessionId) ?? 'Exercise'}
          detail={momentText(completedAt)}
        />
      ))}
      {logs.length === 0 && (
        <ListItem tone="muted" title="Exercises that you mark done appear here." />
      )}
      {showAll}
    </Card>
  );
}

export const ExerciseLog = () => (
  <Section title="Your log">
    <QueryView query={useExerciseLogs()} blocks={1}>
      {(logs) => <Entries logs={logs} />}
    </QueryView>
  </Section>
);

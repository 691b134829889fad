import { EXERCISES } from '@doubles/rules';
import { useExerciseLogs, useRemoveExerciseLog } from '../../hooks/exercises/queries';
import { confirm } from '../../store/overlay';
import { momentText } from '../../utils/dayText';
import { Card, IconButton, ListItem, QueryView, Section, Text, useFirstRows } from '../ui';

const TITLES = new Map(EXERCISES.map(({ id, title }) => [id, title]));
const STATES = { pending: 'Pending', held: 'Not accepted' };

function Entry({ log }) {
  const removal = useRemoveExerciseLog();
  const title = TITLES.get(log.sessionId) ?? 'Exercise';
  const when = momentText(log.completedAt);
  const question = {
    title: 'Remove from your log?',
    message: `${title}, ${when}`,
    confirmLabel: 'Remove',
    destructive: true,
  };
  return (
    <ListItem
      icon={log.pendingState ? 'pending' : 'tick'}
      title={title}
      detail={log.pendingState ? `${STATES[log.pendingState]} · ${when}` : when}
    >
      <IconButton
        label={`Remove ${title}, ${when}`}
        icon="delete"
        tone="muted"
        size={18}
        onPress={async () => (await confirm(question)) && removal.run(log)}
      />
    </ListItem>
  );
}

function Entries({ logs }) {
  const [shown, showAll] = useFirstRows(logs);
  return (
    <Card list>
      {shown.map((log) => (
        <Entry key={log.clientId ?? log.id} log={log} />
      ))}
      {logs.length === 0 && (
        <ListItem tone="muted" title="Exercises that you mark done appear here." />
      )}
      {showAll}
    </Card>
  );
}

export function ExerciseLog() {
  const { query, pending } = useExerciseLogs();
  return (
    <Section title="Your log">
      {!query.data && pending.length > 0 ? (
        <>
          <Entries logs={pending} />
          <Text kind="small" tone="muted">
            Any earlier entries appear when there is a connection.
          </Text>
        </>
      ) : (
        <QueryView query={query} blocks={1}>
          {(logs) => <Entries logs={[...pending, ...logs]} />}
        </QueryView>
      )}
    </Section>
  );
}

import { EXERCISE_SESSIONS } from '@doubles/rules';
import { TimerControls, TimerFace } from '../../components/exercises/WorkoutTimer';
import { Page } from '../../components/layout/Page';
import { Button, Card, EmptyState, ListItem, Section, Text } from '../../components/ui';
import { markWorkoutDone } from '../../hooks/queries/useWorkoutLogs';
import { useAction } from '../../hooks/useAction';
import { useWorkoutTimer } from '../../hooks/useWorkoutTimer';
import { buzzSaved } from '../../services/device/haptics';
import { showToast } from '../../store/overlay';
import { countdownText } from '../../utils/workoutClock';

function Workout({ workout, onLogged }) {
  const timer = useWorkoutTimer(workout.steps);
  const done = useAction('Couldn’t log the workout', async () => {
    await markWorkoutDone(workout.id);
    buzzSaved();
    showToast(`${workout.title} is in your log.`);
    onLogged();
  });
  const doneCount = timer.step?.index ?? workout.steps.length;

  const footer = (
    <>
      {timer.step && <TimerControls timer={timer} />}
      <Button
        kind={timer.step ? 'link' : 'primary'}
        label="Mark done"
        isBusy={done.isBusy}
        onPress={done.run}
      />
    </>
  );

  return (
    <Page
      title="Exercise"
      refreshable={false}
      action={timer.hasBegun && { label: 'Reset', onPress: timer.reset }}
      footer={footer}
    >
      <TimerFace workout={workout} timer={timer} />
      <Section title="Steps">
        <Card list>
          {workout.steps.map(({ text, seconds }, index) => (
            <ListItem
              key={index}
              icon={index < doneCount ? 'tick' : 'pending'}
              tone={index < doneCount ? 'muted' : undefined}
              title={text}
            >
              <Text kind="small" tone="muted">
                {countdownText(seconds)}
              </Text>
            </ListItem>
          ))}
        </Card>
      </Section>
    </Page>
  );
}

export function WorkoutScreen({ navigation, route }) {
  const workout = EXERCISE_SESSIONS.find(({ id }) => id === route.params.sessionId);
  const showAll = () => navigation.isFocused() && navigation.popTo('Exercises');
  if (workout) return <Workout key={workout.id} workout={workout} onLogged={showAll} />;

  return (
    <Page title="Exercise">
      <EmptyState title="No such workout" text="Choose one from the catalogue.">
        <Button label="See all exercises" onPress={showAll} />
      </EmptyState>
    </Page>
  );
}

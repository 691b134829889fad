import { EXERCISES } from '@doubles/rules';
import { TimerControls, TimerFace } from '../../components/exercises/ExerciseTimer';
import { Page } from '../../components/layout/Page';
import { Button, Card, EmptyState, ListItem, Section, Text } from '../../components/ui';
import { markExerciseDone } from '../../hooks/exercises/queries';
import { useAction } from '../../hooks/useAction';
import { useExerciseTimer } from '../../hooks/exercises/useExerciseTimer';
import { vibrateOnSave } from '../../services/device/haptics';
import { showToast } from '../../store/overlay';
import { countdownText } from '../../utils/exerciseClock';

function Exercise({ exercise, onLogged }) {
  const timer = useExerciseTimer(exercise.steps);
  const done = useAction('Couldn’t log the exercise', async () => {
    await markExerciseDone(exercise.id);
    vibrateOnSave();
    showToast(`${exercise.title} is in your log.`);
    onLogged();
  });
  const doneCount = timer.step?.index ?? exercise.steps.length;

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
      <TimerFace exercise={exercise} timer={timer} />
      <Section title="Steps">
        <Card list>
          {exercise.steps.map(({ text, seconds }, index) => (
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

export function ExerciseScreen({ navigation, route }) {
  const exercise = EXERCISES.find(({ id }) => id === route.params.sessionId);
  const showAll = () => navigation.isFocused() && navigation.popTo('Exercises');
  if (exercise) return <Exercise key={exercise.id} exercise={exercise} onLogged={showAll} />;

  return (
    <Page title="Exercise">
      <EmptyState title="No such exercise" text="Choose one from the catalogue.">
        <Button label="See all exercises" onPress={showAll} />
      </EmptyState>
    </Page>
  );
}

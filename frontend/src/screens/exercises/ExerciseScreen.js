import { EXERCISES } from '@doubles/rules';
import { useCallback, useEffect, useState } from 'react';
import { TimerControls, TimerFace } from '../../components/exercises/ExerciseTimer';
import { Page } from '../../components/layout/Page';
import { Button, Card, EmptyState, Hero, ListItem, Section, Text } from '../../components/ui';
import { useLogExercise } from '../../hooks/exercises/queries';
import { useExerciseTimer } from '../../hooks/exercises/useExerciseTimer';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { showToast } from '../../store/overlay';
import { countdownText } from '../../utils/exerciseClock';
import { exerciseOutline } from '../../utils/exerciseText';

const LEAVE_QUESTION = {
  title: 'Leave this exercise?',
  message: 'The timer stops, and it won’t be added to your log.',
};

function Exercise({ exercise, onLogged }) {
  const timer = useExerciseTimer(exercise.steps);
  const logging = useLogExercise();
  const [isLogged, setLogged] = useState(false);
  useDiscardGuard({ isDirty: timer.hasBegun && !isLogged }, LEAVE_QUESTION);

  // In an effect, so that the guard is down before the screen is left.
  useEffect(() => {
    if (!isLogged) return;
    showToast(`${exercise.title} is in your log.`);
    onLogged();
  }, [isLogged, exercise, onLogged]);

  const markDone = () => logging.run(exercise.id, { onSuccess: () => setLogged(true) });
  const doneCount = timer.step?.index ?? exercise.steps.length;

  const footer = (
    <>
      {timer.hasBegun && <TimerFace steps={exercise.steps} timer={timer} />}
      {timer.step && <TimerControls timer={timer} />}
      <Button
        kind={timer.step ? 'link' : 'primary'}
        label="Mark done"
        isBusy={logging.isBusy || isLogged}
        onPress={markDone}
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
      <Hero eyebrow={exerciseOutline(exercise)} title={exercise.title}>
        <Text tone="heroText">{exercise.summary}</Text>
      </Hero>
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
  const showAll = useCallback(
    () => navigation.isFocused() && navigation.popTo('Exercises'),
    [navigation],
  );
  if (exercise) return <Exercise key={exercise.id} exercise={exercise} onLogged={showAll} />;

  return (
    <Page title="Exercise">
      <EmptyState title="No such exercise" text="Choose one from the catalogue.">
        <Button label="See all exercises" onPress={showAll} />
      </EmptyState>
    </Page>
  );
}

import { EXERCISE_FOCUSES, EXERCISES } from '@doubles/rules';
import { ExerciseLog } from '../../components/exercises/ExerciseLog';
import { Page } from '../../components/layout/Page';
import { Card, Chip, ListItem, Row } from '../../components/ui';
import { focusText, exerciseOutline } from '../../utils/exerciseText';

export function ExercisesScreen({ navigation, route }) {
  const chosen = EXERCISE_FOCUSES.find((focus) => focus === route.params?.focus);
  const exercises = EXERCISES.filter(({ focus }) => !chosen || focus === chosen);

  return (
    <Page title="Exercises">
      <Row wrap>
        {EXERCISE_FOCUSES.map((focus) => (
          <Chip
            key={focus}
            label={focusText(focus)}
            isOn={focus === chosen}
            onPress={() => navigation.setParams({ focus: focus === chosen ? undefined : focus })}
          />
        ))}
      </Row>
      <Card list>
        {exercises.map((exercise) => (
          <ListItem
            key={exercise.id}
            title={exercise.title}
            detail={exerciseOutline(exercise)}
            onPress={() => navigation.navigate('Exercise', { sessionId: exercise.id })}
          />
        ))}
      </Card>
      <ExerciseLog />
    </Page>
  );
}

import { EXERCISE_FOCUSES, EXERCISE_SESSIONS } from '@doubles/rules';
import { WorkoutLog } from '../../components/exercises/WorkoutLog';
import { Page } from '../../components/layout/Page';
import { Card, Chip, ListItem, Row } from '../../components/ui';
import { focusText, workoutOutline } from '../../utils/workoutText';

export function ExercisesScreen({ navigation, route }) {
  const chosen = EXERCISE_FOCUSES.find((focus) => focus === route.params?.focus);
  const workouts = EXERCISE_SESSIONS.filter(({ focus }) => !chosen || focus === chosen);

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
        {workouts.map((workout) => (
          <ListItem
            key={workout.id}
            title={workout.title}
            detail={workoutOutline(workout)}
            onPress={() => navigation.navigate('Exercise', { sessionId: workout.id })}
          />
        ))}
      </Card>
      <WorkoutLog />
    </Page>
  );
}

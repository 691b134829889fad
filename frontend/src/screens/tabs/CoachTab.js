import { Page } from '../../components/layout/Page';
import { Card, Hero, ListItem, Text } from '../../components/ui';

export function CoachTab({ navigation }) {
  const open = (screen) => () => navigation.navigate(screen);
  return (
    <Page>
      <Hero eyebrow="Practice court" title="Work on your game">
        <Text kind="small" tone="heroMuted">
          Guidance for practice only, not a professional assessment.
        </Text>
      </Hero>
      <Card list>
        <ListItem
          icon="coach"
          title="Ask the coach"
          detail="Your form, partners and rivals"
          onPress={open('CoachChat')}
        />
        <ListItem
          icon="video"
          title="Video review"
          detail="Feedback on a forehand, backhand or serve"
          onPress={open('Videos')}
        />
        <ListItem
          icon="exercise"
          title="Exercises"
          detail="Short timed exercises, with or without signal"
          onPress={open('Exercises')}
        />
      </Card>
    </Page>
  );
}

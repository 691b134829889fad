import { PRACTICE_NOTE } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { Card, Hero, ListItem, Text } from '../../components/ui';
import { useUploadPercent } from '../../hooks/videos/useClipUpload';

export function CoachTab({ navigation }) {
  const open = (screen) => () => navigation.navigate(screen);
  const percent = useUploadPercent();
  return (
    <Page>
      <Hero art="coach" eyebrow="Practice court" title="Work on your game">
        <Text kind="small" tone="heroMuted">
          {PRACTICE_NOTE}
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
          detail={
            percent === null
              ? 'Feedback on a forehand, backhand or serve'
              : `Uploading your clip: ${percent}%`
          }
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

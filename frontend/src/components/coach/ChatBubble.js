import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';
import { Card, Text } from '../ui';
import { CoachAnswer } from './CoachAnswer';

export function ChatBubble({ message, onAsk }) {
  const styles = useStyles();
  return (
    <Card style={[styles.bubble, styles[message.role]]}>
      {message.role === 'coach' ? (
        <CoachAnswer message={message} onAsk={onAsk} />
      ) : (
        <Text tone="onAction" selectable>
          {message.text}
        </Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: { maxWidth: '90%', marginTop: SPACE.sm },
  coach: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACE.xs },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: SPACE.xs,
    borderColor: palette.action,
    backgroundColor: palette.action,
  },
}));

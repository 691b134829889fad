import { EXERCISES, PRACTICE_NOTE } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';
import { Avatar, Button, Card, Chip, Row, Text } from '../ui';

function Answer({ message: { text, choices, sessionId }, onCompare }) {
  const navigation = useNavigation();
  const players = choices.map(useRoster().get);
  const session = EXERCISES.find(({ id }) => id === sessionId);
  return (
    <>
      {text.split('\n').map((line, index) => (
        <Text
          key={index}
          selectable
          {...(line === PRACTICE_NOTE && { kind: 'caption', tone: 'muted' })}
        >
          {line}
        </Text>
      ))}
      {players.length > 0 && (
        <Row wrap>
          {players.map((player) => (
            <Chip
              key={player.id}
              label={player.label}
              leading={<Avatar player={player} size={22} />}
              onPress={() => onCompare(player)}
            />
          ))}
        </Row>
      )}
      {session && (
        <Button
          kind="secondary"
          icon="exercise"
          label={`Open “${session.title}”`}
          onPress={() => navigation.navigate('Exercise', { sessionId })}
        />
      )}
    </>
  );
}

export function ChatBubble({ message, onCompare }) {
  const styles = useStyles();
  return (
    <Card style={[styles.bubble, styles[message.role]]}>
      {message.role === 'coach' ? (
        <Answer message={message} onCompare={onCompare} />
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

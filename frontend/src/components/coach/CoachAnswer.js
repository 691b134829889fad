import { EXERCISES, PRACTICE_NOTE } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { Avatar, Button, Chip, Row, Text } from '../ui';

/** Only the latest answer is given `onAsk`, because a tap replies to that one. */
export function CoachAnswer({ message, onAsk }) {
  const { text, choices, suggestions = [], sessionId, link } = message;
  const navigation = useNavigation();
  const players = choices.map(useRoster().get);
  const exercise = EXERCISES.find(({ id }) => id === sessionId);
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
      {onAsk && players.length > 0 && (
        <Row wrap>
          {players.map((player) => (
            <Chip
              key={player.id}
              label={player.label}
              leading={<Avatar player={player} size={22} />}
              onPress={() => onAsk({ text: player.label, playerId: player.id })}
            />
          ))}
        </Row>
      )}
      {onAsk &&
        suggestions.map(({ text: question, playerId }) => (
          <Button
            key={question}
            kind="secondary"
            label={question}
            onPress={() => onAsk({ text: question, playerId: playerId ?? undefined })}
          />
        ))}
      {exercise && (
        <Button
          kind="secondary"
          icon="exercise"
          label={`Open “${exercise.title}”`}
          onPress={() => navigation.navigate('Exercise', { sessionId })}
        />
      )}
      {link === 'matchups' && (
        <Button
          kind="secondary"
          icon="people"
          label="See today’s courts"
          onPress={() => navigation.navigate('Matchups')}
        />
      )}
    </>
  );
}

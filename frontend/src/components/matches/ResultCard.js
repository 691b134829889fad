import { signedText } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { useMe } from '../../store/account';
import { dayText } from '../../utils/dayText';
import { matchSentence } from '../../utils/resultText';
import { Card, Pill, Row, Text } from '../ui';
import { matchBadges } from './matchBadges';
import { ScoreLines } from './ScoreLines';

/** A match in a list. It opens the match, unless it is `still`; `children` go at its foot. */
export const ResultCard = memo(function ResultCard({ match, withoutDay, still, children }) {
  const navigation = useNavigation();
  const myId = useMe()?.id;
  const day = dayText(match.playedOn, useToday());
  const badges = matchBadges(match);
  const mine = match.ratingChanges?.find(({ userId }) => userId === myId);
  const myChange = mine && `You ${signedText(mine.after - mine.before)}`;
  const label = [
    matchSentence(match, useRoster()),
    myChange,
    day,
    ...badges.map(({ label }) => label),
  ]
    .filter(Boolean)
    .join('. ');

  return (
    <Card label={label} onPress={!still && (() => navigation.push('Match', { matchId: match.id }))}>
      {(!withoutDay || badges.length > 0 || mine) && (
        <Row wrap>
          {!withoutDay && (
            <Text kind="small" tone="muted" style={styles.day}>
              {day}
            </Text>
          )}
          {mine && (
            <Text
              kind="small"
              tone={mine.after < mine.before ? 'loss' : 'gain'}
              strong
              style={styles.change}
            >
              {myChange}
            </Text>
          )}
          {badges.map((badge) => (
            <Pill key={badge.label} {...badge} />
          ))}
        </Row>
      )}
      <ScoreLines match={match} />
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  day: { flexGrow: 1 },
  change: { fontVariant: ['tabular-nums'] },
});

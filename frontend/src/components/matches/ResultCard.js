import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useRoster } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { dayText } from '../../utils/dayText';
import { matchSentence } from '../../utils/resultText';
import { Card, Pill, Row, Text } from '../ui';
import { matchBadges } from './matchBadges';
import { ScoreLines } from './ScoreLines';

/** A match in a list. It opens the match, unless it is `still`; `children` go at its foot. */
export const ResultCard = memo(function ResultCard({ match, withoutDay, still, children }) {
  const navigation = useNavigation();
  const day = dayText(match.playedOn, useToday());
  const badges = matchBadges(match);
  const label = [
    matchSentence(match, useRoster()),
    day,
    ...badges.map((badge) => badge.label),
  ].join('. ');

  return (
    <Card label={label} onPress={!still && (() => navigation.push('Match', { matchId: match.id }))}>
      {(!withoutDay || badges.length > 0) && (
        <Row wrap>
          {!withoutDay && (
            <Text kind="small" tone="muted" style={FILL}>
              {day}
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

const FILL = { flexGrow: 1 };

import { StyleSheet } from 'react-native';
import { textRoom } from '../../styles/typeScale';
import { partnershipText, rivalryText } from '../../utils/figureText';
import { Card, Row, Text } from '../ui';

/** A record's wins, sets and games, each as `[name, for, against]`. */
export const recordLines = (record) => [
  ['Wins', record.won, record.lost],
  ['Sets', record.setsWon, record.setsLost],
  ['Games', record.gamesWon, record.gamesLost],
];

/** How two players have done `as` opponents or partners. */
export function MeetingRecord({ a, b, as, record }) {
  const isRivalry = as === 'opponents';
  const [left, right] = isRivalry ? [a.label, b.label] : ['For', 'Against'];
  return (
    <Card>
      <Row gap="lg" style={styles.names}>
        <Text strong grow>
          {left}
        </Text>
        <Text strong grow style={styles.right}>
          {right}
        </Text>
      </Row>
      {recordLines(record).map(([name, won, lost]) => (
        <Row
          key={name}
          accessible
          role="img"
          aria-label={`${name}: ${left} ${won}, ${right} ${lost}`}
        >
          <Text
            kind="score"
            tone={won > lost ? 'text' : 'muted'}
            strong={won > lost}
            style={styles.figure}
          >
            {won}
          </Text>
          <Text kind="eyebrow" tone="muted" centred grow>
            {name}
          </Text>
          <Text
            kind="score"
            tone={lost > won ? 'text' : 'muted'}
            strong={lost > won}
            style={[styles.figure, styles.right]}
          >
            {lost}
          </Text>
        </Row>
      ))}
      <Text kind="small" tone="muted">
        {isRivalry ? rivalryText(record, a, b) : partnershipText(record)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'flex-end' },
  figure: { minWidth: textRoom(60) },
  right: { textAlign: 'right' },
});

import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { textRoom } from '../../styles/typeScale';
import { partnershipText, rivalryText } from '../../utils/figureText';
import { fittedName } from '../../utils/nameFit';
import { Card, Row, Text } from '../ui';

/** A record's wins, sets and games, each as `[name, for, against]`. */
export const recordLines = (record) => [
  ['Wins', record.won, record.lost],
  ['Sets', record.setsWon, record.setsLost],
  ['Games', record.gamesWon, record.gamesLost],
];

const NAME_EMS = 7;

/** The headings of a record's two sides. */
export const sideNames = (roster, { a, b, as }) =>
  as === 'opponents'
    ? [a, b].map(({ id }) => fittedName(roster, id, NAME_EMS)[0])
    : ['For', 'Against'];

/** How two players have done `as` opponents or partners. */
export function MeetingRecord({ a, b, as, record }) {
  const [left, right] = sideNames(useRoster(), { a, b, as });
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
        {as === 'opponents' ? rivalryText(record, a, b) : partnershipText(record)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'flex-end' },
  figure: { minWidth: textRoom(60) },
  right: { textAlign: 'right' },
});

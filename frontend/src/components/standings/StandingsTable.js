import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { showAlert } from '../../store/overlay';
import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';
import { textRoom, useIsRoomy } from '../../styles/typeScale';
import { ratingColumn } from '../../utils/numberText';
import { Avatar, Card, Row, Touchable, Text, useFirstRows } from '../ui';
import { RANK, RATING } from './columns';

const CHARACTER = 8.5;

/** Ranked players, with `columns` between name and rating. A tap on a heading explains it. */
export function StandingsTable({ rows, rankColumn = RANK, columns }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const roster = useRoster();
  const myId = useMe().id;
  // Years of results need the width that faces would take.
  const isRoomy = useIsRoomy() && !rows.some((row) => row.played >= 100);
  const [shown, showAll] = useFirstRows(rows);
  const formatRating = ratingColumn(rows.map((row) => row.rating));

  const [rank, ...figures] = [rankColumn, ...columns, RATING].map((column) => {
    const text = (row) => String(column.read(row, formatRating));
    const longest = Math.max(2, column.heading.length - 1, ...shown.map((row) => text(row).length));
    return {
      ...column,
      text,
      box: {
        width: textRoom(longest * CHARACTER + (isRoomy && column !== rankColumn ? 14 : 6)),
        minWidth: 0,
      },
    };
  });

  const heading = (column) => (
    <Touchable
      key={column.name}
      label={
        column.heading === column.name
          ? `About ${column.name}`
          : `About ${column.heading}, ${column.name}`
      }
      onPress={() => showAlert(column.name, column.help)}
      style={column.box}
    >
      <Text kind="caption" tone="muted" strong style={column !== rank && styles.figure}>
        {column.heading}
      </Text>
    </Touchable>
  );

  function line(row) {
    const player = roster.get(row.playerId);
    const accessibilityLabel = [rank, ...figures]
      .map((column) => `${column.name} ${column.text(row)}`)
      .join(', ');
    return (
      <Touchable
        key={row.playerId}
        label={`${player.label}: ${accessibilityLabel}`}
        content="figures"
        onPress={() => navigation.navigate('Player', { playerId: row.playerId })}
        style={[styles.row, styles.ruled, row.playerId === myId && styles.mine]}
      >
        <Text kind="small" tone="muted" style={rank.box}>
          {rank.text(row)}
        </Text>
        <Row style={styles.player}>
          {isRoomy && <Avatar player={player} size={26} />}
          <Text kind="small" strong={row.playerId === myId} numberOfLines={2}>
            {player.label}
          </Text>
        </Row>
        {figures.map((column) => (
          <Text
            key={column.name}
            kind="small"
            strong={column.name === RATING.name}
            style={[column.box, styles.figure]}
          >
            {column.text(row)}
          </Text>
        ))}
      </Touchable>
    );
  }

  return (
    <Card flush>
      <ScrollView horizontal contentContainerStyle={styles.sheet}>
        <View style={styles.sheet}>
          <View style={styles.row}>
            {heading(rank)}
            <Text kind="caption" tone="muted" strong style={styles.player}>
              Player
            </Text>
            {figures.map(heading)}
          </View>
          {shown.map(line)}
        </View>
      </ScrollView>
      {showAll}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  // With large text the table outgrows the card and scrolls sideways.
  sheet: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  ruled: { minHeight: 48, borderTopWidth: 1, borderTopColor: palette.line },
  mine: { backgroundColor: palette.highlight },
  player: { flexGrow: 1, flexShrink: 0, width: textRoom(46) },
  figure: { flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

import { useNavigation } from '@react-navigation/native';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { showAlert } from '../../store/overlay';
import { themedStyles } from '../../styles/scheme';
import { SPACE } from '../../styles/tokens';
import { fittedName } from '../../utils/nameFit';
import { Avatar, Card, Row, Stack, Touchable, Text, useFirstRows } from '../ui';
import { RANK, RATING } from './columns';
import { FACE, tableLayout } from './tableLayout';

function Heading({ column: { heading, name, help }, width, style }) {
  return (
    <Touchable
      label={heading === name ? `About ${name}` : `About ${heading}, ${name}`}
      onPress={() => showAlert(name, help)}
      style={{ width, minWidth: 0 }}
    >
      <Text kind="caption" tone="muted" strong style={style}>
        {heading}
      </Text>
    </Touchable>
  );
}

function PlayerRow({ row, index, rank, columns, layout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const roster = useRoster();
  const player = roster.get(row.playerId);
  const isMine = row.playerId === useMe().id;
  const { rankWidth, widths, hasFaces, nameEms, isStacked } = layout;
  const said = [rank, ...columns]
    .filter(Boolean)
    .map(({ name, texts }) => `${name} ${texts[index]}`);

  return (
    <Touchable
      label={`${player.label}: ${said.join(', ')}`}
      content="figures"
      onPress={() => navigation.push('Player', { playerId: row.playerId })}
      style={[styles.row, styles.ruled, isMine && styles.mine]}
    >
      {rank && (
        <Text kind="small" tone="muted" style={[styles.fixed, { width: rankWidth }]}>
          {rank.texts[index]}
        </Text>
      )}
      <View style={isStacked ? styles.stacked : styles.inline}>
        <Row style={!isStacked && styles.player}>
          {hasFaces && <Avatar player={player} size={FACE} />}
          <Stack gap="none" grow>
            {fittedName(roster, row.playerId, nameEms, 2).map((line, at) => (
              <Text key={at} kind="small" strong={isMine} numberOfLines={1}>
                {line}
              </Text>
            ))}
          </Stack>
        </Row>
        <Row gap="none" style={styles.figures}>
          {columns.map(({ name, texts, toneOf }, at) => (
            <Text
              key={name}
              kind="small"
              tone={toneOf?.(row)}
              strong={at === columns.length - 1}
              style={[styles.fixed, styles.figure, { width: widths[at] }]}
            >
              {texts[index]}
            </Text>
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

/** Players with `columns` of figures, and then `lastColumn`. A tap on a heading explains it. */
export function StandingsTable({ rows, rankColumn = RANK, columns, lastColumn = RATING }) {
  const styles = useStyles();
  const roster = useRoster();
  const [shown, showAll] = useFirstRows(rows);

  function filled(column) {
    const format = column.formatFor?.(rows);
    return { ...column, texts: shown.map((row) => String(column.read(row, format))) };
  }
  const table = {
    rank: rankColumn && filled(rankColumn),
    columns: [...columns, lastColumn].map(filled),
  };
  const labels = shown.map(({ playerId }) => roster.get(playerId).label);
  const layout = tableLayout(useWindowDimensions().width, { ...table, labels });

  return (
    <Card flush>
      <ScrollView horizontal contentContainerStyle={styles.sheet}>
        <View style={styles.sheet}>
          <View style={styles.row}>
            {table.rank && <Heading column={table.rank} width={layout.rankWidth} />}
            <Text kind="caption" tone="muted" strong numberOfLines={1} style={styles.player}>
              {layout.isStacked ? '' : 'Player'}
            </Text>
            {table.columns.map((column, at) => (
              <Heading
                key={column.name}
                column={column}
                width={layout.widths[at]}
                style={styles.figure}
              />
            ))}
          </View>
          {shown.map((row, index) => (
            <PlayerRow key={row.playerId} row={row} index={index} layout={layout} {...table} />
          ))}
        </View>
      </ScrollView>
      {showAll}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  // With large text the figures alone outgrow the card, and it scrolls sideways.
  sheet: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.md },
  ruled: { minHeight: 48, paddingVertical: 3, borderTopWidth: 1, borderTopColor: palette.line },
  mine: { backgroundColor: palette.highlight },
  inline: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  stacked: { flexGrow: 1 },
  player: { flexGrow: 1, width: 0 },
  figures: { justifyContent: 'flex-end' },
  fixed: { flexShrink: 0 },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));

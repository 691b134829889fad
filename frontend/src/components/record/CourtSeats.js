import { useWindowDimensions, View } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { themedStyles } from '../../styles/scheme';
import { COLUMN, RADIUS, SPACE, TOUCH } from '../../styles/tokens';
import { textRoom, useIsRoomy } from '../../styles/typeScale';
import { fittedName } from '../../utils/nameFit';
import { Avatar, Icon, Row, Stack, Touchable, Text } from '../ui';

// What half the page's width loses to margins, padding and the cross, and to a face.
const AROUND_NAME = 80;
const FACE = 32;

function Seat({ playerId, team, isNext, onStand, onFind }) {
  const styles = useStyles();
  const roster = useRoster();
  const isRoomy = useIsRoomy();
  const half = Math.min(useWindowDimensions().width, COLUMN.maxWidth) / 2;
  const nameEms = (half - AROUND_NAME - (isRoomy ? FACE : 0)) / textRoom(14);
  if (!playerId) {
    const prompt = isNext ? 'Tap a name' : 'Player';
    return (
      <Touchable
        label={`${prompt}, for team ${team}`}
        onPress={onFind}
        style={[styles.seat, styles.empty, isNext && styles.next]}
      >
        <Text kind="small" tone={isNext ? 'heroText' : 'courtLine'} numberOfLines={1}>
          {prompt}
        </Text>
      </Touchable>
    );
  }
  const player = roster.get(playerId);
  const lines = fittedName(roster, playerId, nameEms, 2);
  return (
    <Touchable
      label={`Take ${lines.join(' ')} off team ${team}`}
      onPress={() => onStand(playerId)}
      style={styles.seat}
    >
      {isRoomy && <Avatar player={player} size={26} />}
      <Text kind="small" strong grow numberOfLines={2}>
        {lines.join('\n')}
      </Text>
      <Icon name="close" size={14} tone="muted" />
    </Touchable>
  );
}

/** The four players, two on each side of the net. A tap on one frees the seat. */
export function CourtSeats({ seats, onStand, onFind }) {
  const styles = useStyles();
  const side = (team, indexes) => (
    <Stack gap="sm" grow style={styles.side}>
      <Text kind="eyebrow" tone="courtLine">
        Team {team}
      </Text>
      {indexes.map((index) => (
        <Seat
          key={index}
          playerId={seats[index]}
          team={team}
          isNext={index === seats.indexOf(null)}
          onStand={onStand}
          onFind={() => onFind(index)}
        />
      ))}
    </Stack>
  );
  return (
    <View style={styles.court}>
      <Row gap="none" style={styles.lines}>
        {side('A', [0, 1])}
        <View style={styles.net} />
        {side('B', [2, 3])}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  court: { padding: SPACE.sm, borderRadius: RADIUS.card, backgroundColor: palette.court },
  lines: { alignItems: 'stretch', borderWidth: 1, borderColor: palette.courtLine },
  net: { width: 3, backgroundColor: palette.white },
  side: { padding: SPACE.sm },
  seat: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  empty: {
    backgroundColor: 'transparent',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.courtLine,
  },
  next: { borderWidth: 2, borderStyle: 'solid', borderColor: palette.ball },
}));

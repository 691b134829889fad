import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { textRoom, useIsRoomy } from '../../styles/typeScale';
import { emsOf, fittedName } from '../../utils/nameFit';
import { Avatar, Icon, Row, Stack, Text } from '../ui';

const ONE_LINE = 21;
const FACES = 62;
const TICK = 24;

/** A pair's faces and names, filling the row that it is in. Long names get a line each. */
export function Team({ ids, isWinner, tone = 'text', withoutFaces }) {
  const roster = useRoster();
  const hasFaces = useIsRoomy() && !withoutFaces;
  const players = ids.map(roster.get);
  const name = roster.teamName(ids);
  const isLong = roster.hasLongNames || name.length > ONE_LINE;
  // In ems, and known only once a name has proved too long, so that other cards draw just once.
  const [room, setRoom] = useState(Infinity);

  function measure({ nativeEvent: { layout } }) {
    if (layout.width === 0) return;
    const ems = (layout.width - (hasFaces ? FACES : 0) - (isWinner ? TICK : 0)) / textRoom(14);
    setRoom(players.some(({ label }) => emsOf(label) > ems) ? ems : Infinity);
  }

  return (
    <Row grow onLayout={isLong ? measure : undefined}>
      {hasFaces && (
        <Row gap="none" style={styles.faces}>
          {players.map((player, index) => (
            <Avatar key={index} player={player} size={26} />
          ))}
        </Row>
      )}
      <Stack gap="none" style={styles.names}>
        {(isLong ? ids.flatMap((id) => fittedName(roster, id, room)) : [name]).map(
          (line, index) => (
            <Text
              key={index}
              kind={isLong ? 'small' : 'body'}
              tone={tone}
              strong={isWinner}
              numberOfLines={isLong ? 1 : 2}
            >
              {line}
            </Text>
          ),
        )}
      </Stack>
      {isWinner && <Icon name="tick" size={16} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({ faces: { gap: 2 }, names: { flexShrink: 1 } });

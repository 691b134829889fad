import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { useIsRoomy } from '../../styles/typeScale';
import { Avatar, Icon, Row, Stack, Text } from '../ui';

const ONE_LINE = 21;

/** A pair's faces and names, filling the row that it is in. Long names get a line each. */
export function Team({ ids, isWinner, tone = 'text', withoutFaces }) {
  const roster = useRoster();
  const hasFaces = useIsRoomy() && !withoutFaces;
  const players = ids.map(roster.get);
  const name = roster.teamName(ids);
  const isLong = roster.hasLongNames || name.length > ONE_LINE;

  return (
    <Row grow>
      {hasFaces && (
        <Row gap="none" style={styles.faces}>
          {players.map((player, index) => (
            <Avatar key={index} player={player} size={26} />
          ))}
        </Row>
      )}
      <Stack gap="none" style={styles.names}>
        {(isLong ? players.map(({ label }) => label) : [name]).map((line, index) => (
          <Text
            key={index}
            kind={isLong ? 'small' : 'body'}
            tone={tone}
            strong={isWinner}
            numberOfLines={isLong ? 1 : 2}
          >
            {line}
          </Text>
        ))}
      </Stack>
      {isWinner && <Icon name="tick" size={16} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({ faces: { gap: 2 }, names: { flexShrink: 1 } });

import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { Avatar, Icon, Row, Text } from '../ui';

/** A pair's faces and names, filling the row that it is in. */
export function Team({ ids, isWinner, tone = 'text', withoutFaces }) {
  const roster = useRoster();
  return (
    <Row grow>
      {!withoutFaces && (
        <Row gap="none" style={styles.faces}>
          {ids.map((id, index) => (
            <Avatar key={index} player={roster.get(id)} size={26} />
          ))}
        </Row>
      )}
      <Text tone={tone} strong={isWinner} numberOfLines={2}>
        {roster.teamName(ids)}
      </Text>
      {isWinner && <Icon name="tick" size={16} tone={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({ faces: { gap: 2 } });

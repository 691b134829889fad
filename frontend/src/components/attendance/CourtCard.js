import { ratingText } from '@doubles/rules';
import { StyleSheet } from 'react-native';
import { useRoster } from '../../hooks/useGroup';
import { useStartMatch } from '../../hooks/record/useStartMatch';
import { SPACE } from '../../styles/tokens';
import { NetLine } from '../players/NetLine';
import { Team } from '../players/Team';
import { Button, Card, Row, Text } from '../ui';

const Side = ({ ids, rating }) => (
  <Row>
    <Team ids={ids} />
    <Text kind="small" tone="muted">
      avg {ratingText(rating)}
    </Text>
  </Row>
);

export function CourtCard({ court: { teamA, teamB, ratingA, ratingB }, number }) {
  const { teamName } = useRoster();
  const startMatch = useStartMatch();
  return (
    <Card>
      <Side ids={teamA} rating={ratingA} />
      <NetLine />
      <Side ids={teamB} rating={ratingB} />
      <Row spread style={styles.foot}>
        <Text kind="small" tone="muted">
          Court {number}
        </Text>
        <Button
          kind="link"
          label="Record this match"
          accessibilityLabel={`Record this match: ${teamName(teamA)} v ${teamName(teamB)}`}
          onPress={() => startMatch({ teamA, teamB })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ foot: { marginVertical: -SPACE.sm } });

import { ratingText } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStartMatch } from '../../hooks/record/useStartMatch';
import { useRoster } from '../../hooks/useGroup';
import { SPACE } from '../../styles/tokens';
import { matchSentence } from '../../utils/resultText';
import { matchBadges } from '../matches/matchBadges';
import { ScoreLines } from '../matches/ScoreLines';
import { NetLine } from '../players/NetLine';
import { Team } from '../players/Team';
import { Button, Card, Notice, Pill, Row, Text } from '../ui';

const PLAYED = { label: 'Played', icon: 'tick', tone: 'gain' };

const Side = ({ ids, rating }) => (
  <Row>
    <Team ids={ids} />
    <Text kind="small" tone="muted">
      avg {ratingText(rating)}
    </Text>
  </Row>
);

const CourtName = ({ number }) => (
  <Text kind="small" tone="muted" style={styles.name}>
    Court {number}
  </Text>
);

function PlayedCourt({ match, number }) {
  const navigation = useNavigation();
  const badges = [...(match.pendingState ? [] : [PLAYED]), ...matchBadges(match)];
  const sentence = matchSentence(match, useRoster());
  return (
    <Card
      label={[sentence, `Court ${number}`, ...badges.map(({ label }) => label)].join('. ')}
      onPress={() => navigation.push('Match', { matchId: match.id })}
    >
      <ScoreLines match={match} />
      <Row wrap>
        <CourtName number={number} />
        {badges.map((badge) => (
          <Pill key={badge.label} {...badge} />
        ))}
      </Row>
    </Card>
  );
}

function OpenCourt({ court: { id, teamA, teamB, ratingA, ratingB, missing = [] }, number }) {
  const { teamName } = useRoster();
  const startMatch = useStartMatch();
  const gone = `${teamName(missing)} ${missing.length === 1 ? 'is' : 'are'} no longer on the list.`;
  return (
    <Card>
      <Side ids={teamA} rating={ratingA} />
      <NetLine />
      <Side ids={teamB} rating={ratingB} />
      <Notice text={missing.length > 0 && `${gone} Record whoever plays instead.`} />
      <Row style={styles.foot}>
        <CourtName number={number} />
        <Button
          kind="link"
          label="Record this match"
          accessibilityLabel={`Record this match: ${teamName(teamA)} v ${teamName(teamB)}`}
          onPress={() => startMatch({ teamA, teamB, courtId: id })}
        />
      </Row>
    </Card>
  );
}

/** A court of the round, or the score of its `match` once it has one. */
export const CourtCard = ({ court, match, number }) =>
  match ? (
    <PlayedCourt match={match} number={number} />
  ) : (
    <OpenCourt court={court} number={number} />
  );

const styles = StyleSheet.create({ name: { flexGrow: 1 }, foot: { marginVertical: -SPACE.sm } });

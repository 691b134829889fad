import { useNavigation } from '@react-navigation/native';
import { useMatch } from '../../hooks/matches/queries';
import { useRoster } from '../../hooks/useGroup';
import { useStartMatch } from '../../hooks/record/useStartMatch';
import { roundText, slotTeams } from '../../utils/bracketText';
import { ResultCard } from '../matches/ResultCard';
import { NetLine } from '../players/NetLine';
import { Team } from '../players/Team';
import { Button, Card, Pill, Row, Stack, Text } from '../ui';

/** A slot's two lines: each a team, or the match whose winners will fill it. */
function Sides({ tournament, slot }) {
  const feeder = (side) =>
    `${roundText(tournament, slot.round - 1)}, match ${slot.slot * 2 + side + 1}`;
  return [slot.teamIndexA, slot.teamIndexB].map((teamIndex, side) => (
    <Stack key={side} gap="sm">
      {side > 0 && <NetLine />}
      <Row>
        {teamIndex === null ? (
          <Text tone="muted">Winners of {feeder(side).toLowerCase()}</Text>
        ) : (
          <Team ids={tournament.teams[teamIndex]} isWinner={teamIndex === slot.winnerTeamIndex} />
        )}
      </Row>
    </Stack>
  ));
}

/** A result too old to be on the first page of matches. Its winners show while its score loads. */
function OlderResult({ tournament, slot }) {
  const navigation = useNavigation();
  const { teamName } = useRoster();
  const match = useMatch(slot.matchId).data;
  if (match) return <ResultCard match={match} />;
  return (
    <Card
      label={`Won by ${teamName(tournament.teams[slot.winnerTeamIndex])}`}
      onPress={() => navigation.navigate('Match', { matchId: slot.matchId })}
    >
      <Sides tournament={tournament} slot={slot} />
    </Card>
  );
}

function Fixture({ tournament, slot }) {
  const { teamName } = useRoster();
  const startMatch = useStartMatch();
  const { teamA, teamB } = slotTeams(tournament, slot);
  return (
    <Card>
      <Sides tournament={tournament} slot={slot} />
      {slot.open && (
        <Button
          kind="secondary"
          label="Record this match"
          accessibilityLabel={`Record this match: ${teamName(teamA)} v ${teamName(teamB)}`}
          onPress={() => startMatch({ teamA, teamB, tournamentMatchId: slot.id })}
        />
      )}
    </Card>
  );
}

const Bye = ({ team }) => (
  <Card>
    <Row>
      <Team ids={team} />
      <Pill label="Bye" />
    </Row>
  </Card>
);

// A result that waits on this device stands in, so that nobody enters it twice.
const isResultOf = (slot) => (match) =>
  slot.matchId
    ? match.id === slot.matchId
    : match.waiting && match.tournamentMatchId === slot.id && match.winner !== 'none';

/** One place in the draw. `matches` are the group's latest, with those still on this device. */
export function BracketSlot({ tournament, slot, matches }) {
  const match = matches.find(isResultOf(slot));
  if (match) return <ResultCard match={match} />;
  if (slot.bye) return <Bye team={tournament.teams[slot.teamIndexA]} />;
  const Body = slot.matchId ? OlderResult : Fixture;
  return <Body tournament={tournament} slot={slot} />;
}

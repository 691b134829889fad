import { roundName } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useMatch } from '../../hooks/matches/queries';
import { useRoster } from '../../hooks/useGroup';
import { asMatch } from '../../utils/pendingMatches';
import { ResultCard } from '../matches/ResultCard';
import { NetLine } from '../players/NetLine';
import { Team } from '../players/Team';
import { Card, Pill, Row, Stack, Text } from '../ui';
import { RoundActions } from './RoundActions';

/** A slot's two lines: each a team, or the match whose winners will fill it. */
function Sides({ tournament, slot }) {
  const feeder = (side) =>
    `${roundName(tournament.matches, slot.round - 1)}, match ${slot.slot * 2 + side + 1}`;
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

const Result = ({ round, match }) => (
  <>
    <ResultCard match={match} />
    <RoundActions round={round} match={match} />
  </>
);

/** A result too old to be on the first page of matches. Its teams show while its score loads. */
function OlderResult({ round, matchId }) {
  const navigation = useNavigation();
  const { teamName } = useRoster();
  const match = useMatch(matchId).data;
  if (match) return <Result round={round} match={match} />;
  return (
    <Card
      label={`Result: ${teamName(round.teamA)} v ${teamName(round.teamB)}`}
      onPress={() => navigation.navigate('Match', { matchId })}
    >
      <Sides tournament={round.tournament} slot={round} />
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

/** One place in the draw. It has a `round` once both its teams are known. `matches` are the latest. */
export function BracketSlot({ tournament, slot, round, matches }) {
  if (slot.bye) return <Bye team={tournament.teams[slot.teamIndexA]} />;
  // A result that is pending on this device stands in, so that nobody enters it twice.
  if (round?.pending) return <Result round={round} match={asMatch(round.pending)} />;

  const matchId = slot.matchId ?? slot.partMatchId;
  if (!matchId) {
    return (
      <Card>
        <Sides tournament={tournament} slot={slot} />
        {round && <RoundActions round={round} />}
      </Card>
    );
  }
  const match = matches.find(({ id }) => id === matchId);
  return match ? (
    <Result round={round} match={match} />
  ) : (
    <OlderResult round={round} matchId={matchId} />
  );
}

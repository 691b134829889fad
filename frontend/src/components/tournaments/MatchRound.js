import { useNavigation } from '@react-navigation/native';
import { useCorrectionRefusal } from '../../hooks/matches/useCorrectionRefusal';
import { useEditMatch } from '../../hooks/matches/useEditMatch';
import { useLaterRound, useRounds } from '../../hooks/tournaments/queries';
import { useLaterRoundDialog } from '../../hooks/tournaments/useLaterRoundDialog';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useGroup';
import { confirm } from '../../store/overlay';
import { throughText } from '../../utils/tournamentRounds';
import { Card, ListItem } from '../ui';

function KeepAsOrdinary({ match }) {
  const edit = useEditMatch(match);
  const explainLaterRound = useLaterRoundDialog();
  const { playedOn, teamA, teamB, sets, seasonId, version } = match;
  const detach = useAction('Couldn’t take the match out of its round', () =>
    edit
      .save({ playedOn, teamA, teamB, sets, seasonId, tournamentMatchId: null }, version)
      .catch((error) => {
        if (!explainLaterRound(error)) throw error;
      }),
  );
  const question = {
    title: 'Take this match out of the tournament?',
    message: 'It still counts for ratings and seasons, but no longer for this round.',
    confirmLabel: 'Keep as an ordinary match',
  };
  return (
    <ListItem
      icon="undo"
      title="Keep as an ordinary match"
      disabled={detach.isBusy}
      onPress={async () => (await confirm(question)) && detach.run()}
    >
      {null}
    </ListItem>
  );
}

function LaterRound({ round, showTournament }) {
  const navigation = useNavigation();
  const { teamName } = useRoster();
  const matchId = round.matchId ?? round.partMatchId;
  return (
    <ListItem
      icon="info"
      title="The next round is played"
      detail={`This match can’t be deleted or reversed while ${teamName(round.teamA)} v ${teamName(round.teamB)} stands.`}
      onPress={matchId ? () => navigation.push('Match', { matchId }) : showTournament}
    />
  );
}

/** On a saved match's screen: a link to its round, and the way to take it out of the tournament. */
export function MatchRound({ match }) {
  const navigation = useNavigation();
  const roster = useRoster();
  const mayCorrect = !useCorrectionRefusal(match);
  const round = useRounds().find(({ id }) => id === match.tournamentMatchId);
  const later = useLaterRound(match);
  if (!round) return null;

  const { tournament, winnerTeamIndex } = round;
  const showTournament = () =>
    navigation.navigate('Tournament', { tournamentId: tournament.id }, { pop: true });
  return (
    <Card list>
      <ListItem
        icon="tournament"
        title={round.name}
        detail={
          winnerTeamIndex === null
            ? 'This round is still open.'
            : throughText(round, winnerTeamIndex, roster)
        }
        onPress={showTournament}
      />
      {mayCorrect &&
        (later ? (
          <LaterRound round={later} showTournament={showTournament} />
        ) : (
          <KeepAsOrdinary match={match} />
        ))}
    </Card>
  );
}

import { correctionRefusal, hasUnfinishedSet, mayAwardSlot } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useStartMatch } from '../../hooks/record/useStartMatch';
import { useAwardSlot } from '../../hooks/tournaments/queries';
import { useLaterRoundDialog } from '../../hooks/tournaments/useLaterRoundDialog';
import { useWhoGoesThrough } from '../../hooks/tournaments/useWhoGoesThrough';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { awardChoices, winnerOfMatch } from '../../utils/draftRound';
import { throughText } from '../../utils/tournamentRounds';
import { Button, Row, Text } from '../ui';

function AwardButton({ round, match, label, teams }) {
  const ask = useWhoGoesThrough();
  const awardSlot = useAwardSlot();
  const explainLaterRound = useLaterRoundDialog();
  const send = useAction('Couldn’t change who goes through', (award) =>
    awardSlot(award).catch((error) => {
      if (!explainLaterRound(error)) throw error;
    }),
  );

  async function choose() {
    const award = await ask(round, awardChoices(round, match ? winnerOfMatch(round, match) : null));
    if (award) send.run(award);
  }

  return (
    <Button
      kind="link"
      label={label}
      accessibilityLabel={`${label}: ${teams}`}
      isBusy={send.isBusy}
      onPress={choose}
    />
  );
}

/** What can still be done about a round: record it, finish its `match`, or say who goes through. */
export function RoundActions({ round, match }) {
  const navigation = useNavigation();
  const roster = useRoster();
  const startMatch = useStartMatch();
  const user = { userId: useMe().id, role: useGroup().role };
  const { id, teamA, teamB, open, pending } = round;
  const teams = `${roster.teamName(teamA)} v ${roster.teamName(teamB)}`;

  const award = (label) =>
    !pending &&
    mayAwardSlot(round, match?.recordedBy, user) && (
      <AwardButton round={round} match={match} label={label} teams={teams} />
    );
  const note = (text) => (
    <Text kind="small" tone="muted" grow>
      {text}
    </Text>
  );
  const mainButton = (label, onPress) => (
    <Button
      grow
      kind="secondary"
      label={label}
      accessibilityLabel={`${label}: ${teams}`}
      onPress={onPress}
    />
  );

  function openAction() {
    if (!match)
      return mainButton('Record this match', () =>
        startMatch({ teamA, teamB, tournamentMatchId: id }),
      );
    if (correctionRefusal(match, user))
      return note(`Ask ${roster.get(match.recordedBy).label} or an admin to finish this match.`);
    return mainButton('Finish this match', () =>
      navigation.navigate('EditMatch', { matchId: match.id }),
    );
  }

  if (open) {
    return (
      <Row gap="md">
        {openAction()}
        {award('Walkover')}
      </Row>
    );
  }
  const awardedTo = pending?.award?.awardedTo ?? round.awardedTo;
  const through = awardedTo ?? (hasUnfinishedSet(match.sets) ? winnerOfMatch(round, match) : null);
  return (
    through !== null && (
      <Row gap="md">
        {note(throughText(round, through, roster))}
        {award('Change')}
      </Row>
    )
  );
}

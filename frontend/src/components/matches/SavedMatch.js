import { useNavigation } from '@react-navigation/native';
import { useCorrectionRefusal } from '../../hooks/matches/useCorrectionRefusal';
import { useDeleteMatch } from '../../hooks/matches/useDeleteMatch';
import { useLaterRound } from '../../hooks/tournaments/queries';
import { useRoster } from '../../hooks/useGroup';
import { ShareMatchButton } from '../share/ShareButtons';
import { MatchRound } from '../tournaments/MatchRound';
import { Button, Row, Stack, Text } from '../ui';
import { EditHistory } from './EditHistory';
import { MatchHero } from './MatchHero';
import { NextMatchButton } from './NextMatchButton';
import { RatingChanges } from './RatingChanges';

function Corrections({ match }) {
  const navigation = useNavigation();
  const remove = useDeleteMatch(match, () => navigation.isFocused() && navigation.goBack());
  // MatchRound gives the reason, and links that round.
  const laterRound = useLaterRound(match);
  return (
    <>
      <Button
        kind="link"
        label="Edit"
        onPress={() => navigation.navigate('EditMatch', { matchId: match.id })}
      />
      {!laterRound && (
        <Button kind="dangerLink" label="Delete" isBusy={remove.isBusy} onPress={remove.run} />
      )}
    </>
  );
}

export function SavedMatch({ match }) {
  const recorder = useRoster().get(match.recordedBy);
  const refusal = useCorrectionRefusal(match);

  return (
    <>
      <MatchHero match={match} />
      <MatchRound match={match} />
      <RatingChanges match={match} />
      <NextMatchButton match={match} />
      <ShareMatchButton match={match} />
      <Stack gap="xs">
        <Row gap="md">
          <Text kind="small" tone="muted" grow>
            {match.importId ? 'Imported' : 'Recorded'} by {recorder.label}
          </Text>
          {!refusal && <Corrections match={match} />}
        </Row>
        {refusal && (
          <Text kind="small" tone="muted">
            {refusal.text}
          </Text>
        )}
      </Stack>
      <EditHistory history={match.history} />
    </>
  );
}

import { mayCorrectMatch } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { deleteMatch } from '../../services/api/matches';
import { useMe } from '../../store/account';
import { cacheSavedMatch } from '../../cache/matches';
import { confirm, showToast } from '../../store/overlay';
import { Button, Row, Text } from '../ui';
import { EditHistory } from './EditHistory';
import { MatchHero } from './MatchHero';
import { NextMatchButton } from './NextMatchButton';
import { RatingChanges } from './RatingChanges';
import { useRestoreMatch } from '../../hooks/matches/useRestoreMatch';

export function SavedMatch({ match }) {
  const navigation = useNavigation();
  const { role } = useGroup();
  const mayCorrect = mayCorrectMatch(match, { userId: useMe().id, role });
  const restore = useRestoreMatch();

  const remove = useAction('Couldn’t delete the match', async () => {
    await deleteMatch(match.groupId, match.id);
    if (navigation.isFocused()) navigation.goBack();
    cacheSavedMatch({ ...match, deleted: true });
    showToast('Match deleted.', { label: 'Undo', onPress: () => restore.run(match) });
  });

  async function confirmDelete() {
    const isSure = await confirm({
      title: 'Delete this match?',
      message:
        'Later ratings will be worked out again without it. You can restore it from Deleted matches in Settings.',
      confirmLabel: 'Delete match',
      destructive: true,
    });
    if (isSure) remove.run();
  }

  return (
    <>
      <MatchHero match={match} />
      <RatingChanges match={match} />
      <NextMatchButton match={match} />
      <Row gap="md">
        <Text kind="small" tone="muted" grow>
          Recorded by {useRoster().get(match.recordedBy).label}
        </Text>
        {mayCorrect && (
          <Button
            kind="link"
            label="Edit"
            onPress={() => navigation.navigate('EditMatch', { matchId: match.id })}
          />
        )}
        {mayCorrect && (
          <Button kind="dangerLink" label="Delete" isBusy={remove.isBusy} onPress={confirmDelete} />
        )}
      </Row>
      <EditHistory history={match.history} />
    </>
  );
}

import { localDay } from '@doubles/rules';
import { useNavigation } from '@react-navigation/native';
import { readDraft, writeDraft } from '../../store/drafts';
import { confirm } from '../../store/overlay';
import { hasScore, newDraft } from '../../utils/matchDraft';
import { useGroup } from '../useGroup';

/** Returns a function that opens Record Match with `{ teamA, teamB, tournamentMatchId?, playedOn? }` filled in. */
export function useStartMatch({ replacesScreen } = {}) {
  const navigation = useNavigation();
  const groupId = useGroup().id;

  return async ({ teamA, teamB, tournamentMatchId, playedOn }) => {
    const unsaved = readDraft(groupId);
    if (unsaved && hasScore(unsaved)) {
      const isSure = await confirm({
        title: 'Replace your unsaved match?',
        message:
          'You began entering another score and haven’t saved it. The + button takes you back to it.',
        confirmLabel: 'Replace it',
        destructive: true,
      });
      if (!isSure) return;
    }
    const today = localDay(new Date());
    const draft = newDraft({ playedOn: today, seats: [...teamA, ...teamB], tournamentMatchId });
    writeDraft(groupId, null, { ...draft, playedOn: playedOn ?? today });
    navigation[replacesScreen ? 'replace' : 'navigate']('RecordMatch');
  };
}

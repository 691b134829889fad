import { useState } from 'react';
import { MatchForm } from '../../components/record/MatchForm';
import { useGroup } from '../../hooks/useGroup';
import { useMatchForm } from '../../hooks/record/useMatchForm';
import { useToday } from '../../hooks/useToday';
import { randomId } from '../../services/device/randomId';
import { useMe } from '../../store/account';
import { track } from '../../store/analytics';
import { savePendingMatch } from '../../store/pending/actions';
import { newDraft } from '../../utils/matchDraft';

export function RecordMatchScreen({ navigation }) {
  const groupId = useGroup().id;
  // One id for this visit to the form, so a second tap on Save is the same match.
  const [clientId] = useState(randomId);

  const form = useMatchForm({
    matchId: null,
    isNew: true,
    fresh: newDraft({ playedOn: useToday(), seats: [useMe().id, null, null, null] }),
    async save(entry) {
      await savePendingMatch({ groupId, clientId, entry });
      track('match_recorded');
      navigation.replace('Match', { matchId: clientId });
    },
  });

  return <MatchForm title="Record match" form={form} isNew />;
}

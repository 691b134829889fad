import { useState } from 'react';
import { JustSaved } from '../../components/record/JustSaved';
import { MatchForm } from '../../components/record/MatchForm';
import { ResumedDraft } from '../../components/record/ResumedDraft';
import { Button } from '../../components/ui';
import { useAfterUnfinished } from '../../hooks/record/useAfterUnfinished';
import { useMatchForm } from '../../hooks/record/useMatchForm';
import { useGroup } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { randomId } from '../../services/device/randomId';
import { useMe } from '../../store/account';
import { track } from '../../store/analytics';
import { readDraft } from '../../store/drafts';
import { savePendingMatch } from '../../store/pending/actions';
import { isWorthResuming, newDraft } from '../../utils/matchDraft';

export function RecordMatchScreen({ navigation, route }) {
  const groupId = useGroup().id;
  const today = useToday();
  const afterUnfinished = useAfterUnfinished();
  // One id for each match, so a second tap on Save is the same match.
  const [clientId, setClientId] = useState(randomId);
  const [savedIds, setSavedIds] = useState([]);

  const [stored] = useState(() => readDraft(groupId));
  const isFilledIn = Boolean(stored?.startId) && stored.startId === route.params?.startId;
  const isLeftOver = Boolean(stored) && !isFilledIn && isWorthResuming(stored, today);
  const [isResumed, setIsResumed] = useState(isLeftOver);

  const form = useMatchForm({
    isNew: true,
    fresh: newDraft(today, { seats: [useMe().id, null, null, null] }),
    resumed: isFilledIn || isLeftOver ? stored : null,
    async save({ entry, award }) {
      await savePendingMatch({ groupId, clientId, entry, award });
      track('match_recorded');
      return clientId;
    },
  });

  function startAgain(draft) {
    setIsResumed(false);
    form.startAgain(draft);
  }
  const emptyCourt = () => newDraft(today, { playedOn: form.draft.playedOn });
  const isInSeries = savedIds.length > 0;
  const reset = () =>
    startAgain(isInSeries && form.draft.startedOn === today ? emptyCourt() : undefined);

  const showMatch = (matchId) => navigation.replace('Match', { matchId });
  function addAnother() {
    setSavedIds([...savedIds, clientId]);
    setClientId(randomId());
    startAgain(emptyCourt());
  }

  const isBetweenMatches = isInSeries && form.isFresh;
  const buttons = (
    <>
      <Button
        grow
        kind="secondary"
        label="Save and add another"
        disabled={form.isBusy || isBetweenMatches}
        onPress={() => form.submit(addAnother)}
      />
      {isBetweenMatches ? (
        <Button grow label="Done" onPress={navigation.goBack} />
      ) : (
        <Button
          grow
          label="Save match"
          isBusy={form.isBusy}
          onPress={() => form.submit(showMatch)}
        />
      )}
    </>
  );

  return (
    // A new key scrolls each further match back to its empty court.
    <MatchForm
      key={clientId}
      title="Record match"
      form={form}
      clientId={clientId}
      afterUnfinished={afterUnfinished}
      buttons={buttons}
      onReset={reset}
    >
      <JustSaved clientIds={savedIds} />
      {(isResumed || form.draft.startedOn !== today) && (
        <ResumedDraft form={form} onStartAgain={reset} />
      )}
    </MatchForm>
  );
}

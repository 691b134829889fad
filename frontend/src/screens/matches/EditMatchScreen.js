import { Page } from '../../components/layout/Page';
import { MissingMatch } from '../../components/matches/MissingMatch';
import { ResultCard } from '../../components/matches/ResultCard';
import { EditForm } from '../../components/record/EditForm';
import { Button, EmptyState, Notice, QueryView, Row } from '../../components/ui';
import { useMatch } from '../../hooks/matches/queries';
import { useCorrectionRefusal } from '../../hooks/matches/useCorrectionRefusal';
import { useEditMatch } from '../../hooks/matches/useEditMatch';
import { usePendingItem } from '../../hooks/matches/usePending';
import { useMatchForm } from '../../hooks/record/useMatchForm';
import { useAwardSlot } from '../../hooks/tournaments/queries';
import { savePendingMatch } from '../../store/pending/actions';
import { draftOf } from '../../utils/matchDraft';
import { asMatch } from '../../utils/pendingMatches';

function EditPending({ item, onSaved }) {
  const { groupId, clientId } = item;
  const original = { ...asMatch(item), savedId: item.savedId };
  const form = useMatchForm({
    original,
    isNew: !item.savedId,
    fresh: draftOf({
      ...original,
      // A substitute's match belongs to its round only through the award.
      tournamentMatchId: original.tournamentMatchId ?? item.award?.slotId,
    }),
    async save({ entry, award }) {
      await savePendingMatch({ groupId, clientId, entry, award });
      return clientId;
    },
  });
  return <EditForm form={form} onSaved={onSaved} />;
}

function EditSaved({ match, onSaved }) {
  const edit = useEditMatch(match);
  const awardSlot = useAwardSlot();
  const form = useMatchForm({
    original: match,
    fresh: draftOf(match),
    async save({ entry, award, draft }) {
      const savedId = await edit.save(entry, draft.version);
      if (award && savedId === match.id) await awardSlot(award);
      return savedId;
    },
  });
  const conflict = !form.isBusy && edit.conflictWith(form.draft.version);

  return (
    <EditForm form={form} onSaved={onSaved}>
      {conflict && (
        <>
          <Notice
            isProblem
            title={conflict}
            text="This is how it stands now. Choose which to go on with."
          />
          <ResultCard match={match} still />
          <Row wrap>
            <Button grow kind="secondary" label="Use their version" onPress={form.startAgain} />
            <Button
              grow
              kind="secondary"
              label="Keep my changes"
              onPress={() => form.change(() => ({ version: match.version }))}
            />
          </Row>
        </>
      )}
    </EditForm>
  );
}

function EditIfAllowed({ match, showMatch }) {
  const refusal = useCorrectionRefusal(match);
  if (!refusal) return <EditSaved match={match} onSaved={showMatch} />;
  return (
    <Page title="Edit match">
      <EmptyState {...refusal}>
        <Button label="See the match" onPress={() => showMatch(match.id)} />
      </EmptyState>
    </Page>
  );
}

function LoadSaved({ matchId, showMatch }) {
  const query = useMatch(matchId);
  if (query.data && query.error?.status !== 404)
    return <EditIfAllowed match={query.data} showMatch={showMatch} />;
  return (
    <Page title="Edit match">
      <QueryView query={query} missing={<MissingMatch />} />
    </Page>
  );
}

export function EditMatchScreen({ navigation, route }) {
  const { matchId } = route.params;
  const item = usePendingItem(matchId);

  function showMatch(shownId) {
    if (!navigation.isFocused()) return;
    // From a bracket, the nearest match screen may be far back and about another match.
    const isFromMatch = navigation.getState().routes.at(-2)?.name === 'Match';
    navigation[isFromMatch ? 'popTo' : 'replace']('Match', { matchId: shownId });
  }

  return item ? (
    <EditPending item={item} onSaved={showMatch} />
  ) : (
    <LoadSaved matchId={matchId} showMatch={showMatch} />
  );
}

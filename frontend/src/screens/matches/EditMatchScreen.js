import { Page } from '../../components/layout/Page';
import { MissingMatch } from '../../components/matches/MissingMatch';
import { ResultCard } from '../../components/matches/ResultCard';
import { MatchForm } from '../../components/record/MatchForm';
import { Button, QueryView, Notice, Row } from '../../components/ui';
import { useMatch } from '../../hooks/matches/queries';
import { useMatchForm } from '../../hooks/record/useMatchForm';
import { usePendingItem } from '../../hooks/matches/usePending';
import { putMatch } from '../../services/api/matches';
import { cacheSavedMatch } from '../../cache/matches';
import { savePendingMatch } from '../../store/pending/actions';
import { draftOf } from '../../utils/matchDraft';
import { asMatch } from '../../utils/pendingMatches';

function EditPending({ item, onDone }) {
  const { groupId, clientId } = item;
  const original = asMatch(item);
  const isNew = !item.matchId;
  const form = useMatchForm({
    matchId: clientId,
    isNew,
    fresh: draftOf(original),
    save: (entry) => savePendingMatch({ groupId, clientId, entry }).then(onDone),
  });
  return <MatchForm title="Edit match" form={form} original={original} isNew={isNew} />;
}

function EditSaved({ match, onDone }) {
  const form = useMatchForm({
    matchId: match.id,
    fresh: draftOf(match),
    async save(entry, { version }) {
      const saved = await putMatch(match.groupId, { ...entry, id: match.id, version }).catch(
        (error) => {
          if (error.code === 'MATCH_CHANGED') cacheSavedMatch(error.details.match);
          throw error;
        },
      );
      onDone();
      cacheSavedMatch(saved);
    },
  });

  return (
    <MatchForm title="Edit match" form={form} original={match}>
      {match.version !== form.draft.version && !form.isBusy && (
        <>
          <Notice
            isProblem
            title="Someone has just changed this match"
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
    </MatchForm>
  );
}

function LoadSaved({ matchId, onDone }) {
  const query = useMatch(matchId);
  if (query.data && query.error?.status !== 404)
    return <EditSaved match={query.data} onDone={onDone} />;
  return (
    <Page title="Edit match">
      <QueryView query={query} missing={<MissingMatch />} />
    </Page>
  );
}

export function EditMatchScreen({ navigation, route }) {
  const { matchId } = route.params;
  const item = usePendingItem(matchId);
  const onDone = () => navigation.isFocused() && navigation.popTo('Match', { matchId });
  return item ? (
    <EditPending item={item} onDone={onDone} />
  ) : (
    <LoadSaved matchId={matchId} onDone={onDone} />
  );
}

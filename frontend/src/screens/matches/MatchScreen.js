import { isId } from '@doubles/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Page } from '../../components/layout/Page';
import { MissingMatch } from '../../components/matches/MissingMatch';
import { SavedMatch } from '../../components/matches/SavedMatch';
import { PendingMatch } from '../../components/matches/PendingMatch';
import { QueryView } from '../../components/ui';
import { useMatch } from '../../hooks/matches/queries';
import { usePendingItem } from '../../hooks/matches/usePending';

function FromServer({ matchId }) {
  return (
    <QueryView query={useMatch(matchId)} missing={<MissingMatch />}>
      {(match) => <SavedMatch match={match} />}
    </QueryView>
  );
}

/** `matchId` is the server's id, or the `clientId` of a match that is still on this device. */
export function MatchScreen({ navigation, route }) {
  const item = usePendingItem(route.params.matchId);
  const deliveredId = item?.deliveredAt ? (item.sameAs ?? item.savedId) : null;
  const matchId = deliveredId ?? route.params.matchId;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (deliveredId && isFocused) navigation.setParams({ matchId: deliveredId });
  }, [deliveredId, isFocused, navigation]);

  function body() {
    if (isId(matchId)) return <FromServer matchId={matchId} />;
    const isShown = item && (!item.discarded || item.sameAs);
    return isShown ? <PendingMatch item={item} /> : <MissingMatch />;
  }

  return <Page title="Match">{body()}</Page>;
}

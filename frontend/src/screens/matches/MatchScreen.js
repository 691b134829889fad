import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Page } from '../../components/layout/Page';
import { MissingMatch } from '../../components/matches/MissingMatch';
import { SavedMatch } from '../../components/matches/SavedMatch';
import { WaitingMatch } from '../../components/matches/WaitingMatch';
import { Loaded } from '../../components/ui';
import { useMatch } from '../../hooks/queries/useMatches';
import { useOutboxItem } from '../../hooks/useOutbox';
import { isId } from '@doubles/rules';

function FromServer({ matchId }) {
  return (
    <Loaded query={useMatch(matchId)} missing={<MissingMatch />}>
      {(match) => <SavedMatch match={match} />}
    </Loaded>
  );
}

/** `matchId` is the server's id, or the `clientId` of a match that is still on this device. */
export function MatchScreen({ navigation, route }) {
  const item = useOutboxItem(route.params.matchId);
  const deliveredId = item?.deliveredAt ? item.matchId : null;
  const matchId = deliveredId ?? route.params.matchId;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (deliveredId && isFocused) navigation.setParams({ matchId: deliveredId });
  }, [deliveredId, isFocused, navigation]);

  function body() {
    if (isId(matchId)) return <FromServer matchId={matchId} />;
    return item && !item.discarded ? <WaitingMatch item={item} /> : <MissingMatch />;
  }

  return <Page title="Match">{body()}</Page>;
}

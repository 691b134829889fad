import { useNavigation } from '@react-navigation/native';
import { usePendingItems } from '../../hooks/matches/usePending';
import { useQuietAboutHeld } from '../../hooks/matches/useQuietAboutHeld';
import { guestsAwaitedBy } from '../../utils/pendingGuests';
import { asMatch } from '../../utils/pendingMatches';
import { Button, Notice, Row } from '../ui';
import { confirmDiscard } from './confirmDiscard';
import { HeldGuest } from './HeldGuest';
import { HeldMatch } from './HeldMatch';
import { MatchHero } from './MatchHero';
import { NextMatchButton } from './NextMatchButton';

function pendingText(item, guests) {
  if (item.sameAs) {
    return 'Yours will be discarded as soon as there is a signal, unless the other entry has been deleted.';
  }
  const postponed = [item, ...guests].find((each) => each.postponed)?.postponed;
  return postponed
    ? `${postponed} This match is kept on your device, and sends itself after the update.`
    : 'Saved on this device. It sends itself as soon as there is a signal, and ratings move then.';
}

function Status({ item, match, guests }) {
  const heldGuest = guests.find(({ refusal }) => refusal);
  if (heldGuest) return <HeldGuest item={heldGuest} />;
  if (item.refusal) return <HeldMatch item={item} />;
  return (
    <>
      <Notice icon="pending" text={pendingText(item, guests)} />
      <NextMatchButton match={match} />
    </>
  );
}

/** A match that is on this device only: on its way, or held with the server's reason. */
export function PendingMatch({ item }) {
  const navigation = useNavigation();
  const items = usePendingItems();
  const match = asMatch(item, items);
  useQuietAboutHeld(match.pendingState === 'held');

  return (
    <>
      <MatchHero match={match} />
      <Status item={item} match={match} guests={guestsAwaitedBy(item, items)} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate('EditMatch', { matchId: item.clientId })}
        />
        <Button
          grow
          kind="danger"
          icon="delete"
          label="Discard"
          onPress={async () => (await confirmDiscard(item)) && navigation.goBack()}
        />
      </Row>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEndClaim } from '../../hooks/players/queries';
import { useAction } from '../../hooks/useAction';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { showActionSheet } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { Notice } from '../ui';

/** Tells a member that their claim is waiting, or that it was declined. */
export function MyClaim() {
  const navigation = useNavigation();
  const roster = useRoster();
  const me = roster.get(useMe().id);
  const endClaim = useEndClaim();
  const end = useAction('Couldn’t change your claim', () => endClaim(me.id));
  const guest = roster.find(me.claimedGuestId);

  if (me.declinedGuestId) {
    const declined = roster.players.find(({ id }) => id === me.declinedGuestId);
    const reason = declined
      ? `An admin didn’t link you to the guest ${declined.displayName}.`
      : 'The guest that you picked is no longer listed.';
    return (
      <Notice
        title="Your claim was declined"
        text={`${reason} Have a word with an admin, or pick again from your profile.`}
        action={{ label: 'OK', isBusy: end.isBusy, onPress: end.run }}
      />
    );
  }
  if (!guest) return null;

  const change = () =>
    showActionSheet('Your claim', [
      { icon: 'person', title: 'Pick another name', onPress: () => navigation.navigate('Claim') },
      { icon: 'close', title: 'Withdraw claim', onPress: () => end.run() },
    ]);
  const outcome =
    guest.matchCount > 0
      ? `${matchesText(guest.matchCount)} will move to you`
      : 'you will be listed once';
  return (
    <Notice
      icon="pending"
      title="Waiting for an admin"
      text={`You said that you are the guest ${guest.displayName}. When an admin approves, ${outcome}. You can record matches meanwhile.`}
      action={{
        label: 'Change',
        accessibilityLabel: 'Change your claim',
        isBusy: end.isBusy,
        onPress: change,
      }}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { Card, ListItem } from '../ui';
import { MyClaim } from './MyClaim';

/** On a member's own profile: their claim, or the way to make one. */
export function ProfileClaim({ player }) {
  const navigation = useNavigation();
  const hasGuests = useRoster().players.some(({ guest }) => guest);
  const me = useMe();
  if (player.id !== me.id) return null;
  return (
    <>
      <MyClaim />
      {hasGuests && !player.claimedGuestId && player.linkedGuests.length === 0 && (
        <Card list>
          <ListItem
            icon="search"
            title="Played here as a guest?"
            detail="Find your name, and keep its matches"
            onPress={() => navigation.navigate('Claim')}
          />
        </Card>
      )}
    </>
  );
}

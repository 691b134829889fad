import { useNavigation } from '@react-navigation/native';
import { useAction, useGroupWrite } from '../useAction';
import { useGroup } from '../useGroup';
import { removePlayer, setRole } from '../../services/api/players';
import { useMe } from '../../store/account';
import { confirm, showActionSheet } from '../../store/overlay';
import { useGuestActions } from './useGuestActions';

/** Returns what a tap on a player does: admins get a menu, and others the player's profile. */
export function usePlayerMenu() {
  const navigation = useNavigation();
  const group = useGroup();
  const me = useMe();
  const guests = useGuestActions();
  const changeRole = useAction('Couldn’t change this role', useGroupWrite(setRole)).run;
  const remove = useAction('Couldn’t remove this player', useGroupWrite(removePlayer)).run;

  async function confirmRemoval(player) {
    const isSure = await confirm({
      title: `Remove ${player.label}?`,
      message:
        'Their matches and rating stay in the scorebook. To come back, they will need a new invitation code.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) remove(player.id);
  }

  const forGuest = (guest) => [
    { icon: 'link', title: 'Link to member', onPress: () => guests.link(guest) },
    { icon: 'edit', title: 'Rename', onPress: () => guests.rename(guest) },
    guest.active
      ? {
          icon: 'close',
          title: 'Retire guest',
          detail: 'Their matches stay in the scorebook.',
          onPress: () => guests.setActive(guest, false),
        }
      : { icon: 'undo', title: 'Bring back', onPress: () => guests.setActive(guest, true) },
  ];

  const forMember = (member) => [
    member.active && {
      icon: 'admin',
      title: member.role === 'admin' ? 'Remove as admin' : 'Make admin',
      onPress: () =>
        changeRole({ playerId: member.id, role: member.role === 'admin' ? 'member' : 'admin' }),
    },
    ...member.linkedGuests.map((guest) => ({
      icon: 'undo',
      title: `Unlink guest ${guest.displayName}`,
      onPress: () => guests.unlink(guest, member),
    })),
    member.active &&
      member.id !== me.id && {
        icon: 'close',
        tone: 'loss',
        title: 'Remove from group',
        onPress: () => confirmRemoval(member),
      },
  ];

  return (player) => {
    const openProfile = () => navigation.navigate('Player', { playerId: player.id });
    if (!group.isAdmin) return openProfile();
    return showActionSheet(player.label, [
      { icon: 'person', title: 'View profile', onPress: openProfile },
      ...(player.guest ? forGuest(player) : forMember(player)),
    ]);
  };
}

import { useNavigation } from '@react-navigation/native';
import { useRemovePlayer, useSetRole } from '../../hooks/players/queries';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { confirm, showActionSheet } from '../../store/overlay';
import { useGuestActions } from './useGuestActions';

const promotionQuestion = ({ label }) => ({
  title: `Make ${label} an admin?`,
  message:
    'Admins can invite and remove people, you included, change any match, and run seasons and tournaments.',
  confirmLabel: 'Make admin',
});

const demotionQuestion = ({ label }, isMe) => ({
  title: isMe ? 'Stop being an admin?' : `Remove ${label} as an admin?`,
  message: isMe
    ? 'You stay in the group. Only another admin can make you one again.'
    : 'They stay in the group, and can still record matches.',
  confirmLabel: 'Remove as admin',
  destructive: true,
});

/** Returns what a tap on a player does: admins get a menu, and others the player's profile. */
export function usePlayerMenu() {
  const navigation = useNavigation();
  const group = useGroup();
  const me = useMe();
  const guestCount = useRoster().players.filter(({ guest }) => guest).length;
  const guests = useGuestActions();
  const changeRole = useAction('Couldn’t change this role', useSetRole()).run;
  const remove = useAction('Couldn’t remove this player', useRemovePlayer()).run;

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

  async function confirmRoleChange(member) {
    const role = member.role === 'admin' ? 'member' : 'admin';
    const question = role === 'admin' ? promotionQuestion : demotionQuestion;
    if (await confirm(question(member, member.id === me.id))) {
      changeRole({ playerId: member.id, role });
    }
  }

  // A guest who came through another is separated from that one, so links come apart one by one.
  const undoLinks = (player) =>
    player.linkedGuests
      .filter(({ via }) => !via)
      .map((guest) => ({
        icon: 'undo',
        title: `${player.guest ? 'Undo merge with' : 'Unlink guest'} ${guest.displayName}`,
        onPress: () => guests.unlink(guest, player),
      }));

  const forGuest = (guest) => [
    { icon: 'link', title: 'Link to member', onPress: () => guests.link(guest) },
    guestCount > 1 && {
      icon: 'people',
      title: 'Merge with another guest',
      onPress: () => guests.merge(guest),
    },
    ...undoLinks(guest),
    { icon: 'edit', title: 'Rename', onPress: () => guests.rename(guest) },
    guest.active
      ? {
          icon: 'close',
          title: 'Retire guest',
          detail: 'Their matches stay in the scorebook.',
          onPress: () => guests.setActive(guest, false),
        }
      : { icon: 'undo', title: 'Bring back', onPress: () => guests.setActive(guest, true) },
    guest.matchCount === 0 && {
      icon: 'delete',
      tone: 'loss',
      title: 'Delete guest',
      onPress: () => guests.erase(guest),
    },
  ];

  const forMember = (member) => [
    member.active && {
      icon: 'admin',
      title: member.role === 'admin' ? 'Remove as admin' : 'Make admin',
      onPress: () => confirmRoleChange(member),
    },
    ...undoLinks(member),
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

import { guestInput } from '@doubles/rules';
import {
  useChangeGuest,
  useDeleteGuest,
  useLinkGuest,
  useUnlinkGuest,
} from '../../hooks/players/queries';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { confirm, showToast } from '../../store/overlay';
import { linkNames, movedText, playerSummary, willMoveText } from '../../utils/playerText';
import { closestFirst } from '../../utils/roster';
import { promptForName } from '../groups/promptForName';
import { pickPlayer } from './pickPlayer';

/** What an admin can do to a guest. */
export function useGuestActions() {
  const groupId = useGroup().id;
  const { players } = useRoster();
  const change = useChangeGuest();
  const update = useAction('Couldn’t change this guest', change).run;
  const link = useAction('Couldn’t join these two', useLinkGuest()).run;
  const unlink = useAction('Couldn’t separate these two', useUnlinkGuest()).run;
  const erase = useAction('Couldn’t delete this guest', useDeleteGuest()).run;

  async function confirmLink(guest, player) {
    const [from, to] = linkNames(guest, player);
    const isSure = await confirm({
      title: player.guest ? `Merge ${from} into ${to}?` : `Link ${from} to ${to}?`,
      message: `${willMoveText(guest.matchCount, to)} You can undo this from the player list.`,
      confirmLabel: player.guest ? 'Merge' : 'Link',
    });
    const undo = { label: 'Undo', onPress: () => unlink(guest.id) };
    const onSuccess = () => showToast(movedText(guest.matchCount, player.displayName), undo);
    if (isSure) link({ guestId: guest.id, userId: player.id }, { onSuccess });
  }

  const pickOther = (guest, title, isCandidate) =>
    pickPlayer({
      title,
      groupId,
      players: closestFirst(players.filter(isCandidate), guest.displayName),
      keepOrder: true,
      detail: playerSummary,
      onPick: (player) => confirmLink(guest, player),
    });

  return {
    rename: (guest) =>
      promptForName({
        title: 'Rename guest',
        groupId,
        schema: guestInput,
        field: 'displayName',
        label: 'Guest’s name',
        initial: guest.displayName,
        submitLabel: 'Save name',
        onSubmit: (values) => change({ guestId: guest.id, ...values }),
      }),

    setActive: (guest, active) => update({ guestId: guest.id, active }),

    link: (guest) =>
      pickOther(
        guest,
        `Which member is the guest ${guest.displayName}?`,
        (player) => player.active && !player.guest,
      ),

    merge: (guest) =>
      pickOther(
        guest,
        `Which other guest is ${guest.displayName}?`,
        (player) => player.guest && player.id !== guest.id,
      ),

    async unlink(guest, player) {
      const keeper = player.guest ? 'the other guest' : `the member ${player.displayName}`;
      const isSure = await confirm({
        title: `Make ${guest.displayName} a separate guest again?`,
        message: `The matches recorded for that guest go back to them, and ${keeper} keeps the rest.`,
        confirmLabel: player.guest ? 'Undo merge' : 'Unlink',
      });
      if (isSure) unlink(guest.id);
    },

    async erase(guest) {
      const isSure = await confirm({
        title: `Delete ${guest.label}?`,
        message: 'This guest has no matches, so only the name goes.',
        confirmLabel: 'Delete guest',
        destructive: true,
      });
      if (isSure) erase(guest.id);
    },
  };
}

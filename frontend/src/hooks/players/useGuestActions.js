import { guestInput } from '@doubles/rules';
import { useAction, useGroupWrite } from '../useAction';
import { useGroup, useRoster } from '../useGroup';
import { changeGuest, linkGuest, unlinkGuest } from '../../services/api/players';
import { confirm, showToast } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { pickPlayer } from '../../components/players/pickPlayer';
import { promptForName } from '../../components/groups/promptForName';

/** What an admin can do to a guest. */
export function useGuestActions() {
  const groupId = useGroup().id;
  const { players } = useRoster();
  const change = useGroupWrite(changeGuest);
  const update = useAction('Couldn’t change this guest', change).run;
  const link = useAction('Couldn’t link this guest', useGroupWrite(linkGuest)).run;
  const unlink = useAction('Couldn’t undo the link', useGroupWrite(unlinkGuest)).run;

  async function confirmLink(guest, member) {
    const isSure = await confirm({
      title: `Link ${guest.label} to ${member.label}?`,
      message: `${matchesText(guest.matchCount)} will move to ${member.label}, and ratings will be worked out again. You can undo this from the player list.`,
      confirmLabel: 'Link',
    });
    const onSuccess = () => showToast(`${guest.label}’s matches are now ${member.label}’s.`);
    if (isSure) link({ guestId: guest.id, userId: member.id }, { onSuccess });
  }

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
      pickPlayer({
        title: `Which member is ${guest.label}?`,
        groupId,
        players: players.filter((player) => player.active && !player.guest),
        onPick: (member) => confirmLink(guest, member),
      }),

    async unlink(guest, member) {
      const isSure = await confirm({
        title: `Unlink ${guest.displayName}?`,
        message: `The matches recorded for ${guest.displayName} go back to that guest, and ${member.label} keeps the rest.`,
        confirmLabel: 'Unlink',
      });
      if (isSure) unlink(guest.id);
    },
  };
}

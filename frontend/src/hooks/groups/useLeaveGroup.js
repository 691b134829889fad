import { useNavigation } from '@react-navigation/native';
import { useAction } from '../useAction';
import { useGroup, useRoster } from '../useGroup';
import { useExport } from '../imports/useExport';
import { usePendingMatches } from '../matches/usePending';
import { goHome } from '../../utils/goHome';
import { getStandings } from '../../services/api/stats';
import { confirm, showToast } from '../../store/overlay';
import { matchesText } from '../../utils/numberText';
import { useDeleteGroupMutation, useLeaveGroupMutation } from './queries';

const pendingWarning = (count) =>
  count > 0
    ? ` ${matchesText(count)} on this device ${count === 1 ? 'has' : 'have'} not been sent, and won’t be.`
    : '';

/** `{ leave, destroy }` for the active group, each of which asks first. */
export function useLeaveGroup() {
  const navigation = useNavigation();
  const group = useGroup();
  const leaveGroup = useLeaveGroupMutation();
  const deleteGroup = useDeleteGroupMutation();
  const exporter = useExport();
  const admins =
    useRoster()?.players.filter(({ active, role }) => active && role === 'admin') ?? [];
  const warning = pendingWarning(usePendingMatches(group.id).length);

  async function exitAfter(question, exit, farewell) {
    if (!(await confirm({ ...question, destructive: true }))) return;
    await exit();
    goHome(navigation);
    showToast(farewell);
  }

  async function offerHandOver() {
    const wantsTo = await confirm({
      title: 'You are the only admin',
      message: `${group.name} needs someone to share its code and correct scores. Make another member an admin, then leave.`,
      confirmLabel: 'Choose an admin',
    });
    if (wantsTo) navigation.navigate('GroupSettings');
  }

  async function offerDeletion() {
    const { matchCount } = await getStandings(group.id, null);
    const message = `You are its only member. The group and its ${matchesText(matchCount)} will be deleted for good.${warning}`;
    let exporting;
    const alternative = matchCount > 0 && {
      label: 'Export the history first',
      onPress: () => (exporting = exporter.runAsync('xlsx')),
    };
    await exitAfter(
      { title: `Delete ${group.name}?`, message, confirmLabel: 'Delete group', alternative },
      deleteGroup,
      `${group.name} is deleted.`,
    );
    // The question comes back only once the file has arrived.
    await exporting?.then(offerDeletion);
  }

  const destroy = useAction('Couldn’t delete the group', offerDeletion);

  const leave = useAction('Couldn’t leave the group', async () => {
    if (group.memberCount === 1) return destroy.run();
    if (group.isAdmin && admins.length === 1) return offerHandOver();
    const message = `Your matches stay in the scorebook, and your rating comes back if you rejoin.${warning}`;
    return exitAfter(
      { title: `Leave ${group.name}?`, message, confirmLabel: 'Leave group' },
      leaveGroup,
      `You have left ${group.name}.`,
    ).catch((error) => (error.code === 'LAST_ADMIN' ? offerHandOver() : Promise.reject(error)));
  });

  return { leave, destroy };
}

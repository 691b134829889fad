import { confirm, showToast } from '../../store/overlay';
import { countText, matchesText } from '../../utils/numberText';
import { movedText, willMoveText } from '../../utils/playerText';
import { useAction } from '../useAction';
import { useRoster } from '../useGroup';
import { useApproveClaims, useEndClaim, useUnlinkGuest } from './queries';

const idsOf = ({ member, guest }) => ({ playerId: member.id, guestId: guest.id });

/** The waiting claims, each with `hasRival`, and what an admin can do about them. */
export function useClaimDecisions() {
  const asked = useRoster().claims;
  const claims = asked.map((claim) => ({
    ...claim,
    hasRival: asked.some((other) => other !== claim && other.guest === claim.guest),
  }));
  const unrivalled = claims.filter(({ hasRival }) => !hasRival);
  const approveClaims = useApproveClaims();
  const endClaim = useEndClaim();
  const unlink = useAction('Couldn’t undo the link', useUnlinkGuest());

  const approve = useAction('Couldn’t approve this claim', async (claim) => {
    const { member, guest } = claim;
    await approveClaims([idsOf(claim)]);
    const undo = { label: 'Undo', onPress: () => unlink.run(guest.id) };
    showToast(movedText(guest.matchCount, member.displayName), undo);
  });

  const approveAll = useAction('Couldn’t approve these claims', async () => {
    const matchCount = unrivalled.reduce((sum, { guest }) => sum + guest.matchCount, 0);
    const rivals =
      unrivalled.length < claims.length ? ' Claims on the same name stay for you to decide.' : '';
    const isSure = await confirm({
      title: `Approve ${countText(unrivalled.length, 'claim')}?`,
      message: `${willMoveText(matchCount, 'these members')} You can undo any of them from the player list.${rivals}`,
      confirmLabel: 'Approve',
    });
    if (!isSure) return;
    await approveClaims(unrivalled.map(idsOf));
    showToast(
      `${countText(unrivalled.length, 'claim')} approved, with ${matchesText(matchCount)}.`,
    );
  });

  const decline = useAction('Couldn’t decline this claim', async ({ member, guest }) => {
    const isSure = await confirm({
      title: `Decline ${member.label}’s claim?`,
      message: `The guest ${guest.displayName} stays a separate player. ${member.label} is told, and can pick again.`,
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isSure) await endClaim(member.id);
  });

  return {
    claims,
    approve: approve.run,
    approveAll: unrivalled.length > 1 ? approveAll.run : null,
    decline: decline.run,
    isBusy: approve.isBusy || approveAll.isBusy || decline.isBusy,
  };
}

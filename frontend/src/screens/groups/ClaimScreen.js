import { nearNameFinder } from '@doubles/rules';
import { Page } from '../../components/layout/Page';
import { PlayerList } from '../../components/players/PlayerList';
import { Button, EmptyState, Hero, Icon, Pill, Text } from '../../components/ui';
import { useClaimGuest } from '../../hooks/players/queries';
import { useAction } from '../../hooks/useAction';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { confirm, showToast } from '../../store/overlay';
import { movedText, playerSummary, willMoveText } from '../../utils/playerText';
import { closestFirst } from '../../utils/roster';

export function ClaimScreen({ navigation }) {
  const group = useGroup();
  const me = useMe();
  const allGuests = useRoster().players.filter(({ guest }) => guest);
  const near = nearNameFinder(allGuests)(me.displayName);
  // Someone who is back after years away finds their name among the retired.
  const guests = allGuests.filter((guest) => guest.active || near.includes(guest));

  const claimGuest = useClaimGuest();
  const claim = useAction('Couldn’t claim this name', async (guest) => {
    const question = {
      title: `Are you the guest ${guest.displayName}?`,
      message: `${willMoveText(guest.matchCount, 'you')} You can undo this from the player list.`,
      confirmLabel: 'That’s me',
    };
    // An admin's claim has nobody to check it.
    if (group.isAdmin && !(await confirm(question))) return;
    await claimGuest({ playerId: me.id, guestId: guest.id });
    if (navigation.isFocused()) navigation.goBack();
    if (group.isAdmin) showToast(movedText(guest.matchCount, me.displayName));
  });

  return (
    <Page
      title={group.name}
      footer={
        <Button
          kind="secondary"
          label="Skip, I’m new here"
          isBusy={claim.isBusy}
          onPress={navigation.goBack}
        />
      }
    >
      <Hero eyebrow="Find your name" title="Have you played in this group already?">
        <Text kind="small" tone="heroMuted">
          Tap your name. Its matches and rating become yours
          {group.isAdmin ? '.' : ' once an admin approves.'}
        </Text>
      </Hero>
      {guests.length === 0 ? (
        <EmptyState title="No names to pick" text="Everyone in this group has an account." />
      ) : (
        <PlayerList
          keepOrder
          players={closestFirst(guests, me.displayName).map((guest) => ({
            ...guest,
            label: guest.displayName,
          }))}
          detail={playerSummary}
          trailing={({ id }) => (
            <>
              {id === near[0]?.id && <Pill tone="gain" label="You?" />}
              <Icon name="forward" tone="muted" />
            </>
          )}
          onPick={(guest) => claim.isBusy || claim.run(guest)}
        />
      )}
    </Page>
  );
}

import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import { Page } from '../../components/layout/Page';
import { AnalyticsSetting } from '../../components/settings/AnalyticsSetting';
import { DeleteAccountItem } from '../../components/settings/DeleteAccountItem';
import { Avatar, Card, ListItem, Section } from '../../components/ui';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { usePendingCount, usePendingMatches } from '../../hooks/matches/usePending';
import { useMe } from '../../store/account';
import { confirm } from '../../store/overlay';
import { signOut } from '../../store/session';
import { countText, matchesText } from '../../utils/numberText';

function GroupItems({ open }) {
  const group = useGroup();
  const { leave } = useLeaveGroup();
  return (
    <Section title={group.name}>
      <Card list>
        <ListItem
          icon="people"
          title={group.isAdmin ? 'Group settings' : 'Players'}
          onPress={open('GroupSettings')}
        />
        <ListItem icon="undo" title="Deleted matches" onPress={open('DeletedMatches')} />
        <ListItem icon="download" title="Export history" onPress={open('Export')} />
        <ListItem icon="close" tone="loss" title="Leave group" onPress={leave.run} />
      </Card>
    </Section>
  );
}

export function SettingsTab({ navigation }) {
  const me = useMe();
  const group = useGroup();
  const order = useRoster()?.get(me.id).order;
  const pendingCount = usePendingCount();
  const areAllMatches = usePendingMatches().length === pendingCount;
  const open = (screen) => () => navigation.navigate(screen);

  async function askToSignOut() {
    const isSure =
      pendingCount === 0 ||
      (await confirm({
        title: `${areAllMatches ? matchesText(pendingCount) : countText(pendingCount, 'item')} not sent yet`,
        message: `${pendingCount === 1 ? 'It stays' : 'They stay'} on this device until you sign in here again.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (isSure) signOut();
  }

  return (
    <Page>
      <Card list>
        <ListItem
          leading={<Avatar player={{ ...me, order }} size={44} />}
          title={me.displayName}
          detail={me.email}
          onPress={open('EditProfile')}
        />
        {pendingCount > 0 && (
          <ListItem
            icon="pending"
            title="Pending"
            detail={`${pendingCount} on this device, not sent yet`}
            onPress={open('PendingMatches')}
          />
        )}
      </Card>
      {group && <GroupItems open={open} />}
      <Section title="Privacy">
        <AnalyticsSetting />
      </Section>
      <Section title="Account">
        <Card list>
          <ListItem icon="signOut" title="Sign out" onPress={askToSignOut} />
          <DeleteAccountItem />
        </Card>
      </Section>
    </Page>
  );
}

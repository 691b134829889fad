import { groupChangeInput } from '@doubles/rules';
import { promptForName } from '../../components/groups/promptForName';
import { MemberList } from '../../components/groups/MemberList';
import { useLeaveGroup } from '../../hooks/groups/useLeaveGroup';
import { Page } from '../../components/layout/Page';
import { Button, Card, ListItem } from '../../components/ui';
import { useGroup } from '../../hooks/useGroup';
import { useRenameGroup } from '../../hooks/groups/queries';

export function GroupSettingsScreen({ navigation }) {
  const group = useGroup();
  const { destroy } = useLeaveGroup();
  const renameGroup = useRenameGroup();
  const open = (screen) => () => navigation.navigate(screen);

  const rename = () =>
    promptForName({
      title: 'Rename group',
      groupId: group.id,
      schema: groupChangeInput,
      field: 'name',
      label: 'Group name',
      initial: group.name,
      submitLabel: 'Save name',
      onSubmit: renameGroup,
    });

  return (
    <Page title={group.isAdmin ? 'Group settings' : group.name}>
      {group.isAdmin && (
        <Card list>
          <ListItem icon="edit" title="Rename group" detail={group.name} onPress={rename} />
          <ListItem
            icon="addPerson"
            title="Invite players"
            detail="Share or replace the code"
            onPress={open('Invite')}
          />
          <ListItem icon="calendar" title="Seasons" onPress={open('Seasons')} />
          <ListItem
            icon="ticked"
            title="Attendance"
            detail={group.attendanceSource ? 'Connected' : 'Not connected'}
            onPress={open('Attendance')}
          />
          <ListItem icon="upload" title="Import past matches" onPress={open('Import')} />
        </Card>
      )}
      <MemberList />
      {group.isAdmin && group.memberCount === 1 && (
        <Button kind="danger" icon="delete" label="Delete group" onPress={destroy.run} />
      )}
    </Page>
  );
}

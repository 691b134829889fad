import { useNavigation } from '@react-navigation/native';
import { useGroups } from '../../hooks/groups/queries';
import { useGroup } from '../../hooks/useGroup';
import { usePendingMatches } from '../../hooks/matches/usePending';
import { chooseGroup } from '../../store/activeGroup';
import { closeSheet } from '../../store/overlay';
import { countText } from '../../utils/numberText';
import { Button, Card, Icon, ListItem, Pill, Row, Stack } from '../ui';

const thenClose = (act) => () => {
  closeSheet();
  act();
};

export function GroupSwitcher() {
  const navigation = useNavigation();
  const groups = useGroups().data ?? [];
  const active = useGroup();
  const pending = usePendingMatches();
  const open = (screen) => thenClose(() => navigation.navigate(screen));

  return (
    <Stack>
      {groups.length > 0 && (
        <Card list>
          {groups.map(({ id, name, memberCount, role }) => (
            <ListItem
              key={id}
              title={name}
              detail={countText(memberCount, 'member') + (role === 'admin' ? ' · Admin' : '')}
              aria-current={id === active.id}
              onPress={thenClose(() => chooseGroup(id))}
            >
              {pending.some((item) => item.groupId === id) && (
                <Pill icon="pending" label="Pending" />
              )}
              {id === active.id && <Icon name="tick" tone="action" />}
            </ListItem>
          ))}
        </Card>
      )}
      {active?.isAdmin && (
        <Button icon="addPerson" label="Invite players" onPress={open('Invite')} />
      )}
      <Row wrap>
        <Button
          grow
          kind="secondary"
          icon="add"
          label="Create group"
          onPress={open('CreateGroup')}
        />
        <Button grow kind="secondary" icon="link" label="Join with code" onPress={open('Join')} />
      </Row>
    </Stack>
  );
}

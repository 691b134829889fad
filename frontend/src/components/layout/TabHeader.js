import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { openSheet } from '../../store/overlay';
import { SPACE } from '../../styles/tokens';
import { GroupSwitcher } from '../groups/GroupSwitcher';
import { Avatar, Icon, Touchable, Text } from '../ui';
import { HeaderBar } from './HeaderBar';

export function TabHeader() {
  const navigation = useNavigation();
  const group = useGroup();
  const me = useMe();
  const order = useRoster()?.get(me.id).order;
  const name = group?.name ?? 'Doubles Tennis';

  const openProfile = () =>
    group ? navigation.navigate('Player', { playerId: me.id }) : navigation.navigate('EditProfile');

  return (
    <HeaderBar
      trailing={
        <Touchable label="Your profile" onPress={openProfile} style={styles.profile}>
          <Avatar player={{ ...me, order }} size={34} />
        </Touchable>
      }
    >
      <Touchable
        label={`${name}. Switch group`}
        onPress={() => openSheet({ title: 'Your groups', content: <GroupSwitcher /> })}
        style={styles.switcher}
      >
        <Text kind="title" heading numberOfLines={1}>
          {name}
        </Text>
        <Icon name="expand" size={20} />
      </Touchable>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACE.sm },
  profile: { alignItems: 'flex-end' },
});

import { useNavigation } from '@react-navigation/native';
import { Card, ListItem } from '../ui';

export function ConnectPrompt() {
  const navigation = useNavigation();
  return (
    <Card list>
      <ListItem
        icon="ticked"
        title="Connect attendance"
        detail="Get even matchups for whoever is coming"
        onPress={() => navigation.navigate('Attendance')}
      />
    </Card>
  );
}

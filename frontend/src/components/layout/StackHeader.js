import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '../ui';
import { HeaderBar } from './HeaderBar';

export function StackHeader({ title, action, onBack }) {
  const navigation = useNavigation();
  const goBack = onBack ?? (navigation.canGoBack() && navigation.goBack);
  return (
    <HeaderBar trailing={action && <Button kind="link" {...action} />}>
      {goBack && (
        <View style={styles.back}>
          <IconButton label="Back" icon="back" size={26} onPress={goBack} />
        </View>
      )}
      <Text kind="title" heading numberOfLines={1}>
        {title}
      </Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ back: { marginLeft: -14 } });

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../styles/tokens';
import { dayText } from '../../utils/dayText';
import { Icon, Text, Touchable } from '../ui';

/** Heads a day's matches in a list, and opens that day's page. */
export function DayHeading({ day }) {
  const navigation = useNavigation();
  const name = dayText(day, useToday());
  return (
    <Touchable
      label={`${name} Summary`}
      content="words"
      onPress={() => navigation.navigate('Day', { date: day })}
      style={styles.row}
    >
      <Text kind="heading" heading grow>
        {name}
      </Text>
      <Text kind="small" tone="action" strong>
        Summary
      </Text>
      <Icon name="forward" tone="action" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});

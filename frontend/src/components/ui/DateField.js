import { localDay } from '@doubles/rules';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { fullDayText } from '../../utils/dayText';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { Row } from './Stack';

// With no zone given, this is midday on the device's own clock.
const middayOf = (day) => new Date(`${day}T12:00:00`);

/** Picks a YYYY-MM-DD day, no later than `latest` when that is given. */
export function DateField({ label, value, latest, error, onChange }) {
  const picker = {
    mode: 'date',
    value: middayOf(value),
    maximumDate: latest && middayOf(latest),
    onValueChange: (_event, date) => onChange(localDay(date)),
  };
  return (
    <FieldFrame label={label} error={error}>
      {Platform.OS === 'android' ? (
        <Button
          kind="secondary"
          icon="calendar"
          label={fullDayText(value)}
          accessibilityLabel={`${label}: ${fullDayText(value)}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <Row>
          <DateTimePicker accessibilityLabel={label} display="compact" {...picker} />
        </Row>
      )}
    </FieldFrame>
  );
}

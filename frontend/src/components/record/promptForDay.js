import { addDays, isDay } from '@doubles/rules';
import { useState } from 'react';
import { closeSheet, openSheet } from '../../store/overlay';
import { Button, DateField, Row, Stack } from '../ui';

function DayChooser({ initial, today, onPick }) {
  const [day, setDay] = useState(initial);
  const isUsable = isDay(day) && day <= today;
  function pick(chosen) {
    closeSheet();
    onPick(chosen);
  }
  return (
    <Stack>
      <Row wrap>
        <Button grow kind="secondary" label="Today" onPress={() => pick(today)} />
        <Button grow kind="secondary" label="Yesterday" onPress={() => pick(addDays(today, -1))} />
      </Row>
      <DateField
        label="Another day"
        value={day}
        latest={today}
        error={!isUsable && 'Choose a day up to today.'}
        onChange={setDay}
      />
      <Button label="Use this date" disabled={!isUsable} onPress={() => pick(day)} />
    </Stack>
  );
}

export const promptForDay = (props) =>
  openSheet({ title: 'When did you play?', content: <DayChooser {...props} /> });

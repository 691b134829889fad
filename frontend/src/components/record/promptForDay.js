import { addDays, isDay, seasonsCovering, yearEndFrom } from '@doubles/rules';
import { useState } from 'react';
import { closeSheet, confirm, openSheet } from '../../store/overlay';
import { fullDayText } from '../../utils/dayText';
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

/** Over a year ago and in none of the group's seasons, which is most often a slip in the year. */
const isUnlikely = (day, today, seasons) =>
  yearEndFrom(day) < today && seasonsCovering(seasons, day).length === 0;

export function promptForDay({ initial, today, seasons, onPick }) {
  async function check(day) {
    const question = {
      title: `Did you play in ${day.slice(0, 4)}?`,
      message: `${fullDayText(day)} is over a year ago. Every rating since then would be worked out again.`,
      confirmLabel: `Yes, in ${day.slice(0, 4)}`,
      cancelLabel: 'Change the date',
    };
    if (day === initial || !isUnlikely(day, today, seasons) || (await confirm(question)))
      onPick(day);
    else show(day);
  }
  const show = (day) =>
    openSheet({
      title: 'When did you play?',
      content: <DayChooser initial={day} today={today} onPick={check} />,
    });
  show(initial);
}

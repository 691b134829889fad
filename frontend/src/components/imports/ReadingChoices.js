import { isDay } from '@doubles/rules';
import { useState } from 'react';
import { useGroup } from '../../hooks/useGroup';
import { useToday } from '../../hooks/useToday';
import { closeSheet, openSheet } from '../../store/overlay';
import { fullDayText } from '../../utils/dayText';
import { columnsText } from '../../utils/importText';
import { countText } from '../../utils/numberText';
import { Button, Card, DateField, FieldFrame, Icon, ListItem, Section, Segmented } from '../ui';
import { ColumnPicker } from './ColumnPicker';

const DATE_ORDERS = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
];

function DateOrderQuestion({ example, onChange }) {
  return DATE_ORDERS.map(({ value, label }) => (
    <Button
      key={value}
      kind="secondary"
      label={example[value] ? `${label}: ${fullDayText(example[value])}` : label}
      onPress={() => onChange(value)}
    />
  ));
}

function PlayedOn({ value, onChange }) {
  const today = useToday();
  const [day, setDay] = useState(value ?? today);
  return (
    <>
      <DateField label="Played on" value={day} latest={today} onChange={setDay} />
      {day !== value && (
        <Button label="Use this day" disabled={!isDay(day)} onPress={() => onChange(day)} />
      )}
    </>
  );
}

function SheetList({ sheets, names, onChange }) {
  const toggled = (name) =>
    names.includes(name) ? names.filter((other) => other !== name) : [...names, name];
  return (
    <Card list>
      {sheets.map(({ name, rowCount, columns }) => (
        <ListItem
          key={name}
          role="checkbox"
          aria-checked={names.includes(name)}
          // One sheet has to stay.
          disabled={toggled(name).length === 0}
          leading={<Icon name={names.includes(name) ? 'ticked' : 'unticked'} tone="action" />}
          title={name}
          detail={columns ? countText(rowCount, 'row') : 'No table of matches found'}
          onPress={() => onChange(toggled(name))}
        >
          {null}
        </ListItem>
      ))}
    </Card>
  );
}

/** The guesses about a file that the admin can correct: its dates, its sheets and their columns. */
export function ReadingChoices({ review }) {
  const groupId = useGroup().id;
  const { preview, refusal, options, sheets } = review;
  const { needs, example } = refusal?.details ?? {};
  if (sheets.length === 0) return null;

  const chosen = options.sheets ?? sheets.filter(({ isRead }) => isRead).map(({ name }) => name);
  const shown = sheets.length === 1 ? sheets : sheets.filter(({ name }) => chosen.includes(name));

  const setDateOrder = (dateOrder) => review.setDates({ dateOrder });

  function pickColumns(sheet) {
    const onDone = (columns) => {
      closeSheet();
      review.setColumns(sheet.name, columns);
    };
    openSheet({
      title: 'Columns',
      groupId,
      content: <ColumnPicker sheet={sheet} onDone={onDone} />,
    });
  }

  return (
    <Section title="How it is read">
      {needs === 'dateOrder' && <DateOrderQuestion example={example} onChange={setDateOrder} />}
      {preview?.dateOrder && (
        <FieldFrame label="Dates are written">
          <Segmented
            label="Dates are written"
            options={DATE_ORDERS}
            value={options.dateOrder ?? preview.dateOrder}
            onChange={setDateOrder}
          />
        </FieldFrame>
      )}
      {(needs === 'playedOn' || preview?.playedOn) && (
        <PlayedOn value={options.playedOn} onChange={(playedOn) => review.setDates({ playedOn })} />
      )}
      {sheets.length > 1 && (
        <SheetList sheets={sheets} names={chosen} onChange={review.setSheets} />
      )}
      {shown.length > 0 && (
        <Card list>
          {shown.map((sheet) => (
            <ListItem
              key={sheet.name}
              title={`${sheet.columns ? 'Columns' : 'Choose the columns'}${sheets.length > 1 ? ` of ${sheet.name}` : ''}`}
              detail={sheet.columns && columnsText(sheet.columns)}
              onPress={() => pickColumns(sheet)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

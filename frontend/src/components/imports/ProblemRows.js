import { useState } from 'react';
import { countText } from '../../utils/numberText';
import { Button, Card, ListItem, Section, Text } from '../ui';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 100;

export function ProblemRows({ problems }) {
  const [count, setCount] = useState(FIRST_SHOWN);
  if (problems.length === 0) return null;
  return (
    <Section title={countText(problems.length, 'problem')}>
      <Text kind="small" tone="muted">
        These rows are left out. Correct them in the spreadsheet and import it again, now or later:
        only what is new is added.
      </Text>
      <Card list>
        {problems.slice(0, count).map(({ sheet, row, message }) => (
          <ListItem
            key={`${sheet} ${row}`}
            title={sheet ? `${sheet}, row ${row}` : `Row ${row}`}
            detail={message}
          />
        ))}
        {count < problems.length && (
          <Button kind="link" label="Show more" onPress={() => setCount(count + MORE_SHOWN)} />
        )}
      </Card>
    </Section>
  );
}

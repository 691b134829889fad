import { Pill, Row } from '../ui';

const MARKS = {
  won: { label: 'W', tone: 'gain' },
  lost: { label: 'L', tone: 'loss' },
  split: { label: 'Level', tone: 'notice' },
};

// Ten of them fit on one line of the narrowest phone.
const TIGHT = { gap: 2 };

export function RecentForm({ form }) {
  return (
    <Row
      style={TIGHT}
      wrap
      accessible
      role="img"
      aria-label={`Oldest first: ${form.join(', ').replaceAll('split', 'level')}`}
    >
      {form.map((result, index) => (
        <Pill key={index} {...MARKS[result]} />
      ))}
    </Row>
  );
}

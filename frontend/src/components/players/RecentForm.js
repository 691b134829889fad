import { Pill, Row } from '../ui';

const MARKS = {
  won: { label: 'W', tone: 'gain' },
  lost: { label: 'L', tone: 'loss' },
  split: { label: 'D', tone: 'notice' },
};

export function RecentForm({ form }) {
  return (
    <Row gap="xs" wrap accessible role="img" aria-label={`Oldest first: ${form.join(', ')}`}>
      {form.map((result, index) => (
        <Pill key={index} {...MARKS[result]} />
      ))}
    </Row>
  );
}

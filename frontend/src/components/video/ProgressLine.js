import Bar from 'react-native-progress/Bar';
import { usePalette } from '../../styles/scheme';
import { Row, Stack, Text } from '../ui';

/** `share` runs from 0 to 1. */
export function ProgressLine({ label, share }) {
  const { action, line } = usePalette();
  const percent = Math.round(share * 100);
  return (
    <Stack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row spread>
        <Text strong>{label}</Text>
        <Text tone="muted">{percent}%</Text>
      </Row>
      <Bar
        progress={share}
        width={null}
        height={8}
        borderWidth={0}
        color={action}
        unfilledColor={line}
      />
    </Stack>
  );
}

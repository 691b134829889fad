import { countdownText } from '../../utils/exerciseClock';
import { Button, Row, Stack, Text } from '../ui';

/** The step under way and its countdown. */
export function TimerFace({ steps, timer: { step, isRunning } }) {
  if (!step) {
    return (
      <Text aria-live="polite">That’s the last step. Mark it done to add it to your log.</Text>
    );
  }
  return (
    <Stack gap="none">
      <Row spread>
        <Text kind="code" tone="action" role="timer">
          {countdownText(step.secondsLeft)}
        </Text>
        <Text kind="small" tone="muted">
          {`Step ${step.index + 1} of ${steps.length}${isRunning ? '' : ' · Paused'}`}
        </Text>
      </Row>
      <Text aria-live="polite">{steps[step.index].text}</Text>
    </Stack>
  );
}

export function TimerControls({ timer }) {
  return (
    <Row wrap>
      {timer.isRunning ? (
        <Button grow icon="pause" label="Pause" onPress={timer.pause} />
      ) : (
        <Button
          grow
          icon="play"
          label={timer.hasBegun ? 'Resume' : 'Start'}
          onPress={timer.start}
        />
      )}
      {timer.hasBegun && (
        <Button grow kind="secondary" icon="skip" label="Next step" onPress={timer.skip} />
      )}
    </Row>
  );
}

import { useScreenAwake } from '../../services/device/screenAwake';
import { countdownText } from '../../utils/exerciseClock';
import { exerciseOutline } from '../../utils/exerciseText';
import { Button, Hero, Row, Text } from '../ui';

function KeepAwake() {
  useScreenAwake();
  return null;
}

/** The step under way and its countdown. Before the start, it introduces the exercise. */
export function TimerFace({ exercise, timer: { step, hasBegun, isRunning } }) {
  const { title, summary, steps } = exercise;
  if (!hasBegun || !step) {
    return (
      <Hero eyebrow={exerciseOutline(exercise)} title={title}>
        <Text tone="heroText" aria-live="polite">
          {step ? summary : 'That’s the last step. Mark it done to add it to your log.'}
        </Text>
      </Hero>
    );
  }
  return (
    <Hero
      eyebrow={`Step ${step.index + 1} of ${steps.length}${isRunning ? '' : ' · Paused'}`}
      title={title}
    >
      <Text kind="code" tone="ball" role="timer">
        {countdownText(step.secondsLeft)}
      </Text>
      <Text tone="heroText" aria-live="polite">
        {steps[step.index].text}
      </Text>
      {isRunning && <KeepAwake />}
    </Hero>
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

export const totalSeconds = (steps) => steps.reduce((sum, step) => sum + step.seconds, 0);

/** The step under way after `elapsedMs`, as `{ index, endMs, secondsLeft }`, or null after the last. */
export function stepAt(steps, elapsedMs) {
  let endMs = 0;
  for (const [index, { seconds }] of steps.entries()) {
    endMs += seconds * 1000;
    if (elapsedMs < endMs)
      return { index, endMs, secondsLeft: Math.ceil((endMs - elapsedMs) / 1000) };
  }
  return null;
}

/** "1:05" */
export const countdownText = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

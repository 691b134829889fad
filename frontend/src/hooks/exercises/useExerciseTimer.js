import { useEffect, useState } from 'react';
import { warnBeforeReload } from '../../services/device/reloadWarning';
import { keepScreenAwake } from '../../services/device/screenAwake';
import { stepAt } from '../../utils/exerciseClock';

const TICK_MS = 250;
const AT_START = { elapsedMs: 0, readAt: null };

// Time is read from the clock, never counted in ticks, which stop while the app is in the background.
const advance = ({ elapsedMs, readAt }, now) =>
  readAt === null
    ? { elapsedMs, readAt }
    : { elapsedMs: elapsedMs + Math.max(0, now - readAt), readAt: now };

/** Runs through timed steps. `step` is as `stepAt` gives it. */
export function useExerciseTimer(steps) {
  const [clock, setClock] = useState(AT_START);
  const step = stepAt(steps, clock.elapsedMs);
  const isRunning = clock.readAt !== null && step !== null;
  const hasBegun = isRunning || clock.elapsedMs > 0;

  function change(edit) {
    const now = Date.now();
    setClock((before) => {
      const current = advance(before, now);
      return { ...current, ...edit(current, now) };
    });
  }

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => change(() => ({})), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);
  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning]);
  useEffect(() => (hasBegun ? warnBeforeReload() : undefined), [hasBegun]);

  return {
    step,
    isRunning,
    hasBegun,
    start: () => change((_current, now) => ({ readAt: now })),
    pause: () => change(() => ({ readAt: null })),
    skip: () => change(({ elapsedMs }) => ({ elapsedMs: Math.max(elapsedMs, step.endMs) })),
    reset: () => setClock(AT_START),
  };
}

import { localDay } from '@doubles/rules';
import { useSyncExternalStore } from 'react';
import { onForeground } from '../services/device/lifecycle';

const MINUTE_MS = 60_000;

function watchClock(onTick) {
  const timer = setInterval(onTick, MINUTE_MS / 2);
  const stop = onForeground(onTick);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** This device's own day, which moves on at midnight even if the app stays open. */
export const useToday = () => useSyncExternalStore(watchClock, () => localDay(new Date()));

/** The time in milliseconds, to the minute. */
export const useMinute = () =>
  useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);

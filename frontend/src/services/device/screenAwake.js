import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { onForeground } from './lifecycle';

/** Keeps the screen on while the caller is mounted. */
export function useScreenAwake() {
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const [returns, setReturns] = useState(0);
  useEffect(() => onForeground(() => setReturns((count) => count + 1)), []);
  useKeepAwake(`awake-${returns}`, { suppressDeactivateWarnings: true });
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from './lifecycle';

let lastTag = 0;

function takeLock() {
  const tag = `awake-${++lastTag}`;
  // A browser refuses on a low battery or over plain HTTP, and the work goes on all the same.
  const isTaken = activateKeepAwakeAsync(tag).then(
    () => true,
    () => false,
  );
  return async () => (await isTaken) && deactivateKeepAwake(tag).catch(() => {});
}

/** Keeps the screen on until the function that it gives is called. */
export function keepScreenAwake() {
  let release = takeLock();
  // A browser drops the lock when its tab is hidden, so each return takes a new one.
  const stopWatching = onForeground(() => {
    release();
    release = takeLock();
  });
  return () => {
    stopWatching();
    release();
  };
}

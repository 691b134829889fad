/** Calls back with the storage key that another tab of this browser has just changed. */
export function onOtherTabWrite(listener) {
  addEventListener('storage', (event) => listener(event.key ?? ''));
}

import { onForeground } from './lifecycle';

/** Stores the web app for use with no connection. Browsers allow it on HTTPS and localhost only. */
export async function keepAppOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;

  const isUpdate = Boolean(navigator.serviceWorker.controller);
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    // A new release takes over while nobody is looking, never under a thumb.
    if (isUpdate) addEventListener('visibilitychange', () => document.hidden && location.reload());
  });

  // With no signal these fail, and the next visit tries again.
  const registration = await navigator.serviceWorker.register('/sw.js').catch(() => null);
  onForeground(() => registration?.update().catch(() => null));
}

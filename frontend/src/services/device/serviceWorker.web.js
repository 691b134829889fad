import { onVisibility } from './lifecycle';

/** Stores the web app for use with no connection. Browsers allow it on HTTPS and localhost only. */
export async function registerServiceWorker() {
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;

  let release = serviceWorker.controller;
  let isOutdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = Boolean(release);
    release = serviceWorker.controller;
  });

  // With no signal these fail, and the next visit tries again.
  const registration = await serviceWorker.register('/sw.js').catch(() => null);
  onVisibility((isVisible) => {
    if (isVisible) registration?.update().catch(() => null);
    // A new release takes over while nobody is looking, never under a thumb.
    else if (isOutdated) location.reload();
  });
}

// An iPad calls itself a Mac, but no Mac has a touch screen.
const isIos =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);

/** Safari erases a site's storage after a week without a visit, unless it is on the Home Screen. */
export const IS_STORAGE_AT_RISK = isIos && !navigator.standalone;

/** The browser decides. It has no `storage` over plain HTTP. */
export function askToKeepStorage() {
  navigator.storage?.persist?.().catch(() => {});
}

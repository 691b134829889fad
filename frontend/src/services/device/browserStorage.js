// A phone keeps an app's storage for as long as the app is installed.

export const IS_STORAGE_AT_RISK = false;

export function askToKeepStorage() {}

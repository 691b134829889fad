export function track() {}
export function watchConsent() {}

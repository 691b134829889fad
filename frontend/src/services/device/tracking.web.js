// A browser has no tracking permission, so the answer to our own prompt is the only one.
export const HAS_TRACKING_PROMPT = false;

export const readTrackingStatus = async () => 'granted';

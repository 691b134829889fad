/** The length of a picked clip, or null. A phone's picker gives it in milliseconds. */
export const secondsOfClip = async ({ duration }) => (duration > 0 ? duration / 1000 : null);

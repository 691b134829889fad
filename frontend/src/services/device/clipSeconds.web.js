import { secondsOfTrack } from '@doubles/rules';

/** The length of a picked clip, or null. */
export async function secondsOfClip({ duration, file }) {
  // A browser gives 0 for a format that it can't play, and Infinity for some WebM recordings.
  if (duration > 0 && Number.isFinite(duration)) return duration;
  return import('./clipReader')
    .then(({ pictureTrackOf }) => pictureTrackOf(file))
    .then(secondsOfTrack)
    .catch(() => null);
}

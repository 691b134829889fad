export const STROKES = ['forehand', 'backhand', 'serve'];

export const CLIP_LIMITS = {
  seconds: { min: 3, max: 20 },
  bytes: 100 * 1024 * 1024,
  bytesPerAccount: 500 * 1024 * 1024,
  perDay: 20,
  // Long enough for the largest clip on a weak signal.
  uploadMs: 30 * 60_000,
};

const { min, max } = CLIP_LIMITS.seconds;

export const CLIP_LIMITS_TEXT = `${min} to ${max} seconds, up to 100 MB`;
export const CLIP_TOO_LARGE = 'That clip is over the limit of 100 MB. Trim it, or film at 1080p.';
export const NOT_A_CLIP = 'That file can’t be read as a video. Choose an MP4, MOV or WebM clip.';

/** Why a clip of this length is refused, or null. */
export function clipLengthProblem(seconds) {
  // To a tenth, because a clip trimmed to 20 seconds often runs a frame over.
  const length = Math.round(seconds * 10) / 10;
  if (length >= min && length <= max) return null;
  const lasts = `That clip lasts ${length} ${length === 1 ? 'second' : 'seconds'}.`;
  const remedy = length > max ? 'trim it to one stroke' : 'film a little more around the stroke';
  return `${lasts} It must be ${min} to ${max} seconds long, so ${remedy}.`;
}

/** The length of a picture track as Mediabunny reads it, or null where there is no picture. */
export async function secondsOfTrack(track) {
  if (!track) return null;
  // A clip trimmed on a phone keeps its cut frames at negative times, and they never play.
  const start = Math.max(0, await track.getFirstTimestamp());
  const seconds = (await track.computeDuration()) - start;
  return seconds > 0 ? seconds : null;
}

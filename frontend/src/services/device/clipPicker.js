import { CLIP_LIMITS, CLIP_TOO_LARGE, NOT_A_CLIP, clipLengthProblem } from '@doubles/rules';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { userError } from '../../utils/errors';
import { secondsOfClip } from './clipSeconds';

// What the device can't measure is left to the server.
function problemWith({ type, fileSize }, seconds) {
  if (type === 'image') return NOT_A_CLIP;
  const tooLarge = fileSize > CLIP_LIMITS.bytes && CLIP_TOO_LARGE;
  return (seconds !== null && clipLengthProblem(seconds)) || tooLarge;
}

/** Lets the player choose a clip, and gives it or null. One outside the limits is refused. */
export async function pickClip() {
  const picked = await launchImageLibraryAsync({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  }).catch(() => {
    throw userError(NOT_A_CLIP);
  });
  if (picked.canceled) return null;

  const [asset] = picked.assets;
  const seconds = await secondsOfClip(asset);
  const problem = problemWith(asset, seconds);
  if (problem) throw userError(problem);
  const name = asset.fileName ?? 'Your clip';
  return { uri: asset.uri, name, type: asset.mimeType ?? 'video/mp4', seconds };
}

import { create } from 'zustand';
import { uploadVideo } from '../services/api/videos';
import { warnBeforeReload } from '../services/device/reloadWarning';
import { keepScreenAwake } from '../services/device/screenAwake';
import { useAccount } from './account';

// Kept here and not in a screen, because an upload goes on when its screen is left.
const NOTHING_CHOSEN = { stroke: 'forehand', clip: null, transfer: null, progress: 0 };

/** The chosen `clip` and `stroke`. While they are being sent, `transfer` is its AbortController. */
export const useClipStore = create(() => NOTHING_CHOSEN);

export const cancelUpload = () => useClipStore.getState().transfer?.abort();

/** Gives the new review, or null if cancelled. Until it succeeds, the clip stays chosen. */
export async function uploadChosenClip() {
  const { stroke, clip, transfer: underWay } = useClipStore.getState();
  if (underWay) return null;
  const transfer = new AbortController();
  const { signal } = transfer;
  useClipStore.setState({ transfer, progress: 0 });
  // iOS suspends an upload when the screen locks.
  const holds = [keepScreenAwake(), warnBeforeReload()];
  try {
    const onProgress = (progress) => useClipStore.setState({ progress });
    const review = await uploadVideo({ stroke, clip, signal, onProgress });
    useClipStore.setState({ clip: null });
    return review;
  } catch (error) {
    if (signal.aborted) return null;
    throw error;
  } finally {
    holds.forEach((release) => release());
    useClipStore.setState({ transfer: null });
  }
}

useAccount.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  cancelUpload();
  useClipStore.setState(NOTHING_CHOSEN);
});

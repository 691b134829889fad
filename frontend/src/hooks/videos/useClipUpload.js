import { useMutation } from '@tanstack/react-query';
import { pickClip } from '../../services/device/clipPicker';
import { cancelUpload, uploadChosenClip, useClipStore } from '../../store/clipUpload';
import { showToast } from '../../store/overlay';
import { errorMessageOf } from '../../utils/errors';
import { useAction } from '../useAction';
import { cacheVideo } from './queries';

/** Choosing a clip and sending it. `onUploaded` is called only if the caller is still mounted. */
export function useClipUpload(onUploaded) {
  const { stroke, clip, transfer, progress } = useClipStore();

  const picking = useMutation({
    mutationFn: pickClip,
    onSuccess: (picked) => picked && useClipStore.setState({ clip: picked }),
    onError: () => useClipStore.setState({ clip: null }),
  });

  const uploading = useAction('The clip wasn’t uploaded', async () => {
    const review = await uploadChosenClip();
    if (review) {
      cacheVideo(review);
      showToast('Your clip is uploaded.');
    }
    return review;
  });

  return {
    stroke,
    clip,
    progress,
    problem: picking.error && errorMessageOf(picking.error),
    isUploading: transfer !== null,
    setStroke: (chosen) => useClipStore.setState({ stroke: chosen }),
    choose: () => picking.mutate(),
    upload: () => uploading.run(undefined, { onSuccess: (review) => review && onUploaded(review) }),
    cancel: cancelUpload,
  };
}

/** How much of an upload under way has been sent, as a whole percentage, or null. */
export const useUploadPercent = () =>
  useClipStore(({ transfer, progress }) => transfer && Math.round(progress * 100));

import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { errorMessageOf } from '../../services/api/client';
import { uploadVideo } from '../../services/api/videos';
import { pickClip } from '../../services/device/clipPicker';
import { cacheVideo } from './queries';
import { useAction } from '../useAction';

/** Choosing a clip and sending it. After a failed or cancelled upload, the clip is still chosen. */
export function useClipUpload(onUploaded) {
  const [clip, setClip] = useState(null);
  const [progress, setProgress] = useState(0);
  const transfer = useRef(null);

  const picking = useMutation({
    mutationFn: pickClip,
    onSuccess: (picked) => picked && setClip(picked),
    onError: () => setClip(null),
  });

  const uploading = useAction('The clip wasn’t uploaded', async (stroke) => {
    const { signal } = (transfer.current = new AbortController());
    setProgress(0);
    const review = await uploadVideo({ stroke, clip, signal, onProgress: setProgress }).catch(
      (error) => (signal.aborted ? null : Promise.reject(error)),
    );
    if (review) {
      cacheVideo(review);
      setClip(null);
    }
    return review;
  });

  return {
    clip,
    progress,
    problem: picking.error && errorMessageOf(picking.error),
    isUploading: uploading.isBusy,
    choose: () => picking.mutate(),
    // Passed here, because this callback is dropped if the player has left the screen.
    upload: (stroke) =>
      uploading.run(stroke, { onSuccess: (review) => review && onUploaded(review) }),
    cancel: () => transfer.current.abort(),
  };
}

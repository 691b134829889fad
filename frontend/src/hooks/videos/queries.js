import { useQuery } from '@tanstack/react-query';
import { deleteVideo, getVideo, listVideos, retryVideo } from '../../services/api/videos';
import { cacheKeys, queryClient } from '../../cache/queryClient';
import { useAction } from '../useAction';

const POLL_MS = 3000;
const LIST_KEY = cacheKeys.mine('videos');
const keyOf = (videoId) => cacheKeys.mine('video', videoId);

export const isAnalysing = (review) => review?.status === 'analysing';

export const useVideos = () =>
  useQuery({
    queryKey: LIST_KEY,
    queryFn: listVideos,
    staleTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data?.some(isAnalysing)) && POLL_MS,
  });

export const useVideo = (videoId) =>
  useQuery({
    queryKey: keyOf(videoId),
    queryFn: () => getVideo(videoId),
    initialData: () => queryClient.getQueryData(LIST_KEY)?.find(({ id }) => id === videoId),
    // Its playback address expires.
    staleTime: 0,
    refetchInterval: ({ state }) =>
      isAnalysing(state.data) && state.error?.status !== 404 && POLL_MS,
    meta: { onDisk: false },
  });

/** Shows a review that the server has just returned. */
export function cacheVideo(review) {
  queryClient.setQueryData(keyOf(review.id), review);
  queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

export const useRetryVideo = (videoId) =>
  useAction('Couldn’t try again', () => retryVideo(videoId).then(cacheVideo));

export const useDeleteVideo = (videoId) =>
  useAction('Couldn’t delete the review', async () => {
    await deleteVideo(videoId);
    queryClient.setQueryData(LIST_KEY, (reviews) => reviews?.filter(({ id }) => id !== videoId));
    queryClient.invalidateQueries({ queryKey: LIST_KEY });
  });

import { CLIP_LIMITS } from '@doubles/rules';
import { filePart } from '../device/filePart';
import { request } from './client';

const videoPath = (videoId) => `/videos/${encodeURIComponent(videoId)}`;

export const listVideos = () => request('get', '/videos');
export const getVideo = (videoId) => request('get', videoPath(videoId));
export const retryVideo = (videoId) => request('post', `${videoPath(videoId)}/retry`);
export const deleteVideo = (videoId) => request('delete', videoPath(videoId));

/** `onProgress` hears the share sent, from 0 to 1. */
export async function uploadVideo({ stroke, clip, signal, onProgress }) {
  const data = new FormData();
  data.append('stroke', stroke);
  data.append('video', await filePart(clip));
  return request('post', '/videos', {
    data,
    signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: CLIP_LIMITS.uploadMs,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

import { filePart } from '../device/filePart';
import { request } from './client';

// Ten megabytes on one bar of signal.
const TRANSFER_MS = 5 * 60_000;

export const listImports = (groupId) => request('get', `/groups/${groupId}/imports`);

export const undoImport = (groupId, importId) =>
  request('delete', `/groups/${groupId}/imports/${importId}`, { timeout: 60_000 });

/** A preview or a real run, as `options` say. `onProgress` hears the share sent, from 0 to 1. */
export async function sendImport(groupId, { file, options, signal, onProgress }) {
  const data = new FormData();
  data.append('options', JSON.stringify(options));
  data.append('file', await filePart(file));
  return request('post', `/groups/${groupId}/imports`, {
    data,
    signal,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** The bytes of the group's history. */
export const getExport = (groupId, format) =>
  request('get', `/groups/${groupId}/export`, {
    params: { format },
    responseType: 'arraybuffer',
    timeout: TRANSFER_MS,
    // The file comes bare, and only a refusal is in the usual envelope.
    transformResponse: (body, headers) =>
      headers['content-disposition']
        ? { success: true, data: new Uint8Array(body) }
        : JSON.parse(new TextDecoder().decode(body)),
  });

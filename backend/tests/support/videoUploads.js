import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { until } from '../operations/processes.js';
import { writeClip } from './videoClips.js';

/** The bytes of a generated clip with nobody in it. */
export async function clipBytes(seconds, ending = '.mp4') {
  const folder = await mkdtemp(path.join(tmpdir(), 'doubles-clip-'));
  try {
    return await readFile(await writeClip(path.join(folder, `clip${ending}`), { seconds }));
  } finally {
    await rm(folder, { recursive: true });
  }
}

export function clipForm(bytes, { stroke = 'forehand', name = 'clip.mp4', type } = {}) {
  const form = new FormData();
  form.append('stroke', stroke);
  form.append('video', new Blob([bytes], { type }), name);
  return form;
}

/** Sends the start of an upload, and gives the open request. */
export function beginUpload({ url }, { token }) {
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${url}/api/videos`, { method: 'POST', headers }).on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="video"; filename="a.mp4"\r\n\r\n');
  upload.write(Buffer.alloc(200_000));
  return upload;
}

/** The names of the files in a data folder's media. */
export async function mediaFiles(dataDir) {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(path.join(dataDir, 'media'), options).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** Polls a review until it passes `isReached`, and gives it. */
export async function reviewWhen(person, { id }, isReached) {
  let review;
  await until(async () => isReached((review = await person.get(`/videos/${id}`))));
  return review;
}

export const isUnderWay = ({ progress }) => progress !== null;
export const isOver = ({ status }) => status !== 'analysing';

// The thread that does the work, and the only place where the heavy libraries are loaded.
import { parentPort, workerData } from 'node:worker_threads';
import { FAILURES } from './failures.js';
import { reviewStroke } from './feedback.js';
import { decodeFrames } from './frames.js';
import { measureStroke } from './measures.js';
import { estimatePoses } from './poses.js';

const report = (progress) => parentPort.postMessage({ progress });

async function analyse({ path, stroke }) {
  const frames = await decodeFrames(path, (share) => report(share / 2));
  if (!frames) return FAILURES.unreadable;
  const poses = await estimatePoses(frames, (share) => report(0.5 + share / 2));
  return reviewStroke(measureStroke(poses, stroke), stroke);
}

parentPort.postMessage({ outcome: await analyse(workerData) });

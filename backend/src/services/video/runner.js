import { setTimeout as sleep } from 'node:timers/promises';
import { logBackgroundFault } from '../../utils/logger.js';
import { analyseClip } from './analysis/analyseClip.js';
import { FAILURES } from './analysis/failures.js';
import { STALLED_MS, clipFileOf, sweepUploads } from './clipFiles.js';
import { claimNextJob, finishJob, handBack, renewClaim } from './jobs.js';

const TICK_MS = 1000;
// A clip that keeps taking its server down must not hold up the queue for ever.
const MOST_ATTEMPTS = 3;

/** Runs `step` until `signal` aborts, with a pause after each run that gives nothing back. */
async function repeat(step, pauseMs, signal) {
  while (!signal.aborted) {
    if (!(await step().catch(logBackgroundFault)))
      await sleep(pauseMs, null, { signal }).catch(() => {});
  }
}

async function runJob(job, mediaDir, stopping) {
  if (job.attempts > MOST_ATTEMPTS) return finishJob(job, FAILURES.crashed);
  const ending = new AbortController();
  const { signal } = ending;
  const end = () => ending.abort();
  stopping.addEventListener('abort', end, { signal });
  if (stopping.aborted) end();

  let progress = 0;
  const keepClaim = async () => {
    if (!(await renewClaim(job, progress))) end();
  };
  const renewing = repeat(keepClaim, TICK_MS, signal);
  const onProgress = (share) => (progress = share);
  try {
    const path = clipFileOf(job, mediaDir);
    await finishJob(job, await analyseClip({ path, stroke: job.stroke, signal, onProgress }));
  } catch (error) {
    if (!signal.aborted) throw error;
    await handBack(job);
  } finally {
    end();
    await renewing;
  }
}

/** Analyses waiting clips one at a time. Gives a function that stops it and hands back its job. */
export function startVideoRunner(settings) {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function runNextJob() {
    const job = await claimNextJob();
    if (job) await runJob(job, settings.mediaDir, signal);
    return job;
  }
  const loops = [
    repeat(runNextJob, TICK_MS, signal),
    repeat(() => sweepUploads(settings), STALLED_MS, signal),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}

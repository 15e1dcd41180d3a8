import { setImmediate } from 'node:timers/promises';

import type { BatchJob } from '@shelftally/data/batchJob';

/** Runs a job while the servers keep answering between its batches. */
export async function runInBatches<Result>(
  job: BatchJob<Result>,
): Promise<Result> {
  let step = job.next();
  while (!step.done) {
    await setImmediate();
    step = job.next();
  }
  return step.value;
}

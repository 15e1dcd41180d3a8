import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import type { BatchJob } from '@shelftally/data/batchJob';

const TIME_SLICE_MS = 4;

/** Runs a job while the servers keep answering between its batches. */
export async function runInBatches<Result>(
  job: BatchJob<Result>,
): Promise<Result> {
  let sliceStartTime = performance.now();
  let step = job.next();
  while (!step.done) {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await setImmediate();
      sliceStartTime = performance.now();
    }
    step = job.next();
  }
  return step.value;
}

/** A loopback socket accepts each write at once, so `Readable.from(chunks)` would block the servers. */
export function streamChunks(chunks: Iterable<string | Uint8Array>): Readable {
  async function* generateChunks(): AsyncGenerator<string | Uint8Array> {
    for (const chunk of chunks) yield await setImmediate(chunk);
  }
  return Readable.from(generateChunks());
}

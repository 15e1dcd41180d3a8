import type { BatchJob } from '@shelftally/data/batchJob';

const TIME_SLICE_MS = 30;

export interface BatchOptions {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

/**
 * Runs `job`, and returns to the event loop after each time slice so that the
 * screen stays responsive. Resolves to null when `signal` aborts.
 */
export async function runInBatches<Result>(
  job: BatchJob<Result>,
  { signal, onProgress }: BatchOptions = {},
  timeSliceMs = TIME_SLICE_MS,
): Promise<Result | null> {
  let sliceStartTime = Date.now();
  while (!signal?.aborted) {
    const step = job.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStartTime >= timeSliceMs) {
      onProgress?.(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  return null;
}

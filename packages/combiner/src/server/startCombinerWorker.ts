import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Combiner, CombinerOptions } from './startCombiner';

/**
 * V8 sizes a heap by its limits, and by default lets garbage grow to several times
 * the live data. Replacing a master of the largest size needs about 1 GB.
 */
const RESOURCE_LIMITS = {
  maxYoungGenerationSizeMb: 24,
  maxOldGenerationSizeMb: 1536,
};

interface CombinerWorker extends Combiner {
  /** Resolves after `stop`. Rejects on an uncaught error in the thread, or when it exceeds RESOURCE_LIMITS. */
  exitPromise: Promise<unknown>;
}

/** Runs `startCombiner` in a thread with RESOURCE_LIMITS. `buildDirectory` is the output of `buildServer`. */
export async function startCombinerWorker(
  buildDirectory: string,
  options: Omit<CombinerOptions, 'pageDirectory'>,
): Promise<CombinerWorker> {
  const worker = new Worker(path.join(buildDirectory, 'combinerWorker.cjs'), {
    workerData: {
      ...options,
      pageDirectory: path.join(buildDirectory, 'page'),
    } satisfies CombinerOptions,
    resourceLimits: RESOURCE_LIMITS,
  });
  const [combiner] = await once(worker, 'message');
  const exitPromise = once(worker, 'exit');
  return {
    ...combiner,
    exitPromise,
    async stop() {
      worker.postMessage('stop');
      await exitPromise;
    },
  };
}

import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { Combiner, CombinerOptions } from './startCombiner';

/**
 * V8 sizes a heap by its limits. Under the defaults of a large laptop, garbage
 * grows to several times the live data. A count takes about 170 bytes an entry.
 */
const RESOURCE_LIMITS = {
  maxYoungGenerationSizeMb: 48,
  maxOldGenerationSizeMb: 1024,
};

/** Runs `startCombiner` in a thread with RESOURCE_LIMITS. `buildDirectory` is the output of `buildServer`. */
export async function startCombinerWorker(
  buildDirectory: string,
  options: Omit<CombinerOptions, 'pageDirectory'>,
): Promise<Combiner> {
  const worker = new Worker(path.join(buildDirectory, 'combinerWorker.cjs'), {
    workerData: {
      ...options,
      pageDirectory: path.join(buildDirectory, 'page'),
    } satisfies CombinerOptions,
    resourceLimits: RESOURCE_LIMITS,
  });
  const [combiner] = await once(worker, 'message');
  return {
    ...combiner,
    async stop() {
      worker.postMessage('stop');
      await once(worker, 'exit');
    },
  };
}

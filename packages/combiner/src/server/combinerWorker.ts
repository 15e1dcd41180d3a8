// The entry point of the thread that `startCombinerWorker` creates.

import { parentPort, workerData } from 'node:worker_threads';

import { getErrorMessage } from '../errors';
import { startCombiner } from './startCombiner';

startCombiner(workerData).then(
  ({ stop, ...combiner }) => {
    parentPort?.once('message', stop);
    parentPort?.postMessage(combiner);
  },
  (error: unknown) => {
    // An InputError does not keep its class between threads.
    throw new Error(getErrorMessage(error));
  },
);

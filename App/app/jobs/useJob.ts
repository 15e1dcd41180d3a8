import { useCallback, useEffect, useRef, useState } from 'react';

import type { BatchOptions } from './runInBatches';

/** Reports a failure in its result, and never rejects. */
type Job<Result> = (options: Required<BatchOptions>) => Promise<Result>;

interface JobState<Result> {
  isRunning: boolean;
  /** From 0 to 1; undefined until the running job reports it. */
  progress?: number;
  /** The result of the last job that finished. */
  result?: Result;
}

interface JobControls<Result> {
  startJob: (job: Job<Result>) => void;
  /** Aborts the running job and discards the last result. */
  resetJob: () => void;
}

/** Runs one job at a time. Starting another one, or unmounting, aborts it. */
export function useJob<Result>(): JobState<Result> & JobControls<Result> {
  const [state, setState] = useState<JobState<Result>>({ isRunning: false });
  const controllerRef = useRef<AbortController>(null);

  const startJob = useCallback((job: Job<Result>) => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function setProgress(progress?: number): void {
      if (!signal.aborted) setState(current => ({ ...current, progress }));
    }

    setState(({ result }) => ({ isRunning: true, result }));
    void job({ signal, onProgress: setProgress }).then(result => {
      if (!signal.aborted) setState({ isRunning: false, result });
    });
  }, []);

  function resetJob(): void {
    controllerRef.current?.abort();
    setState({ isRunning: false });
  }

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...state, startJob, resetJob };
}

import type { BatchJob } from '../batchJob';

/** Runs `job` as the part of a longer job whose progress goes from `start` to `end`. */
export function* scaleProgress<Result>(
  job: BatchJob<Result>,
  start: number,
  end: number,
): BatchJob<Result> {
  let step = job.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = job.next();
  }
  return step.value;
}

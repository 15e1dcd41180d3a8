/**
 * A long computation that yields its progress, from 0 to 1, after each batch.
 * The caller decides when to pause, so the domain logic needs no timer.
 */
export type BatchJob<Result> = Generator<number, Result, void>;

export function runToCompletion<Result>(job: BatchJob<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

import { runInBatches } from './runInBatches';

/** Each batch takes 100 ms of fake time. */
function* createSlowJob() {
  for (const progress of [0.25, 0.75]) {
    jest.setSystemTime(Date.now() + 100);
    yield progress;
  }
  return 'result';
}

async function runSlowJob(options) {
  const result = runInBatches(createSlowJob(), options);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('reports the progress after each time slice', async () => {
  const onProgress = jest.fn();
  await runSlowJob({ onProgress });
  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

it('lets a queued event abort the job between time slices', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  expect(await runSlowJob({ signal: controller.signal })).toBeNull();
});

import { nextTick } from 'node:process';

const FRAME_INTERVAL_MS = 16;

interface Task {
  dueTimeMs: number;
  callback: () => void;
}

export type EventLoop = ReturnType<typeof createEventLoop>;

/** Node runs a tick that a microtask has queued once no microtask is left, without a turn of its event loop. */
function drainMicrotasks() {
  return new Promise(resolve => {
    void Promise.resolve().then(() => nextTick(resolve));
  });
}

/** The JavaScript thread. Its tasks run only inside `advanceTime`. */
export function createEventLoop() {
  const tasks = new Map<number, Task>();
  const uiThreadCallbacks: (() => void)[] = [];
  let lastTaskId = 0;
  let currentTimeMs = 0;

  function scheduleTask(
    callback: () => void,
    delayMs = 0,
    taskId = ++lastTaskId,
  ) {
    tasks.set(taskId, {
      callback,
      dueTimeMs: currentTimeMs + Math.max(delayMs, 0),
    });
    return taskId;
  }

  function scheduleInterval(callback: () => void, intervalMs: number) {
    const taskId = scheduleTask(function repeatTask() {
      scheduleTask(repeatTask, intervalMs, taskId);
      callback();
    }, intervalMs);
    return taskId;
  }

  function cancelTask(taskId: number) {
    tasks.delete(taskId);
  }

  function takeDueTask(endTimeMs: number) {
    const [earliestEntry] = [...tasks]
      .filter(([, task]) => task.dueTimeMs <= endTimeMs)
      .sort(([, first], [, second]) => first.dueTimeMs - second.dueTimeMs);
    if (!earliestEntry) return undefined;
    const [taskId, task] = earliestEntry;
    cancelTask(taskId);
    return task;
  }

  // The clocks add the real time, by which a batch job measures its time slices.
  const getMonotonicTime = () => performance.now() + currentTimeMs;

  return {
    scheduleTask,
    /** Runs `callback` after the current task, and outside its duration. */
    runOnUiThread: (callback: () => void) => uiThreadCallbacks.push(callback),
    getMonotonicTime,
    getEpochTime: () => Date.now() + currentTimeMs,

    timerGlobals: {
      setTimeout: (
        callback: (...args: unknown[]) => void,
        delayMs = 0,
        ...args: unknown[]
      ) => scheduleTask(() => callback(...args), delayMs),
      setInterval: scheduleInterval,
      requestAnimationFrame: (callback: (timeMs: number) => void) =>
        scheduleTask(() => callback(getMonotonicTime()), FRAME_INTERVAL_MS),
      clearTimeout: cancelTask,
      clearInterval: cancelTask,
      cancelAnimationFrame: cancelTask,
    },

    /** Makes `method` settle in a later task, as a call to a native thread does. */
    createAsyncMethod<Args extends unknown[], Result>(
      method: (...args: Args) => Result,
    ) {
      return (...args: Args) =>
        new Promise<void>(resolve => scheduleTask(resolve)).then(() =>
          method(...args),
        );
    },

    /** Runs the tasks that become due. Resolves to each one's real duration, with its microtasks. */
    async advanceTime(durationMs = 0) {
      const endTimeMs = currentTimeMs + durationMs;
      const taskDurationsMs: number[] = [];
      for (
        let task = takeDueTask(endTimeMs);
        task;
        task = takeDueTask(endTimeMs)
      ) {
        const startTimeMs = performance.now();
        currentTimeMs = task.dueTimeMs;
        task.callback();
        await drainMicrotasks();
        taskDurationsMs.push(performance.now() - startTimeMs);
        uiThreadCallbacks.splice(0).forEach(callback => callback());
      }
      currentTimeMs = endTimeMs;
      return taskDurationsMs;
    },
  };
}

export const REQUEST_TIMEOUT_MS = 10_000;

interface RequestTimeout {
  /** Starts the interval again. Has no effect after `clear`. */
  restart(): void;
  clear(): void;
}

/**
 * Aborts `controller` after `timeoutMs`. The axios `timeout` option is
 * unsuitable: on Android it bounds the whole call and surfaces as ERR_NETWORK.
 */
export function startRequestTimeout(
  controller: AbortController,
  timeoutMs = REQUEST_TIMEOUT_MS,
): RequestTimeout {
  const scheduleAbort = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), timeoutMs);
  let timer = scheduleAbort();
  let isCleared = false;

  return {
    restart() {
      if (!isCleared) {
        clearTimeout(timer);
        timer = scheduleAbort();
      }
    },
    clear() {
      isCleared = true;
      clearTimeout(timer);
    },
  };
}

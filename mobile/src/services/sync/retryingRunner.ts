const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 45_000;

export interface RetryingRunner {
  /** Runs the task now, or once more after the run in progress. */
  requestRun: () => void;
  stop: () => void;
}

/** The random share keeps phones from retrying in step after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}

/** Never runs `runTask` twice at a time, and repeats a failed run with exponential backoff. */
export function createRetryingRunner(runTask: () => Promise<void>): RetryingRunner {
  let isRunning = false;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function finishRun(nextFailureCount: number): void {
    isRunning = false;
    failureCount = nextFailureCount;
    if (isRerunRequested) {
      requestRun();
    } else if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
    }
  }

  function requestRun(): void {
    isRerunRequested = isRunning;
    if (isRunning || isStopped) {
      return;
    }
    isRunning = true;
    clearTimeout(retryTimer);
    runTask().then(
      () => finishRun(0),
      () => finishRun(failureCount + 1),
    );
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stop };
}

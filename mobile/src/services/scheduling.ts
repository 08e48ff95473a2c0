import { CancelledError } from './errors';

const MAX_BLOCKING_TIME_MS = 30;

/** What a caller passes to a long task. */
export interface TaskOptions<Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export type Checkpoint = () => Promise<void>;

/**
 * A long task awaits the returned function between steps. It yields to the UI when the task has
 * blocked it for long enough, and throws `CancelledError` once `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let lastYieldTime = Date.now();
  return async () => {
    if (Date.now() - lastYieldTime >= MAX_BLOCKING_TIME_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new CancelledError();
    }
  };
}

import { delay } from 'es-toolkit';

import type { Checkpoint } from '../domain/mapInBatches';
import { CancelledError } from './errors';

/** A step that begins just before a yield is due then has 40 ms left of the 50 ms budget. */
const YIELD_INTERVAL_MS = 10;

/** What a caller passes to a long task. */
export interface TaskOptions<Progress> {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/**
 * A long task awaits the returned function between steps. It yields to the UI when the task has
 * blocked it for long enough, and throws `CancelledError` once `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let lastYieldTime = Date.now();
  return async () => {
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await delay(0);
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new CancelledError();
    }
  };
}

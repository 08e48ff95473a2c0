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

// All checkpoints share this. Otherwise two in one task would count each other's yields as work.
let lastYieldTime = 0;

function hasIntervalPassed(time: number): boolean {
  // The phone's clock can be set back.
  return Math.abs(Date.now() - time) >= YIELD_INTERVAL_MS;
}

/**
 * A long task awaits the returned function between steps. It yields to the UI when the task has
 * blocked it for long enough, and throws `CancelledError` once `signal` is aborted.
 */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  const startTime = Date.now();
  return async () => {
    if (hasIntervalPassed(startTime) && hasIntervalPassed(lastYieldTime)) {
      await delay(0);
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) {
      throw new CancelledError();
    }
  };
}

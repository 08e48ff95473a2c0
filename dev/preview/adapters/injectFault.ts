import { delay } from 'es-toolkit';

import type { AdapterFault } from '../controls';

const SLOW_CALL_DELAY_MS = 500;
const STALL_POLL_INTERVAL_MS = 50;

/** Wraps an adapter's method, so that each call suffers the fault that `getFault` returns. */
export function injectFault<Parameters extends unknown[], Result>(
  method: (...parameters: Parameters) => Promise<Result>,
  getFault: () => AdapterFault,
): (...parameters: Parameters) => Promise<Result> {
  return async (...parameters) => {
    if (getFault() === 'slow') await delay(SLOW_CALL_DELAY_MS);
    while (getFault() === 'stalled') await delay(STALL_POLL_INTERVAL_MS);
    if (getFault() === 'failing') throw new Error('injected fault: failing');
    return method(...parameters);
  };
}

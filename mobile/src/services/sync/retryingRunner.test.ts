import { delay } from 'es-toolkit';

import { createRetryingRunner } from './retryingRunner';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('merges the requests during a run into one more run', async () => {
  const runTask = jest.fn(() => delay(100));
  const runner = createRetryingRunner(runTask);

  runner.requestRun();
  runner.requestRun();
  runner.requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure, up to 45 seconds', async () => {
  const startSeconds: number[] = [];
  createRetryingRunner(async () => {
    startSeconds.push(Date.now() / 1000);
    throw new Error('Unreachable');
  }).requestRun();

  await jest.advanceTimersByTimeAsync(160_000);

  expect(startSeconds).toEqual([0, 2, 6, 14, 30, 62, 107, 152]);
});

it('does not retry after it is stopped', async () => {
  const runTask = jest.fn().mockRejectedValue(new Error('Unreachable'));
  const runner = createRetryingRunner(runTask);

  runner.requestRun();
  runner.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});

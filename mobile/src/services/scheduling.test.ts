import { CancelledError } from './errors';
import { createCheckpoint } from './scheduling';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('yields after 10 ms of work', () => {
  const checkpoint = createCheckpoint();
  jest.advanceTimersByTime(10);

  void checkpoint();

  expect(jest.getTimerCount()).toBe(1);
});

it('does not yield again right after another checkpoint has', async () => {
  const checkpoint = createCheckpoint();
  const otherCheckpoint = createCheckpoint();
  jest.advanceTimersByTime(10);
  await Promise.all([otherCheckpoint(), jest.runAllTimersAsync()]);

  void checkpoint();

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects once its signal is aborted', async () => {
  await expect(createCheckpoint(AbortSignal.abort())()).rejects.toThrow(CancelledError);
});

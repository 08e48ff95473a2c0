import type { AdapterFault } from '../controls';
import { injectFault } from './injectFault';

it('passes a call through when there is no fault', async () => {
  const double = injectFault(
    async (value: number) => 2 * value,
    () => 'none',
  );

  expect(await double(4)).toBe(8);
});

it('rejects a failing call', async () => {
  const call = injectFault(jest.fn(), () => 'failing');

  await expect(call()).rejects.toThrow('injected fault');
});

it('runs a stalled call only after the fault is cleared', async () => {
  let fault: AdapterFault = 'stalled';
  const getFaultAtCall = injectFault(
    async () => fault,
    () => fault,
  );

  const result = getFaultAtCall();
  fault = 'none';

  expect(await result).toBe('none');
});

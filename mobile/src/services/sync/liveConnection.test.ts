import { startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import { createLiveConnection } from './liveConnection';

it('polls every 45 seconds while the socket is down', async () => {
  const server = await startFakeApi();
  const onChange = jest.fn();
  const connection = createLiveConnection(server.url, onChange);
  jest.useFakeTimers({ doNotFake: ['nextTick'] });

  connection.setSubscriber({ token: 'unknown', deviceId: 'phone' });
  jest.advanceTimersByTime(90_000);
  connection.setSubscriber(null);
  jest.useRealTimers();
  await server.close();

  expect(onChange).toHaveBeenCalledTimes(2);
});

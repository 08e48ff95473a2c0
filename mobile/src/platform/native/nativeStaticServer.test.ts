import Server from '@dr.pogodin/react-native-static-server';

import { nativeStaticServer } from './nativeStaticServer';

const mockServer = { start: jest.fn(async () => 'http://192.0.2.24:49152'), stop: jest.fn() };

jest.mock('@dr.pogodin/react-native-static-server', () => jest.fn(() => mockServer));

const options = { rootDirectory: '/cache/tv', hostname: '192.0.2.24' };

beforeEach(() => jest.clearAllMocks());

it('serves the directory on the given address', async () => {
  const { origin } = await nativeStaticServer.start(options);

  expect(Server).toHaveBeenCalledWith(
    expect.objectContaining({ fileDir: '/cache/tv', hostname: '192.0.2.24' }),
  );
  expect(origin).toBe('http://192.0.2.24:49152');
});

it('stops a server that failed to start', async () => {
  mockServer.start.mockRejectedValueOnce(new Error('Server crashed'));

  await expect(nativeStaticServer.start(options)).rejects.toThrow('Server crashed');
  expect(mockServer.stop).toHaveBeenCalledTimes(1);
});

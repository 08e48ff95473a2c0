import NetInfo from '@react-native-community/netinfo';

import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
}));

function mockConnection(type: string, wifiDetails: object) {
  const state = { type, isConnected: type !== 'none', details: {} };
  (NetInfo.fetch as jest.Mock).mockImplementation(async requestedInterface =>
    requestedInterface === 'wifi' ? { ...state, type: 'wifi', details: wifiDetails } : state,
  );
  (NetInfo.addEventListener as jest.Mock).mockImplementation(listener => listener(state));
}

it.each(['wifi', 'cellular', 'vpn'])('reports the Wi-Fi address while %s is active', async type => {
  mockConnection(type, { ipAddress: '192.0.2.24' });

  expect(await createNativeNetwork().getStatus()).toEqual({
    isOnline: true,
    wifiAddress: '192.0.2.24',
  });
});

it.each([{ ipAddress: '0.0.0.0' }, {}])('reports no Wi-Fi address for %j', async wifiDetails => {
  mockConnection('cellular', wifiDetails);

  expect(await createNativeNetwork().getStatus()).toEqual({ isOnline: true, wifiAddress: null });
});

it('notifies a subscriber of a lost connection', async () => {
  mockConnection('none', {});

  const status = await new Promise(resolve => createNativeNetwork().subscribe(resolve));

  expect(status).toEqual({ isOnline: false, wifiAddress: null });
});

it('disables the reachability requests', () => {
  createNativeNetwork();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

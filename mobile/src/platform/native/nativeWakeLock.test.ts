import { createNativeWakeLock } from './nativeWakeLock';

let mockIsScreenKeptOn = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsScreenKeptOn = true),
  deactivateKeepAwake: () => (mockIsScreenKeptOn = false),
}));

it('lets the screen turn off after every holder has released', () => {
  const wakeLock = createNativeWakeLock();
  const releaseFunctions = [wakeLock.acquire(), wakeLock.acquire()];

  releaseFunctions.forEach(release => release());

  expect(mockIsScreenKeptOn).toBe(false);
});

it('keeps the screen on when one of two holders releases twice', () => {
  const wakeLock = createNativeWakeLock();
  wakeLock.acquire();
  const release = wakeLock.acquire();

  release();
  release();

  expect(mockIsScreenKeptOn).toBe(true);
});

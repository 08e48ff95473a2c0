import type { WakeLock } from '../../mobile/src/platform/wakeLock';

export interface FakeWakeLock extends WakeLock {
  isHeld(): boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const holders = new Set<symbol>();
  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      return () => void holders.delete(holder);
    },
    isHeld: () => holders.size > 0,
  };
}

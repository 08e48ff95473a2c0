import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../wakeLock';

export function createNativeWakeLock(): WakeLock {
  // The native module has one flag and no reference count.
  const holders = new Set<symbol>();

  return {
    acquire() {
      const holder = Symbol();
      holders.add(holder);
      activateKeepAwake();

      return () => {
        holders.delete(holder);
        if (holders.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}

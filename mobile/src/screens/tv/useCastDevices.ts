import { useEffect, useState } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import type { CastDevice } from '../../platform/cast';

/** Discovery never reports that it is done, and goes on after this. */
const SEARCH_DURATION_MS = 4000;

export interface CastDiscovery {
  devices: CastDevice[];
  /** `unsupported` is a phone without Google Play services. */
  status: 'searching' | 'settled' | 'unsupported';
}

/** Looks for receivers while mounted. On iOS the first search asks for local network access. */
export function useCastDevices(): CastDiscovery {
  const { cast } = usePlatform();
  const [devices, setDevices] = useState<CastDevice[]>([]);
  const [status, setStatus] = useState<CastDiscovery['status']>('searching');

  useEffect(() => {
    const timer = setTimeout(() => setStatus('settled'), SEARCH_DURATION_MS);
    const discovery = cast.discoverDevices(setDevices).catch(() => {
      clearTimeout(timer);
      setStatus('unsupported');
      return null;
    });
    return () => {
      clearTimeout(timer);
      void discovery.then(stopDiscovery => stopDiscovery?.());
    };
  }, [cast]);

  return { devices, status };
}

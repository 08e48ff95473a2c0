import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';

import type { PlatformAdapters } from '../platform/adapters';

export const PlatformContext = createContext<PlatformAdapters | null>(null);

export function usePlatform(): PlatformAdapters {
  const platform = useContext(PlatformContext);
  invariant(platform, 'usePlatform requires a PlatformContext provider');
  return platform;
}

import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';

import type { AppConfig } from '../config';
import type { DeviceAdapters } from '../platform/adapters';
import { createServiceContext } from '../services/context';
import { removeShowLeftovers } from '../services/tv/showServer';
import { startBackgroundWork } from './startBackgroundWork';
import { type AppStore, createAppStore } from './store';
import { watchDevice } from './watchDevice';

interface StoreProviderProps {
  device: DeviceAdapters;
  config: AppConfig;
  children: ReactNode;
}

/** Renders its children once the database is migrated and the settings are loaded. */
export function StoreProvider({
  device,
  config,
  children,
}: StoreProviderProps): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createServiceContext(device, config).then(createAppStore).then(setStore, showBoundary);
  }, [device, config, showBoundary]);

  useEffect(() => (store ? watchDevice(store, device) : undefined), [store, device]);
  useEffect(() => (store ? startBackgroundWork(store) : undefined), [store]);
  useEffect(() => void removeShowLeftovers(device).catch(console.error), [device]);

  return store && <Provider store={store}>{children}</Provider>;
}

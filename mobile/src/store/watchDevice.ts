import { AppState } from 'react-native';

import type { DeviceAdapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/subscription';
import { baseApi } from './baseApi';
import { setNetworkStatus } from './networkSlice';
import type { AppStore } from './store';
import { requestSync } from './syncSlice';

/** Keeps the store current with what changes outside the app. */
export function watchDevice(store: AppStore, device: DeviceAdapters): Unsubscribe {
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      store.dispatch(requestSync());
    }
  });
  const subscriptions: Unsubscribe[] = [
    () => appStateSubscription.remove(),
    device.network.subscribe(status => store.dispatch(setNetworkStatus(status))),
    device.photoLibrary.subscribe(() =>
      store.dispatch(baseApi.util.invalidateTags(['PhotoLibrary'])),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

import type { DeviceAdapters } from '../platform/adapters';
import type { Unsubscribe } from '../platform/subscription';
import { baseApi } from './baseApi';
import { setNetworkStatus } from './networkSlice';
import type { AppStore } from './store';

/** Keeps the store current with what changes outside the app. */
export function watchDevice(store: AppStore, device: DeviceAdapters): Unsubscribe {
  const subscriptions = [
    device.network.subscribe(status => store.dispatch(setNetworkStatus(status))),
    device.photoLibrary.subscribe(() =>
      store.dispatch(baseApi.util.invalidateTags(['PhotoLibrary'])),
    ),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

import { AppState } from 'react-native';

import type { Unsubscribe } from '../../subscription';

/** Calls `listener` on return from another app, from Settings or from a permission dialog. */
export function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

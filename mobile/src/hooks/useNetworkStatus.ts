import type { NetworkStatus } from '../platform/network';
import { useAppSelector } from '../store/hooks';

export function useNetworkStatus(): NetworkStatus {
  return useAppSelector(state => state.network);
}

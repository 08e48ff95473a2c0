import { useProStatus } from './useSession';

export function useIsPro(): boolean {
  return useProStatus() === 'active';
}

import { getProStatus, type ProStatus, type Session } from '../domain/account/session';
import { useAppSelector } from '../store/hooks';

export function useSession(): Session {
  return useAppSelector(state => state.session);
}

export function useProStatus(): ProStatus {
  return useAppSelector(state => getProStatus(state.session, Date.now()));
}

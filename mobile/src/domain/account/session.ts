import { millisecondsInDay } from 'date-fns/constants';

import type { Timestamp } from '../time';

export const PRO_CACHE_DAY_COUNT = 7;

export interface Account {
  userId: string;
  username: string;
  proUntil: Timestamp | null;
  /** When the server last confirmed `proUntil`, by this phone's clock. */
  proCheckedAt: Timestamp;
  /** When this phone last completed a sync, by its own clock. */
  lastSyncAt: Timestamp | null;
}

export type Session =
  | { status: 'guest'; account: null }
  | { status: 'signedIn' | 'expired'; account: Account; clockOffsetMs: number };

export const GUEST_SESSION: Session = { status: 'guest', account: null };

/** `unconfirmed` is a Pro period that the server has not confirmed for `PRO_CACHE_DAY_COUNT` days. */
export type ProStatus = 'none' | 'active' | 'lapsed' | 'unconfirmed';

export function getProStatus(session: Session, deviceTime: Timestamp): ProStatus {
  if (session.status === 'guest' || session.account.proUntil === null) {
    return 'none';
  }
  if (session.account.proUntil <= deviceTime + session.clockOffsetMs) {
    return 'lapsed';
  }
  // The absolute value keeps a clock that was set back from extending the cache.
  const cacheAgeMs = Math.abs(deviceTime - session.account.proCheckedAt);
  return cacheAgeMs <= PRO_CACHE_DAY_COUNT * millisecondsInDay ? 'active' : 'unconfirmed';
}

import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { SyncStatusCard } from './SyncStatusCard';

/** Explains why the account's trips are not on this phone yet. */
export function FirstSyncCard(): ReactElement | null {
  return useSession().account?.lastSyncAt === null ? <SyncStatusCard /> : null;
}

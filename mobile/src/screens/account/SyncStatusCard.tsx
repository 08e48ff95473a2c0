import type { ReactElement } from 'react';

import { ActionCard } from '../../components/ActionCard';
import { Button } from '../../components/Button';
import { LabelledProgress } from '../../components/LabelledProgress';
import { formatTimeAgo } from '../../domain/account/formatTimeAgo';
import { formatCount } from '../../domain/format';
import type { SyncProgress, SyncStatus } from '../../domain/sync/syncState';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRootNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { requestSync } from '../../store/syncSlice';
import { SYNC_STATUS_STYLES } from './syncStatusStyles';

const STEP_LABELS: Record<SyncProgress['step'], string> = {
  download: 'Getting your trips',
  upload: 'Saving to your account',
  refresh: 'Preparing your trips',
};

function SyncAction(): ReactElement | null {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { status, progress } = useSyncStatus();

  if (status === 'expired') {
    return <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />;
  }
  if (status === 'offline') {
    return null;
  }
  if (progress) {
    return <LabelledProgress label={STEP_LABELS[progress.step]} {...progress} />;
  }
  return (
    <Button
      label={status === 'failed' ? 'Try again' : 'Sync now'}
      variant="tonal"
      size="compact"
      isLoading={status === 'syncing'}
      onPress={() => dispatch(requestSync())}
    />
  );
}

export function SyncStatusCard(): ReactElement {
  const now = useCurrentMinute();
  const lastSyncAt = useSession().account?.lastSyncAt ?? now;
  const { status, pendingCount, errorMessage } = useSyncStatus();
  const { label, icon, tone } = SYNC_STATUS_STYLES[status];
  const changes = pendingCount > 0 ? formatCount(pendingCount, 'change') : 'Your changes';
  const messages: Record<SyncStatus, string> = {
    synced: `Your trips are up to date. Checked ${formatTimeAgo(lastSyncAt, now)}.`,
    syncing: 'You can keep using the app.',
    pending: `${changes} will sync in a moment.`,
    offline: `${changes} will sync once you’re back online.`,
    failed: `${errorMessage} Your trips are safe on this phone.`,
    expired: 'Sign in again to keep syncing. Your trips are safe on this phone.',
  };
  return (
    <ActionCard icon={icon} tone={tone} title={label} message={messages[status]}>
      <SyncAction />
    </ActionCard>
  );
}

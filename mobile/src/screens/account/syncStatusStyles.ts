import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconGlyph } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import type { SyncStatus } from '../../domain/sync/syncState';

export const SYNC_STATUS_STYLES: Record<
  SyncStatus,
  { label: string; icon: IconGlyph; tone: Tone }
> = {
  synced: { label: 'Synced', icon: Check, tone: 'accent' },
  syncing: { label: 'Syncing…', icon: RefreshCw, tone: 'accent' },
  pending: { label: 'Changes waiting', icon: Clock, tone: 'accent' },
  offline: { label: 'Offline', icon: CloudOff, tone: 'warning' },
  failed: { label: 'Sync failed', icon: TriangleAlert, tone: 'danger' },
  expired: { label: 'Session expired', icon: KeyRound, tone: 'warning' },
};

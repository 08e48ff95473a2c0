import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { TONE_COLORS } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { formatTimeAgo } from '../../domain/account/formatTimeAgo';
import type { Timestamp } from '../../domain/time';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsPro } from '../../hooks/useIsPro';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRootNavigation } from '../../navigation/routes';
import { SYNC_STATUS_STYLES } from '../account/syncStatusStyles';
import { AccountIdentity } from './AccountIdentity';

function SyncStatusLine({ lastSyncAt }: { lastSyncAt: Timestamp | null }): ReactElement {
  const now = useCurrentMinute();
  const { status } = useSyncStatus();
  const { label, icon, tone } = SYNC_STATUS_STYLES[status];
  const color = tone === 'accent' ? 'textMuted' : TONE_COLORS[tone].foreground;
  return (
    <View style={styles.status}>
      <Icon glyph={icon} size={14} color={color} />
      <AppText variant="mono" color={color} style={styles.statusLabel}>
        {label}
        {status === 'synced' && lastSyncAt !== null && ` ${formatTimeAgo(lastSyncAt, now)}`}
      </AppText>
    </View>
  );
}

export function AccountCard(): ReactElement {
  const navigation = useRootNavigation();
  const { account } = useSession();
  const isPro = useIsPro();

  if (!account) {
    return (
      <Touchable onPress={() => navigation.navigate('SignIn')}>
        <AccountIdentity
          avatar={<Icon glyph={User} size={24} color="accentText" />}
          name="Sign in"
          detail={
            <AppText variant="footnote" color="textMuted">
              Sync your trips and unlock Pro.
            </AppText>
          }
          trailing={<Icon glyph={ChevronRight} size={18} color="textMuted" />}
        />
      </Touchable>
    );
  }

  const [initial] = account.username.toUpperCase();
  return (
    <Touchable onPress={() => navigation.navigate('Account')}>
      <AccountIdentity
        avatar={
          <AppText variant="figure" color="accentText" allowFontScaling={false}>
            {initial}
          </AppText>
        }
        name={account.username}
        detail={<SyncStatusLine lastSyncAt={account.lastSyncAt} />}
        trailing={isPro && <Chip label="Pro" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusLabel: { flexShrink: 1 },
});

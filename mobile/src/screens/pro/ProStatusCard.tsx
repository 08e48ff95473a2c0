import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Title } from '../../components/Title';
import type { ProStatus } from '../../domain/account/session';
import { formatDate } from '../../domain/format';
import { type Timestamp, toDeviceDate } from '../../domain/time';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useProStatus, useSession } from '../../hooks/useSession';
import { createThemedStyles, radii, spacing } from '../../theme';

function describeProStatus(
  status: ProStatus,
  proUntil: Timestamp | null,
): { headline: string; message: string } {
  if (proUntil === null) {
    return { headline: 'More from every trip', message: 'One access code unlocks all of it.' };
  }
  const endDate = formatDate(toDeviceDate(proUntil));
  if (status === 'lapsed') {
    return {
      headline: 'Pro has ended',
      message: `It ran until ${endDate}. Your books and pins are kept.`,
    };
  }
  return {
    headline: status === 'active' ? 'Pro is active' : 'Pro is paused',
    message: `Yours until ${endDate}.`,
  };
}

export function ProStatusCard(): ReactElement {
  const styles = useStyles();
  const hasIcon = !useIsLargeText();
  const { account } = useSession();
  const { headline, message } = describeProStatus(useProStatus(), account?.proUntil ?? null);
  return (
    <View style={styles.card}>
      {hasIcon && <IconTile icon={Sparkles} tone="primary" size={52} />}
      <View style={styles.text}>
        <Title>{headline}</Title>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 2 },
}));

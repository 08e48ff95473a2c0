import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createThemedStyles, radii } from '../../theme';

interface AccountIdentityProps {
  avatar: ReactNode;
  name: string;
  detail: ReactNode;
  trailing?: ReactNode;
}

export function AccountIdentity({
  avatar,
  name,
  detail,
  trailing,
}: AccountIdentityProps): ReactElement {
  const styles = useStyles();
  const hasAvatar = !useIsLargeText();
  return (
    <Card style={styles.card}>
      {hasAvatar && (
        <View aria-hidden style={styles.avatar}>
          {avatar}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        {detail}
      </View>
      <View>{trailing}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 2 },
}));

import Copy from 'lucide-react-native/icons/copy';
import Wifi from 'lucide-react-native/icons/wifi';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { useSnackbar } from '../../components/Snackbar';
import { Touchable } from '../../components/Touchable';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { usePlatform } from '../../hooks/usePlatform';
import {
  MAX_COMPACT_FONT_SCALE,
  createThemedStyles,
  lightColors,
  radii,
  spacing,
} from '../../theme';

export const AddressCard = memo(function AddressCard({ url }: { url: string }): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  const { clipboard } = usePlatform();
  const showSnackbar = useSnackbar();
  // A browser adds the scheme, and the server redirects to the final slash.
  const address = url.replace(/^http:\/\/|\/$/g, '');

  function copyAddress(): void {
    clipboard.copyText(url);
    showSnackbar({ text: 'Address copied' });
  }

  return (
    <Card style={styles.card}>
      <Chip icon={Wifi} label="Live on your Wi-Fi" style={styles.chip} />
      <View accessible role="img" aria-label="QR code of the address" style={styles.code}>
        <QRCode
          value={url}
          size={isCompact ? 136 : 196}
          color={lightColors.textPrimary}
          backgroundColor={lightColors.surface}
        />
      </View>
      <AppText color="textSecondary" align="center" style={!isCompact && styles.hint}>
        Scan the code, or type this address into the browser on the big screen.
      </AppText>
      <Touchable aria-label={`Copy address ${address}`} onPress={copyAddress} style={styles.button}>
        <AppText
          variant="mono"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.address, !isCompact && styles.largeAddress]}>
          {address}
        </AppText>
        <Icon glyph={Copy} size={18} />
      </Touchable>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
  },
  chip: { alignSelf: 'center', marginBottom: 2 },
  // Scanners need dark modules inside a light margin, in the dark scheme too.
  code: { padding: 14, borderRadius: radii.input, backgroundColor: lightColors.surface },
  hint: { maxWidth: 270 },
  button: {
    maxWidth: '100%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  address: { flexShrink: 1, minWidth: 0 },
  largeAddress: { fontSize: 15, lineHeight: 22 },
}));

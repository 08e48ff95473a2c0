import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { type Tone, TONE_COLORS } from './tones';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: BannerAction;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} size={18} color={foreground} />
      <AppText variant="footnote" color={foreground} style={styles.text}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && ` ${message}`}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  text: { flex: 1, paddingVertical: 13 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isStacked = useIsLargeText();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} size={18} color={foreground} />
      <View style={[styles.content, !isStacked && styles.inlineContent]}>
        <AppText
          variant="footnote"
          color={foreground}
          style={[styles.text, !isStacked && styles.inlineText]}>
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
          {message !== undefined && ` ${message}`}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, isStacked ? styles.stackedAction : styles.inlineAction]}>
            <AppText
              variant="label"
              color={foreground}
              align={isStacked ? 'left' : 'right'}
              style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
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
  content: { flex: 1 },
  inlineContent: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { paddingVertical: 13 },
  inlineText: { flex: 1 },
  action: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  inlineAction: { maxWidth: '45%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});

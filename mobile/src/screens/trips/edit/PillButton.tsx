import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../../../theme';

interface PillButtonProps {
  icon: IconGlyph;
  label: string;
  accessibilityLabel: string;
  tone: 'accent' | 'neutral';
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks as small as a chip, within a touch target of full size. */
export function PillButton(props: PillButtonProps): ReactElement {
  const { icon, label, accessibilityLabel, tone, isDisabled = false, onPress } = props;
  const styles = useStyles();
  const color = tone === 'accent' ? 'accentText' : 'textPrimary';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.pill, styles[tone]]}>
        <Icon glyph={icon} size={15} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_TARGET, alignSelf: 'center', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  accent: { backgroundColor: colors.accentSurface },
  neutral: { backgroundColor: colors.surfaceMuted },
}));

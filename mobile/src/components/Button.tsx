import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  tonal: 'accentText',
  text: 'accentText',
  danger: 'dangerText',
} as const satisfies Record<string, ColorName>;

const MAX_LABEL_FONT_SCALES = { regular: MAX_FONT_SCALE, compact: MAX_COMPACT_FONT_SCALE };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconGlyph;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Set it where `label` alone is ambiguous, such as "Add" in a list. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}>
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
      {icon && !isLoading && <Icon glyph={icon} size={18} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALES[size]}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  regular: { minHeight: 52, paddingHorizontal: spacing.gutter, gap: spacing.sm },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, gap: 6 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surface,
    paddingVertical: spacing.sm - 1,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tonal: { backgroundColor: colors.accentSurface },
  text: { minHeight: MIN_TOUCH_TARGET },
  danger: { backgroundColor: colors.dangerSurface },
  disabled: { backgroundColor: colors.border },
}));

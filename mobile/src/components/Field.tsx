import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above a form control, and its error below. */
export function Field({ label, error, hint, style, children }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="mono" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <AppText role="alert" aria-live="polite" variant="footnote" color="dangerText">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { textTransform: 'lowercase' },
});

/** The frame that every form control draws around itself. */
export const useControlStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.dangerText },
}));

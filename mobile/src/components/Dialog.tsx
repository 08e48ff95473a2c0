import type { ReactElement, ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Title } from './Title';

const MARGIN = 10;

export interface DialogProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onClose: () => void;
  /** Called on iOS once the dialog has left the screen. */
  onDismissed?: () => void;
  /** While true, a tap outside and the back button only hide the keyboard. */
  hasUnsavedText?: boolean;
  /** A form's buttons, which stay in view above the keyboard while `children` scroll. */
  footer?: ReactElement;
  children: ReactNode;
}

/** A modal card at the bottom of the screen, within reach of a thumb and above the keyboard. */
export function Dialog({
  isVisible,
  title,
  onClose,
  onDismissed,
  hasUnsavedText = false,
  footer,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: Math.max(insets.bottom, MARGIN),
  };
  const requestClose = hasUnsavedText ? (): void => Keyboard.dismiss() : onClose;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
      onDismiss={onDismissed}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={MARGIN - margins.marginBottom}
        style={styles.backdrop}>
        {/* A screen reader skips the backdrop, so that it starts at the title. */}
        <Pressable
          testID="dialog-backdrop"
          accessible={false}
          importantForAccessibility="no"
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={requestClose} style={[styles.card, margins]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}>
            <Title>{title}</Title>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  card: {
    flexShrink: 1,
    marginHorizontal: MARGIN,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { padding: spacing.gutter, paddingTop: spacing.md },
}));

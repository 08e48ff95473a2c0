import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Title } from './Title';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the dialog and for Android's back button. */
  onClose: () => void;
  /** Called on iOS once the dialog has left the screen. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** A modal card at the bottom of the screen, within reach of a thumb and above the keyboard. */
export function Dialog({
  isVisible,
  title,
  onClose,
  onDismissed,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + spacing.xl, marginBottom: Math.max(insets.bottom, 10) };
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismissed}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close dialog"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View onAccessibilityEscape={onClose} style={[styles.card, margins]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Title>{title}</Title>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  card: {
    flexShrink: 1,
    marginHorizontal: 10,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xl },
}));

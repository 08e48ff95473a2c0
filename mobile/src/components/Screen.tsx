import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';

/** The space that content leaves at the bottom for the home bar and, on a tab, the tab bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return tabBarHeight === undefined
    ? Math.max(insets.bottom, spacing.lg)
    : tabBarHeight + spacing.lg;
}

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls or fills the screen itself, and sets its own padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const hasFooter = Boolean(footer);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the space that the footer leaves for the home bar.
      keyboardVerticalOffset={hasFooter ? spacing.sm - bottomClearance : 0}
      style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: hasFooter ? spacing.sm : bottomClearance },
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {hasFooter && (
        <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 14, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
}));

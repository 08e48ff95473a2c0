import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { Screen, useBottomClearance } from '../../components/Screen';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

interface EditorLayoutProps {
  header: ReactNode;
  /** Shown in a panel at the bottom. Text fields come last. */
  controls: ReactNode;
  /** The preview, which takes the remaining height. */
  children: ReactNode;
}

/** Scrolls only when the preview's minimum height does not fit, as with the keyboard open. */
export function EditorLayout({ header, controls, children }: EditorLayoutProps): ReactElement {
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealTextFields(): void {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealTextFields);
    return () => subscription.remove();
  }, []);

  return (
    <Screen header={header} isScrollable={false}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealTextFields}
        contentContainerStyle={styles.content}>
        <View style={styles.preview}>{children}</View>
        <View style={[styles.panel, { paddingBottom: bottomClearance }]}>{controls}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1 },
  preview: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  panel: {
    gap: 10,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

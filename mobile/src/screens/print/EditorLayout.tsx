import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen, useBottomClearance } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

export const EDITOR_SKELETON_HEIGHTS = [360, 76, 190];
/** A screen that leaves the preview less than this scrolls. */
const MIN_PREVIEW_HEIGHT = 220;

interface EditorLayoutProps {
  title: string;
  subtitle: string;
  exportButton: ReactNode;
  banner: ReactNode;
  /** Takes the height that the other parts leave. */
  preview: ReactNode;
  hint: ReactNode;
  /** A row of thumbnails. */
  strip: ReactNode;
  options: ReactNode;
  textFields: ReactNode;
}

/** While the keyboard is open, only the preview and the text fields stay, so that both are in view. */
export function EditorLayout(props: EditorLayoutProps): ReactElement {
  const { title, subtitle, exportButton, banner, preview, hint, strip, options, textFields } =
    props;
  const styles = useStyles();
  const bottomClearance = useBottomClearance();
  const isTyping = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealTextFields(): void {
    if (isTyping) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  const doneButton = (
    <IconButton icon={Check} label="Done" tone="primary" onPress={() => Keyboard.dismiss()} />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          action={isTyping ? doneButton : exportButton}
        />
      }
      isScrollable={false}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={revealTextFields}
        onContentSizeChange={revealTextFields}
        contentContainerStyle={styles.content}>
        {!isTyping && Boolean(banner) && <View style={styles.banner}>{banner}</View>}
        <View style={[styles.preview, !isTyping && { minHeight: MIN_PREVIEW_HEIGHT }]}>
          {preview}
        </View>
        {!isTyping && hint}
        {!isTyping && strip}
        <View style={[styles.panel, !isTyping && { paddingBottom: bottomClearance }]}>
          {!isTyping && options}
          {textFields}
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.xs },
  banner: { paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  preview: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  panel: {
    gap: 10,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

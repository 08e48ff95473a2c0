import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance } from '../../components/Screen';
import { spacing } from '../../theme';

/** The space that the overlay leaves for the status bar and the tab bar. */
export function useOverlayInsets(): { top: number; bottom: number } {
  return {
    top: useSafeAreaInsets().top + spacing.md,
    bottom: useBottomClearance() - spacing.md,
  };
}

interface MapOverlayProps {
  header: ReactNode;
  /** Round buttons in the corners above the footer. */
  leadingButton?: ReactNode;
  trailingButton?: ReactNode;
  footer: ReactNode;
}

/** Lays out the controls above the map. Touches between them reach the map. */
export function MapOverlay({
  header,
  leadingButton,
  trailingButton,
  footer,
}: MapOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, useOverlayInsets()]}>
      {header}
      <View style={styles.buttons}>
        <View>{leadingButton}</View>
        {trailingButton}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, gap: 10, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});

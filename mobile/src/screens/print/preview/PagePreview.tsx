import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { PrintPage } from '../../../domain/print/printPage';
import { ThemeProvider } from '../../../theme';
import { PAPER_SHADOW, printColors } from '../../../theme/printColors';
import { ElementPreview } from './ElementPreview';

interface PagePreviewProps {
  page: PrintPage;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** Draws a layout on the screen. It is a picture, so its parent names it for screen readers. */
export function PagePreview({ page, width, style }: PagePreviewProps): ReactElement {
  const scale = width / page.width;
  return (
    <View aria-hidden style={[styles.paper, { width, height: page.height * scale }, style]}>
      <ThemeProvider scheme="light">
        {page.elements.map((element, index) => (
          <ElementPreview key={index} element={element} scale={scale} />
        ))}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: printColors.paper,
    boxShadow: PAPER_SHADOW,
  },
});

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows } from '../../../theme';

export function SheetBackground({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

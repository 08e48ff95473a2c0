import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from '../../components/Card';
import { createThemedStyles, shadows, spacing } from '../../theme';

/** A card above the map, between the screen's gutters. */
export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Card isPadded={false} style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
}));

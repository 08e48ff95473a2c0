import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createThemedStyles, radii, shadows } from '../../theme';

/** Sits in the top left corner of its parent. */
export function LowResolutionBadge({ size = 26 }: { size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="Low resolution"
      style={[styles.badge, { width: size, height: size, margin: size / 5 }]}>
      <Icon glyph={TriangleAlert} size={size * 0.6} color="warningText" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
    boxShadow: shadows.card,
  },
}));

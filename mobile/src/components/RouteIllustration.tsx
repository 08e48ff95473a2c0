import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '../hooks/useLayoutSize';
import { createThemedStyles, radii, shadows, useTheme } from '../theme';
import { Icon, type IconGlyph } from './Icon';

const CANVAS = { width: 300, height: 240 };
/** In a smaller panel, the drawing is scaled down. */
const MIN_UNSCALED_SIZE = { width: 330, height: 200 };

/** Three tiles along a dotted route, with `icon` on the middle one. It takes the spare height. */
export function RouteIllustration({ icon }: { icon: IconGlyph }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const { width, height } = size ?? MIN_UNSCALED_SIZE;
  const scale = Math.min(1, width / MIN_UNSCALED_SIZE.width, height / MIN_UNSCALED_SIZE.height);
  const tiles = [
    { glyph: Camera, left: 12, top: 136, rotate: '-8deg' },
    { glyph: icon, left: 120, top: 84, rotate: '5deg' },
    { glyph: MapPin, left: 226, top: 46, rotate: '-4deg' },
  ];
  return (
    <View aria-hidden onLayout={onLayout} style={styles.panel}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg {...CANVAS}>
          <Path
            d="M44 166C72 72 112 44 152 116S232 170 258 78"
            fill="none"
            stroke={colors.accent}
            strokeWidth={3}
            strokeDasharray="1.5 9"
            strokeLinecap="round"
          />
        </Svg>
        {tiles.map(({ glyph, left, top, rotate }) => (
          <View key={left} style={[styles.tile, { left, top, transform: [{ rotate }] }]}>
            <Icon glyph={glyph} size={28} color="accentText" />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    flexGrow: 1,
    minHeight: 96,
    maxHeight: CANVAS.height,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
  canvas: { position: 'absolute', ...CANVAS },
  tile: {
    position: 'absolute',
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createThemedStyles, radii, shadows, useTheme } from '../theme';
import { Icon, type IconGlyph } from './Icon';

const CANVAS = { width: 300, height: 240 };
const MAX_WINDOW_SHARE = 0.28;

/** Three tiles along a dotted route, with `icon` on the middle one. */
export function RouteIllustration({ icon }: { icon: IconGlyph }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const height = Math.min(CANVAS.height, useWindowDimensions().height * MAX_WINDOW_SHARE);
  const tiles = [
    { glyph: Camera, left: 12, top: 136, rotate: '-8deg' },
    { glyph: icon, left: 120, top: 84, rotate: '5deg' },
    { glyph: MapPin, left: 226, top: 46, rotate: '-4deg' },
  ];
  return (
    <View aria-hidden style={[styles.panel, { height }]}>
      <View style={[CANVAS, { transform: [{ scale: height / CANVAS.height }] }]}>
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
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSurface,
  },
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

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Chip } from '../../components/Chip';
import { createThemedStyles, radii, shadows, useTheme } from '../../theme';
import { PinMarker } from './PinMarker';

const MAP_SIZE = 270;
const PARK_PATH = 'M150 20h90l10 70-80 14ZM10 190l60-14 14 80H10Z';
const STREET_PATH = 'M0 60 270 8M0 128 270 96M0 176 270 214M46 0l52 270M136 0l46 270M250 0l-22 270';
const RIVER_PATH = 'M-10 96C60 90 80 170 140 160s70 70 150 84';
const PINS = [
  { name: 'Best gelato', left: 22, top: 22 },
  { name: 'Sunset spot', left: 136, top: 76 },
  { name: 'For next time', left: 52, top: 166 },
];

export function PinIllustration(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.map}>
      <Svg width={MAP_SIZE} height={MAP_SIZE}>
        <Path d={PARK_PATH} fill={colors.visitedLand} />
        <Path d={RIVER_PATH} fill="none" stroke={colors.water} strokeWidth={26} />
        <Path d={STREET_PATH} fill="none" stroke={colors.coastline} strokeWidth={2} />
      </Svg>
      {PINS.map(({ name, ...position }) => (
        <View key={name} style={[styles.pin, position]}>
          <PinMarker />
          <Chip label={name} tone="neutral" style={styles.name} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.land,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
  pin: { position: 'absolute', alignItems: 'center', gap: 2 },
  name: { boxShadow: shadows.card },
}));

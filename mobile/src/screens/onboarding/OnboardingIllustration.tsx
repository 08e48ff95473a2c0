import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PisaDrawing, RomeDrawing, VeniceDrawing } from '../../components/drawings';
import { RouteSketch } from '../../components/RouteSketch';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';

const COUNTRY_CODES = ['IT'];
const ROME_TO_VENICE = [
  { lat: 41.89, lon: 12.49 },
  { lat: 43.77, lon: 11.26 },
  { lat: 43.72, lon: 10.4 },
  { lat: 45.44, lon: 12.34 },
];

const PRINTS = [
  { Drawing: VeniceDrawing, position: { right: '3%', top: '6%' }, rotate: '7deg' },
  { Drawing: PisaDrawing, position: { left: '4%', top: '32%' }, rotate: '-8deg' },
  { Drawing: RomeDrawing, position: { right: '3%', bottom: '6%' }, rotate: '5deg' },
] as const;

export function OnboardingIllustration(): ReactElement {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const printSize = size ? Math.min(size.width * 0.29, size.height * 0.42) : 0;
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      {size && (
        <View style={styles.sketch}>
          <RouteSketch points={ROME_TO_VENICE} countryCodes={COUNTRY_CODES} {...size} />
          {PRINTS.map(({ Drawing, position, rotate }) => (
            <View
              key={rotate}
              style={[styles.print, position, { width: printSize, transform: [{ rotate }] }]}>
              <View style={styles.picture}>
                <Drawing />
              </View>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    minHeight: 130,
    marginTop: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.water,
  },
  sketch: { position: 'absolute' },
  print: {
    position: 'absolute',
    aspectRatio: 1,
    padding: 5,
    borderRadius: radii.input,
    backgroundColor: colors.onPhoto,
    boxShadow: shadows.floating,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: radii.thumbnail },
}));

import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MedalDesign } from '../domain/awards/medal';
import { createThemedStyles, radii, shadows } from '../theme';
import { Flag } from './Flag';
import { Icon } from './Icon';
import { CityFace } from './medal/CityFace';
import { GrayFlag } from './medal/GrayFlag';
import { LandmarkFace } from './medal/LandmarkFace';
import { FACE_RATIO, MedalRim } from './medal/MedalRim';

interface MedalProps {
  design: MedalDesign;
  size: number;
  isLocked?: boolean;
}

function MedalFace({ design, size, isLocked }: Required<MedalProps>): ReactElement {
  switch (design.kind) {
    case 'country': {
      const CountryFlag = isLocked ? GrayFlag : Flag;
      return <CountryFlag countryCode={design.key} size={size} />;
    }
    case 'city':
      return <CityFace cityKey={design.key} size={size} isLocked={isLocked} />;
    case 'landmark':
      return (
        <LandmarkFace kind={design.landmarkKind ?? 'monument'} size={size} isLocked={isLocked} />
      );
  }
}

/** Decorative: the caller names the medal. */
export const Medal = memo(function Medal({
  design,
  size,
  isLocked = false,
}: MedalProps): ReactElement {
  const styles = useStyles();
  // A whole rim width keeps the picture centered on the pixel grid.
  const rimWidth = Math.round((size * (1 - FACE_RATIO)) / 2);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MedalRim kind={design.kind} size={size} isLocked={isLocked} />
      <View style={[styles.face, { margin: rimWidth }]}>
        <MedalFace design={design} size={size - 2 * rimWidth} isLocked={isLocked} />
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon glyph={Lock} size={13} color="textMuted" />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  face: { flex: 1, overflow: 'hidden', borderRadius: radii.pill },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));

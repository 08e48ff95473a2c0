import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getCenteredRect, getRectSize, type Rect } from '../../domain/map/plane';
import { createThemedStyles, radii } from '../../theme';
import { AppText } from '../AppText';
import { AssetImage } from '../AssetImage';

export interface PhotoMarkerProps {
  photoUri: string | null;
  /** A stop number, a range or a count. */
  badge: string;
  isSelected?: boolean;
}

/** Rectangles relative to the center of the photo. */
export interface PhotoMarkerLayout {
  photo: Rect;
  badge: Rect;
  frame: Rect;
}

const PHOTO_SIZE = 44;
const SELECTED_PHOTO_SIZE = 56;
const BADGE_HEIGHT = 20;
const BADGE_CHARACTER_WIDTH = 6.2;
const SHADOW_SIZE = 6;

export function layOutPhotoMarker({ badge, isSelected }: PhotoMarkerProps): PhotoMarkerLayout {
  const size = isSelected ? SELECTED_PHOTO_SIZE : PHOTO_SIZE;
  const photo = getCenteredRect({ x: 0, y: 0 }, { width: size, height: size });
  const badgeWidth = Math.ceil(BADGE_HEIGHT + (badge.length - 1) * BADGE_CHARACTER_WIDTH);
  // A long badge grows over the photo too, so that it stays clear of the next marker.
  const right = photo.right + Math.min(badgeWidth - 14, 15);
  const top = photo.top - 8;
  return {
    photo,
    badge: { left: right - badgeWidth, top, right, bottom: top + BADGE_HEIGHT },
    frame: {
      left: Math.min(photo.left - SHADOW_SIZE, right - badgeWidth),
      top,
      right,
      bottom: photo.bottom + SHADOW_SIZE,
    },
  };
}

function getPosition(rect: Rect, frame: Rect): ViewStyle {
  return { left: rect.left - frame.left, top: rect.top - frame.top, ...getRectSize(rect) };
}

export const PhotoMarker = memo(function PhotoMarker(props: PhotoMarkerProps): ReactElement {
  const styles = useStyles();
  const { photo, badge, frame } = layOutPhotoMarker(props);
  return (
    <View style={getRectSize(frame)} aria-hidden>
      <View style={[styles.ring, props.isSelected && styles.selected, getPosition(photo, frame)]}>
        <AssetImage uri={props.photoUri} style={styles.photo} />
      </View>
      <View style={[styles.badge, getPosition(badge, frame)]}>
        <AppText variant="smallLabel" color="onAccent" allowFontScaling={false} numberOfLines={1}>
          {props.badge}
        </AppText>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  ring: {
    position: 'absolute',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onPhoto,
    boxShadow: `0 2px 6px -2px ${colors.backdrop}`,
  },
  selected: { padding: 2, borderWidth: 3, borderColor: colors.accent },
  photo: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.onPhoto,
    backgroundColor: colors.accent,
  },
}));

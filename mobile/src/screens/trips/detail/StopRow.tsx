import { sumBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { Icon } from '../../../components/Icon';
import { NumberBadge } from '../../../components/NumberBadge';
import { Touchable } from '../../../components/Touchable';
import { formatCount, formatLocalTime } from '../../../domain/format';
import type { RouteStop } from '../../../domain/trips/tripSummary';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useRootNavigation } from '../../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../../theme';

const THUMBNAIL_SIZE = 46;

interface StopRowProps {
  /** One stop, or several consecutive ones with the same name. */
  stops: RouteStop[];
  isSelected: boolean;
  onPress: () => void;
}

function useThumbnailCount(): number {
  const regularCount = useIsCompactWidth() ? 2 : 3;
  return useIsLargeText() ? 1 : regularCount;
}

/** The name selects the stop on the map, and the thumbnails open it in the blog. */
export function StopRow({ stops, isSelected, onPress }: StopRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const thumbnailCount = useThumbnailCount();
  const [stop] = stops;
  const photoCount = sumBy(stops, rowStop => rowStop.photoCount);
  const previewPhotos = stops.flatMap(rowStop => rowStop.previewPhotos).slice(0, thumbnailCount);
  const expandLabel = stops.length > 1 ? `Show ${formatCount(stops.length, 'stop')}` : undefined;
  const arrivalTime = formatLocalTime(stop.arrivedAt, stop.utcOffsetMinutes);
  const details = `${arrivalTime} · ${formatCount(photoCount, 'photo')}`;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        aria-label={`${stop.number}. ${stop.name}, ${details}`}
        accessibilityHint={expandLabel}
        onPress={onPress}
        style={styles.summary}>
        <NumberBadge value={stop.number} tone={isSelected ? 'primary' : 'accent'} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {stop.name}
          </AppText>
          <AppText variant="mono" color="textMuted">
            {details}
          </AppText>
          {expandLabel !== undefined && (
            <View style={styles.expandLabel}>
              <AppText variant="label" color="accentText">
                {expandLabel}
              </AppText>
              <Icon glyph={ChevronDown} size={15} color="accentText" />
            </View>
          )}
        </View>
      </Touchable>
      {photoCount > 0 && (
        <Touchable
          aria-label={`Photos of ${stop.name}`}
          onPress={() => navigation.navigate('Blog', { tripId: stop.tripId, stopId: stop.id })}
          style={styles.thumbnails}>
          {previewPhotos.map(photo => (
            <AssetImage key={photo.id} uri={photo.uri} style={styles.thumbnail} />
          ))}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: 10,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
  },
  selectedRow: { backgroundColor: colors.surfaceMuted },
  summary: { flex: 1, minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: 6 },
  expandLabel: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: 2 },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.thumbnail },
}));

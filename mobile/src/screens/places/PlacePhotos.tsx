import { clamp } from 'es-toolkit';
import Award from 'lucide-react-native/icons/award';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetImage } from '../../components/AssetImage';
import { Chip } from '../../components/Chip';
import { OverlayButton } from '../../components/OverlayButton';
import { Pager } from '../../components/Pager';
import { formatNumber } from '../../domain/format';
import type { VisitedPlace } from '../../domain/placeCard/visitedPlace';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../navigation/routes';
import { MIN_TOUCH_TARGET, spacing, ThemeProvider } from '../../theme';

interface PlacePhotosProps {
  /** Has at least one visit. */
  place: VisitedPlace;
  width: number;
}

export function PlacePhotos({ place, width }: PlacePhotosProps): ReactElement {
  const { stop, visits, hasMedal } = place;
  const navigation = useRootNavigation();
  const medalLabel = useIsCompactWidth() ? 'Medal' : 'Medal earned';
  const photos = useMemo(() => visits.flatMap(visit => visit.photos), [visits]);
  const [requestedIndex, setRequestedIndex] = useState(() =>
    photos.findIndex(photo => photo.stopId === stop.id),
  );
  const index = clamp(requestedIndex, 0, photos.length - 1);
  const { tripId, id: photoId } = photos[index];

  return (
    <>
      <Pager
        index={index}
        pageCount={photos.length}
        width={width}
        onIndexChange={setRequestedIndex}
        renderPage={pageIndex => (
          <AssetImage
            uri={photos[pageIndex].uri}
            label={`Your photo of ${stop.name}`}
            placeholderIconSize={36}
            style={StyleSheet.absoluteFill}
          />
        )}
      />
      <View style={styles.corner}>
        <OverlayButton
          icon={Maximize2}
          label="Open in the blog"
          onPress={() => navigation.push('Blog', { tripId, photoId })}
        />
      </View>
      <View style={styles.footer}>
        <View style={styles.chips}>
          {photos.length > 1 && (
            <ThemeProvider scheme="dark">
              <Chip
                tone="neutral"
                label={`${formatNumber(index + 1)} of ${formatNumber(photos.length)}`}
              />
            </ThemeProvider>
          )}
          {hasMedal && <Chip icon={Award} label={medalLabel} />}
        </View>
        {photos.length > 1 && (
          <>
            <OverlayButton
              icon={ChevronLeft}
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => setRequestedIndex(index - 1)}
            />
            <OverlayButton
              icon={ChevronRight}
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => setRequestedIndex(index + 1)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 10, right: spacing.sm },
  footer: {
    position: 'absolute',
    left: 14,
    right: spacing.sm,
    bottom: 7,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: 7,
    pointerEvents: 'none',
  },
});

import { FlashList, type ViewToken } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WorldTrip } from '../../domain/world/worldOverview';
import { spacing } from '../../theme';
import { CARD_HEIGHT, CarouselCard } from './CarouselCard';

export const CAROUSEL_HEIGHT = CARD_HEIGHT + spacing.sm;
const CARD_MARGIN = 4;
/** Lets the next card show at the edge of the screen. */
const NEXT_CARD_WIDTH = 20;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 250 };

interface TripCarouselProps {
  trips: WorldTrip[];
  /** Called when the user swipes to a trip or presses its button. */
  onLocate: (trip: WorldTrip) => void;
}

export function TripCarousel({ trips, onLocate }: TripCarouselProps): ReactElement {
  const currentIndexRef = useRef(0);
  const fullWidth = useWindowDimensions().width - 2 * (spacing.gutter - CARD_MARGIN);
  const itemWidth = trips.length > 1 ? fullWidth - NEXT_CARD_WIDTH : fullWidth;

  function locateVisibleTrip({ viewableItems }: { viewableItems: ViewToken<WorldTrip>[] }): void {
    const token = viewableItems.at(0);
    if (token && token.index !== null && token.index !== currentIndexRef.current) {
      currentIndexRef.current = token.index;
      onLocate(token.item);
    }
  }

  return (
    <View style={styles.carousel}>
      <FlashList
        horizontal
        data={trips}
        keyExtractor={trip => trip.id}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={locateVisibleTrip}
        contentContainerStyle={styles.content}
        renderItem={({ item: trip }) => (
          <View style={[styles.item, { width: itemWidth }]}>
            <CarouselCard trip={trip} onLocate={() => onLocate(trip)} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { height: CAROUSEL_HEIGHT },
  content: { paddingHorizontal: spacing.gutter - CARD_MARGIN },
  item: { paddingHorizontal: CARD_MARGIN },
});

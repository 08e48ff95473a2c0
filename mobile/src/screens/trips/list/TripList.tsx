import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useBottomClearance } from '../../../components/Screen';
import { formatDate } from '../../../domain/format';
import type { TripSummary } from '../../../domain/trips/tripSummary';
import { useRootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { FirstSyncCard } from '../../account/FirstSyncCard';
import { LatestSuggestionCard } from '../find/LatestSuggestionCard';
import { TripCard } from './TripCard';

function getYear(trip: TripSummary): string {
  return formatDate(trip.startDate, 'yyyy');
}

export function TripList({ trips }: { trips: TripSummary[] }): ReactElement {
  const navigation = useRootNavigation();
  const listRef = useRef<FlashListRef<TripSummary>>(null);
  const paddingBottom = useBottomClearance();
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={trips}
      keyExtractor={trip => trip.id}
      // A new trip at the top should come into view rather than keep the old first row in position.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ListHeaderComponent={
        <View style={styles.notices}>
          <LimitedAccessBanner />
          <FirstSyncCard />
          <LatestSuggestionCard />
        </View>
      }
      ListFooterComponent={
        <View style={styles.item}>
          <ListGroup>
            <ListRow
              icon={Sparkles}
              label="Find my trips"
              description="Search all your photos for more"
              onPress={() => navigation.navigate('FindTrips')}
            />
          </ListGroup>
        </View>
      }
      renderItem={({ item: trip, index }) => (
        <View style={styles.item}>
          {(index === 0 || getYear(trips[index - 1]) !== getYear(trip)) && (
            <AppText role="heading" variant="mono" color="accentText" style={styles.year}>
              {getYear(trip)}
            </AppText>
          )}
          <TripCard trip={trip} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingVertical: 2 },
  item: { gap: spacing.sm, paddingVertical: 7 },
  year: { paddingHorizontal: spacing.xs },
});

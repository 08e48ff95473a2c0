import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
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
      renderItem={({ item: trip, index }) => (
        <View style={styles.item}>
          {(index === 0 || getYear(trips[index - 1]) !== getYear(trip)) && (
            <View style={styles.yearRow}>
              <AppText role="heading" variant="mono" color="accentText">
                {getYear(trip)}
              </AppText>
              {index === 0 && (
                <Button
                  label="Find my trips"
                  icon={Sparkles}
                  variant="text"
                  size="compact"
                  onPress={() => navigation.navigate('FindTrips')}
                  style={styles.findButton}
                />
              )}
            </View>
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
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
  // The touch target reaches into the gaps above and below the row.
  findButton: { flexShrink: 1, marginVertical: -7, paddingHorizontal: 0 },
});

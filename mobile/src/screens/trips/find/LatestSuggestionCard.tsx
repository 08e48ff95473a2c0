import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useSnackbar } from '../../../components/Snackbar';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../domain/format';
import type { SuggestedTrip } from '../../../domain/suggestions/suggestedTrip';
import { useLibraryRevision } from '../../../hooks/useLibraryRevision';
import { useRootNavigation } from '../../../navigation/routes';
import {
  useAddSuggestedTripsTask,
  useFindRecentTripsTask,
  useGetSuggestionsQuery,
} from '../../../store/suggestionsApi';
import { radii, spacing } from '../../../theme';

/** Keeps the scan, and the city data that it loads, out of the app's start. */
const SCAN_DELAY_MS = 3000;

/** Looks for trips among new photos, and offers the latest suggestion that is still open. */
export function LatestSuggestionCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const showSnackbar = useSnackbar();
  const libraryRevision = useLibraryRevision();
  const latestSuggestion = useGetSuggestionsQuery().data?.at(0);
  const { start: findRecentTrips } = useFindRecentTripsTask();
  const addition = useAddSuggestedTripsTask();

  useEffect(() => {
    const timer = setTimeout(() => void findRecentTrips(), SCAN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [findRecentTrips, libraryRevision]);

  async function addTrip(suggestion: SuggestedTrip): Promise<void> {
    const outcome = await addition.start([suggestion]);
    if (outcome.status === 'succeeded') {
      navigation.navigate('TripDetail', { tripId: outcome.result[0], isNew: true });
    } else if (outcome.status === 'failed') {
      showSnackbar({ text: outcome.error.message });
    }
  }

  if (!latestSuggestion) {
    return null;
  }
  const { title, startDate, coverUri } = latestSuggestion;
  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('FindTrips')} style={styles.summary}>
        <AssetImage uri={coverUri} style={styles.cover} />
        <View style={styles.text}>
          <AppText variant="mono" color="accentText">
            found in your photos
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {`${title}, ${formatDate(startDate, 'MMMM yyyy')}`}
          </AppText>
        </View>
      </Touchable>
      <Button
        label="Add"
        accessibilityLabel={`Add ${title}`}
        variant="tonal"
        size="compact"
        isLoading={addition.state.status === 'running'}
        onPress={() => addTrip(latestSuggestion)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  cover: { width: 52, height: 52, borderRadius: radii.thumbnail },
  text: { flex: 1 },
});

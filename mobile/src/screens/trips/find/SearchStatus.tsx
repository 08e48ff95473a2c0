import CirclePause from 'lucide-react-native/icons/circle-pause';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCount, formatNumber } from '../../../domain/format';
import type { FindTripsProgress } from '../../../services/suggestions/findTrips';
import type { Task } from '../../../store/createTaskHook';
import { spacing } from '../../../theme';

interface SearchStatusProps {
  search: Task<void, void, FindTripsProgress>;
  tripCount: number;
}

export function SearchStatus({ search, tripCount }: SearchStatusProps): ReactElement {
  const { state, start, cancel } = search;
  // The suggestions are read a moment after the search has ended.
  if (state.status === 'succeeded' && tripCount > 0) {
    return (
      <Banner
        icon={Sparkles}
        tone="accent"
        title={`${formatCount(tripCount, 'trip')} found.`}
        message="Add the ones you want to keep."
      />
    );
  }
  if (state.status === 'cancelled') {
    return (
      <Banner
        icon={CirclePause}
        title="Search paused."
        message="It continues where it stopped."
        action={{ label: 'Continue', onPress: start }}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        title="The search stopped."
        message={state.error.message}
        action={{ label: 'Try again', onPress: start }}
      />
    );
  }

  const progress = state.status === 'running' ? state.progress : null;
  const { scannedCount, totalCount } = progress ?? { scannedCount: 0, totalCount: 0 };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">Reading your photos</AppText>
          <AppText variant="mono" color="textMuted">
            {progress
              ? `${formatNumber(scannedCount)} of ${formatNumber(totalCount)}`
              : 'newest first'}
          </AppText>
        </View>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel the search"
          variant="tonal"
          size="compact"
          onPress={cancel}
        />
      </View>
      <ProgressBar
        label="Reading your photos"
        completedCount={scannedCount}
        totalCount={totalCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});

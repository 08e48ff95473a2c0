import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FlagRow } from '../../../components/FlagRow';
import { Title } from '../../../components/Title';
import { formatTripTotals } from '../../../domain/trips/formatTripTotals';
import type { TripSummary } from '../../../domain/trips/tripSummary';
import { useSettings } from '../../../hooks/useSettings';
import { spacing } from '../../../theme';

/** A longer title is set smaller, so that it leaves the actions in view. */
const MAX_LARGE_TITLE_LENGTH = 40;

export function TripHeading({ trip }: { trip: TripSummary }): ReactElement {
  const { distanceUnit } = useSettings();
  const isTitleLong = trip.title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Title style={[styles.title, isTitleLong && styles.longTitle]}>{trip.title}</Title>
        <FlagRow countryCodes={trip.countryCodes} size={24} />
      </View>
      <AppText variant="mono" color="textMuted">
        {formatTripTotals(trip, distanceUnit)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  longTitle: { fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
});

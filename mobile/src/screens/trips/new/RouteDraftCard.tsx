import { sumBy } from 'es-toolkit';
import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FlagRow } from '../../../components/FlagRow';
import { MapContainer } from '../../../components/map/MapContainer';
import { RouteMap } from '../../../components/map/RouteMap';
import { ProgressBar } from '../../../components/ProgressBar';
import { formatCount, formatDistance, formatNumber } from '../../../domain/format';
import { getPathLengthMeters } from '../../../domain/geo/distance';
import type { RouteDraft, StopDraft } from '../../../domain/trips/routeDraft';
import { getVisitedCountryCodes } from '../../../domain/trips/tripSummary';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { useSettings } from '../../../hooks/useSettings';
import type { ScanProgress } from '../../../services/trips/scanRoute';
import { spacing, useTheme } from '../../../theme';
import { SkippedNotice } from '../SkippedNotice';

const MAP_PADDING = { top: spacing.sm, right: 0, bottom: 0, left: 0 };

function ScanStatus({ progress }: { progress: ScanProgress }): ReactElement {
  const { scannedCount, totalCount, route } = progress;
  return (
    <>
      <View style={styles.statusRow}>
        <AppText variant="heading">Finding your route</AppText>
        {totalCount > 0 && (
          <AppText variant="mono" color="textMuted">
            {`${formatNumber(scannedCount)} of ${formatNumber(totalCount)}`}
          </AppText>
        )}
      </View>
      <ProgressBar
        label="Finding your route"
        completedCount={scannedCount}
        totalCount={totalCount}
      />
      <AppText variant="mono" color="textMuted">
        {`${formatCount(route.stops.length, 'stop')} so far`}
      </AppText>
    </>
  );
}

function RouteTotals({ stops }: { stops: StopDraft[] }): ReactElement {
  const { distanceUnit } = useSettings();
  const photoCount = sumBy(stops, stop => stop.photos.length);
  const totals = [
    formatCount(stops.length, 'stop'),
    formatCount(photoCount, 'photo'),
    formatDistance(getPathLengthMeters(stops), distanceUnit),
  ];
  return (
    <>
      <View style={styles.statusRow}>
        <AppText variant="heading">Your route is ready</AppText>
        <FlagRow countryCodes={getVisitedCountryCodes(stops)} size={22} />
      </View>
      <AppText variant="mono" color="textMuted">
        {totals.join(' · ')}
      </AppText>
    </>
  );
}

interface RouteDraftCardProps {
  route: RouteDraft;
  /** Set while the scan is still adding to `route`. */
  progress?: ScanProgress;
}

export function RouteDraftCard({ route, progress }: RouteDraftCardProps): ReactElement {
  const { stops, skippedCount } = route;
  const { colors } = useTheme();
  const isCompactWidth = useIsCompactWidth();
  const countryCodes = useMemo(() => getVisitedCountryCodes(stops), [stops]);
  const mapStops = useMemo(
    () =>
      stops.map((stop, index) => ({
        ...stop,
        id: String(stop.arrivedAt),
        number: index + 1,
        photoUri: stop.photos[0].asset.uri,
      })),
    [stops],
  );
  return (
    <>
      <Card isPadded={false} style={[styles.card, isCompactWidth && styles.statusFirst]}>
        <View style={styles.map}>
          {stops.length > 0 ? (
            <RouteMap
              stops={mapStops}
              countryCodes={countryCodes}
              padding={MAP_PADDING}
              isInteractive={false}
            />
          ) : (
            <MapContainer>
              {() => (
                <ActivityIndicator
                  aria-hidden
                  color={colors.accent}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </MapContainer>
          )}
        </View>
        <View style={styles.status}>
          {progress ? <ScanStatus progress={progress} /> : <RouteTotals stops={stops} />}
        </View>
      </Card>
      <SkippedNotice skippedCount={skippedCount} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  // Below the map, the progress would be off a small screen.
  statusFirst: { flexDirection: 'column-reverse' },
  map: { flexGrow: 1, height: 170 },
  status: { gap: spacing.sm, padding: spacing.lg },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AssetImage } from '../../../components/AssetImage';
import { FlagRow } from '../../../components/FlagRow';
import { RouteSketch } from '../../../components/RouteSketch';
import { Scrim } from '../../../components/Scrim';
import { Touchable } from '../../../components/Touchable';
import { formatCount, formatDateRange } from '../../../domain/format';
import type { TripSummary } from '../../../domain/trips/tripSummary';
import { useIsCompactWidth } from '../../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../../theme';

const SKETCH_SIZE = 70;

export function TripCard({ trip }: { trip: TripSummary }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isCompactWidth = useIsCompactWidth();
  const details = [formatDateRange(trip), formatCount(trip.photoCount, 'photo')];
  return (
    <Touchable
      aria-label={[trip.title, ...details].join(', ')}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      style={styles.card}>
      <AssetImage
        uri={trip.coverPhoto?.uri ?? null}
        placeholderIconSize={36}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.flags}>
        <FlagRow countryCodes={trip.countryCodes} size={24} />
      </View>
      <View style={styles.footer}>
        <Scrim height="100%" />
        <View style={styles.text}>
          <AppText variant={isCompactWidth ? 'figure' : 'title'} color="onPhoto" numberOfLines={2}>
            {trip.title}
          </AppText>
          <AppText variant="mono" color="onPhoto">
            {details.join(isCompactWidth ? '\n' : ' · ')}
          </AppText>
        </View>
        {trip.outline.length > 0 && (
          <View style={styles.sketch}>
            <RouteSketch
              points={trip.outline}
              countryCodes={trip.countryCodes}
              width={SKETCH_SIZE}
              height={SKETCH_SIZE}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    minHeight: 236,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  flags: { padding: spacing.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    // The scrim fades in over this space, however tall the text is.
    paddingTop: 72,
  },
  text: { flex: 1, gap: spacing.xs },
  sketch: {
    margin: -spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.onPhoto,
  },
}));

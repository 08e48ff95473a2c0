import RouteOff from 'lucide-react-native/icons/route-off';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { MapContainer } from '../../../components/map/MapContainer';
import { useBottomClearance } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TripLoader } from '../../../components/TripLoader';
import type { TripDetail } from '../../../domain/trips/tripSummary';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { type StackScreenProps, useRootNavigation } from '../../../navigation/routes';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { UnavailableScreen } from '../UnavailableScreen';
import { ReplayCard } from './ReplayCard';
import { ReplayMap } from './ReplayMap';
import { useReplay } from './useReplay';

const TITLE = 'Route replay';

function RouteReplay({ trip, stops }: TripDetail): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isMotionReduced = useReducedMotion();
  const replay = useReplay({ stopCount: stops.length, isMotionReduced });
  const top = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomClearance();
  const footer = useLayoutSize();
  const footerHeight = footer.size?.height ?? 0;
  const mapPadding = useMemo(
    () => ({
      top: top + MIN_TOUCH_TARGET,
      right: spacing.lg,
      bottom: footerHeight,
      left: spacing.lg,
    }),
    [top, footerHeight],
  );
  return (
    <View style={styles.screen}>
      {footer.size && (
        <MapContainer>
          {size => (
            <ReplayMap
              stops={stops}
              countryCodes={trip.countryCodes}
              size={size}
              padding={mapPadding}
              stopIndex={replay.stopIndex}
              legProgress={replay.legProgress}
              isMotionReduced={isMotionReduced}
            />
          )}
        </MapContainer>
      )}
      <IconButton
        icon={X}
        label="Close"
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top }]}
      />
      <View onLayout={footer.onLayout} style={[styles.footer, { paddingBottom }]}>
        <ReplayCard trip={trip} stops={stops} replay={replay} />
      </View>
    </View>
  );
}

export function RouteReplayScreen({ route }: StackScreenProps<'RouteReplay'>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId} title={TITLE}>
      {/* The key restarts the replay when a sync adds or removes stops. */}
      {detail =>
        detail.stops.length > 1 ? (
          <RouteReplay key={detail.stops.length} {...detail} />
        ) : (
          <UnavailableScreen
            header={<ScreenHeader variant="modal" title={TITLE} />}
            icon={RouteOff}
            title="Nothing to replay"
            message="A replay needs at least two stops."
          />
        )
      }
    </TripLoader>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.water },
  closeButton: { position: 'absolute', left: spacing.gutter },
  footer: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: 0 },
}));

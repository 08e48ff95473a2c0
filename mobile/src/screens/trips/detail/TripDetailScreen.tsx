import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { RouteMap } from '../../../components/map/RouteMap';
import { TripLoader } from '../../../components/TripLoader';
import type { TripDetail } from '../../../domain/trips/tripSummary';
import type { StackScreenProps } from '../../../navigation/routes';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../../theme';
import { NewMedalsCard } from '../../awards/NewMedalsCard';
import { LibraryNotices } from '../library/LibraryNotices';
import { SkippedNotice } from '../SkippedNotice';
import { useSheetHeights } from './sheetLayout';
import { StopSheet } from './StopSheet';
import { TripActions } from './TripActions';
import { TripDetailSkeleton } from './TripDetailSkeleton';
import { TripHeading } from './TripHeading';
import { TripMenu } from './TripMenu';

type ScreenProps = StackScreenProps<'TripDetail'>;

function TripOverview({ trip, stops, route, navigation }: TripDetail & ScreenProps): ReactElement {
  const { tripId, isNew = false, skippedCount = 0 } = route.params;
  const styles = useStyles();
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const toolbarTop = useSafeAreaInsets().top + spacing.md;
  const toolbarBottom = toolbarTop + MIN_TOUCH_TARGET;
  const [isSheetCollapsed, setIsSheetCollapsed] = useState(false);
  const { collapsedHeight, restingHeight } = useSheetHeights();
  const sheetHeight = isSheetCollapsed ? collapsedHeight : restingHeight;

  const mapStops = useMemo(
    () => stops.map(stop => ({ ...stop, photoUri: stop.previewPhotos.at(0)?.uri ?? null })),
    [stops],
  );
  const mapPadding = useMemo(
    () => ({ top: toolbarBottom, right: 0, bottom: sheetHeight, left: 0 }),
    [toolbarBottom, sheetHeight],
  );

  return (
    <View style={styles.screen}>
      <RouteMap
        stops={mapStops}
        countryCodes={trip.countryCodes}
        padding={mapPadding}
        selectedStopId={selectedStopId}
        onStopPress={setSelectedStopId}
        onClearSelection={() => setSelectedStopId(null)}
      />
      <View style={[styles.toolbar, { top: toolbarTop }]}>
        <IconButton
          icon={ArrowLeft}
          label="Back"
          onPress={() => navigation.goBack()}
          style={styles.leadingButton}
        />
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => navigation.navigate('ShareTrip', { tripId })}
        />
        <TripMenu trip={trip} />
      </View>
      <View style={[styles.toolbar, { bottom: sheetHeight + spacing.md }]}>
        {stops.length > 1 && (
          <IconButton
            icon={Play}
            label="Replay the route"
            onPress={() => navigation.navigate('RouteReplay', { tripId })}
          />
        )}
      </View>
      <StopSheet
        trip={trip}
        stops={stops}
        topInset={toolbarBottom + spacing.md}
        selectedStopId={selectedStopId}
        onSelectStop={setSelectedStopId}
        onCollapsedChange={setIsSheetCollapsed}
        header={
          <View style={styles.sheetHeader}>
            <TripHeading trip={trip} />
            <TripActions tripId={tripId} />
            <SkippedNotice
              skippedCount={skippedCount}
              action={{ label: 'OK', onPress: () => navigation.setParams({ skippedCount: 0 }) }}
            />
            {isNew && <NewMedalsCard tripId={tripId} />}
            <LibraryNotices key={tripId} trip={trip} />
          </View>
        }
      />
    </View>
  );
}

export function TripDetailScreen(props: ScreenProps): ReactElement {
  return (
    <TripLoader tripId={props.route.params.tripId} title="Trip" skeleton={<TripDetailSkeleton />}>
      {detail => <TripOverview {...detail} {...props} />}
    </TripLoader>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.water },
  toolbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leadingButton: { marginRight: 'auto' },
  sheetHeader: { gap: spacing.md, paddingHorizontal: spacing.gutter },
}));

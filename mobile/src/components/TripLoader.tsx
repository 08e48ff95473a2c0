import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';

import type { TripDetail } from '../domain/trips/tripSummary';
import { useRootNavigation } from '../navigation/routes';
import { useGetTripQuery } from '../store/tripsApi';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface TripLoaderProps {
  tripId: string;
  /** The screen's title until the trip is loaded. */
  title: string;
  /** A whole screen that replaces the default skeleton. */
  skeleton?: ReactElement;
  children: (detail: TripDetail) => ReactElement;
}

/** The loading, failed and deleted states that every screen about one trip shares. */
export function TripLoader({ tripId, title, skeleton, children }: TripLoaderProps): ReactElement {
  const navigation = useRootNavigation();
  const tripQuery = useGetTripQuery(tripId);
  const isDeleted = tripQuery.error?.code === 'trip_not_found';

  if (tripQuery.currentData && !isDeleted) {
    return children(tripQuery.currentData);
  }
  if (skeleton && !tripQuery.error) {
    return skeleton;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isDeleted ? (
        <EmptyState
          icon={RouteOff}
          title="This trip is gone"
          message="It was deleted, here or on another of your phones.">
          <Button
            label="Back to my trips"
            onPress={() => navigation.popTo('Tabs', { screen: 'Trips' })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={tripQuery} skeletonHeights={[300, 72, 72, 72]} />
      )}
    </Screen>
  );
}

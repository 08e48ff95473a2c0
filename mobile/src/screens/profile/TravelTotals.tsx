import { sumBy } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Totals } from '../../components/Totals';
import { convertDistance, pluralize } from '../../domain/format';
import { useSettings } from '../../hooks/useSettings';
import { useGetTripsQuery } from '../../store/tripsApi';

export function TravelTotals(): ReactElement {
  const { distanceUnit } = useSettings();
  const { data: trips, isError, refetch } = useGetTripsQuery();

  if (isError) {
    return (
      <Banner
        icon={TriangleAlert}
        title="We couldn’t add up your trips."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!trips) {
    return <Skeleton height={65} />;
  }

  const stopCount = sumBy(trips, trip => trip.stopCount);
  const distanceMeters = sumBy(trips, trip => trip.distanceMeters);
  return (
    <Card isPadded={false}>
      <Totals
        totals={[
          { value: trips.length, label: pluralize(trips.length, 'trip') },
          { value: stopCount, label: pluralize(stopCount, 'stop') },
          { value: convertDistance(distanceMeters, distanceUnit), label: distanceUnit },
        ]}
      />
    </Card>
  );
}

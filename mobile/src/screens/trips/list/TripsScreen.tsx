import { sumBy } from 'es-toolkit';
import Mountain from 'lucide-react-native/icons/mountain';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatCount } from '../../../domain/format';
import type { TabScreenProps } from '../../../navigation/routes';
import { useGetTripsQuery } from '../../../store/tripsApi';
import { FirstSyncCard } from '../../account/FirstSyncCard';
import { TripList } from './TripList';

export function TripsScreen({ navigation }: TabScreenProps<'Trips'>): ReactElement {
  const tripsQuery = useGetTripsQuery();
  const trips = tripsQuery.data;

  function openNewTrip(): void {
    navigation.navigate('NewTrip');
  }

  if (!trips) {
    return (
      <Screen header={<ScreenHeader variant="tab" title="Trips" />}>
        <QueryFallback query={tripsQuery} skeletonHeights={[236, 236, 236]} />
      </Screen>
    );
  }

  if (trips.length === 0) {
    return (
      <Screen header={<ScreenHeader variant="tab" title="Trips" />}>
        <LimitedAccessBanner />
        <FirstSyncCard />
        <EmptyState icon={Mountain} title="No trips yet — create one from your photos.">
          <Button
            label="Find my trips"
            icon={Sparkles}
            onPress={() => navigation.navigate('FindTrips')}
          />
          <Button label="New trip" icon={Plus} variant="secondary" onPress={openNewTrip} />
        </EmptyState>
      </Screen>
    );
  }

  const photoCount = sumBy(trips, trip => trip.photoCount);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          variant="tab"
          title="Trips"
          subtitle={`${formatCount(trips.length, 'trip')} · ${formatCount(photoCount, 'photo')}`}
          action={<Button label="New trip" icon={Plus} size="compact" onPress={openNewTrip} />}
        />
      }>
      <TripList trips={trips} />
    </Screen>
  );
}

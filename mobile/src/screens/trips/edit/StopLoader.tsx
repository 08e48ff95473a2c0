import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { StopWithPhotos } from '../../../domain/trips/tripSummary';
import { useRootNavigation } from '../../../navigation/routes';
import { useGetStopWithPhotosQuery } from '../../../store/editApi';

interface StopLoaderProps {
  stopId: string;
  /** The screen's title until the stop is loaded. */
  title: string;
  children: (stop: StopWithPhotos) => ReactElement;
}

/** The loading, failed and deleted states of a screen about one stop. */
export function StopLoader({ stopId, title, children }: StopLoaderProps): ReactElement {
  const navigation = useRootNavigation();
  const stopQuery = useGetStopWithPhotosQuery(stopId);
  const stop = stopQuery.currentData;
  const isRemoved = stopQuery.error?.code === 'stop_not_found' || stop?.photos.length === 0;

  if (stop && !isRemoved) {
    return children(stop);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isRemoved ? (
        <EmptyState
          icon={MapPinOff}
          title="This stop is gone"
          message="The trip was changed, here or on another of your phones.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <QueryFallback query={stopQuery} skeletonHeights={[170, 112, 112]} />
      )}
    </Screen>
  );
}

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { StopWithPhotos } from '../../../domain/trips/tripSummary';
import { useGetStopWithPhotosQuery } from '../../../store/editApi';
import { UnavailableScreen } from '../UnavailableScreen';

interface StopLoaderProps {
  stopId: string;
  /** The screen's title until the stop is loaded. */
  title: string;
  children: (stop: StopWithPhotos) => ReactElement;
}

/** The loading, failed and deleted states of a screen about one stop. */
export function StopLoader({ stopId, title, children }: StopLoaderProps): ReactElement {
  const stopQuery = useGetStopWithPhotosQuery(stopId);
  const stop = stopQuery.currentData;
  const isRemoved = stopQuery.error?.code === 'stop_not_found' || stop?.photos.length === 0;
  const header = <ScreenHeader title={title} />;

  if (isRemoved) {
    return (
      <UnavailableScreen
        header={header}
        icon={MapPinOff}
        title="This stop is gone"
        message="The trip was changed, here or on another of your phones."
      />
    );
  }
  if (stop) {
    return children(stop);
  }
  return (
    <Screen header={header}>
      <QueryFallback query={stopQuery} skeletonHeights={[170, 112, 112]} />
    </Screen>
  );
}

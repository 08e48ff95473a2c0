import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TripLoader } from '../../components/TripLoader';
import type { TripSummary } from '../../domain/trips/tripSummary';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import type { StackScreenProps } from '../../navigation/routes';
import { canListPhotos } from '../../platform/photoLibrary';
import { useGetPhotoPermissionQuery } from '../../store/photoLibraryApi';
import { EndedShow, FailedShow } from './EndedShow';
import { PhotoAccessPrompt } from './PhotoAccessPrompt';
import { RunningShow } from './RunningShow';
import { useSlideshow } from './useSlideshow';

const TITLE = 'Show on TV';

function TripShow({ trip }: { trip: TripSummary }): ReactElement {
  const hasWifi = useNetworkStatus().wifiAddress !== null;
  const permissionQuery = useGetPhotoPermissionQuery();
  const permission = permissionQuery.data;
  const canReadPhotos = permission !== undefined && canListPhotos(permission);
  const { state, startShow, stopShow } = useSlideshow(trip.id, {
    canStart: hasWifi && canReadPhotos,
  });

  if (state.status === 'running' && state.progress) {
    return (
      <RunningShow {...state.progress} title={TITLE} subtitle={trip.title} onStop={stopShow} />
    );
  }

  function renderContent(): ReactElement {
    if (permission && !canReadPhotos) {
      return <PhotoAccessPrompt access={permission.access} />;
    }
    if (!hasWifi) {
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re not on Wi-Fi"
          message="Connect to the same network as the screen."
        />
      );
    }
    switch (state.status) {
      case 'succeeded':
        return <EndedShow reason={state.result} onRestart={startShow} />;
      case 'cancelled':
        return <EndedShow reason="stopped" onRestart={startShow} />;
      case 'failed':
        return <FailedShow error={state.error} onRestart={startShow} />;
      default:
        return <QueryFallback query={permissionQuery} skeletonHeights={[410, 132]} />;
    }
  }

  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={trip.title} />}>{renderContent()}</Screen>
  );
}

export function ShowOnTvScreen({ route }: StackScreenProps<'ShowOnTv'>): ReactElement {
  return (
    <TripLoader tripId={route.params.tripId} title={TITLE}>
      {({ trip }) => <TripShow key={trip.id} trip={trip} />}
    </TripLoader>
  );
}

import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { useGetPrintSourceQuery } from '../../store/printApi';
import { TripQueryLoader } from '../print/TripQueryLoader';
import { NoPhotosScreen } from '../trips/NoPhotosScreen';
import { ShareComposer } from './ShareComposer';

export function ShareTripScreen({ route }: StackScreenProps<'ShareTrip'>): ReactElement {
  const { tripId, photoId } = route.params;
  const query = useGetPrintSourceQuery(tripId);
  return (
    <TripQueryLoader tripId={tripId} title="Share" query={query} skeletonHeights={[290, 115, 115]}>
      {source =>
        source.photos.length > 0 ? (
          <ShareComposer source={source} initialPhotoId={photoId} />
        ) : (
          <NoPhotosScreen title="Share" tripId={tripId} purpose="share" />
        )
      }
    </TripQueryLoader>
  );
}

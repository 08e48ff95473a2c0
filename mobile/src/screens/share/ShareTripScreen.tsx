import type { ReactElement } from 'react';

import type { StackScreenProps } from '../../navigation/routes';
import { PrintSourceLoader } from '../print/PrintSourceLoader';
import { NoPhotosScreen } from '../trips/NoPhotosScreen';
import { ShareComposer } from './ShareComposer';

export function ShareTripScreen({ route }: StackScreenProps<'ShareTrip'>): ReactElement {
  const { tripId, photoId } = route.params;
  return (
    <PrintSourceLoader tripId={tripId} title="Share">
      {source =>
        source.photos.length > 0 ? (
          <ShareComposer source={source} initialPhotoId={photoId} />
        ) : (
          <NoPhotosScreen title="Share" tripId={tripId} purpose="share" />
        )
      }
    </PrintSourceLoader>
  );
}

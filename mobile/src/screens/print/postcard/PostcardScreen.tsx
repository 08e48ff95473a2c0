import type { ReactElement } from 'react';

import { findCoverPhoto } from '../../../domain/print/printSource';
import type { StackScreenProps } from '../../../navigation/routes';
import { useGetPrintSourceQuery } from '../../../store/printApi';
import { ProGate } from '../../pro/ProGate';
import { NoPhotosScreen } from '../../trips/NoPhotosScreen';
import { EDITOR_SKELETON_HEIGHTS } from '../EditorLayout';
import { findLocalPhoto } from '../findLocalPhoto';
import { TripQueryLoader } from '../TripQueryLoader';
import { POSTCARD_TITLE, PostcardEditor } from './PostcardEditor';
import { PostcardIllustration } from './PostcardIllustration';

export function PostcardScreen({ route }: StackScreenProps<'Postcard'>): ReactElement {
  const { tripId, photoId } = route.params;
  const query = useGetPrintSourceQuery(tripId);
  return (
    <TripQueryLoader
      tripId={tripId}
      title={POSTCARD_TITLE}
      query={query}
      skeletonHeights={EDITOR_SKELETON_HEIGHTS}>
      {source => {
        const photo = findLocalPhoto(source, photoId) ?? findCoverPhoto(source);
        return (
          <ProGate
            title={POSTCARD_TITLE}
            headline="Send your own view"
            message="Pro turns your photos into postcards to print at home, in colour, black and white or sepia."
            illustration={<PostcardIllustration photo={photo} />}>
            {photo ? (
              <PostcardEditor source={source} initialPhoto={photo} />
            ) : (
              <NoPhotosScreen title={POSTCARD_TITLE} tripId={tripId} purpose="print" />
            )}
          </ProGate>
        );
      }}
    </TripQueryLoader>
  );
}

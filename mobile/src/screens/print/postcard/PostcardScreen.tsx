import type { ReactElement } from 'react';

import { findCoverPhoto } from '../../../domain/print/printPhoto';
import type { StackScreenProps } from '../../../navigation/routes';
import { ProGate } from '../../pro/ProGate';
import { NoPhotosScreen } from '../../trips/NoPhotosScreen';
import { PrintSourceLoader } from '../PrintSourceLoader';
import { POSTCARD_TITLE, PostcardEditor } from './PostcardEditor';
import { PostcardIllustration } from './PostcardIllustration';

export function PostcardScreen({ route }: StackScreenProps<'Postcard'>): ReactElement {
  const { tripId, photoId } = route.params;
  return (
    <PrintSourceLoader tripId={tripId} title={POSTCARD_TITLE}>
      {source => {
        const photo = source.photos.find(({ id }) => id === photoId) ?? findCoverPhoto(source);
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
    </PrintSourceLoader>
  );
}

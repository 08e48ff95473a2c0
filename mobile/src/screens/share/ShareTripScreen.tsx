import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LimitedAccessBanner } from '../../components/LimitedAccessBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { PrintSourceLoader } from '../print/PrintSourceLoader';
import { ShareComposer } from './ShareComposer';

export function ShareTripScreen({
  route,
  navigation,
}: StackScreenProps<'ShareTrip'>): ReactElement {
  const { tripId, photoId } = route.params;
  return (
    <PrintSourceLoader tripId={tripId} title="Share">
      {source =>
        source.photos.length > 0 ? (
          <ShareComposer source={source} initialPhotoId={photoId} />
        ) : (
          <Screen header={<ScreenHeader title="Share" />}>
            <LimitedAccessBanner />
            <EmptyState
              icon={ImageOff}
              title="No photos to share"
              message="This trip’s photos are hidden or aren’t on this phone, and videos aren’t shared.">
              <Button
                label="Edit trip"
                onPress={() => navigation.navigate('EditTrip', { tripId })}
              />
            </EmptyState>
          </Screen>
        )
      }
    </PrintSourceLoader>
  );
}

import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { Banner } from '../../../components/Banner';
import type { TripSummary } from '../../../domain/trips/tripSummary';
import { NewPhotosCard } from './NewPhotosCard';
import { PlaceholderBanner } from './PlaceholderBanner';
import { useLibraryStatus } from './useLibraryStatus';

/** Keeps the open trip in step with the photo library, and tells the traveller what differs. */
export function LibraryNotices({ trip }: { trip: TripSummary }): ReactElement {
  const { status, hasFailed, checkLibrary, clearNewAssets } = useLibraryStatus(trip);

  if (hasFailed) {
    return (
      <Banner
        icon={ImageOff}
        title="We couldn’t check your photos."
        action={{ label: 'Try again', onPress: checkLibrary }}
      />
    );
  }
  return (
    <>
      {status && status.newAssets.length > 0 && (
        <NewPhotosCard tripId={trip.id} assets={status.newAssets} onAnswered={clearNewAssets} />
      )}
      {status && status.placeholderCount > 0 && <PlaceholderBanner status={status} />}
      {trip.stopCount > 0 && trip.photoCount === 0 && (
        <Banner
          icon={ImageOff}
          tone="accent"
          title="This trip’s photos are no longer on this phone."
          message="Restore them and they come back with their captions."
        />
      )}
    </>
  );
}

import { maxBy, sumBy } from 'es-toolkit';

import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { Geocoder } from '../places/geocoder';
import type { ClusteredStop } from '../trips/StopClusterer';
import {
  chooseCoverPhoto,
  countCoverCandidates,
  getVisitedCountryCodes,
} from '../trips/tripSummary';
import type { SuggestedTrip } from './suggestedTrip';

const STOP_BATCH_SIZE = 200;

/** What the card of a trip with `clusteredStops` would show. Null when there are none. */
export async function summarizeStops(
  clusteredStops: readonly ClusteredStop[],
  geocoder: Geocoder,
  checkpoint: Checkpoint,
): Promise<Pick<SuggestedTrip, 'photoCount' | 'countryCodes' | 'coverUri'> | null> {
  const stops = await mapInBatches(
    clusteredStops,
    stop => {
      const { inTransit } = stop;
      const photos = stop.photos.map(photo => photo.asset);
      return {
        inTransit,
        photos,
        countryCode: geocoder.findCountryCode(stop),
        coverCandidateCount: countCoverCandidates({ inTransit, photos }),
      };
    },
    { batchSize: STOP_BATCH_SIZE, checkpoint },
  );
  const cover = chooseCoverPhoto(maxBy(stops, stop => stop.coverCandidateCount)?.photos ?? []);
  if (!cover) {
    return null;
  }
  return {
    photoCount: sumBy(stops, stop => stop.photos.length),
    countryCodes: getVisitedCountryCodes(stops),
    coverUri: cover.uri,
  };
}

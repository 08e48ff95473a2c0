import { type Checkpoint, mapInBatches } from '../mapInBatches';
import type { PlaceData } from '../places/placeData';
import { describeStop, NAMING_BATCH_SIZE } from '../trips/describeStop';
import type { TitleStop } from '../trips/suggestTripTitle';
import { countPhotoDays, countPhotos, type StayPoint } from './stayPoints';

const MIN_SAMPLE_COUNT = 24;

/** The stay points that hold every `stride`th photo, with only those photos counted. */
function sampleStayPoints(stayPoints: readonly StayPoint[], stride: number): StayPoint[] {
  const samples: StayPoint[] = [];
  let unsampledCount = 0;
  for (const stayPoint of stayPoints) {
    unsampledCount += stayPoint.photoCount;
    if (unsampledCount >= stride) {
      samples.push({ ...stayPoint, photoCount: Math.floor(unsampledCount / stride) });
      unsampledCount %= stride;
    }
  }
  return samples;
}

/** Naming is the main cost of a search, and a title needs only each place's share of the photos. */
export function sampleTitleStops(
  stayPoints: readonly StayPoint[],
  placeData: PlaceData,
  checkpoint: Checkpoint,
): Promise<TitleStop[]> {
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, countPhotoDays(stayPoints));
  const stride = Math.max(1, Math.floor(countPhotos(stayPoints) / sampleCount));
  return mapInBatches(
    sampleStayPoints(stayPoints, stride),
    ({ lat, lon, startTime, photoCount }) => ({
      ...describeStop({ lat, lon, arrivedAt: startTime, inTransit: false, photos: [] }, placeData),
      inTransit: false,
      photos: { length: photoCount },
    }),
    { batchSize: NAMING_BATCH_SIZE, checkpoint },
  );
}

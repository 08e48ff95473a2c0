import { v4 as createRandomUuid } from 'uuid';

import { splitIntoBatches } from '../../database/batches';
import { ALL_TIME, savePhotoLinks } from '../../database/photos';
import { saveRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import type { CountProgress } from '../../domain/progress';
import type { Stop, Trip } from '../../domain/records';
import type { DateRange } from '../../domain/time';
import { createPhotoLinker } from '../../domain/trips/photoLinks';
import { createStopId } from '../../domain/trips/recordIds';
import type { RouteDraft, StopDraft } from '../../domain/trips/routeDraft';
import { tripDatesSchema, tripTitleSchema } from '../../domain/trips/tripForm';
import { parseInput } from '../parseInput';
import { createCheckpoint, type TaskOptions } from '../scheduling';
import { refreshTripAndAwards } from './refreshTrip';

export interface NewTrip {
  title: string;
  dates: DateRange;
  route: RouteDraft;
}

/** Resolves with the trip's id. A failure or an aborted `signal` leaves nothing saved. */
export async function createTrip(
  database: Database,
  { title, dates, route }: NewTrip,
  { signal, onProgress }: TaskOptions<CountProgress> = {},
): Promise<string> {
  const trip: Trip = {
    id: createRandomUuid(),
    title: parseInput(tripTitleSchema, title),
    ...parseInput(tripDatesSchema, dates),
    coverPhotoId: null,
    createdAt: Date.now(),
  };
  const toStop = (draft: StopDraft): Stop => ({
    ...draft,
    id: createStopId(trip.id, draft.arrivedAt),
    tripId: trip.id,
  });
  const linkPhoto = createPhotoLinker(trip.id);
  const checkpoint = createCheckpoint(signal);
  const photos = route.stops.flatMap(stop => stop.photos);

  await database.transaction().execute(async transaction => {
    await saveRecords(transaction, 'trip', [trip]);
    for (const stops of splitIntoBatches(route.stops)) {
      await saveRecords(transaction, 'stop', stops.map(toStop));
      await checkpoint();
    }
    let completedCount = 0;
    for (const batch of splitIntoBatches(photos)) {
      await savePhotoLinks(transaction, batch.map(linkPhoto));
      completedCount += batch.length;
      onProgress?.({ completedCount, totalCount: photos.length });
      await checkpoint();
    }
    await refreshTripAndAwards(transaction, trip.id, ALL_TIME);
    await checkpoint();
  });
  return trip.id;
}

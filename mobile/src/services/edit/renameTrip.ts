import { updateRecords } from '../../database/records';
import type { Database } from '../../database/schema';
import { tripTitleSchema } from '../../domain/trips/tripForm';
import { parseInput } from '../parseInput';

export interface TripRename {
  tripId: string;
  title: string;
}

/** No total or medal depends on the title, so the trip is not refreshed. */
export async function renameTrip(database: Database, rename: TripRename): Promise<void> {
  const title = parseInput(tripTitleSchema, rename.title);
  await updateRecords(database, 'trip', [rename.tripId], { title });
}

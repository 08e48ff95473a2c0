import type { SuggestedTrip } from '../../domain/suggestions/suggestedTrip';
import type { ServiceContext } from '../context';
import { UserError } from '../errors';
import type { TaskOptions } from '../scheduling';
import { createTrip } from '../trips/createTrip';
import { scanRoute } from '../trips/scanRoute';

export interface AddTripsProgress {
  currentSuggestion: SuggestedTrip;
  addedCount: number;
  totalCount: number;
}

/**
 * Resolves with the new trips' ids. After a failure or a cancel, the trips added so far stay. A
 * suggestion whose photos were deleted is reported after the others are added.
 */
export async function addSuggestedTrips(
  { database, device }: ServiceContext,
  suggestions: SuggestedTrip[],
  { signal, onProgress }: TaskOptions<AddTripsProgress> = {},
): Promise<string[]> {
  const tripIds: string[] = [];
  const emptyTitles: string[] = [];
  for (const suggestion of suggestions) {
    onProgress?.({
      currentSuggestion: suggestion,
      addedCount: tripIds.length,
      totalCount: suggestions.length,
    });
    const { title, startDate, endDate } = suggestion;
    const dates = { startDate, endDate };
    const route = await scanRoute(device.photoLibrary, dates, { signal });
    if (route.stops.length === 0) {
      emptyTitles.push(`“${title}”`);
    } else {
      tripIds.push(await createTrip(database, { title, dates, route }, { signal }));
    }
  }
  if (emptyTitles.length > 0) {
    throw new UserError(
      'photos_not_found',
      `The photos of ${emptyTitles.join(', ')} are no longer on this phone.`,
    );
  }
  return tripIds;
}

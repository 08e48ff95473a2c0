import type { Database } from '../../database/schema';
import { getTripSummaries } from '../../database/trips';
import { getVisitedKeys } from '../../database/visits';
import { countTravelDays } from '../../domain/world/countTravelDays';
import { toWorldTrip, type WorldOverview } from '../../domain/world/worldOverview';

export async function getWorldOverview(database: Database): Promise<WorldOverview> {
  const trips = await getTripSummaries(database);
  return {
    trips: trips.map(toWorldTrip),
    countryCodes: await getVisitedKeys(database, 'country'),
    cityCount: (await getVisitedKeys(database, 'city')).length,
    dayCount: countTravelDays(trips),
  };
}

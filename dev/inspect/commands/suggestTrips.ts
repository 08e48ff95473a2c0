import { Command } from 'commander';

import { loadPlaceData } from '../../../mobile/src/domain/places/placeData';
import { toStayPoints } from '../../../mobile/src/domain/suggestions/stayPoints';
import { suggestTrips } from '../../../mobile/src/domain/suggestions/suggestTrips';
import { isTagged } from '../../../mobile/src/domain/trips/photoDraft';
import { isAirborne } from '../../../mobile/src/domain/trips/transit';
import { resolvePath } from '../arguments';
import { printJson } from '../printJson';
import { readSource, SOURCE_DESCRIPTION } from '../readSource';

async function printSuggestions(sourcePath: string): Promise<void> {
  const assets = await readSource(sourcePath);
  const photos = assets
    .filter(isTagged)
    .map(({ takenAt, location }) => ({ ...location, takenAt, isAirborne: isAirborne(location) }))
    .sort((a, b) => a.takenAt - b.takenAt);
  const suggestions = await suggestTrips(toStayPoints(photos), await loadPlaceData());
  printJson(
    suggestions.map(({ title, startDate, endDate, photoCount }) => ({
      title,
      startDate,
      endDate,
      photoCount,
    })),
  );
}

export const command = new Command('suggest-trips')
  .description('print the trips found in a whole library, oldest first')
  .argument('<source>', SOURCE_DESCRIPTION, resolvePath)
  .action(printSuggestions);

import { Command } from 'commander';

import { loadPlaceData } from '../../../mobile/src/domain/places/placeData';
import { TripSuggester } from '../../../mobile/src/domain/suggestions/TripSuggester';
import { resolvePath } from '../arguments';
import { printJson } from '../printJson';
import { readSource, SOURCE_DESCRIPTION } from '../readSource';

async function printSuggestions(sourcePath: string): Promise<void> {
  const assets = await readSource(sourcePath);
  const suggester = new TripSuggester(await loadPlaceData());
  suggester.addOlderAssets(assets.sort((a, b) => a.takenAt - b.takenAt));
  const suggestions = await suggester.suggestTrips();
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

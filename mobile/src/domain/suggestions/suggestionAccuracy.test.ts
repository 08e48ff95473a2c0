import { intersection, range } from 'es-toolkit';

import { generateLibrary, type LibraryOptions } from '../../../../dev/synthetic/generateLibrary';
import { loadPlaceData } from '../places/placeData';
import type { DateRange } from '../time';
import { TripSuggester } from './TripSuggester';

/** A suggestion is correct only when both of its dates are. */
async function measureAccuracy(options: Partial<LibraryOptions>) {
  const expectedKeys = [];
  const suggestedKeys = [];
  for (const seed of range(8)) {
    const toKey = ({ startDate, endDate }: DateRange) => `${seed} ${startDate} ${endDate}`;
    const { assets, trips } = generateLibrary({ ...options, seed });
    const suggester = new TripSuggester(await loadPlaceData());
    suggester.addOlderAssets(assets);
    const suggestions = await suggester.suggestTrips();
    expectedKeys.push(...trips.map(toKey));
    suggestedKeys.push(...suggestions.map(toKey));
  }
  const correctCount = intersection(expectedKeys, suggestedKeys).length;
  return {
    precision: correctCount / suggestedKeys.length,
    recall: correctCount / expectedKeys.length,
  };
}

it.each([
  ['moves', { moveCount: 2 }],
  ['a long commute', { commuteDistanceKm: 130 }],
  ['sparse trips', { tripPhotoDayRate: 0.4, maxTripPhotosPerDay: 3 }],
  ['received photos', { receivedPhotoDayRate: 0.03 }],
  ['long stays', { longStayRate: 0.2 }],
  ['few home photos and a move', { homePhotoDayRate: 0.04, moveCount: 1 }],
  ['no home photos', { homePhotoDayRate: 0 }],
])('has a precision and recall of 0.95 on libraries with %s', async (_, options) => {
  const { precision, recall } = await measureAccuracy(options);
  expect(precision).toBeGreaterThanOrEqual(0.95);
  expect(recall).toBeGreaterThanOrEqual(0.95);
});

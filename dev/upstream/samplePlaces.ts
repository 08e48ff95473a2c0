import { minBy } from 'es-toolkit';
import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import { getDistanceMeters } from '../../mobile/src/domain/geo/distance';

import { AMERICAN_WEST_PLACES } from './places/americanWest';
import { IBERIA_PLACES } from './places/iberia';
import { ICELAND_PLACES } from './places/iceland';
import { ITALY_PLACES } from './places/italy';
import { JAPAN_PLACES } from './places/japan';
import type { SamplePlace } from './places/samplePlace';

const MATCH_DISTANCE_METERS = 250;
const FIRST_WIKIDATA_NUMBER = 900_000_000;

export const SAMPLE_PLACES = [
  ...ITALY_PLACES,
  ...ICELAND_PLACES,
  ...JAPAN_PLACES,
  ...IBERIA_PLACES,
  ...AMERICAN_WEST_PLACES,
];

function measureEdgeDistanceMeters(place: SamplePlace, point: Coordinates): number {
  return getDistanceMeters(place, point) - (place.radiusMeters ?? 0);
}

export function findNearestPlace(
  point: Coordinates,
  maxDistanceMeters = MATCH_DISTANCE_METERS,
): SamplePlace | undefined {
  const nearbyPlaces = SAMPLE_PLACES.filter(
    place => measureEdgeDistanceMeters(place, point) <= maxDistanceMeters,
  );
  return minBy(nearbyPlaces, place => measureEdgeDistanceMeters(place, point));
}

export function getWikidataId(place: SamplePlace): string {
  return `Q${FIRST_WIKIDATA_NUMBER + SAMPLE_PLACES.indexOf(place)}`;
}

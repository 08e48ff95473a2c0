import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import type { NearbyTown, Town, TownIndex } from './townIndex';

export const MAX_TOWN_DISTANCE_METERS = 30_000;
const MAX_DISTRICT_DISTANCE_METERS = 1500;
const INNER_SEARCH_RADIUS_METERS = 4000;
/** Keeps a hamlet from winning at its own center when a far larger town is next to it. */
const DISTANCE_BIAS_METERS = 1000;

export interface CityMatch {
  city: Town;
  isInCity: boolean;
  district: string | null;
}

function getTownCost({ town, distanceMeters }: NearbyTown): number {
  return (distanceMeters + DISTANCE_BIAS_METERS) / town.weight;
}

/** The city of the town with the lowest cost within 30 km of `point`, in the same country. */
export function findCity(
  point: Coordinates,
  countryCode: string,
  towns: TownIndex,
): CityMatch | null {
  const isInCountry = ({ town }: NearbyTown): boolean => town.countryCode === countryCode;
  const innerTowns = towns.findNear(point, INNER_SEARCH_RADIUS_METERS).filter(isInCountry);
  const innerMatch = minBy(innerTowns, getTownCost);
  // A town beyond the inner radius needs this weight to win, so the search skips most of them.
  const minWeight = innerMatch
    ? (INNER_SEARCH_RADIUS_METERS + DISTANCE_BIAS_METERS) / getTownCost(innerMatch)
    : 0;
  const outerTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS, minWeight).filter(isInCountry);
  let match = minBy(innerMatch ? [innerMatch, ...outerTowns] : outerTowns, getTownCost);
  if (!match) {
    return null;
  }

  const isPointInCity = ({ town, distanceMeters }: NearbyTown): boolean => {
    const city = towns.getCity(town);
    return (
      distanceMeters <= MAX_DISTRICT_DISTANCE_METERS ||
      getDistanceMeters(point, city) <= city.radiusKm * 1000
    );
  };
  // An outlying district does not extend its city's name into the extent of another city.
  if (match.town.cityAddress && !isPointInCity(match)) {
    const allTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS).filter(isInCountry);
    match = minBy(allTowns.filter(isPointInCity), getTownCost) ?? match;
  }

  const city = towns.getCity(match.town);
  const district = minBy(
    innerTowns.filter(({ distanceMeters }) => distanceMeters <= MAX_DISTRICT_DISTANCE_METERS),
    ({ distanceMeters }) => distanceMeters,
  )?.town;
  return {
    city,
    isInCity: isPointInCity(match),
    district: district && district.name !== city.name ? district.name : null,
  };
}

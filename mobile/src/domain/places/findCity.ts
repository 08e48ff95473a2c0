import { minBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { isWithinDistance } from '../geo/distance';
import type { NearbyTown, Town, TownIndex } from './townIndex';

export const MAX_TOWN_DISTANCE_METERS = 30_000;
export const INNER_SEARCH_RADIUS_METERS = 4000;
const MAX_DISTRICT_DISTANCE_METERS = 1500;
/** Keeps a hamlet from winning at its own center when a far larger town is next to it. */
const DISTANCE_BIAS_METERS = 1000;
/** The larger a city, the less its name says, and the nearer its center must be to beat a district. */
const CENTER_BIAS_METERS_PER_RADIUS_KM = 40;

export interface CityMatch {
  city: Town;
  isInCity: boolean;
  district: string | null;
}

function getTownCost({ town, distanceMeters }: NearbyTown): number {
  return (distanceMeters + DISTANCE_BIAS_METERS) / town.weight;
}

function findDistrictName(nearbyTowns: NearbyTown[], city: Town): string | null {
  const centerBiasMeters = city.radiusKm * CENTER_BIAS_METERS_PER_RADIUS_KM;
  const nearest = minBy(
    nearbyTowns.filter(({ distanceMeters }) => distanceMeters <= MAX_DISTRICT_DISTANCE_METERS),
    ({ town, distanceMeters }) => distanceMeters + (town === city ? centerBiasMeters : 0),
  );
  return nearest && nearest.town.name !== city.name ? nearest.town.name : null;
}

/** The city of the town with the lowest cost within 30 km of `point`, in the same country. */
export function findCity(
  point: Coordinates,
  countryCode: string,
  towns: TownIndex,
): CityMatch | null {
  const isCandidate = ({ town }: NearbyTown): boolean =>
    town.countryCode === countryCode && !town.isAirport;
  const isPointInCity = ({ town, distanceMeters }: NearbyTown): boolean => {
    const city = towns.getCity(town);
    return (
      distanceMeters <= MAX_DISTRICT_DISTANCE_METERS ||
      isWithinDistance(point, city, city.radiusKm * 1000)
    );
  };

  const innerPlaces = towns.findNear(point, INNER_SEARCH_RADIUS_METERS);
  const airport = innerPlaces.find(
    ({ town, distanceMeters }) =>
      town.isAirport && town.countryCode === countryCode && distanceMeters <= town.radiusKm * 1000,
  )?.town;
  if (airport) {
    // Changing planes is no visit to the city.
    return { city: towns.getCity(airport), isInCity: false, district: airport.name };
  }

  const innerTowns = innerPlaces.filter(isCandidate);
  const innerMatch = minBy(innerTowns, getTownCost);
  // A town beyond the inner radius needs this weight to win, so the search skips most of them.
  const minWeight = innerMatch
    ? (INNER_SEARCH_RADIUS_METERS + DISTANCE_BIAS_METERS) / getTownCost(innerMatch)
    : 0;
  const outerTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS, minWeight).filter(isCandidate);
  let match = minBy(innerMatch ? [innerMatch, ...outerTowns] : outerTowns, getTownCost);
  if (!match) {
    return null;
  }
  // An outlying district does not extend its city's name into the extent of another city.
  if (match.town.cityAddress && !isPointInCity(match)) {
    const allTowns = towns.findNear(point, MAX_TOWN_DISTANCE_METERS).filter(isCandidate);
    match = minBy(allTowns.filter(isPointInCity), getTownCost) ?? match;
  }

  const city = towns.getCity(match.town);
  return { city, isInCity: isPointInCity(match), district: findDistrictName(innerTowns, city) };
}

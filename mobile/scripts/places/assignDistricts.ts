import { minBy } from 'es-toolkit';

import { getDistanceMeters, METERS_PER_LATITUDE_DEGREE } from '../../src/domain/geo/distance';
import { getCellId, listCellIds } from '../../src/domain/places/grid';
import type { SourceTown } from './readTowns';

const MUNICIPALITY_RADIUS_KM = 8;
const MIN_POPULATION_RATIO = 2;
/** The share of a city's radius that is built up without a break. */
const CORE_RADIUS_SHARE = 0.35;
/** Travellers give a well-known city's name to more of its suburbs. */
const WELL_KNOWN_RADIUS_SHARE = 0.6;
const CITY_STATE_CODES = new Set(['HK', 'MC', 'MO', 'SG']);

function isInDivisionOf(town: SourceTown, city: SourceTown): boolean {
  return city.divisionCodes.every((code, level) => code === town.divisionCodes[level]);
}

function getMaxReachKm(city: SourceTown): number {
  return Math.max(city.radiusKm, MUNICIPALITY_RADIUS_KM);
}

/** The distance up to which `town` counts as part of `city`, or -1 when it never does. */
function getReachKm(city: SourceTown, town: SourceTown): number {
  const isMuchLarger = city.population >= town.population * MIN_POPULATION_RATIO;
  const isInDivision = isInDivisionOf(town, city);
  const isInMunicipality = isInDivision && city.hasMunicipalityCode;

  if (town.isWellKnown || town.countryCode !== city.countryCode) {
    return -1;
  }
  if (CITY_STATE_CODES.has(town.countryCode)) {
    return Infinity;
  }
  if (isInMunicipality && !town.isSeat && (isMuchLarger || town.isSection || city.isSeat)) {
    return getMaxReachKm(city);
  }
  if (town.isSection) {
    const isInOtherMunicipality = town.hasMunicipalityCode && city.hasMunicipalityCode;
    return isInOtherMunicipality ? city.radiusKm * CORE_RADIUS_SHARE : city.radiusKm;
  }
  if (!isInDivision && !isInDivisionOf(city, town)) {
    return -1;
  }
  if (city.isWellKnown && !town.isSeat) {
    return city.radiusKm * WELL_KNOWN_RADIUS_SHARE;
  }
  return isMuchLarger ? city.radiusKm * CORE_RADIUS_SHARE : -1;
}

function isPartOf(town: SourceTown, city: SourceTown): boolean {
  // The latitude alone rejects most cities of a cell, without trigonometry.
  return (
    Math.abs(town.lat - city.lat) * METERS_PER_LATITUDE_DEGREE <= getMaxReachKm(city) * 1000 &&
    getDistanceMeters(town, city) <= getReachKm(city, town) * 1000
  );
}

function findParentCity(town: SourceTown, cities: SourceTown[]): SourceTown | undefined {
  const candidates = cities.filter(city => isPartOf(town, city));
  const candidatesInDivision = candidates.filter(city => isInDivisionOf(town, city));
  return minBy(
    candidatesInDivision.length > 0 ? candidatesInDivision : candidates,
    city => getDistanceMeters(town, city) / city.radiusKm,
  );
}

/**
 * Maps each district or hamlet to its city. GeoNames lists Brooklyn and Paris 16 Passy as towns
 * in their own right, so the rules also use administrative divisions, size and distance.
 * `towns` must be in descending weight, which puts a city before its districts.
 */
export function assignDistricts(towns: SourceTown[]): Map<SourceTown, SourceTown> {
  const citiesByDistrict = new Map<SourceTown, SourceTown>();
  const citiesByCellId = new Map<number, SourceTown[]>();
  for (const town of towns) {
    const city = findParentCity(town, citiesByCellId.get(getCellId(town)) ?? []);
    if (city) {
      citiesByDistrict.set(town, city);
    } else if (!town.isSection) {
      for (const cellId of listCellIds(town, getMaxReachKm(town) * 1000)) {
        const cellCities = citiesByCellId.get(cellId) ?? [];
        cellCities.push(town);
        citiesByCellId.set(cellId, cellCities);
      }
    }
  }
  return citiesByDistrict;
}

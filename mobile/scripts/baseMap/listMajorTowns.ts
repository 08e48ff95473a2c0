import { orderBy, round, uniqBy } from 'es-toolkit';

import type { MajorTown } from '../../src/domain/map/mapPlaces';
import type { Town } from '../../src/domain/places/townIndex';

const MIN_POPULATION = 2000;

/** The largest town of each one-degree cell, so that thinly settled regions have labels too. */
export function listMajorTowns(towns: readonly Town[]): MajorTown[] {
  const candidates = towns.filter(town => !town.isDistrict && town.population >= MIN_POPULATION);
  return uniqBy(
    orderBy(candidates, ['population'], ['desc']),
    ({ lat, lon }) => `${Math.floor(lat)},${Math.floor(lon)}`,
  ).map(({ name, lat, lon }) => [name, round(lat, 3), round(lon, 3)]);
}

import { orderBy, round, uniqBy } from 'es-toolkit';

import type { MajorTown } from '../../src/domain/map/mapPlaces';
import type { SourceTown } from '../places/readTowns';

const MIN_POPULATION = 2000;

/** The main town of each one-degree cell, so that thinly settled regions have labels too. */
export function listMajorTowns(towns: readonly SourceTown[]): MajorTown[] {
  const candidates = towns.filter(town => !town.isSection && town.population >= MIN_POPULATION);
  return uniqBy(
    orderBy(candidates, ['weight'], ['desc']),
    ({ lat, lon }) => `${Math.floor(lat)},${Math.floor(lon)}`,
  ).map(({ name, lat, lon }) => [name, round(lat, 3), round(lon, 3)]);
}

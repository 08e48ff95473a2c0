import { groupBy, mapValues, round, uniqBy } from 'es-toolkit';

import { getCellId } from '../../src/domain/places/grid';
import type { PackedTown, PackedTowns, Town } from '../../src/domain/places/townIndex';

function getZoneKey({ countryCode, timeZone }: PackedTowns['zones'][number]): string {
  return `${countryCode} ${timeZone}`;
}

export function packTowns(towns: Town[]): PackedTowns {
  const zones = uniqBy(towns, getZoneKey).map(({ countryCode, timeZone }) => ({
    countryCode,
    timeZone,
  }));
  const zoneIndexes = Object.fromEntries(zones.map((zone, index) => [getZoneKey(zone), index]));
  const packTown = (town: Town): PackedTown => [
    town.name,
    round(town.lat, 3),
    round(town.lon, 3),
    town.population,
    zoneIndexes[getZoneKey(town)],
    town.isDistrict ? 1 : 0,
  ];
  return {
    zones,
    cells: mapValues(groupBy(towns, getCellId), cellTowns =>
      JSON.stringify(cellTowns.map(packTown)),
    ),
  };
}

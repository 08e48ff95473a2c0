import { groupBy, uniqBy } from 'es-toolkit';

import { getCellId, getSouthwestCorner } from '../../src/domain/places/grid';
import type { PackedTable } from '../../src/domain/places/packedTable';
import {
  OFFSET_UNITS_PER_DEGREE,
  type PackedTown,
  type Town,
  type TownAddress,
  type Zone,
} from '../../src/domain/places/townIndex';
import { packTable } from './packTable';

function getZoneKey({ countryCode, timeZone }: Zone): string {
  return `${countryCode} ${timeZone}`;
}

/** "Paris 16 Passy" is "Passy", "Zürich (Kreis 1) / Rathaus" is "Rathaus", "Lyon 02" is "Lyon". */
function getDistrictName(district: Town, city: Town): string {
  const name = district.name.replace(/^\S+ \d\d |^.*\) \/ /, '');
  return /\d/.test(name) ? city.name : name;
}

export function packTowns(
  towns: Town[],
  citiesByDistrict: ReadonlyMap<Town, Town>,
): { cells: PackedTable; zones: Zone[] } {
  const zones = uniqBy(towns, getZoneKey).map(({ countryCode, timeZone }) => ({
    countryCode,
    timeZone,
  }));
  const zoneIndexes = Object.fromEntries(zones.map((zone, index) => [getZoneKey(zone), index]));
  const townsByCellId = groupBy(towns, getCellId);

  function packTown(town: Town): PackedTown {
    const { name, weight, radiusKm } = town;
    const corner = getSouthwestCorner(getCellId(town));
    const latOffset = Math.round((town.lat - corner.lat) * OFFSET_UNITS_PER_DEGREE);
    const lonOffset = Math.round((town.lon - corner.lon) * OFFSET_UNITS_PER_DEGREE);
    const zoneIndex = zoneIndexes[getZoneKey(town)];
    const fields = [latOffset, lonOffset, weight, radiusKm, zoneIndex] as const;
    const city = citiesByDistrict.get(town);
    if (!city) {
      return [name, ...fields];
    }
    const cellId = getCellId(city);
    const cityAddress: TownAddress = [cellId, townsByCellId[cellId].indexOf(city)];
    return town.isAirport
      ? [name, ...fields, cityAddress, true]
      : [getDistrictName(town, city), ...fields, cityAddress];
  }

  const cells = packTable(
    Object.entries(townsByCellId).map(([cellId, cellTowns]) => [
      Number(cellId),
      cellTowns.map(packTown),
    ]),
  );
  return { cells, zones };
}

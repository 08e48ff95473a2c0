import { groupBy, uniqBy } from 'es-toolkit';

import { getCellId } from '../../src/domain/places/grid';
import type { PackedTown, PackedTowns, Town } from '../../src/domain/places/townIndex';

function getZoneKey({ countryCode, timeZone }: PackedTowns['zones'][number]): string {
  return `${countryCode} ${timeZone}`;
}

/** "Paris 16 Passy" is "Passy", "Zürich (Kreis 1) / Rathaus" is "Rathaus", "Lyon 02" is "Lyon". */
function getDistrictName(district: Town, city: Town): string {
  const name = district.name.replace(/^\S+ \d\d |^.*\) \/ /, '');
  return /\d/.test(name) ? city.name : name;
}

/** Hermes stores a string with one non-ASCII character at two bytes for every character. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function packTowns(towns: Town[], citiesByDistrict: ReadonlyMap<Town, Town>): PackedTowns {
  const zones = uniqBy(towns, getZoneKey).map(({ countryCode, timeZone }) => ({
    countryCode,
    timeZone,
  }));
  const zoneIndexes = Object.fromEntries(zones.map((zone, index) => [getZoneKey(zone), index]));
  const townsByCellId = groupBy(towns, getCellId);

  function packTown(town: Town): PackedTown {
    const { name, lat, lon, weight, radiusKm } = town;
    const zoneIndex = zoneIndexes[getZoneKey(town)];
    const city = citiesByDistrict.get(town);
    if (!city) {
      return [name, lat, lon, weight, radiusKm, zoneIndex];
    }
    const cellId = getCellId(city);
    const index = townsByCellId[cellId].indexOf(city);
    return [getDistrictName(town, city), lat, lon, weight, radiusKm, zoneIndex, [cellId, index]];
  }

  const cellIds = Object.keys(townsByCellId)
    .map(Number)
    .sort((a, b) => a - b);
  const cells = cellIds.map(cellId => stringifyAsAscii(townsByCellId[cellId].map(packTown)));
  const cellOffsets = [0];
  cells.forEach((cell, index) => cellOffsets.push(cellOffsets[index] + cell.length));
  return { zones, cellIds, cellOffsets, text: cells.join('') };
}

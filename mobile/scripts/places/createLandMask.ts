import { readFileSync } from 'node:fs';

import { chunk, groupBy, range } from 'es-toolkit';
import { mesh } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import { wrapLongitude } from '../../src/domain/geo/centroid';
import type { Coordinates } from '../../src/domain/geo/coordinates';
import { CELLS_PER_DEGREE, getCellId } from '../../src/domain/places/grid';
import type { LandMask } from '../../src/domain/places/landMask';

function readCoastlines(): Coordinates[][] {
  const json = readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8');
  return mesh(JSON.parse(json) as Topology).coordinates.map(line =>
    line.map(([lon, lat]) => ({ lat, lon })),
  );
}

/** The latitudes or longitudes of the cell centers from `min`, inclusive, to `max`, exclusive. */
function listCellCenters(min: number, max: number): number[] {
  const toIndex = (degrees: number): number => Math.ceil(degrees * CELLS_PER_DEGREE - 0.5);
  return range(toIndex(min), toIndex(max)).map(index => (index + 0.5) / CELLS_PER_DEGREE);
}

/** The points at which `coastline` crosses the central meridian of a column of cells. */
function findMeridianCrossings(coastline: Coordinates[]): Coordinates[] {
  return coastline.slice(1).flatMap((end, index) => {
    const start = coastline[index];
    const endLon = end.lon + 360 * Math.round((start.lon - end.lon) / 360);
    const slope = (end.lat - start.lat) / (endLon - start.lon);
    return listCellCenters(Math.min(start.lon, endLon), Math.max(start.lon, endLon)).map(lon => ({
      lat: start.lat + slope * (lon - start.lon),
      lon: wrapLongitude(lon),
    }));
  });
}

/** Southward from the North Pole, crossings alternately enter and leave land. */
function listInlandCellIds(crossings: Coordinates[]): number[] {
  const [{ lon }] = crossings;
  const latitudes = crossings.map(({ lat }) => lat).sort((a, b) => b - a);
  return chunk(latitudes, 2).flatMap(([north, south = -90]) =>
    listCellCenters(south, north).map(lat => getCellId({ lat, lon })),
  );
}

/** `landPoints` add the islets and reefs that are too small for Natural Earth's coastline. */
export function createLandMask(landPoints: Coordinates[]): LandMask {
  const coastlines = readCoastlines();
  const crossingsByMeridian = groupBy(coastlines.flatMap(findMeridianCrossings), ({ lon }) => lon);
  const cellIds = new Set([
    ...landPoints.map(getCellId),
    ...coastlines.flat().map(getCellId),
    ...Object.values(crossingsByMeridian).flatMap(listInlandCellIds),
  ]);
  const runStarts = [...cellIds].filter(cellId => !cellIds.has(cellId - 1));
  const runEnds = [...cellIds].map(cellId => cellId + 1).filter(cellId => !cellIds.has(cellId));
  return [...runStarts, ...runEnds].sort((a, b) => a - b);
}

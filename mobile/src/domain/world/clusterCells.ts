import { uniq } from 'es-toolkit';
import Supercluster, { type PointFeature } from 'supercluster';

import type { Coordinates } from '../geo/coordinates';
import { getWorldSize } from '../map/mercator';
import type { Extent } from './clusterArea';

/** One or more stops: those of a grid cell, or those of a cluster of cells. */
export interface StopAggregate extends Coordinates, Extent {
  /** The stop that gives the group its photo and name. */
  stopId: string;
  stopCount: number;
  photoCount: number;
  tripIds: string[];
}

const CLUSTER_RADIUS = 60;
const CELL_SIZE = CLUSTER_RADIUS / 2;

/** The size of a grid whose cells are small enough at `zoom` for their stops to share a marker. */
export function getCellDegrees(zoom: number): number {
  return (360 * CELL_SIZE) / getWorldSize(zoom);
}

function addCell(group: StopAggregate, cell: StopAggregate): void {
  group.stopCount += cell.stopCount;
  group.photoCount += cell.photoCount;
  group.tripIds = group.tripIds.concat(cell.tripIds);
  group.west = Math.min(group.west, cell.west);
  group.south = Math.min(group.south, cell.south);
  group.east = Math.max(group.east, cell.east);
  group.north = Math.max(group.north, cell.north);
}

function toFeature(cell: StopAggregate): PointFeature<StopAggregate> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [cell.lon, cell.lat] },
    properties: cell,
  };
}

/** Merges the cells whose markers would overlap. A cluster has the `stopId` of its first cell. */
export function clusterCells(cells: readonly StopAggregate[], zoom: number): StopAggregate[] {
  // One level whose tile is the whole world at `zoom`: the other levels would never be read.
  const index = new Supercluster<StopAggregate, StopAggregate>({
    maxZoom: 0,
    extent: getWorldSize(zoom),
    radius: CLUSTER_RADIUS,
    reduce: addCell,
  });
  return index
    .load(cells.map(toFeature))
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ geometry, properties }) => {
      const [lon, lat] = geometry.coordinates;
      return { ...properties, lat, lon, tripIds: uniq(properties.tripIds) };
    });
}

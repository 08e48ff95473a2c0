import { partition, sortBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import type { MapStop } from './mapStop';
import { getWorldSize, getZoom, projectCoordinates, wrapPoint } from './mercator';
import { getPointDistance, type Point } from './plane';

export interface MarkerGroup<Item> {
  /** The item at whose position the marker is drawn. */
  anchor: Item;
  /** In input order. Includes `anchor`. */
  items: Item[];
}

interface GroupOptions<Item> {
  zoom: number;
  /** The least distance between two markers' centers, in points. */
  minDistance: number;
  /** An element of `items` that must be the anchor of its group. */
  pinnedItem?: Item;
}

interface GridEntry<Item> {
  point: Point;
  group: MarkerGroup<Item>;
}

function getWorldDistance(a: Point, b: Point): number {
  return getPointDistance(a, wrapPoint(b, a.x));
}

/** Merges the items whose markers would overlap, in time linear in their count. */
export function groupMarkers<Item extends Coordinates>(
  items: readonly Item[],
  { zoom, minDistance, pinnedItem }: GroupOptions<Item>,
): MarkerGroup<Item>[] {
  const radius = minDistance / getWorldSize(zoom);
  const columnCount = Math.max(1, Math.floor(1 / radius));
  const grid = new Map<number, GridEntry<Item>[]>();
  const groups: MarkerGroup<Item>[] = [];

  function getCellKey({ x, y }: Point, columnOffset: number, rowOffset: number): number {
    const column = (Math.floor(x * columnCount) + columnOffset + columnCount) % columnCount;
    return (Math.floor(y * columnCount) + rowOffset) * columnCount + column;
  }

  function addEntry(anchor: Item, point: Point): GridEntry<Item> {
    const entry = { point, group: { anchor, items: [] } };
    const key = getCellKey(point, 0, 0);
    grid.set(key, [...(grid.get(key) ?? []), entry]);
    groups.push(entry.group);
    return entry;
  }

  function findNearestEntry(point: Point): GridEntry<Item> | undefined {
    let nearestEntry: GridEntry<Item> | undefined;
    let nearestDistance = radius;
    for (let rowOffset = -1; rowOffset <= 1; rowOffset++) {
      for (let columnOffset = -1; columnOffset <= 1; columnOffset++) {
        grid.get(getCellKey(point, columnOffset, rowOffset))?.forEach(entry => {
          const distance = getWorldDistance(entry.point, point);
          if (distance < nearestDistance) {
            nearestEntry = entry;
            nearestDistance = distance;
          }
        });
      }
    }
    return nearestEntry;
  }

  const pinnedEntry = pinnedItem && addEntry(pinnedItem, projectCoordinates(pinnedItem));
  let entry: GridEntry<Item> | undefined;
  for (const item of items) {
    const point = projectCoordinates(item);
    if (item === pinnedItem) {
      entry = pinnedEntry;
    }
    // An item stays in its predecessor's group when it can, which keeps number ranges unbroken.
    if (!entry || getWorldDistance(entry.point, point) >= radius) {
      entry = findNearestEntry(point) ?? addEntry(item, point);
    }
    entry.group.items.push(item);
  }
  return groups;
}

/** Groups stops in transit last, so that a destination's marker is not drawn along the flight. */
export function groupStopMarkers(
  stops: readonly MapStop[],
  options: GroupOptions<MapStop>,
): MarkerGroup<MapStop>[] {
  const [visitedStops, transitStops] = partition(stops, stop => !stop.inTransit);
  return groupMarkers([...visitedStops, ...transitStops], options).map(({ anchor, items }) => ({
    anchor,
    items: sortBy(items, ['number']),
  }));
}

/** The zoom from which `a` and `b` are `minDistance` points apart. Infinite if they coincide. */
export function getSeparationZoom(a: Coordinates, b: Coordinates, minDistance: number): number {
  return getZoom(minDistance / getWorldDistance(projectCoordinates(a), projectCoordinates(b)));
}

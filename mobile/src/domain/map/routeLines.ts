import { geoInterpolate } from 'd3-geo';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import { getBounds } from './camera';
import type { MarkerGroup } from './markerGroups';
import { projectCoordinates, wrapPoint } from './mercator';
import type { Point, Rect } from './plane';

const MAX_SOLID_LEG_METERS = 500_000;
const MAX_ARC_SEGMENT_METERS = 250_000;

/** A polyline in world coordinates. It is continuous across the antimeridian. */
export interface RouteLine {
  isDashed: boolean;
  points: Point[];
}

interface Leg {
  start: Coordinates;
  end: Coordinates;
  isDashed: boolean;
}

function isLongLeg(start: Coordinates, end: Coordinates): boolean {
  return getDistanceMeters(start, end) > MAX_SOLID_LEG_METERS;
}

function interpolateGreatCircle(start: Coordinates, end: Coordinates): Coordinates[] {
  const interpolate = geoInterpolate([start.lon, start.lat], [end.lon, end.lat]);
  const segmentCount = Math.ceil(getDistanceMeters(start, end) / MAX_ARC_SEGMENT_METERS);
  const innerPoints = Array.from({ length: segmentCount - 1 }, (_, index) => {
    const [lon, lat] = interpolate((index + 1) / segmentCount);
    return { lat, lon };
  });
  return [...innerPoints, end];
}

function joinLegs(legs: readonly Leg[]): RouteLine[] {
  const lines: RouteLine[] = [];
  let previousLeg: Leg | undefined;
  for (const leg of legs) {
    if (previousLeg?.end !== leg.start || previousLeg.isDashed !== leg.isDashed) {
      lines.push({ isDashed: leg.isDashed, points: [projectCoordinates(leg.start)] });
    }
    const { points } = lines[lines.length - 1];
    for (const coordinates of leg.isDashed
      ? interpolateGreatCircle(leg.start, leg.end)
      : [leg.end]) {
      points.push(wrapPoint(projectCoordinates(coordinates), points[points.length - 1].x));
    }
    previousLeg = leg;
  }
  return lines;
}

/** Joins `stops` in order. A leg over 500 km is a dashed great circle. */
export function buildRouteLines(stops: readonly Coordinates[]): RouteLine[] {
  const legs = stops
    .slice(1)
    .map((end, index) => ({ start: stops[index], end, isDashed: isLongLeg(stops[index], end) }));
  return joinLegs(legs);
}

/**
 * The same route from marker to marker, so that no line ends beside a merged marker. Two markers
 * are joined only once, because the dashes of a return flight would fill each other's gaps.
 */
export function buildMarkerRouteLines(
  stops: readonly Coordinates[],
  groups: readonly MarkerGroup<Coordinates>[],
): RouteLine[] {
  const groupIndexes = new Map<Coordinates, number>();
  groups.forEach((group, index) => group.items.forEach(stop => groupIndexes.set(stop, index)));
  const legsByKey = new Map<number, Leg>();
  for (let index = 1; index < stops.length; index++) {
    const startIndex = groupIndexes.get(stops[index - 1])!;
    const endIndex = groupIndexes.get(stops[index])!;
    const key = Math.min(startIndex, endIndex) * groups.length + Math.max(startIndex, endIndex);
    if (startIndex !== endIndex && !legsByKey.has(key)) {
      legsByKey.set(key, {
        start: groups[startIndex].anchor,
        end: groups[endIndex].anchor,
        isDashed: isLongLeg(stops[index - 1], stops[index]),
      });
    }
  }
  return joinLegs([...legsByKey.values()]);
}

/** The bounds of `stops` and of the great circles between them, which bulge toward the poles. */
export function getRouteBounds(stops: readonly Coordinates[]): Rect {
  const arcPoints = stops.slice(1).flatMap((end, index) => {
    const start = stops[index];
    return isLongLeg(start, end) ? interpolateGreatCircle(start, end) : [];
  });
  return getBounds([...stops, ...arcPoints].map(projectCoordinates));
}

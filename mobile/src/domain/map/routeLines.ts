import { geoInterpolate } from 'd3-geo';

import type { Coordinates } from '../geo/coordinates';
import { getDistanceMeters } from '../geo/distance';
import { projectCoordinates, wrapPoint } from './mercator';
import type { Point } from './plane';

const MAX_SOLID_LEG_METERS = 500_000;
const GREAT_CIRCLE_SEGMENT_COUNT = 32;

/** A polyline in world coordinates. It is continuous across the antimeridian. */
export interface RouteLine {
  isDashed: boolean;
  points: Point[];
}

function interpolateGreatCircle(start: Coordinates, end: Coordinates): Coordinates[] {
  const interpolate = geoInterpolate([start.lon, start.lat], [end.lon, end.lat]);
  const innerPoints = Array.from({ length: GREAT_CIRCLE_SEGMENT_COUNT - 1 }, (_, index) => {
    const [lon, lat] = interpolate((index + 1) / GREAT_CIRCLE_SEGMENT_COUNT);
    return { lat, lon };
  });
  return [...innerPoints, end];
}

/** Joins `stops` in order. A leg over 500 km is a dashed great circle. */
export function buildRouteLines(stops: readonly Coordinates[]): RouteLine[] {
  const lines: RouteLine[] = [];
  for (let index = 1; index < stops.length; index++) {
    const start = stops[index - 1];
    const end = stops[index];
    const isDashed = getDistanceMeters(start, end) > MAX_SOLID_LEG_METERS;
    if (lines[lines.length - 1]?.isDashed !== isDashed) {
      lines.push({ isDashed, points: [projectCoordinates(start)] });
    }
    const { points } = lines[lines.length - 1];
    for (const coordinates of isDashed ? interpolateGreatCircle(start, end) : [end]) {
      points.push(wrapPoint(projectCoordinates(coordinates), points[points.length - 1].x));
    }
  }
  return lines;
}

/** The world points that a camera must show: a great circle bulges beyond its two stops. */
export function getRoutePoints(stops: readonly Coordinates[], lines: RouteLine[]): Point[] {
  return lines.length > 0 ? lines.flatMap(line => line.points) : stops.map(projectCoordinates);
}

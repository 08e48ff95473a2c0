import type { Coordinates } from '../geo/coordinates';
import { buildRouteLines, type RouteLine } from './routeLines';

/** The first `progress` (0 to 1) of the line from `start` to `end`. */
export function buildPartialLeg(start: Coordinates, end: Coordinates, progress: number): RouteLine {
  const [{ isDashed, points }] = buildRouteLines([start, end]);
  const position = progress * (points.length - 1);
  const previous = points[Math.floor(position)];
  const next = points[Math.ceil(position)];
  const fraction = position % 1;
  const tip = {
    x: previous.x + (next.x - previous.x) * fraction,
    y: previous.y + (next.y - previous.y) * fraction,
  };
  return { isDashed, points: [...points.slice(0, Math.floor(position) + 1), tip] };
}

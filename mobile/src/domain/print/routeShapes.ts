import type { SketchRoute } from '../map/sketchLayout';
import type { Shape } from './printPage';
import { buildCirclePath } from './shapes';

/** The line and the dots of a route, each over an outline in `outlineColor`. */
export function buildRouteShapes(route: SketchRoute, color: string, outlineColor: string): Shape[] {
  const { routeWidth, dotRadius } = route;
  const buildDotsPath = (radius: number): string =>
    route.dots.map(dot => buildCirclePath(dot, radius)).join('');
  return [
    { path: route.solidRoutePath, color: outlineColor, strokeWidth: routeWidth * 1.9 },
    { path: route.solidRoutePath, color, strokeWidth: routeWidth },
    {
      path: route.dashedRoutePath,
      color,
      strokeWidth: routeWidth * 0.85,
      dash: [routeWidth * 1.2, routeWidth * 2],
    },
    { path: buildDotsPath(dotRadius * 1.35), color: outlineColor },
    { path: buildDotsPath(dotRadius), color },
  ];
}

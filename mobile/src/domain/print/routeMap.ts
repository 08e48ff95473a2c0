import { getExtentMeters } from '../geo/distance';
import { thinRoute } from '../geo/thinRoute';
import { groupConsecutive } from '../groupConsecutive';
import { labelStops } from '../map/labelStops';
import { loadBaseMap } from '../map/loadBaseMap';
import { expandRect, type Size } from '../map/plane';
import {
  buildLandFills,
  buildLandLines,
  findSketchGeometry,
  type SketchLand,
} from '../map/sketchLand';
import {
  buildSketchRoute,
  fitSketchViewport,
  getRouteGeometry,
  layOutRouteLabels,
  type SketchPoint,
  type SketchRoute,
} from '../map/sketchLayout';
import type { Checkpoint } from '../mapInBatches';
import type { Stop } from '../records';

/** A share of the route's extent that is smaller than a dot on any map. */
const MIN_POINT_SPACING_SHARE = 1 / 200;

/** Drops the points that would share a dot anyway. None in transit replaces a labelled one. */
function dropOverlappingPoints(points: SketchPoint[]): SketchPoint[] {
  const minSpacingMeters = getExtentMeters(points) * MIN_POINT_SPACING_SHARE;
  const runs = groupConsecutive(points, (previous, next) => !previous.label === !next.label);
  return runs.flatMap(run => thinRoute(run, minSpacingMeters));
}

/** `layOutSketchRoute` in steps that stay short with thousands of stops. */
export async function layOutRoute(
  stops: Stop[],
  { width, height, showLabels }: Size & { showLabels: boolean },
  checkpoint: Checkpoint,
): Promise<SketchRoute> {
  await checkpoint();
  const points = dropOverlappingPoints(labelStops(stops));
  await checkpoint();
  const viewport = fitSketchViewport(points, { width, height });
  await checkpoint();
  const geometry = getRouteGeometry(points, viewport);
  await checkpoint();
  const labels = showLabels ? layOutRouteLabels(geometry) : [];
  await checkpoint();
  return buildSketchRoute(geometry, labels);
}

/** The land extends `margin` past each side of the route's frame, and its origin moves with it. */
export async function layOutLand(
  { viewport }: SketchRoute,
  { countryCodes, margin = 0 }: { countryCodes: string[]; margin?: number },
  checkpoint: Checkpoint,
): Promise<SketchLand> {
  const landViewport = {
    ...viewport,
    bounds: expandRect(viewport.bounds, margin / viewport.worldSize),
    width: viewport.width + 2 * margin,
    height: viewport.height + 2 * margin,
  };
  await checkpoint();
  const baseMap = await loadBaseMap();
  await checkpoint();
  const geometry = findSketchGeometry(baseMap, landViewport);
  await checkpoint();
  const fills = buildLandFills(geometry, landViewport, countryCodes);
  await checkpoint();
  const lines = buildLandLines(geometry, landViewport);
  await checkpoint();
  return { ...fills, ...lines };
}

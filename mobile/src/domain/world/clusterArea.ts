import { getWorldSize, unprojectPoint } from '../map/mercator';
import type { Viewport } from '../map/viewport';

/** In degrees. */
export interface Extent {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** `west` and `east` pass ±180 where the area crosses the antimeridian. */
export interface ClusterArea extends Extent {
  zoom: number;
}

const ZOOM_STEP = 0.25;
const TILE_SIZE = 192;

/**
 * The viewport with a margin of one tile. It snaps to whole tiles and zoom steps, so that a small
 * move of the map needs no new clusters.
 */
export function getClusterArea(viewport: Viewport): ClusterArea {
  const { left, top, right, bottom } = viewport.bounds;
  const zoom = Math.floor(viewport.zoom / ZOOM_STEP) * ZOOM_STEP;
  const step = TILE_SIZE / getWorldSize(zoom);
  const northWest = unprojectPoint({
    x: (Math.floor(left / step) - 1) * step,
    y: (Math.floor(top / step) - 1) * step,
  });
  const southEast = unprojectPoint({
    x: (Math.ceil(right / step) + 1) * step,
    y: (Math.ceil(bottom / step) + 1) * step,
  });
  return {
    zoom,
    west: northWest.lon,
    east: southEast.lon,
    // The projection never reaches the poles, and draws a stop there at the edge of the map.
    north: top < step ? 90 : northWest.lat,
    south: bottom > 1 - step ? -90 : southEast.lat,
  };
}

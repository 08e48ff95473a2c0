import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';

import { unprojectPoint } from './mercator';
import type { Point } from './plane';

/** Five decimals are about a meter, and halve the text that is sent to the native map. */
const PRECISION = 1e5;

function toPosition(worldPoint: Point): Position {
  const { lat, lon } = unprojectPoint(worldPoint);
  return [Math.round(lon * PRECISION) / PRECISION, Math.round(lat * PRECISION) / PRECISION];
}

/** Layers select their features by the `kind` property. */
function createFeature(geometry: Geometry, kind: string): Feature {
  return { type: 'Feature', properties: { kind }, geometry };
}

export function createLineFeature(lines: Point[][], kind: string): Feature {
  const coordinates = lines.map(line => line.map(toPosition));
  return createFeature({ type: 'MultiLineString', coordinates }, kind);
}

export function createPolygonFeature(rings: Point[][], kind: string): Feature {
  const coordinates = rings.map(ring => ring.map(toPosition));
  return createFeature({ type: 'Polygon', coordinates }, kind);
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

import type { Coordinates } from './coordinates';

/** Maps a longitude, or the difference of two, from [-540, 540] to [-180, 180]. */
export function wrapLongitude(lon: number): number {
  if (lon > 180) {
    return lon - 360;
  }
  return lon < -180 ? lon + 360 : lon;
}

/** The centroid after `point` joins the `pointCount` points whose centroid is `centroid`. */
export function extendCentroid(
  centroid: Coordinates,
  pointCount: number,
  point: Coordinates,
): Coordinates {
  const lonStep = wrapLongitude(point.lon - centroid.lon) / (pointCount + 1);
  return {
    lat: centroid.lat + (point.lat - centroid.lat) / (pointCount + 1),
    lon: wrapLongitude(centroid.lon + lonStep),
  };
}

/** The mean position. Longitudes are averaged across the antimeridian where that is shorter. */
export function getCentroid(points: readonly Coordinates[]): Coordinates {
  if (points.length === 0) {
    throw new RangeError('points must not be empty');
  }
  return points.reduce((centroid, point, index) => extendCentroid(centroid, index, point), {
    lat: 0,
    lon: 0,
  });
}

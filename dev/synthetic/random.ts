import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { wrapLongitude } from '../../mobile/src/domain/geo/centroid';
import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '../../mobile/src/domain/geo/distance';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  /** A point in a random direction from `origin`. */
  drawPoint(origin: Coordinates, minDistanceMeters: number, maxDistanceMeters: number): Coordinates;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: probability => uniformFloat64(generator) < probability,
    drawItem: items => items[uniformInt(generator, 0, items.length - 1)],
    drawPoint({ lat, lon }, minDistanceMeters, maxDistanceMeters) {
      const degrees =
        uniformInt(generator, minDistanceMeters, maxDistanceMeters) / METERS_PER_LATITUDE_DEGREE;
      const bearing = uniformFloat64(generator) * 2 * Math.PI;
      return {
        lat: lat + degrees * Math.cos(bearing),
        lon: wrapLongitude(
          lon + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE),
        ),
      };
    },
  };
}

import type { Coordinates } from './coordinates';
import { RADIANS_PER_DEGREE } from './distance';

interface UnitVector {
  x: number;
  y: number;
  z: number;
}

function toUnitVector({ lat, lon }: Coordinates): UnitVector {
  const radius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: radius * Math.cos(lon * RADIANS_PER_DEGREE),
    y: radius * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/**
 * Returns a measure that is higher for a point nearer to any of `origins`: the cosine of the angle
 * to the nearest one. Unlike a distance, it needs no trigonometry for each origin.
 */
export function createProximityMeasure(
  origins: readonly Coordinates[],
): (point: Coordinates) => number {
  const originVectors = origins.map(toUnitVector);
  return point => {
    const { x, y, z } = toUnitVector(point);
    let proximity = -1;
    for (const origin of originVectors) {
      const cosine = x * origin.x + y * origin.y + z * origin.z;
      if (cosine > proximity) {
        proximity = cosine;
      }
    }
    return proximity;
  };
}

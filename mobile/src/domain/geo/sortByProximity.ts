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

/** The cosine of the angle to the nearest origin. Unlike a distance, it needs no trigonometry. */
function getProximity({ x, y, z }: UnitVector, origins: readonly UnitVector[]): number {
  let proximity = -1;
  for (const origin of origins) {
    const cosine = x * origin.x + y * origin.y + z * origin.z;
    if (cosine > proximity) {
      proximity = cosine;
    }
  }
  return proximity;
}

/** Sorts by the distance to the nearest of `origins`. Without origins the order stays. */
export function sortByProximity<Item extends Coordinates>(
  items: readonly Item[],
  origins: readonly Coordinates[],
): Item[] {
  const originVectors = origins.map(toUnitVector);
  return items
    .map(item => ({ item, proximity: getProximity(toUnitVector(item), originVectors) }))
    .sort((a, b) => b.proximity - a.proximity)
    .map(({ item }) => item);
}

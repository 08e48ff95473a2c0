import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import type { Landmark } from '../../mobile/src/domain/places/landmarkIndex';

export function createLandmark(name: string, fields: Coordinates & Partial<Landmark>): Landmark {
  return {
    name,
    wikipediaTitle: name,
    countryCode: 'FR',
    kind: 'monument',
    radiusMeters: 0,
    ...fields,
  };
}

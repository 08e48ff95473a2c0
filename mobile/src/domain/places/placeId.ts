import type { Coordinates } from '../geo/coordinates';

/** `lat,lon` to four decimals, followed by `,Wikipedia title` for a landmark. */
export function createPlaceId(place: Coordinates & { wikipediaTitle?: string }): string {
  const position = `${place.lat.toFixed(4)},${place.lon.toFixed(4)}`;
  return place.wikipediaTitle ? `${position},${place.wikipediaTitle}` : position;
}

/** Null unless `placeId` identifies a landmark. */
export function getLandmarkTitle(placeId: string | null): string | null {
  return placeId?.split(',').slice(2).join(',') || null;
}

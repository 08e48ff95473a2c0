import type { PlaceResponse } from '../../mobile/src/api/schema';

/** A complete reply in which no source knows the place. */
export function createPlaceResponse(overrides: Partial<PlaceResponse> = {}): PlaceResponse {
  return {
    placeId: '41.8902,12.4922,Colosseum',
    name: null,
    address: null,
    openingHours: null,
    rating: null,
    ratingCount: null,
    website: null,
    articleTitle: null,
    articleSummary: null,
    articleUrl: null,
    directory: null,
    attributions: [],
    isComplete: true,
    fetchedAt: '2026-06-01T12:00:00Z',
    ...overrides,
  };
}

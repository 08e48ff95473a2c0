import { range } from 'es-toolkit';
import { Router } from 'express';

import type { SamplePlace } from './places/samplePlace';
import { getNumbers } from './queryParameters';
import { findNearestPlace } from './samplePlaces';

/** Mixes four-star and five-star reviews (80 and 100 points) that average to the place's rating. */
function buildReviews({ title, lat, lon, rating, summary }: SamplePlace): object[] {
  const reviewCount = 40 + (summary.length % 150);
  const fiveStarCount = Math.round((rating - 4) * reviewCount);
  const sub = `geo:${lat},${lon}?q=${encodeURIComponent(title)}&u=30`;
  return range(reviewCount).map(index => ({
    payload: { sub, rating: index < fiveStarCount ? 100 : 80 },
  }));
}

export const mangroveRouter = Router().get('/reviews', (request, response) => {
  const [lat, lon] = getNumbers(request, 'sub');
  const place = findNearestPlace({ lat, lon });
  response.json({ reviews: place ? buildReviews(place) : [] });
});

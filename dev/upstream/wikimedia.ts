import { type Request, Router } from 'express';

import type { SamplePlace } from './places/samplePlace';
import { getNumbers, getParameter } from './queryParameters';
import { findNearestPlace, getWikidataId, SAMPLE_PLACES } from './samplePlaces';

function findRequestedPlace(request: Request): SamplePlace | undefined {
  if (getParameter(request, 'generator') === 'geosearch') {
    const [lat, lon] = getNumbers(request, 'ggscoord');
    return findNearestPlace({ lat, lon });
  }
  return SAMPLE_PLACES.find(place => place.title === getParameter(request, 'titles'));
}

function buildPage(place: SamplePlace): object {
  return {
    title: place.title,
    extract: place.summary,
    length: place.summary.length,
    fullurl: `https://en.wikipedia.org/wiki/${encodeURI(place.title.replaceAll(' ', '_'))}`,
    pageprops: { wikibase_item: getWikidataId(place) },
    coordinates: [{ lat: place.lat, lon: place.lon, type: 'landmark' }],
  };
}

export const wikipediaRouter = Router().get('/w/api.php', (request, response) => {
  const place = findRequestedPlace(request);
  response.json({ batchcomplete: true, query: place && { pages: [buildPage(place)] } });
});

export const wikidataRouter = Router().get('/w/api.php', (request, response) => {
  const id = getParameter(request, 'ids');
  const website = SAMPLE_PLACES.find(place => getWikidataId(place) === id)?.website;
  const claim = { rank: 'normal', mainsnak: { snaktype: 'value', datavalue: { value: website } } };
  response.json({ entities: { [id]: { id, claims: website ? { P856: [claim] } : {} } } });
});

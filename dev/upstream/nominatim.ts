import { feature } from '@rapideditor/country-coder';
import { Router } from 'express';

import type { Coordinates } from '../../mobile/src/domain/geo/coordinates';
import type { SamplePlace } from './places/samplePlace';
import { getNumbers } from './queryParameters';
import { findNearestPlace, getWikidataId } from './samplePlaces';

const SAME_TOWN_DISTANCE_METERS = 15_000;
const DEFAULT_ROADS = ['Market Street', 'Station Road', 'Park Avenue'];
const ROADS_BY_COUNTRY_CODE: Partial<Record<string, string[]>> = {
  es: ['Calle Mayor', 'Calle Real', 'Avenida de la Constitución'],
  fr: ['Rue de la République', 'Rue du Marché', 'Avenue de la Gare'],
  is: ['Aðalgata', 'Hafnargata', 'Kirkjuvegur'],
  it: ['Via Roma', 'Via Garibaldi', 'Corso Italia'],
  jp: ['Honmachi', 'Sakaemachi', 'Ekimae-dōri'],
  pt: ['Rua Direita', 'Rua do Comércio', 'Avenida da República'],
};

function findCountry({
  lat,
  lon,
}: Coordinates): { country: string; country_code: string } | undefined {
  const country = feature([lon, lat])?.properties;
  return country && { country: country.nameEn, country_code: country.iso1A2?.toLowerCase() ?? '' };
}

function buildSight(place: SamplePlace): object {
  return {
    lat: String(place.lat),
    lon: String(place.lon),
    category: 'tourism',
    type: 'attraction',
    name: place.title,
    display_name: `${place.title}, ${place.address.city}`,
    address: { ...place.address, ...findCountry(place) },
    extratags: { ...place.tags, wikidata: getWikidataId(place) },
  };
}

function buildGenericAddress(point: Coordinates): object {
  const country = findCountry(point);
  if (!country) {
    return { error: 'Unable to geocode' };
  }
  const seed = Math.round(Math.abs(point.lat + point.lon) * 10_000);
  const roads = ROADS_BY_COUNTRY_CODE[country.country_code] ?? DEFAULT_ROADS;
  const road = roads[seed % roads.length];
  const townAddress = findNearestPlace(point, SAME_TOWN_DISTANCE_METERS)?.address;
  return {
    lat: String(point.lat),
    lon: String(point.lon),
    category: 'building',
    type: 'yes',
    name: '',
    display_name: `${road}, ${country.country}`,
    address: { ...townAddress, ...country, road, house_number: String((seed % 80) + 1) },
    extratags: null,
  };
}

export const nominatimRouter = Router()
  .get('/search', (request, response) => {
    const [west, south, east, north] = getNumbers(request, 'viewbox');
    const place = findNearestPlace({ lat: (south + north) / 2, lon: (west + east) / 2 });
    response.json(place ? [buildSight(place)] : []);
  })
  .get('/reverse', (request, response) => {
    const point = { lat: Number(request.query.lat), lon: Number(request.query.lon) };
    response.json(buildGenericAddress(point));
  });

import { createCityKey } from '../../domain/awards/awardKeys';
import { WELL_KNOWN_CITIES } from '../../domain/places/wellKnownCities';
import { createSkyline } from './skyline';

it('draws the same skyline for a city every time', () => {
  expect(createSkyline('IT:Rome')).toEqual(createSkyline('IT:Rome'));
});

it('draws a different skyline for each well-known city', () => {
  const keys = WELL_KNOWN_CITIES.map(city => createCityKey(city.countryCode, city.name));

  const paths = keys.map(key => createSkyline(key).frontPath);

  expect(new Set(paths).size).toBe(keys.length);
});

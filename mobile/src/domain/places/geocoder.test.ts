import { loadGeocoder } from './geocoder';

async function geocode(lat: number, lon: number) {
  return (await loadGeocoder()).geocode({ lat, lon });
}

describe('country', () => {
  it.each([
    ['the Canadian bank of the Detroit River', 42.208, -83.098, 'CA'],
    ['Montana wilderness nearer a Canadian town', 48.86, -113.436, 'US'],
    ['the Bavarian Alps next to Austria', 47.566, 12.885, 'DE'],
    ['a South African reserve toward Botswana', -25.3, 27.1, 'ZA'],
    ['Rajasthan', 26.279, 73.047, 'IN'],
    ['the Neva delta', 59.934, 30.331, 'RU'],
    ['the Mumbai peninsula', 18.969, 72.821, 'IN'],
    ['the Brooklyn shore', 40.591, -73.968, 'US'],
    ['a New Jersey barrier island', 39.378, -74.437, 'US'],
    ['a Long Island headland', 40.858, -73.701, 'US'],
    ['a Norwegian harbor', 58.97, 5.732, 'NO'],
    ['a microstate', 41.902, 12.454, 'VA'],
    ['an Omani exclave', 25.285, 56.333, 'OM'],
    ['an Emirati enclave within that exclave', 25.268, 56.279, 'AE'],
    ['the French bank of the Rhine', 48.574, 7.797, 'FR'],
    ['the German bank of the Rhine', 48.574, 7.806, 'DE'],
    ['the waters of a territory', 14.45, -61.12, 'MQ'],
    ['a territory with its own code', 32.295, -64.783, 'BM'],
    ['the Canary Islands', 28.291, -16.629, 'ES'],
    ['Crimea', 44.495, 34.166, 'UA'],
    ['Northern Cyprus', 35.34, 33.32, 'CY'],
    ['a British base on Cyprus', 34.99, 33.75, 'CY'],
    ['the Sahara far from any town', 23, 10, 'DZ'],
    ['the South Pole', -90, 0, 'AQ'],
    ['the middle of the Atlantic', 30, -40, null],
    ['the middle of the North Sea', 56, 3, null],
  ])('is correct for %s', async (_, lat, lon, countryCode) => {
    expect(await geocode(lat, lon)).toMatchObject({ countryCode });
  });
});

describe('city', () => {
  it.each([
    ['Jodhpur', 26.279, 73.047],
    ['Saint Petersburg', 59.934, 30.331],
    ['Stavanger', 58.97, 5.732],
    ['Toulouse', 43.604, 1.444],
    ['Vatican City', 41.902, 12.454],
  ])('is %s at its center', async (city, lat, lon) => {
    expect(await geocode(lat, lon)).toMatchObject({ city, isInCity: true });
  });

  it.each([
    ['Munich', 48.15, 11.586],
    ['Sydney', -33.859, 151.278],
    ['New York', 40.782, -73.966],
    ['Paris', 48.858, 2.294],
    ['Tokyo', 35.659, 139.745],
    ['Kyoto', 35.017, 135.671],
    ['Lisbon', 38.692, -9.216],
    ['Hong Kong', 22.295, 114.172],
  ])('is %s in one of its districts', async (city, lat, lon) => {
    expect(await geocode(lat, lon)).toMatchObject({ city, isInCity: true });
  });

  it.each([
    ['Nijmegen', 51.805, 5.825],
    ['Versailles', 48.804, 2.12],
    ['Berkeley', 37.872, -122.26],
  ])('is %s and not its neighbor', async (city, lat, lon) => {
    expect(await geocode(lat, lon)).toMatchObject({ city });
  });

  it('is only near at the airport that serves it', async () => {
    expect(await geocode(52.308, 4.762)).toMatchObject({ city: 'Amsterdam', isInCity: false });
  });

  it('has no alias in parentheses', async () => {
    expect(await geocode(32.109, -1.229)).toMatchObject({ city: 'Figuig' });
  });
});

describe('time zone', () => {
  it('is that of the city', async () => {
    expect(await geocode(35.659, 139.745)).toMatchObject({ timeZone: 'Asia/Tokyo' });
  });

  it('comes from the position where there is no city', async () => {
    expect(await geocode(23, 10)).toMatchObject({ city: null, timeZone: 'Africa/Algiers' });
  });
});

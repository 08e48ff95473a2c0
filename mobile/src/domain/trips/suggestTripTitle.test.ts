import { suggestTripTitle, type TitleStop } from './suggestTripTitle';

function createStop(city: string, countryCode: string, photoCount = 10): TitleStop {
  return {
    name: city,
    placeId: null,
    city,
    isInCity: true,
    countryCode,
    inTransit: false,
    photos: { length: photoCount },
  };
}

it('uses the city that has most of the photos', () => {
  expect(suggestTripTitle([createStop('Kyoto', 'JP', 40), createStop('Nara', 'JP')])).toBe('Kyoto');
});

it('uses the country for a tour of several cities', () => {
  expect(suggestTripTitle([createStop('Rome', 'IT'), createStop('Venice', 'IT')])).toBe('Italy');
});

it('lists countries in the order of the visit', () => {
  expect(suggestTripTitle([createStop('Seville', 'ES'), createStop('Lisbon', 'PT', 20)])).toBe(
    'Spain and Portugal',
  );
});

it('abbreviates more than three countries', () => {
  const stops = ['FR', 'BE', 'NL', 'DE'].map(code => createStop('City', code));
  expect(suggestTripTitle(stops)).toBe('France and beyond');
});

it('ignores a layover', () => {
  expect(suggestTripTitle([createStop('Dubai', 'AE', 2), createStop('Bangkok', 'TH', 50)])).toBe(
    'Bangkok',
  );
});

it('counts the Vatican as part of Rome', () => {
  expect(suggestTripTitle([createStop('Rome', 'IT'), createStop('Vatican City', 'VA')])).toBe(
    'Rome',
  );
});

it('uses the cities for a trip in the home country', () => {
  expect(suggestTripTitle([createStop('Rome', 'IT'), createStop('Venice', 'IT')], 'IT')).toBe(
    'Rome and Venice',
  );
});

it('uses a landmark outside any city', () => {
  const stop = {
    ...createStop('Tusayan', 'US'),
    isInCity: false,
    name: 'Grand Canyon',
    placeId: '36.1,-112.1,Grand Canyon',
  };
  expect(suggestTripTitle([stop])).toBe('Grand Canyon');
});

it('has a default for a route without places', () => {
  expect(suggestTripTitle([])).toBe('My trip');
});

import { createPlaceId, getLandmarkTitle } from './placeId';

it('rounds the coordinates to four decimals', () => {
  expect(createPlaceId({ lat: 37.377_249, lon: -6 })).toBe('37.3772,-6.0000');
});

it('keeps a comma in the title of a landmark', () => {
  const placeId = createPlaceId({ lat: 37, lon: -6, wikipediaTitle: 'Plaza de España, Seville' });
  expect(getLandmarkTitle(placeId)).toBe('Plaza de España, Seville');
});

it('finds no title in the id of an ordinary place', () => {
  expect(getLandmarkTitle('37.3772,-6.0000')).toBeNull();
});

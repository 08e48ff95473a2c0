import { createLandmark } from '../../../../dev/synthetic/createLandmark';
import { moveNorth } from '../../../../dev/synthetic/moveNorth';
import { loadGeocoder } from '../places/geocoder';
import { createLandmarkIndex, type Landmark } from '../places/landmarkIndex';
import { describeStop, type UnnamedStop } from './describeStop';

const TOULOUSE = { lat: 43.604, lon: 1.444 };

async function getDescription(fields: Partial<UnnamedStop>, landmarks: Landmark[] = []) {
  const stop = {
    ...TOULOUSE,
    arrivedAt: Date.parse('2026-07-01'),
    inTransit: false,
    photos: [],
    ...fields,
  };
  return describeStop(stop, {
    geocoder: await loadGeocoder(),
    landmarks: createLandmarkIndex(landmarks),
  });
}

it.each([
  ['its district', 34.101, -118.335, 'Hollywood'],
  ['a district that GeoNames lacks', 52.376, 4.881, 'Jordaan'],
  ['a district beside the center of a large city', 48.137, 11.575, 'Altstadt'],
  ['its airport', 52.308, 4.762, 'Schiphol Airport'],
  ['the town beside an airport', 52.303, 4.69, 'Hoofddorp'],
  ['its city', 43.604, 1.444, 'Toulouse'],
  ['the nearest town when it lies outside', 64.041, -20.885, 'Near Selfoss'],
  ['its country when no town is near', 23, 10, 'Algeria'],
  ['the sea when it has no country', 30, -40, 'At sea'],
])('names a stop after %s', async (_, lat, lon, name) => {
  expect(await getDescription({ lat, lon })).toMatchObject({ name });
});

it('takes the name and the place id from a landmark', async () => {
  const tower = createLandmark('Tower', { lat: 43.605, lon: 1.444 });
  expect(await getDescription({}, [tower])).toMatchObject({
    name: 'Tower',
    placeId: '43.6050,1.4440,Tower',
  });
});

it('uses a landmark that only one photo is near', async () => {
  const tower = createLandmark('Tower', moveNorth(TOULOUSE, 450));
  const photos = [TOULOUSE, moveNorth(TOULOUSE, 400)];
  expect(await getDescription({ photos }, [tower])).toMatchObject({ name: 'Tower' });
});

it('prefers a small landmark to the large site around it', async () => {
  const park = createLandmark('Park', { ...TOULOUSE, radiusMeters: 2000 });
  const statue = createLandmark('Statue', moveNorth(TOULOUSE, 50));
  expect(await getDescription({}, [park, statue])).toMatchObject({ name: 'Statue' });
});

it.each([
  ['2026-01-15', 60],
  ['2026-07-15', 120],
])('uses the UTC offset in force on %s', async (date, utcOffsetMinutes) => {
  expect(await getDescription({ arrivedAt: Date.parse(date) })).toMatchObject({ utcOffsetMinutes });
});

it('gives a stop in transit no place', async () => {
  expect(await getDescription({ inTransit: true })).toMatchObject({
    name: 'On the way',
    placeId: null,
    city: null,
    countryCode: null,
  });
});

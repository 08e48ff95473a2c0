import { createLandmark } from '../../../../dev/synthetic/createLandmark';
import { moveNorth } from '../../../../dev/synthetic/moveNorth';
import { createLandmarkIndex, type Landmark } from '../places/landmarkIndex';
import { findVisits, type VisitedStop } from './findVisits';

const ROME = { lat: 41.89, lon: 12.49 };
const STOP: VisitedStop = {
  ...ROME,
  arrivedAt: 1000,
  utcOffsetMinutes: 120,
  city: 'Rome',
  isInCity: true,
  countryCode: 'IT',
  inTransit: false,
  photos: [ROME],
};

function getKeys(fields: Partial<VisitedStop>, ...landmarks: Landmark[]) {
  return findVisits([{ ...STOP, ...fields }], createLandmarkIndex(landmarks)).map(({ key }) => key);
}

it('earns the country, the city and every overlapping landmark', () => {
  const keys = getKeys(
    {},
    createLandmark('Arch', ROME),
    createLandmark('Forum', { ...ROME, radiusMeters: 300 }),
  );
  expect(keys).toEqual(['IT', 'IT:Rome', 'Arch', 'Forum']);
});

it('earns no city medal near a town', () => {
  expect(getKeys({ isInCity: false })).toEqual(['IT']);
});

it.each([
  [1199, true],
  [1201, false],
])('counts the 200 m from the edge of a 1,000 m extent: %d m is %s', (distanceMeters, isEarned) => {
  const park = createLandmark('Park', { ...moveNorth(ROME, distanceMeters), radiusMeters: 1000 });
  expect(getKeys({}, park).includes('Park')).toBe(isEarned);
});

it('earns a landmark that one photo is near and the centroid is not', () => {
  const position = moveNorth(ROME, 400);
  expect(getKeys({ photos: [ROME, position] }, createLandmark('Arch', position))).toContain('Arch');
});

it('earns no medal for a memorial', () => {
  expect(getKeys({}, createLandmark('Memorial', { ...ROME, kind: 'memorial' }))).toEqual([
    'IT',
    'IT:Rome',
  ]);
});

it('earns nothing in transit', () => {
  expect(getKeys({ inTransit: true })).toEqual([]);
});

it('earns nothing for a hidden stop', () => {
  expect(getKeys({ photos: [] })).toEqual([]);
});

it('dates each medal by its first visit', () => {
  const visits = findVisits([{ ...STOP, arrivedAt: 5000 }, STOP], createLandmarkIndex([]));
  expect(visits.map(({ visitedAt }) => visitedAt)).toEqual([1000, 1000]);
});

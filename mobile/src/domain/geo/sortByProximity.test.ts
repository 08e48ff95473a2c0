import { sortByProximity } from './sortByProximity';

function createPoints(...longitudes: number[]) {
  return longitudes.map(lon => ({ lat: 10, lon }));
}

it('sorts by the distance to the nearest origin', () => {
  expect(sortByProximity(createPoints(50, 5, 99), createPoints(0, 100))).toEqual(
    createPoints(99, 5, 50),
  );
});

it('measures across the antimeridian', () => {
  expect(sortByProximity(createPoints(170, -179), createPoints(179))).toEqual(
    createPoints(-179, 170),
  );
});

it('keeps the order without origins', () => {
  expect(sortByProximity(createPoints(50, 5, 99), [])).toEqual(createPoints(50, 5, 99));
});

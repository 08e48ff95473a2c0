import { createProximityMeasure } from './proximity';

function getProximity(lon: number, originLongitudes: number[]) {
  const origins = originLongitudes.map(originLon => ({ lat: 10, lon: originLon }));
  return createProximityMeasure(origins)({ lat: 10, lon });
}

it('measures to the nearest origin', () => {
  expect(getProximity(99, [0, 100])).toBeGreaterThan(getProximity(5, [0, 100]));
});

it('measures across the antimeridian', () => {
  expect(getProximity(-179, [179])).toBeGreaterThan(getProximity(170, [179]));
});

it('is the same everywhere without origins', () => {
  expect(getProximity(50, [])).toBe(getProximity(5, []));
});

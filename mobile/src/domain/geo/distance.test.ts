import { getDistanceMeters, getPathLengthMeters } from './distance';

it('measures Paris to Rome as about 1,105 km', () => {
  const distanceMeters = getDistanceMeters(
    { lat: 48.8566, lon: 2.3522 },
    { lat: 41.9028, lon: 12.4964 },
  );
  expect(distanceMeters / 1000).toBeCloseTo(1105, 0);
});

it('takes the short way across the antimeridian', () => {
  expect(getDistanceMeters({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(
    222,
    0,
  );
});

it('adds up the legs of a path', () => {
  const path = [0, 1, 0].map(lat => ({ lat, lon: 10 }));
  expect(getPathLengthMeters(path)).toBeCloseTo(222_390, 0);
});

it('gives an empty path a length of 0', () => {
  expect(getPathLengthMeters([])).toBe(0);
});

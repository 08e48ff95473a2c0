import { getDistanceMeters, getPathLengthMeters, isWithinDistance } from './distance';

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

describe.each([
  ['a meridian', { lat: 10, lon: 5 }, { lat: 10.01, lon: 5 }],
  ['a northern parallel', { lat: 70, lon: 5 }, { lat: 70, lon: 5.01 }],
  ['the antimeridian', { lat: 0, lon: 179.99 }, { lat: 0.01, lon: -179.99 }],
])('isWithinDistance on %s', (_, a, b) => {
  it('accepts a meter more than the distance', () => {
    expect(isWithinDistance(a, b, getDistanceMeters(a, b) + 1)).toBe(true);
  });

  it('rejects a meter less than the distance', () => {
    expect(isWithinDistance(a, b, getDistanceMeters(a, b) - 1)).toBe(false);
  });
});

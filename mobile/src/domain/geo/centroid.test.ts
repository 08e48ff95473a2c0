import { getCentroid } from './centroid';

it('averages the coordinates', () => {
  const points = [
    { lat: 10, lon: 20 },
    { lat: 11, lon: 20 },
    { lat: 15, lon: 26 },
  ];
  expect(getCentroid(points)).toEqual({ lat: 12, lon: 22 });
});

it('averages across the antimeridian', () => {
  const points = [179, -177].map(lon => ({ lat: 0, lon }));
  expect(getCentroid(points).lon).toBe(-179);
});

it('rejects an empty list', () => {
  expect(() => getCentroid([])).toThrow('points must not be empty');
});

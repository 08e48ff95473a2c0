import type { Coordinates } from '../geo/coordinates';
import { loadLandmarks } from '../places/landmarks';
import { findStopLandmark } from './stopLandmark';

async function findLandmarkName({ lat, lon }: Coordinates) {
  return findStopLandmark({ lat, lon, photos: [] }, await loadLandmarks())?.name;
}

it('names a stop at the center of each landmark after that landmark', async () => {
  const { all } = await loadLandmarks();
  expect(await Promise.all(all.map(findLandmarkName))).toEqual(all.map(({ name }) => name));
});

it.each([
  ['Hagia Sophia', 41.0078, 28.979],
  ["St. Basil's Cathedral", 55.7532, 37.6222],
  ['Burj Al Arab', 25.147, 55.193],
])('names a stop after %s at its usual viewpoint', async (name, lat, lon) => {
  expect(await findLandmarkName({ lat, lon })).toBe(name);
});

it.each([
  ['Oświęcim railway station', 50.0415, 19.1995],
  ['Third Avenue, east of Central Park', 40.7745, -73.9573],
])('finds no landmark at %s', async (_, lat, lon) => {
  expect(await findLandmarkName({ lat, lon })).toBeUndefined();
});

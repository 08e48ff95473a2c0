import { range } from 'es-toolkit';

import { createAsset } from '../../../../dev/synthetic/createAsset';
import type { LibraryAsset } from '../assets';
import type { Coordinates } from '../geo/coordinates';
import { loadPlaceData } from '../places/placeData';
import { countDays } from '../time';
import { TripSuggester } from './TripSuggester';

const BERLIN = { lat: 52.52, lon: 13.405 };
const LEIPZIG = { lat: 51.34, lon: 12.375 };
const TYROL = { lat: 47.3, lon: 12.4 };
const ROME = { lat: 41.89, lon: 12.49 };
const LISBON = { lat: 38.72, lon: -9.14 };
const KYOTO = { lat: 35.01, lon: 135.77 };
const HONOLULU = { lat: 21.3, lon: -157.85 };

/** Day 0 is 1 January 2024. */
function createPhotos(location: Coordinates, days: number[], photosPerDay = 3) {
  return days.flatMap(day =>
    range(photosPerDay).map(minute =>
      createAsset(Date.UTC(2024, 0, 1 + day, 11, minute), location),
    ),
  );
}

/** A photo every third day. */
function createHomePhotos(location: Coordinates, startDay: number, endDay: number) {
  return createPhotos(location, range(startDay, endDay, 3), 1);
}

/** Leaves days 100 to 119 free for a trip. */
const HOME_PHOTOS = [...createHomePhotos(BERLIN, 0, 100), ...createHomePhotos(BERLIN, 120, 220)];

async function createSuggester(...photoGroups: LibraryAsset[][]) {
  const suggester = new TripSuggester(await loadPlaceData());
  suggester.addOlderAssets(photoGroups.flat().sort((a, b) => a.takenAt - b.takenAt));
  return suggester;
}

async function getSuggestions(...photoGroups: LibraryAsset[][]) {
  return (await createSuggester(...photoGroups)).suggestTrips();
}

it('describes a run of days away from home', async () => {
  expect(await getSuggestions(HOME_PHOTOS, createPhotos(ROME, [101, 102, 103]))).toMatchObject([
    {
      title: 'Rome',
      startDate: '2024-04-11',
      endDate: '2024-04-13',
      photoCount: 9,
      countryCodes: ['IT'],
    },
  ]);
});

it('does not split a trip at days without photos', async () => {
  expect(await getSuggestions(HOME_PHOTOS, createPhotos(ROME, [100, 119]))).toMatchObject([
    { photoCount: 6 },
  ]);
});

it('ends a trip at a photo at home', async () => {
  const suggestions = await getSuggestions(
    HOME_PHOTOS,
    createPhotos(ROME, [101, 102, 104, 105]),
    createPhotos(BERLIN, [103], 1),
  );
  expect(suggestions).toHaveLength(2);
});

it('does not end a trip at a photo that was received from home', async () => {
  const receivedPhoto = createAsset('2024-04-12T11:10:00Z', BERLIN);
  const suggestions = await getSuggestions(HOME_PHOTOS, createPhotos(ROME, [101, 102, 103, 104]), [
    receivedPhoto,
  ]);
  expect(suggestions).toMatchObject([{ startDate: '2024-04-11', endDate: '2024-04-14' }]);
});

it('ignores a few received photos', async () => {
  expect(await getSuggestions(HOME_PHOTOS, createPhotos(KYOTO, [110], 4))).toEqual([]);
});

it('does not extend a trip by photos that were received after it', async () => {
  const suggestions = await getSuggestions(
    HOME_PHOTOS,
    createPhotos(ROME, [101, 102], 10),
    createPhotos(KYOTO, [105]),
  );
  expect(suggestions).toMatchObject([{ endDate: '2024-04-12' }]);
});

it('ignores a weekly commute', async () => {
  const workdays = range(0, 200, 7).flatMap(day => [day, day + 1]);
  expect(
    await getSuggestions(createPhotos(BERLIN, range(5, 250, 7)), createPhotos(LEIPZIG, workdays)),
  ).toEqual([]);
});

it('ignores a move', async () => {
  expect(await getSuggestions(HOME_PHOTOS, createHomePhotos(LISBON, 220, 400))).toEqual([]);
});

it('suggests a visit to a former home', async () => {
  const suggestions = await getSuggestions(
    HOME_PHOTOS,
    createHomePhotos(LISBON, 220, 300),
    createPhotos(BERLIN, [301, 302]),
    createHomePhotos(LISBON, 305, 400),
  );
  expect(suggestions).toMatchObject([{ title: 'Berlin' }]);
});

it('splits a library without home photos into trips', async () => {
  const suggestions = await getSuggestions(
    createPhotos(ROME, [1, 2, 5]),
    createPhotos(KYOTO, [40, 41]),
  );
  expect(suggestions.map(({ title }) => title)).toEqual(['Rome', 'Kyoto']);
});

it('uses the date at the place of the photo', async () => {
  const morningPhoto = createAsset('2024-01-02T06:00:00+09:00', KYOTO);
  expect(await getSuggestions([morningPhoto], createPhotos(KYOTO, [2]))).toMatchObject([
    { startDate: '2024-01-02' },
  ]);
});

it('splits a journey of more than 365 days', async () => {
  const journey = range(400).flatMap(day => createPhotos({ lat: 60 - day / 4, lon: 20 }, [day], 8));
  expect((await getSuggestions(journey)).map(countDays)).toEqual([365, 35]);
});

it('holds back the run that a partial scan has not finished', async () => {
  const suggester = await createSuggester(
    createPhotos(ROME, [1, 2]),
    createPhotos(KYOTO, [90, 91]),
  );
  expect(await suggester.suggestTrips({ isPartial: true })).toMatchObject([{ title: 'Kyoto' }]);
});

it('starts a trip on the earlier date after a flight across the date line', async () => {
  const suggestions = await getSuggestions([
    createAsset('2024-03-02T00:30:00+09:00', KYOTO),
    createAsset('2024-03-01T20:00:00-10:00', HONOLULU),
    createAsset('2024-03-03T12:00:00-10:00', HONOLULU),
  ]);
  expect(suggestions).toMatchObject([{ startDate: '2024-03-01' }]);
});

it('leaves the photos at home on the first day out of the title', async () => {
  const morningPhotos = range(6).map(minute =>
    createAsset(Date.UTC(2024, 3, 11, 5, minute), BERLIN),
  );
  expect(
    await getSuggestions(HOME_PHOTOS, morningPhotos, createPhotos(ROME, [101, 102])),
  ).toMatchObject([{ title: 'Rome' }]);
});

it('omits the country below an airborne photo', async () => {
  const windowPhoto = createAsset('2024-04-11T06:00:00Z', {
    ...TYROL,
    altitudeMeters: 11_000,
    speedMetersPerSecond: 240,
  });
  const suggestions = await getSuggestions(
    HOME_PHOTOS,
    [windowPhoto],
    createPhotos(ROME, [102, 103]),
  );
  expect(suggestions).toMatchObject([{ title: 'Rome', countryCodes: ['IT'] }]);
});

it.each([
  ['outbound', '2024-04-11T09:00:00Z', '2024-04-11T10:00:00Z'],
  ['return', '2024-04-12T13:00:00Z', '2024-04-12T12:00:00Z'],
])('omits a country that the %s flight crossed, by its speed', async (_, homeTime, windowTime) => {
  const homePhoto = createAsset(homeTime, BERLIN);
  const windowPhoto = createAsset(windowTime, TYROL);
  const suggestions = await getSuggestions(
    HOME_PHOTOS,
    [homePhoto, windowPhoto],
    createPhotos(ROME, [101, 102]),
  );
  expect(suggestions[0].countryCodes.sort()).toEqual(['DE', 'IT']);
});

it('finds nothing in an empty library', async () => {
  expect(await getSuggestions()).toEqual([]);
});

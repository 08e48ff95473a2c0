import { asyncNoop } from 'es-toolkit';

import { createTestSource } from '../../../../dev/testing/printFixtures';
import type { Photo } from '../trips/tripSummary';
import { createPrintSource } from './printSource';

const { trip, stops, photos } = createTestSource([{}]);
const [paris] = stops;

function createSource(overrides: Partial<Photo>[], stop = paris) {
  const flags = { isVideo: false, hidden: false, isMissing: false };
  const photo = { ...stop, ...photos[0], ...flags, assetId: '' };
  const visiblePhotos = overrides.map((override, index) => ({
    ...photo,
    id: String(index),
    ...override,
  }));
  return createPrintSource({ trip, stops: [stop] }, visiblePhotos, asyncNoop);
}

describe('createPrintSource', () => {
  it('leaves out videos', async () => {
    const source = await createSource([{ isVideo: true }, {}]);

    expect([...source.photosById.keys()]).toEqual(['1']);
  });

  it('finds the photo of another phone only by its id', async () => {
    const source = await createSource([{ uri: null }]);

    expect(source.photos).toEqual([]);
    expect(source.photosById.has('0')).toBe(true);
  });

  it('starts a day at midnight in the time zone of the stop', async () => {
    const times = ['2026-05-10T21:59Z', '2026-05-10T22:00Z'];

    const { days } = await createSource(times.map(time => ({ takenAt: Date.parse(time) })));

    expect(days.map(day => day.heading)).toEqual([
      'day 1 · sun 10 may · Paris',
      'day 2 · mon 11 may · Paris',
    ]);
  });

  it('gives a photo in transit no city and no country', async () => {
    const source = await createSource([{}], { ...paris, inTransit: true });

    expect(source.photos[0]).toMatchObject({ city: null, countryCode: null });
  });
});

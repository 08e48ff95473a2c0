import { range } from 'es-toolkit';

import { createTestPhoto, createTestStop } from '../../../../dev/testing/testRecords';
import {
  chooseCoverPhoto,
  getStopTotals,
  getTripTotals,
  getVisitedCountryCodes,
  selectStopsOnRoute,
} from './tripSummary';

const HIDDEN_PHOTO = createTestPhoto({ id: 'hidden', hidden: true });
const MISSING_PHOTO = createTestPhoto({ id: 'missing', uri: null, isMissing: true });
const PORTRAIT_PHOTO = createTestPhoto({ id: 'portrait', width: 3000, height: 4000 });
const VIDEO = createTestPhoto({ id: 'video', isVideo: true });

describe('selectStopsOnRoute', () => {
  it('leaves out a stop whose photos are all hidden', () => {
    expect(selectStopsOnRoute([createTestStop({ photos: [HIDDEN_PHOTO] })])).toEqual([]);
  });

  it('keeps a stop whose photos are all missing', () => {
    const stops = [createTestStop({ photos: [MISSING_PHOTO] })];

    expect(selectStopsOnRoute(stops)).toEqual(stops);
  });
});

describe('getStopTotals', () => {
  it('neither counts nor previews a missing photo', () => {
    const stop = createTestStop({ photos: [MISSING_PHOTO, PORTRAIT_PHOTO] });

    expect(getStopTotals(stop, 0)).toMatchObject({
      photoCount: 1,
      previewPhotos: [{ id: 'portrait' }],
    });
  });
});

describe('chooseCoverPhoto', () => {
  it('prefers a landscape photo', () => {
    const landscapePhoto = createTestPhoto();

    expect(chooseCoverPhoto([VIDEO, PORTRAIT_PHOTO, landscapePhoto])).toBe(landscapePhoto);
  });

  it('falls back to a video rather than a hidden or missing photo', () => {
    expect(chooseCoverPhoto([HIDDEN_PHOTO, MISSING_PHOTO, VIDEO])).toBe(VIDEO);
  });
});

describe('getVisitedCountryCodes', () => {
  it('lists each country once, in order of arrival', () => {
    const stops = ['IT', 'VA', null, 'IT', 'FR'].map(countryCode =>
      createTestStop({ countryCode }),
    );

    expect(getVisitedCountryCodes(stops)).toEqual(['IT', 'VA', 'FR']);
  });

  it('ignores a stop in transit', () => {
    expect(getVisitedCountryCodes([createTestStop({ inTransit: true })])).toEqual([]);
  });
});

describe('getTripTotals', () => {
  it('thins a long route to 40 outline points', () => {
    const stops = range(1000).map(index => ({
      ...createTestStop({ lat: index / 100 }),
      photoCount: 1,
    }));

    expect(getTripTotals(stops, undefined).outline).toHaveLength(40);
  });

  it('outlines a route that crosses a small region many times', () => {
    const stops = range(1000).map(index => ({
      ...createTestStop({ lat: index % 3 }),
      photoCount: 1,
    }));

    const { outline } = getTripTotals(stops, undefined);

    expect(new Set(outline.map(({ lat }) => lat))).toEqual(new Set([0, 1, 2]));
  });

  it('returns zeros for an empty route', () => {
    expect(getTripTotals([], undefined)).toMatchObject({
      photoCount: 0,
      stopCount: 0,
      distanceMeters: 0,
      coverPhoto: null,
    });
  });
});

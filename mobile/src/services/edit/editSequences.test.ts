import { sortBy, sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';

import {
  COLOSSEUM,
  createTestAsset,
  EIFFEL_TOWER,
  TREVI_FOUNTAIN,
} from '../../../../dev/testing/testAssets';
import { createTripFixture, type TripFixture } from '../../../../dev/testing/testTrip';
import { getAwards } from '../../database/awards';
import { getPhotosInDates } from '../../database/photos';
import type { LibraryAsset } from '../../domain/assets';
import { addCalendarDays } from '../../domain/time';
import { UserError } from '../errors';
import { resolveTripPhotos } from '../library/resolveTripPhotos';
import { setPhotosHidden } from '../photos/editPhotos';
import { changeTrip } from '../trips/refreshTrip';
import { mergeStops, splitStop, type StopEdit, undoStopEdit } from './editStops';
import { rescanTrip } from './rescanTrip';

const PROPERTY_OPTIONS = { seed: 20260510, numRuns: 30 };
const FIRST_DATE = '2026-05-10';
const INITIAL_DATES = { startDate: '2026-05-10', endDate: '2026-05-12' };
const WIDEST_DATES = { startDate: '2026-05-01', endDate: '2026-06-30' };
const NEW_YORK = { lat: 40.758, lon: -73.9855 };

jest.setTimeout(60_000);

/** A gap of 0 makes bursts. A short gap between distant locations makes outliers and flights. */
const libraryArbitrary = fc
  .array(
    fc.record({
      gapMinutes: fc.constantFrom(0, 1, 5, 30, 170, 200, 900),
      location: fc.constantFrom(
        COLOSSEUM,
        COLOSSEUM,
        COLOSSEUM,
        TREVI_FOUNTAIN,
        EIFFEL_TOWER,
        NEW_YORK,
      ),
    }),
    { minLength: 8, maxLength: 30 },
  )
  .map(entries => {
    let time = Date.parse(`${FIRST_DATE}T08:00:00Z`);
    return entries.map(({ gapMinutes, location }, index) => {
      time += gapMinutes * 60_000;
      return createTestAsset(new Date(time).toISOString(), location, { id: `asset-${index}` });
    });
  });

const operationArbitrary = fc.record({
  type: fc.constantFrom('merge', 'split', 'hide', 'rescan'),
  index: fc.nat(1000),
  isUndone: fc.constantFrom(false, false, true),
  dayCount: fc.nat(4),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function omitEveryThirdAsset(assets: LibraryAsset[], offset: number) {
  return assets.filter((_asset, index) => (index + offset) % 3 !== 0);
}

async function applyStopEdit(
  fixture: TripFixture,
  edit: Promise<StopEdit>,
  { isUndone }: Operation,
) {
  try {
    const result = await edit;
    if (isUndone) {
      await undoStopEdit(fixture.database, result);
    }
  } catch (error) {
    if (!(
      error instanceof UserError && ['cannot_split', 'photos_outside_dates'].includes(error.code)
    )) {
      throw error;
    }
  }
}

async function applyOperation(fixture: TripFixture, assets: LibraryAsset[], operation: Operation) {
  const { database, tripId } = fixture;
  const { type, index, dayCount } = operation;
  const stops = await fixture.getStops();
  const photos = await getPhotosInDates(database, tripId);
  const photo = photos.at(index % photos.length);

  if (type === 'merge' && stops.length > 1) {
    const [earlierStop, laterStop] = stops.slice(index % (stops.length - 1));
    const merge = { earlierStopId: earlierStop.id, laterStopId: laterStop.id };
    await applyStopEdit(fixture, mergeStops(database, merge), operation);
  } else if (type === 'split' && photo) {
    const split = { stopId: photo.stopId, photoId: photo.id };
    await applyStopEdit(fixture, splitStop(database, split), operation);
  } else if (type === 'hide' && photo) {
    await setPhotosHidden(database, { tripId, photoIds: [photo.id], hidden: !photo.hidden });
  } else if (type === 'rescan') {
    fixture.library.setAssets(omitEveryThirdAsset(assets, index));
    await resolveTripPhotos(fixture, tripId);
    const startDate = addCalendarDays(FIRST_DATE, index % 2);
    const dates = { startDate, endDate: addCalendarDays(startDate, dayCount) };
    await rescanTrip(fixture, { tripId, dates });
  }
}

type TripAssertion = (fixture: TripFixture, assets: LibraryAsset[]) => Promise<void>;

function checkSequences(assertions: {
  afterEachEdit?: TripAssertion;
  afterLastEdit?: TripAssertion;
}) {
  const sequenceArbitrary = fc.array(operationArbitrary, { minLength: 4, maxLength: 14 });
  return fc.assert(
    fc.asyncProperty(libraryArbitrary, sequenceArbitrary, async (assets, operations) => {
      const initialAssets = omitEveryThirdAsset(assets, 0);
      const fixture = await createTripFixture({ assets: initialAssets, dates: INITIAL_DATES });
      for (const operation of operations) {
        await applyOperation(fixture, assets, operation);
        await assertions.afterEachEdit?.(fixture, assets);
      }
      await assertions.afterLastEdit?.(fixture, assets);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('any sequence of merge, split, hide, undo and rescan', () => {
  it('keeps each photo in exactly one stop', () =>
    checkSequences({
      async afterLastEdit(fixture, assets) {
        fixture.library.setAssets(assets);
        await resolveTripPhotos(fixture, fixture.tripId);
        await rescanTrip(fixture, { tripId: fixture.tripId, dates: WIDEST_DATES });

        const photos = await getPhotosInDates(fixture.database, fixture.tripId);
        expect(photos.map(photo => photo.uri).sort()).toEqual(
          assets.map(asset => asset.uri).sort(),
        );
      },
    }));

  it('keeps the stops numbered in time order, without overlap', () =>
    checkSequences({
      async afterEachEdit(fixture) {
        const stops = await fixture.getStops();

        expect(stops.map(stop => stop.number)).toEqual(stops.map((_stop, index) => index + 1));
        stops.forEach((stop, index) => {
          expect(stop.leftAt).toBeGreaterThanOrEqual(stop.arrivedAt);
          expect(stop.leftAt).toBeLessThan(stops.at(index + 1)?.arrivedAt ?? Infinity);
        });
      },
    }));

  it('keeps the counts equal to the visible photos', () =>
    checkSequences({
      async afterEachEdit(fixture) {
        const photos = await getPhotosInDates(fixture.database, fixture.tripId);
        const shownPhotos = photos.filter(photo => !photo.hidden);
        const expectedStops = uniq(shownPhotos.map(photo => photo.stopId)).map(id => ({
          id,
          photoCount: shownPhotos.filter(photo => photo.stopId === id && !photo.isMissing).length,
        }));

        expect(await fixture.getStops()).toMatchObject(expectedStops);
        expect(await fixture.getTrip()).toMatchObject({
          stopCount: expectedStops.length,
          photoCount: sumBy(expectedStops, stop => stop.photoCount),
        });
      },
    }));

  it('leaves the same totals and medals as a full refresh', () =>
    checkSequences({
      async afterEachEdit(fixture) {
        const getDerivedData = async () => ({
          trip: await fixture.getTrip(),
          stops: await fixture.getStops(),
          awards: sortBy(await getAwards(fixture.database), ['id']),
        });
        const derivedData = await getDerivedData();

        await changeTrip(fixture.database, fixture.tripId, () => Promise.resolve());

        expect(derivedData).toEqual(await getDerivedData());
      },
    }));
});

import { permissions } from '../../../../dev/fakes/photoLibrary';
import {
  COLOSSEUM,
  createTestAsset,
  EIFFEL_TOWER,
  PARIS_AND_ROME_DATES as DATES,
  TREVI_FOUNTAIN,
} from '../../../../dev/testing/testAssets';
import {
  assignNewIds,
  createTripFixture,
  type TripFixture,
} from '../../../../dev/testing/testTrip';
import { updateRecords } from '../../database/records';
import { CancelledError } from '../errors';
import { setCaption } from '../photos/editPhotos';
import { mergeStops } from './editStops';
import { rescanTrip } from './rescanTrip';

const WIDER_DATES = { startDate: '2026-05-08', endDate: '2026-05-16' };
const EARLIER_ASSET = createTestAsset('2026-05-08T10:00:00Z', TREVI_FOUNTAIN);
const BURST = ['a', 'b', 'c'].map(id =>
  createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER, { id }),
);

async function rescanRoute(fixture: TripFixture, dates = DATES) {
  await rescanTrip(fixture, { tripId: fixture.tripId, dates });
  return fixture.describeRoute();
}

describe('rescanTrip', () => {
  it('keeps dates that a pull changes during a rescan with unchanged dates', async () => {
    const fixture = await createTripFixture();
    jest.spyOn(fixture.library, 'listAssets').mockImplementationOnce(async () => {
      await updateRecords(fixture.database, 'trip', [fixture.tripId], WIDER_DATES);
      return fixture.library.getAssets();
    });

    await rescanRoute(fixture);

    expect(await fixture.getTrip()).toMatchObject(WIDER_DATES);
  });

  it('writes no record when neither the dates nor the library changed', async () => {
    const fixture = await createTripFixture();
    const rows = await fixture.getSyncedRows();

    await rescanRoute(fixture);

    expect(await fixture.getSyncedRows()).toEqual(rows);
  });

  it('adds stops for the photos of wider dates', async () => {
    const fixture = await createTripFixture();
    const route = await fixture.describeRoute();
    fixture.addAssets(EARLIER_ASSET, createTestAsset('2026-05-16T10:00:00Z', COLOSSEUM));

    expect(await rescanRoute(fixture, WIDER_DATES)).toEqual([
      'Trevi Fountain: 1',
      ...route,
      'Colosseum: 1',
    ]);
  });

  it('adds a photo that continues a visit to its stop', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(createTestAsset('2026-05-10T11:00:00Z', EIFFEL_TOWER));

    expect(await rescanRoute(fixture)).toEqual([
      'Eiffel Tower: 4',
      'Colosseum: 2',
      'Trevi Fountain: 1',
    ]);
  });

  it('starts a new stop after a gap above 3 hours', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(createTestAsset('2026-05-10T11:11:00Z', EIFFEL_TOWER));

    expect((await rescanRoute(fixture)).slice(0, 2)).toEqual([
      'Eiffel Tower: 3',
      'Eiffel Tower: 1',
    ]);
  });

  it('does not let a distant photo take over the later photos of a stop', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(createTestAsset('2026-05-13T08:02:00Z', TREVI_FOUNTAIN));

    expect(await rescanRoute(fixture)).toEqual([
      'Eiffel Tower: 3',
      'Colosseum: 3',
      'Trevi Fountain: 1',
    ]);
  });

  it('keeps a merge when photos arrive between and just after its parts', async () => {
    const fixture = await createTripFixture();
    const [, colosseum, trevi] = await fixture.getStops();
    await mergeStops(fixture.database, { earlierStopId: colosseum.id, laterStopId: trevi.id });
    fixture.addAssets(
      createTestAsset('2026-05-14T09:00:00Z', TREVI_FOUNTAIN),
      createTestAsset('2026-05-14T16:10:00Z', TREVI_FOUNTAIN),
    );

    expect(await rescanRoute(fixture)).toEqual(['Eiffel Tower: 3', 'Colosseum: 5']);
  });

  it('corrects a new GPS outlier between saved photos', async () => {
    const fixture = await createTripFixture();
    const outlier = createTestAsset('2026-05-10T08:02:00Z', COLOSSEUM);
    fixture.addAssets(outlier);

    await rescanRoute(fixture);

    expect((await fixture.getPhotos())[1]).toMatchObject({ uri: outlier.uri, ...EIFFEL_TOWER });
  });

  it('names a new stop in flight "On the way"', async () => {
    const fixture = await createTripFixture();
    const location = { lat: 46, lon: 8, altitudeMeters: 11_000, speedMetersPerSecond: 230 };
    fixture.addAssets(createTestAsset('2026-05-12T10:00:00Z', location));

    expect((await rescanRoute(fixture))[1]).toBe('On the way: 1');
  });

  it('keeps a caption on its photo when the rest of a burst appears', async () => {
    const fixture = await createTripFixture({ assets: [BURST[1]] });
    const [photo] = await fixture.getPhotos();
    await setCaption(fixture.database, { photoId: photo.id, caption: 'The sharp one' });
    fixture.library.setAssets(BURST);

    await rescanRoute(fixture);

    const captions = (await fixture.getPhotos()).map(({ assetId, caption }) => [assetId, caption]);
    expect(captions.sort()).toEqual([
      ['a', ''],
      ['b', 'The sharp one'],
      ['c', ''],
    ]);
  });

  it('does not duplicate a burst that returns under other ids', async () => {
    const fixture = await createTripFixture({ assets: BURST });
    fixture.library.setAssets(assignNewIds(BURST));

    expect(await rescanRoute(fixture)).toEqual(['Eiffel Tower: 3']);
  });

  it('changes the dates without photo access', async () => {
    const fixture = await createTripFixture();
    fixture.library.setPermission(permissions.denied);

    expect(await rescanRoute(fixture, { ...DATES, endDate: '2026-05-10' })).toEqual([
      'Eiffel Tower: 3',
    ]);
  });

  it('saves nothing when it is cancelled', async () => {
    const fixture = await createTripFixture();
    const rows = await fixture.getSyncedRows();
    fixture.addAssets(EARLIER_ASSET);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    const rescan = rescanTrip(fixture, { tripId: fixture.tripId, dates: WIDER_DATES }, options);

    await expect(rescan).rejects.toThrow(CancelledError);
    expect(await fixture.getSyncedRows()).toEqual(rows);
  });

  it('rejects an end date before the start date', async () => {
    const fixture = await createTripFixture();

    await expect(rescanRoute(fixture, { ...DATES, endDate: '2026-05-01' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

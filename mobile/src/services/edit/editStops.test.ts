import { omit } from 'es-toolkit';

import { createTestAsset, EIFFEL_TOWER } from '../../../../dev/testing/testAssets';
import { createTripFixture, type TripFixture } from '../../../../dev/testing/testTrip';
import { getAwards } from '../../database/awards';
import { mergeStops, renameStop, setStopInTransit, splitStop, undoStopEdit } from './editStops';

async function mergeWithNext(fixture: TripFixture, index: number) {
  const stops = await fixture.getStops();
  const merge = { earlierStopId: stops[index].id, laterStopId: stops[index + 1].id };
  return mergeStops(fixture.database, merge);
}

async function splitAtPhoto(fixture: TripFixture, index: number) {
  const photo = (await fixture.getPhotos())[index];
  return splitStop(fixture.database, { stopId: photo.stopId, photoId: photo.id });
}

async function renameStopAt(fixture: TripFixture, index: number, name: string) {
  return renameStop(fixture.database, { stopId: (await fixture.getStops())[index].id, name });
}

async function setFirstStopInTransit(fixture: TripFixture, inTransit: boolean) {
  const [stop] = await fixture.getStops();
  return setStopInTransit(fixture.database, { stopId: stop.id, inTransit });
}

describe('mergeStops', () => {
  it('gives the earlier stop the photos of the later one', async () => {
    const fixture = await createTripFixture();

    await mergeWithNext(fixture, 1);

    expect(await fixture.describeRoute()).toEqual(['Eiffel Tower: 3', 'Colosseum: 3']);
  });

  it('puts two distant stops where most photos were taken, not between them', async () => {
    const fixture = await createTripFixture();

    await mergeWithNext(fixture, 0);

    expect((await fixture.getStops())[0]).toMatchObject({ ...EIFFEL_TOWER, countryCode: 'FR' });
  });

  it('keeps the custom name of the later stop', async () => {
    const fixture = await createTripFixture();
    await renameStopAt(fixture, 2, 'Gelato');

    await mergeWithNext(fixture, 1);

    expect(await fixture.describeRoute()).toEqual(['Eiffel Tower: 3', 'Gelato: 3']);
  });

  it('rejects a merge whose time zone would move a photo out of the dates', async () => {
    const fixture = await createTripFixture({
      assets: [
        createTestAsset('2026-05-14T03:00:00Z', { lat: 35.6586, lon: 139.7454 }),
        createTestAsset('2026-05-14T23:00:00Z', { lat: 37.8199, lon: -122.4783 }),
      ],
    });

    await expect(mergeWithNext(fixture, 0)).rejects.toMatchObject({ code: 'photos_outside_dates' });
    expect(await fixture.getPhotos()).toHaveLength(2);
  });

  it('rejects a stop that was already merged', async () => {
    const fixture = await createTripFixture();
    const { before } = await mergeWithNext(fixture, 0);
    const merge = { earlierStopId: before[0].id, laterStopId: before[1].id };

    await expect(mergeStops(fixture.database, merge)).rejects.toMatchObject({
      code: 'stop_not_found',
    });
  });
});

describe('splitStop', () => {
  it('starts a new stop at the chosen photo', async () => {
    const fixture = await createTripFixture();

    await splitAtPhoto(fixture, 1);

    expect((await fixture.getStops()).map(stop => stop.photoCount)).toEqual([1, 2, 2, 1]);
  });

  it('names each part after its own photos', async () => {
    const fixture = await createTripFixture();
    const route = await fixture.describeRoute();
    await mergeWithNext(fixture, 0);

    await splitAtPhoto(fixture, 3);

    expect(await fixture.describeRoute()).toEqual(route);
  });

  it('leaves a custom name with the first part', async () => {
    const fixture = await createTripFixture();
    await renameStopAt(fixture, 0, 'Picnic');

    await splitAtPhoto(fixture, 1);

    expect((await fixture.describeRoute()).slice(0, 2)).toEqual(['Picnic: 1', 'Eiffel Tower: 2']);
  });

  it('rejects the first photo of a stop', async () => {
    const fixture = await createTripFixture();

    await expect(splitAtPhoto(fixture, 3)).rejects.toMatchObject({ code: 'cannot_split' });
  });
});

describe('renameStop', () => {
  it('restores the automatic name for a blank name', async () => {
    const fixture = await createTripFixture();
    await renameStopAt(fixture, 0, 'Picnic');

    await renameStopAt(fixture, 0, '  ');

    expect((await fixture.getStops())[0]).toMatchObject({
      name: 'Eiffel Tower',
      isNameCustom: false,
    });
  });

  it('rejects a name above 120 characters', async () => {
    const fixture = await createTripFixture();

    await expect(renameStopAt(fixture, 0, 'x'.repeat(121))).rejects.toThrow('up to 120 characters');
  });
});

describe('setStopInTransit', () => {
  it('takes the stop out of the countries', async () => {
    const fixture = await createTripFixture();

    await setFirstStopInTransit(fixture, true);

    expect((await fixture.getTrip()).countryCodes).toEqual(['IT']);
  });

  it('removes the medals of the stop', async () => {
    const fixture = await createTripFixture();

    await setFirstStopInTransit(fixture, true);

    expect((await getAwards(fixture.database)).map(award => award.id)).not.toContain('country:FR');
  });

  it('gives the stop its place back when turned off', async () => {
    const fixture = await createTripFixture();
    await setFirstStopInTransit(fixture, true);

    await setFirstStopInTransit(fixture, false);

    expect((await fixture.getStops())[0]).toMatchObject({ name: 'Eiffel Tower', city: 'Paris' });
  });
});

describe('undoStopEdit', () => {
  async function getStopData({ database }: TripFixture) {
    const rows = await database.selectFrom('stops').selectAll().orderBy('arrivedAt').execute();
    return rows.map(row => omit(row, ['updatedAt']));
  }

  it.each([
    ['a merge', (fixture: TripFixture) => mergeWithNext(fixture, 0)],
    ['a split', (fixture: TripFixture) => splitAtPhoto(fixture, 1)],
    ['a rename', (fixture: TripFixture) => renameStopAt(fixture, 0, 'Picnic')],
    ['a transit override', (fixture: TripFixture) => setFirstStopInTransit(fixture, true)],
  ])('reverts %s', async (_name, applyEdit) => {
    const fixture = await createTripFixture();
    const [stops, trip] = [await getStopData(fixture), await fixture.getTrip()];

    await undoStopEdit(fixture.database, await applyEdit(fixture));

    expect(await getStopData(fixture)).toEqual(stops);
    expect(await fixture.getTrip()).toEqual(trip);
  });

  it('keeps a later edit of the same stop, such as a pulled one', async () => {
    const fixture = await createTripFixture();
    const edit = await mergeWithNext(fixture, 1);
    await renameStopAt(fixture, 1, 'Gelato');

    await expect(undoStopEdit(fixture.database, edit)).rejects.toMatchObject({
      code: 'stop_changed',
    });
    expect(await fixture.describeRoute()).toEqual(['Eiffel Tower: 3', 'Gelato: 3']);
  });

  it('rejects the edit of a stop that was merged away since', async () => {
    const fixture = await createTripFixture();
    const edit = await renameStopAt(fixture, 2, 'Gelato');
    await mergeWithNext(fixture, 1);

    await expect(undoStopEdit(fixture.database, edit)).rejects.toMatchObject({
      code: 'stop_not_found',
    });
  });
});

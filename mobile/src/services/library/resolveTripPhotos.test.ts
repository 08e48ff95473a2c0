import { permissions } from '../../../../dev/fakes/photoLibrary';
import {
  COLOSSEUM,
  createTestAsset,
  EIFFEL_TOWER,
  PARIS_AND_ROME_ASSETS as ASSETS,
} from '../../../../dev/testing/testAssets';
import {
  assignNewIds,
  createTripFixture,
  type TripFixture,
} from '../../../../dev/testing/testTrip';
import { getAwards } from '../../database/awards';
import { resolveTripPhotos } from './resolveTripPhotos';

async function resolveUris(fixture: TripFixture) {
  await resolveTripPhotos(fixture, fixture.tripId);
  return (await fixture.getPhotos()).map(photo => photo.uri);
}

/** The state after a pull: links that have never resolved on this phone. */
async function createPulledTrip(assets = ASSETS) {
  const fixture = await createTripFixture({ assets });
  await fixture.database.deleteFrom('localAssets').execute();
  return fixture;
}

describe('resolveTripPhotos', () => {
  it('reports no change for an unchanged library', async () => {
    const fixture = await createTripFixture();

    expect(await resolveTripPhotos(fixture, fixture.tripId)).toBe(false);
  });

  it('reports a change once', async () => {
    const fixture = await createTripFixture();
    fixture.library.setAssets(ASSETS.slice(1));

    expect(await resolveTripPhotos(fixture, fixture.tripId)).toBe(true);
    expect(await resolveTripPhotos(fixture, fixture.tripId)).toBe(false);
  });

  it('drops a deleted photo from the counts and keeps its stop', async () => {
    const fixture = await createTripFixture();
    fixture.library.setAssets(ASSETS.slice(1, 5));

    await resolveTripPhotos(fixture, fixture.tripId);

    expect(await fixture.describeRoute()).toEqual([
      'Eiffel Tower: 2',
      'Colosseum: 2',
      'Trevi Fountain: 0',
    ]);
    expect(await fixture.getTrip()).toMatchObject({ photoCount: 4, stopCount: 3 });
  });

  it('changes no synced record when the library is emptied', async () => {
    const fixture = await createTripFixture();
    const rows = await fixture.getSyncedRows();
    fixture.library.setAssets([]);

    await resolveTripPhotos(fixture, fixture.tripId);

    expect(await fixture.getSyncedRows()).toEqual(rows);
  });

  it('keeps the medals when the library is emptied', async () => {
    const fixture = await createTripFixture();
    fixture.library.setAssets([]);

    await resolveTripPhotos(fixture, fixture.tripId);

    expect(await getAwards(fixture.database)).toContainEqual(
      expect.objectContaining({ id: 'country:FR' }),
    );
  });

  it.each(['denied', 'undetermined', 'limited'] as const)(
    'shows placeholders and drops nothing while access is %s',
    async access => {
      const fixture = await createTripFixture();
      fixture.library.setState({ permission: permissions[access], selectedAssetIds: [] });

      expect(await resolveUris(fixture)).toEqual(ASSETS.map(() => null));
    },
  );

  it('keeps a dropped photo dropped when access is turned off', async () => {
    const fixture = await createTripFixture();
    fixture.library.setAssets(ASSETS.slice(1));
    await resolveTripPhotos(fixture, fixture.tripId);

    fixture.library.setPermission(permissions.denied);

    expect(await resolveUris(fixture)).toHaveLength(5);
  });

  it('changes nothing when the library query fails', async () => {
    const fixture = await createTripFixture();
    const photos = await fixture.getPhotos();
    jest.spyOn(fixture.library, 'listAssets').mockRejectedValue(new Error('query failed'));

    await expect(resolveTripPhotos(fixture, fixture.tripId)).rejects.toThrow('query failed');
    expect(await fixture.getPhotos()).toEqual(photos);
  });

  it('shows a placeholder for a link that never resolved on this phone', async () => {
    const fixture = await createPulledTrip();
    fixture.library.setAssets([]);

    expect(await resolveUris(fixture)).toEqual(ASSETS.map(() => null));
  });

  it('ignores an asset with the same id and another capture time', async () => {
    const fixture = await createPulledTrip([ASSETS[0]]);
    fixture.library.setAssets([{ ...ASSETS[0], takenAt: ASSETS[0].takenAt + 60_000 }]);

    expect(await resolveUris(fixture)).toEqual([null]);
  });

  it('ignores an asset with the same capture time and other coordinates', async () => {
    const fixture = await createPulledTrip([ASSETS[0]]);
    fixture.library.setAssets(assignNewIds([{ ...ASSETS[0], location: COLOSSEUM }]));

    expect(await resolveUris(fixture)).toEqual([null]);
  });

  it('finds the same photos under other ids', async () => {
    const fixture = await createPulledTrip();
    const copies = assignNewIds(ASSETS);
    fixture.library.setAssets(copies);

    expect(await resolveUris(fixture)).toEqual(copies.map(asset => asset.uri));
  });

  it('drops nothing when the ids have changed and locations are withheld', async () => {
    const fixture = await createTripFixture();
    fixture.library.setState({
      assets: assignNewIds(ASSETS),
      permission: permissions.locationWithheld,
    });

    expect(await resolveUris(fixture)).toEqual(ASSETS.map(() => null));
  });

  it('finds a GPS outlier under another id', async () => {
    const assets = [ASSETS[0], { ...ASSETS[1], location: COLOSSEUM }, ASSETS[2]];
    const fixture = await createPulledTrip(assets);
    const copies = assignNewIds(assets);
    fixture.library.setAssets(copies);

    expect(await resolveUris(fixture)).toEqual(copies.map(asset => asset.uri));
  });

  it('tells the photos of a burst apart by their milliseconds', async () => {
    const burst = ['000', '300', '600'].map(ms =>
      createTestAsset(`2026-05-10T08:00:00.${ms}Z`, EIFFEL_TOWER),
    );
    const fixture = await createPulledTrip(burst);
    const copies = assignNewIds(burst);
    fixture.library.setAssets(copies.slice(1));

    expect(await resolveUris(fixture)).toEqual([null, copies[1].uri, copies[2].uri]);
  });

  it('finds a copy that has lost its milliseconds', async () => {
    const fixture = await createPulledTrip([
      createTestAsset('2026-05-10T08:00:00.750Z', EIFFEL_TOWER),
    ]);
    const copy = createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER);
    fixture.library.setAssets([copy]);

    expect(await resolveUris(fixture)).toEqual([copy.uri]);
  });

  it('neither guesses nor drops the photos of a burst that cannot be told apart', async () => {
    const burst = ['a', 'b'].map(id =>
      createTestAsset('2026-05-10T08:00:00Z', EIFFEL_TOWER, { id }),
    );
    const fixture = await createTripFixture({ assets: burst });
    fixture.library.setAssets(assignNewIds(burst));

    expect(await resolveUris(fixture)).toEqual([null, null]);
  });
});

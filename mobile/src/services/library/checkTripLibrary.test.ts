import { permissions } from '../../../../dev/fakes/photoLibrary';
import {
  createTestAsset,
  EIFFEL_TOWER,
  PARIS_AND_ROME_ASSETS as ASSETS,
  PARIS_AND_ROME_DATES as DATES,
} from '../../../../dev/testing/testAssets';
import {
  assignNewIds,
  createTripFixture,
  type TripFixture,
} from '../../../../dev/testing/testTrip';
import { dismissAssets } from '../../database/inspectedAssets';
import { addNewPhotos, rescanTrip } from '../edit/rescanTrip';
import { checkTripLibrary } from './checkTripLibrary';

const NEW_ASSET = createTestAsset('2026-05-10T08:07:00Z', EIFFEL_TOWER);
const UNTAGGED_ASSETS = [
  createTestAsset('2026-05-10T08:02:00Z', null),
  createTestAsset('2026-05-13T08:02:00Z', null),
];

async function getOfferedIds(fixture: TripFixture) {
  return (await checkTripLibrary(fixture, { tripId: fixture.tripId })).newAssets.map(
    asset => asset.id,
  );
}

async function createTripWithDismissedAsset() {
  const fixture = await createTripFixture();
  fixture.addAssets(NEW_ASSET);
  const assetIds = await getOfferedIds(fixture);
  await dismissAssets(fixture.database, { tripId: fixture.tripId, assetIds });
  return fixture;
}

describe('checkTripLibrary', () => {
  it('offers a photo that the library gained, without adding it', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(NEW_ASSET);

    expect(await getOfferedIds(fixture)).toEqual([NEW_ASSET.id]);
    expect(await fixture.getPhotos()).toHaveLength(6);
  });

  it('does not offer a photo without a location', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(...UNTAGGED_ASSETS);

    expect(await getOfferedIds(fixture)).toEqual([]);
  });

  it('does not offer a photo from after midnight on the last local day', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(createTestAsset('2026-05-14T22:30:00Z', EIFFEL_TOWER));

    expect(await getOfferedIds(fixture)).toEqual([]);
  });

  it('does not offer the same photos under other ids', async () => {
    const fixture = await createTripFixture();
    fixture.library.setAssets(assignNewIds(ASSETS));

    expect(await getOfferedIds(fixture)).toEqual([]);
  });

  it('does not offer a dismissed photo again', async () => {
    expect(await getOfferedIds(await createTripWithDismissedAsset())).toEqual([]);
  });

  it('offers a photo that arrived while locations were withheld', async () => {
    const fixture = await createTripFixture();
    fixture.addAssets(NEW_ASSET);
    fixture.library.setPermission(permissions.locationWithheld);
    await checkTripLibrary(fixture, { tripId: fixture.tripId });

    fixture.library.setPermission(permissions.full);

    expect(await getOfferedIds(fixture)).toEqual([NEW_ASSET.id]);
  });

  it('opens the file of each unlinked asset once, and no other file', async () => {
    const fixture = await createTripFixture({ assets: [...ASSETS, ...UNTAGGED_ASSETS] });
    const readAssets = jest.spyOn(fixture.library, 'readAssets');

    await checkTripLibrary(fixture, { tripId: fixture.tripId });
    await checkTripLibrary(fixture, { tripId: fixture.tripId });

    const batches = await Promise.all(readAssets.mock.results.map(result => result.value));
    expect(batches.flat()).toEqual(UNTAGGED_ASSETS);
  });

  it('counts the placeholders under limited access', async () => {
    const fixture = await createTripFixture();
    fixture.library.setState({ permission: permissions.limited, selectedAssetIds: [ASSETS[0].id] });

    expect(await checkTripLibrary(fixture, { tripId: fixture.tripId })).toMatchObject({
      placeholderCount: 5,
    });
  });
});

describe('a dismissed photo', () => {
  it('is left out when a later offer is accepted', async () => {
    const fixture = await createTripWithDismissedAsset();
    fixture.addAssets(createTestAsset('2026-05-10T08:08:00Z', EIFFEL_TOWER));
    const offer = { tripId: fixture.tripId, assetIds: await getOfferedIds(fixture) };

    expect(await addNewPhotos(fixture, offer)).toEqual({ addedCount: 1 });
  });

  it('is added by a rescan', async () => {
    const fixture = await createTripWithDismissedAsset();

    expect(await rescanTrip(fixture, { tripId: fixture.tripId, dates: DATES })).toEqual({
      addedCount: 1,
    });
  });
});

import { createFakePhotoLibrary, permissions } from './photoLibrary';

const ALL_TIME = { startTime: 0, endTime: Infinity };

function createLibrary() {
  const fields = { location: { lat: 41.9, lon: 12.5 }, width: 4, height: 3, isVideo: false };
  return createFakePhotoLibrary(
    [4, 1, 3, 2].map(takenAt => ({ id: `${takenAt}`, uri: `ph://${takenAt}`, takenAt, ...fields })),
  );
}

async function listIds(library: ReturnType<typeof createLibrary>, range = ALL_TIME) {
  return (await library.listAssets(range)).map(asset => asset.id);
}

it('lists a range oldest first, with both bounds included', async () => {
  expect(await listIds(createLibrary(), { startTime: 2, endTime: 3 })).toEqual(['2', '3']);
});

it('shows the newer half under limited access', async () => {
  const library = createLibrary();

  library.setPermission(permissions.limited);

  expect(await listIds(library)).toEqual(['3', '4']);
});

it('shows every asset after the user selects more photos', async () => {
  const library = createLibrary();
  library.setPermission(permissions.limited);

  await library.selectMorePhotos();

  expect(await listIds(library)).toHaveLength(4);
});

it('reads no location when it is withheld', async () => {
  const library = createLibrary();
  library.setPermission(permissions.locationWithheld);

  const assets = await library.readAssets(ALL_TIME);

  expect(assets.map(asset => asset.location)).toEqual([null, null, null, null]);
});

it('rejects a scan when access is denied', async () => {
  const library = createLibrary();
  library.setPermission(permissions.denied);

  await expect(library.listAssets(ALL_TIME)).rejects.toThrow('got denied');
});

it('does not prompt again after a denial', async () => {
  const library = createLibrary();
  library.setPermission(permissions.denied);

  expect(await library.requestPermission()).toEqual(permissions.denied);
});

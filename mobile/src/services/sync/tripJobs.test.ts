import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import { permissions } from '../../../../dev/fakes/photoLibrary';
import { FIRST_ACCOUNT, getLiveData, syncPhones } from '../../../../dev/testing/testAccounts';
import { PARIS_AND_ROME_ASSETS } from '../../../../dev/testing/testAssets';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { updateRecords } from '../../database/records';
import { findTripSummary } from '../../database/trips';
import { signIn, signUp } from '../account/authentication';
import { checkTripLibrary } from '../library/checkTripLibrary';
import { resolveQueuedPhotos } from './tripJobs';

const RENAMED_ASSETS = PARIS_AND_ROME_ASSETS.map((asset, index) => ({
  ...asset,
  id: String(index),
  uri: `content://${index}`,
}));

let server: FakeApi;
let phone: TestContext;
let otherPhone: TestContext;
let tripId: string;

beforeEach(async () => {
  server = await startFakeApi();
  phone = await createTestContext({ apiUrl: server.url });
  otherPhone = await createTestContext({ apiUrl: server.url, assets: RENAMED_ASSETS });
  await signUp(phone, FIRST_ACCOUNT);
  await signIn(otherPhone, FIRST_ACCOUNT);
  tripId = await createTestTrip(phone);
  await syncPhones(phone);
});

afterEach(() => server.close());

async function getPhotoUris({ database }: TestContext) {
  return (await getVisiblePhotos(database, tripId)).map(photo => photo.uri);
}

it('shows the photos on a phone that holds them under other ids', async () => {
  await syncPhones(otherPhone);
  expect(await getPhotoUris(otherPhone)).toEqual(RENAMED_ASSETS.map(asset => asset.uri));
});

it('resolves the photos when access is granted after the pull', async () => {
  otherPhone.device.photoLibrary.setPermission(permissions.undetermined);
  await syncPhones(otherPhone);
  otherPhone.device.photoLibrary.setPermission(permissions.full);

  await resolveQueuedPhotos(otherPhone);

  expect(await getPhotoUris(otherPhone)).not.toContain(null);
});

it('updates the totals for a photo that was hidden on another phone', async () => {
  await syncPhones(otherPhone);
  const photos = await getVisiblePhotos(phone.database, tripId);
  await updateRecords(phone.database, 'tripPhoto', [photos[5].id], { hidden: true });

  await syncPhones(phone, otherPhone);

  expect(await findTripSummary(otherPhone.database, tripId)).toMatchObject({ stopCount: 2 });
});

it('updates the totals for dates that were narrowed on another phone', async () => {
  await syncPhones(otherPhone);
  await updateRecords(phone.database, 'trip', [tripId], { endDate: '2026-05-10' });

  await syncPhones(phone, otherPhone);

  expect(await findTripSummary(otherPhone.database, tripId)).toMatchObject({ stopCount: 1 });
});

describe('opening a trip on a phone without its photos', () => {
  let originalData: object;

  beforeEach(async () => {
    originalData = await getLiveData(phone);
    otherPhone.device.photoLibrary.setAssets([]);
    await syncPhones(otherPhone);
    await checkTripLibrary(otherPhone, { tripId });
    await syncPhones(otherPhone, phone);
  });

  it('deletes nothing on either phone', async () => {
    expect(await getLiveData(phone)).toEqual(originalData);
    expect(await getLiveData(otherPhone)).toEqual(originalData);
  });

  it('shows a placeholder for each photo', async () => {
    expect(await getPhotoUris(otherPhone)).toEqual(PARIS_AND_ROME_ASSETS.map(() => null));
  });
});

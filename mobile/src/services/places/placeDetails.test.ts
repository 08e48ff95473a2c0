import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import { FIRST_ACCOUNT } from '../../../../dev/testing/testAccounts';
import { createTestContext, type TestContext } from '../../../../dev/testing/testContext';
import { createPlaceResponse } from '../../../../dev/testing/testPlaces';
import type { PlaceResponse } from '../../api/schema';
import { signUp } from '../account/authentication';
import { redeemProCode } from '../pro/redeemProCode';
import { findCachedPlaceDetails, refreshPlaceDetails } from './placeDetails';

const DETAILS = createPlaceResponse({ address: 'Piazza del Colosseo 1', rating: 4.7 });

let server: FakeApi;
let context: TestContext;

beforeEach(async () => {
  server = await startFakeApi();
  context = await createTestContext({ apiUrl: server.url });
});

afterEach(() => server.close());

function refreshWithReply(reply: PlaceResponse) {
  server.places.set(reply.placeId, reply);
  return refreshPlaceDetails(context, reply.placeId);
}

function getCachedDetails() {
  return findCachedPlaceDetails(context.device.storage, DETAILS.placeId);
}

describe('refreshPlaceDetails', () => {
  it('keeps the cached details when a later request fails', async () => {
    await refreshWithReply(DETAILS);
    server.setBehavior({ isUnreachable: true });

    await expect(refreshPlaceDetails(context, DETAILS.placeId)).rejects.toMatchObject({
      status: null,
    });

    expect(await getCachedDetails()).toEqual(DETAILS);
  });

  it('fills the missing fields of an incomplete reply from the cache', async () => {
    await refreshWithReply(DETAILS);

    await refreshWithReply({ ...DETAILS, address: null, rating: 4.8, isComplete: false });

    expect(await getCachedDetails()).toEqual({ ...DETAILS, rating: 4.8 });
  });

  it('merges the directory details of an incomplete reply with the cached ones', async () => {
    await signUp(context, FIRST_ACCOUNT);
    await redeemProCode(context, await server.createProCode());
    const directory = { phone: null, admissionFee: null, wheelchairAccess: null, cuisine: null };
    await refreshWithReply({ ...DETAILS, directory: { ...directory, admissionFee: 'no' } });

    const reply = { ...DETAILS, directory: { ...directory, cuisine: 'pizza' }, isComplete: false };

    expect(await refreshWithReply(reply)).toMatchObject({
      directory: { admissionFee: 'no', cuisine: 'pizza' },
    });
  });

  it('drops a field that a complete reply no longer has', async () => {
    await refreshWithReply(DETAILS);

    await refreshWithReply({ ...DETAILS, rating: null });

    expect(await getCachedDetails()).toEqual({ ...DETAILS, rating: null });
  });

  it('encodes reserved characters of the placeId', async () => {
    const reply = { ...DETAILS, placeId: '41.8902,12.4922,9/11 Memorial & Museum?' };

    expect(await refreshWithReply(reply)).toEqual(reply);
  });
});

import { retry } from 'es-toolkit';

import { type FakeApi, startFakeApi } from '../../../dev/fakeApi/fakeApi';
import { FIRST_ACCOUNT, getTripTitles, syncPhones } from '../../../dev/testing/testAccounts';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../dev/testing/testContext';
import { getProStatus } from '../domain/account/session';
import { getSyncStatus, type SyncStatus } from '../domain/sync/syncState';
import { signIn, signUp } from '../services/account/authentication';
import { deleteAccount } from '../services/account/deleteAccount';
import { accountApi } from './accountApi';
import { baseApi } from './baseApi';
import { startBackgroundWork } from './startBackgroundWork';
import { type AppStore, createAppStore } from './store';

const testApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createTestTrip: build.mutation<string, void>({
      query: () => context => createTestTrip(context),
    }),
  }),
});

let server: FakeApi;
let phone: TestContext;
let otherPhone: TestContext;
let store: AppStore;
let stopBackgroundWork: () => void;

function waitUntil(assertCondition: () => unknown) {
  return retry(async () => assertCondition(), { retries: 1000, delay: 20 });
}

function waitForSyncStatus(expectedStatus: SyncStatus) {
  return waitUntil(() => {
    const { session, sync, network } = store.getState();
    expect(getSyncStatus(session, sync, network.isOnline)).toBe(expectedStatus);
  });
}

function waitForUpload() {
  return waitUntil(async () => {
    await syncPhones(otherPhone);
    expect(await getTripTitles(otherPhone)).toEqual(['Test trip']);
  });
}

beforeEach(async () => {
  server = await startFakeApi();
  phone = await createTestContext({ apiUrl: server.url });
  otherPhone = await createTestContext({ apiUrl: server.url });
  await signUp(phone, FIRST_ACCOUNT);
  await signIn(otherPhone, FIRST_ACCOUNT);
  store = await createAppStore(phone);
  stopBackgroundWork = startBackgroundWork(store);
  await waitForSyncStatus('synced');
});

afterEach(async () => {
  stopBackgroundWork();
  await server.close();
});

it('pushes after a mutation', async () => {
  await store.dispatch(testApi.endpoints.createTestTrip.initiate());
  await waitForUpload();
});

it('pushes after a task has invalidated its tags', async () => {
  await createTestTrip(phone);
  store.dispatch(baseApi.util.invalidateTags(['Trips']));
  await waitForUpload();
});

it('pulls when another phone pushes', async () => {
  await createTestTrip(otherPhone);
  await syncPhones(otherPhone);
  await waitUntil(async () => expect(await getTripTitles(phone)).toEqual(['Test trip']));
});

it('recovers from a refusing server by itself', async () => {
  server.setBehavior({ isRefusing: true });
  await store.dispatch(testApi.endpoints.createTestTrip.initiate());
  await waitForSyncStatus('failed');
  server.setBehavior({});
  await waitForSyncStatus('synced');
});

it('notices that the account was deleted on another phone', async () => {
  await deleteAccount(otherPhone);
  await waitForSyncStatus('expired');
});

it('activates Pro when the reply to the redemption is lost', async () => {
  const code = await server.createProCode();
  server.setBehavior({ isLosingReplies: true });
  await store.dispatch(accountApi.endpoints.redeemProCode.initiate(code));
  server.setBehavior({});
  await waitUntil(() => expect(getProStatus(store.getState().session, Date.now())).toBe('active'));
});

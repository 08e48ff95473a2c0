import { existsSync } from 'node:fs';

import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import {
  FIRST_ACCOUNT,
  getLiveData,
  getTripTitles,
  SECOND_ACCOUNT,
  setTripTitle,
  syncPhones,
} from '../../../../dev/testing/testAccounts';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { countCopyableRecords } from '../../database/archive';
import { getAwards } from '../../database/awards';
import type { Credentials } from '../../domain/account/credentials';
import { CancelledError } from '../errors';
import { deletePin, savePin } from '../pins/editPins';
import { deleteTrip } from '../trips/deleteTrip';
import { signIn, signOut, signUp } from './authentication';
import { copyArchivedTrips } from './copyArchivedTrips';
import { deleteAccount } from './deleteAccount';
import { getSession } from './session';
import { shareAccountData } from './shareAccountData';

let server: FakeApi;
let phone: TestContext;
let tripId: string;

beforeEach(async () => {
  server = await startFakeApi();
  await signUp(await createTestContext({ apiUrl: server.url }), SECOND_ACCOUNT);
  phone = await createTestContext({ apiUrl: server.url });
  tripId = await createTestTrip(phone, { title: 'Original' });
  await signUp(phone, FIRST_ACCOUNT);
});

afterEach(() => server.close());

function getServerRecords({ username }: Credentials) {
  return server.accounts.get(username)!.store.getRecords();
}

function getServerTitles(account: Credentials) {
  return getServerRecords(account).flatMap(({ data }) =>
    data && 'title' in data ? data.title : [],
  );
}

async function switchAccount(account: Credentials) {
  await signOut(phone);
  await signIn(phone, account);
  await syncPhones(phone);
}

it('uploads a guest’s trips to the next account', async () => {
  await syncPhones(phone);
  expect(getServerTitles(FIRST_ACCOUNT)).toEqual(['Original']);
});

it('shares what the server holds as a JSON file', async () => {
  await syncPhones(phone);
  await shareAccountData(phone);
  const [file] = phone.device.shareSheet.shares[0].files;
  expect(JSON.parse(Buffer.from(file.bytes).toString()).records).toEqual(
    getServerRecords(FIRST_ACCOUNT),
  );
});

describe('signing out', () => {
  it('keeps the trips visible', async () => {
    await signOut(phone);
    expect(await getTripTitles(phone)).toEqual(['Original']);
  });

  it('removes the token while the server is unreachable', async () => {
    server.setBehavior({ isUnreachable: true });
    await signOut(phone);
    expect(await phone.device.keychain.getToken()).toBeNull();
  });
});

describe('a refused token', () => {
  beforeEach(async () => {
    server.accountsByToken.clear();
    await expect(syncPhones(phone)).rejects.toMatchObject({ status: 401 });
  });

  it('expires the session', async () => {
    expect(await getSession(phone.database)).toMatchObject({ status: 'expired' });
  });

  it('leaves the unsent changes for the next sign-in', async () => {
    await signIn(phone, FIRST_ACCOUNT);
    await syncPhones(phone);
    expect(getServerTitles(FIRST_ACCOUNT)).toEqual(['Original']);
  });
});

describe('a second account', () => {
  it('uploads nothing of the first', async () => {
    await switchAccount(SECOND_ACCOUNT);
    expect(getServerRecords(SECOND_ACCOUNT)).toEqual([]);
  });

  it('does not get a pin of the first that was deleted and restored while signed out', async () => {
    const pin = { lat: 1, lon: 2, name: 'Bakery', note: '' };
    const id = await savePin(phone.database, pin);
    await signOut(phone);
    await deletePin(phone.database, id);
    await savePin(phone.database, { ...pin, id });

    await switchAccount(SECOND_ACCOUNT);

    expect(getServerRecords(SECOND_ACCOUNT)).toEqual([]);
  });

  it('sees neither trips nor awards of the first, even before a sync', async () => {
    await signIn(phone, SECOND_ACCOUNT);
    expect([await getTripTitles(phone), await getAwards(phone.database)]).toEqual([[], []]);
  });

  it('gets nothing from a push of the first that was under way', async () => {
    phone.api.interceptors.request.use(async request => {
      if (request.data?.records?.length > 0) {
        await signIn(phone, SECOND_ACCOUNT);
      }
      return request;
    });

    await expect(syncPhones(phone)).rejects.toThrow(CancelledError);

    expect(getServerRecords(SECOND_ACCOUNT)).toEqual([]);
  });

  it('leaves the first one’s records for its return', async () => {
    const originalData = await getLiveData(phone);
    await switchAccount(SECOND_ACCOUNT);
    await switchAccount(FIRST_ACCOUNT);
    expect(await getLiveData(phone)).toEqual(originalData);
  });

  it('leaves the first one’s unsent deletion for its return', async () => {
    await syncPhones(phone);
    await deleteTrip(phone.database, tripId);
    await switchAccount(SECOND_ACCOUNT);
    await switchAccount(FIRST_ACCOUNT);
    expect(getServerTitles(FIRST_ACCOUNT)).toEqual([]);
  });

  it('is offered the first one’s trips until it has copied them', async () => {
    await switchAccount(SECOND_ACCOUNT);
    expect(await countCopyableRecords(phone.database, 'trip')).toBe(1);
    await copyArchivedTrips(phone.database);
    expect(await countCopyableRecords(phone.database, 'trip')).toBe(0);
  });

  it('gets no trip from a copy that is cancelled', async () => {
    await switchAccount(SECOND_ACCOUNT);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(copyArchivedTrips(phone.database, options)).rejects.toThrow(CancelledError);
    expect(await countCopyableRecords(phone.database, 'trip')).toBe(1);
  });
});

describe('a trip that was copied to a second account', () => {
  beforeEach(async () => {
    await switchAccount(SECOND_ACCOUNT);
    await copyArchivedTrips(phone.database);
  });

  it('is edited independently of the original', async () => {
    await setTripTitle(phone, tripId, 'Copy');
    await syncPhones(phone);
    await switchAccount(FIRST_ACCOUNT);
    expect([FIRST_ACCOUNT, SECOND_ACCOUNT].flatMap(getServerTitles)).toEqual(['Original', 'Copy']);
  });

  it('is deleted independently of the original', async () => {
    await deleteTrip(phone.database, tripId);
    await switchAccount(FIRST_ACCOUNT);
    expect(await getTripTitles(phone)).toEqual(['Original']);
  });

  it('deletes no part of the original after it and its account were deleted', async () => {
    const originalData = await getLiveData(phone);
    await syncPhones(phone);
    await deleteTrip(phone.database, tripId);
    await syncPhones(phone);
    await deleteAccount(phone);

    await switchAccount(FIRST_ACCOUNT);

    expect(await getLiveData(phone)).toEqual(originalData);
  });
});

describe('deleting the account', () => {
  it('leaves its trips to a future account', async () => {
    await syncPhones(phone);
    await deleteAccount(phone);
    await signIn(phone, SECOND_ACCOUNT);
    await syncPhones(phone);
    expect(getServerTitles(SECOND_ACCOUNT)).toEqual(['Original']);
  });

  it('removes the downloaded copy of its data', async () => {
    const shareFiles = jest.spyOn(phone.device.shareSheet, 'shareFiles');
    await shareAccountData(phone);

    await deleteAccount(phone);

    expect(existsSync(shareFiles.mock.calls[0][0].paths[0])).toBe(false);
  });

  it('keeps the session when the server refuses', async () => {
    server.setBehavior({ isRefusing: true });
    await expect(deleteAccount(phone)).rejects.toMatchObject({ status: 503 });
    expect(await getSession(phone.database)).toMatchObject({ status: 'signedIn' });
  });
});

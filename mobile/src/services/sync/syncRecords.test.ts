import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { type FakeApi, startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import {
  FIRST_ACCOUNT,
  getLiveData,
  getTripTitles,
  setTripTitle,
  syncPhones,
} from '../../../../dev/testing/testAccounts';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getDeviceState } from '../../database/deviceState';
import { getVisiblePhotos } from '../../database/photos';
import {
  deleteRecords,
  saveRecords,
  saveScannedRecords,
  updateRecords,
} from '../../database/records';
import { getStops } from '../../database/stops';
import type { BookPage } from '../../domain/records';
import { createBookId } from '../../domain/trips/recordIds';
import { signIn, signUp } from '../account/authentication';
import { createServiceContext } from '../context';
import { deleteTrip } from '../trips/deleteTrip';
import { countPendingRecords, syncRecords } from './syncRecords';
import { refreshQueuedTrips } from './tripJobs';

const YEAR_MS = 365 * millisecondsInDay;

let server: FakeApi;
let phone: TestContext;
let otherPhone: TestContext;
let tripId: string;

beforeEach(async () => {
  server = await startFakeApi();
  phone = await createTestContext({ apiUrl: server.url });
  otherPhone = await createTestContext({ apiUrl: server.url });
  await signUp(phone, FIRST_ACCOUNT);
  await signIn(otherPhone, FIRST_ACCOUNT);
  tripId = await createTestTrip(phone, { title: 'Original' });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function createPin(name = 'Gelato') {
  return { id: randomUUID(), lat: 41.9, lon: 12.5, name, note: '' };
}

/** Runs `action` once, just before `phone` sends its next request with records. */
function interceptNextPush(action: () => unknown) {
  const interceptorId = phone.api.interceptors.request.use(async request => {
    if (request.data.records.length > 0) {
      phone.api.interceptors.request.eject(interceptorId);
      await action();
    }
    return request;
  });
}

function shiftClock(offsetMs: number) {
  return jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

it('gives another phone the same records of every kind', async () => {
  const page: BookPage = { layout: 'map', photoIds: [], caption: 'Route', style: 'sepia' };
  await saveRecords(phone.database, 'book', [{ id: createBookId(tripId), tripId, pages: [page] }]);
  await saveRecords(phone.database, 'pin', [createPin()]);

  await syncPhones(phone, otherPhone);

  const data = await getLiveData(otherPhone);
  expect(data).toEqual(await getLiveData(phone));
  expect(new Set(Object.keys(data).map(key => key.split('/')[0])).size).toBe(6);
});

it('has nothing to push after it recomputed the awards for a pull', async () => {
  await syncPhones(phone, otherPhone);
  expect(await countPendingRecords(otherPhone.database)).toBe(0);
});

it('reports the progress of a download of several pages', async () => {
  await saveRecords(
    phone.database,
    'pin',
    range(2100).map(() => createPin()),
  );
  await syncPhones(phone);
  const onProgress = jest.fn();

  await syncRecords(otherPhone, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { step: 'download', completedCount: 1000 },
    { step: 'download', completedCount: 2000 },
  ]);
});

it('pushes books that together exceed the size limit of a request', async () => {
  const photoIds = range(4).map(() => randomUUID());
  const page: BookPage = { layout: 'four', photoIds, caption: '東'.repeat(200), style: 'bw' };
  const books = range(35).map(() => ({ id: randomUUID(), tripId, pages: Array(200).fill(page) }));
  await saveRecords(phone.database, 'book', books);

  await syncPhones(phone);

  expect(await countPendingRecords(phone.database)).toBe(0);
});

it('keeps an edit that is made while its record is being pushed', async () => {
  interceptNextPush(() => setTripTitle(phone, tripId, 'Edited meanwhile'));
  await syncPhones(phone, phone, otherPhone);
  expect(await getTripTitles(otherPhone)).toEqual(['Edited meanwhile']);
});

it('does not let the retry after a lost reply override a later edit', async () => {
  const futureClock = shiftClock(YEAR_MS);
  await setTripTitle(phone, tripId, 'Stamped in the future');
  futureClock.mockRestore();
  interceptNextPush(() => server.setBehavior({ isLosingReplies: true }));
  await expect(syncPhones(phone)).rejects.toMatchObject({ status: null });
  server.setBehavior({});
  await syncPhones(otherPhone);
  await setTripTitle(otherPhone, tripId, 'Later');

  await syncPhones(otherPhone, phone);

  expect(await getTripTitles(phone)).toEqual(['Later']);
});

it('pulls a page again when it could not be written', async () => {
  await syncPhones(phone);
  const { databaseDriver } = otherPhone.device;
  await databaseDriver.executeSql(
    "create trigger fullDisk before insert on trips begin select raise(rollback, 'full'); end",
    [],
  );
  await expect(syncPhones(otherPhone)).rejects.toThrow();
  await databaseDriver.executeSql('drop trigger fullDisk', []);

  await syncPhones(otherPhone);

  expect(await getLiveData(otherPhone)).toEqual(await getLiveData(phone));
});

it('shows a pulled trip after a restart that came before its refresh', async () => {
  await syncPhones(phone);
  await syncRecords(otherPhone);

  const restartedPhone = await createServiceContext(otherPhone.device, otherPhone.config);
  await refreshQueuedTrips(restartedPhone.database, 'remote');

  expect(await getTripTitles(restartedPhone)).toEqual(['Original']);
});

it('deletes a trip everywhere despite a later offline edit', async () => {
  await syncPhones(phone, otherPhone);
  await deleteTrip(phone.database, tripId);
  await setTripTitle(otherPhone, tripId, 'Edited offline');
  await saveRecords(otherPhone.database, 'book', [{ id: createBookId(tripId), tripId, pages: [] }]);

  await syncPhones(otherPhone, phone, otherPhone);

  expect([await getLiveData(phone), await getLiveData(otherPhone)]).toEqual([{}, {}]);
});

it('keeps a caption when another phone scans the same photo later', async () => {
  await syncPhones(phone, otherPhone);
  const [photo] = await getVisiblePhotos(phone.database, tripId);
  const link = { ...photo, id: randomUUID() };
  await saveScannedRecords(phone.database, 'tripPhoto', [link]);
  await updateRecords(phone.database, 'tripPhoto', [link.id], { caption: 'Typed' });
  await saveScannedRecords(otherPhone.database, 'tripPhoto', [link]);

  await syncPhones(phone, otherPhone);

  expect((await getLiveData(otherPhone))[`tripPhoto/${link.id}`]).toMatchObject({
    caption: 'Typed',
  });
});

it('does not let a scan bring back a stop that was merged on another phone', async () => {
  const [, stop] = await getStops(phone.database, tripId);
  await deleteRecords(phone.database, 'stop', [stop.id]);
  await syncPhones(phone, otherPhone);

  await saveScannedRecords(otherPhone.database, 'stop', [stop]);

  expect(await getStops(otherPhone.database, tripId)).toHaveLength(2);
});

it('corrects a clock that is years behind', async () => {
  shiftClock(-3 * YEAR_MS);
  await syncPhones(phone);
  const { clockOffsetMs } = await getDeviceState(phone.database);
  expect(clockOffsetMs / YEAR_MS).toBeCloseTo(3, 5);
});

it('keeps a rejected record pending', async () => {
  await saveRecords(phone.database, 'pin', [createPin('')]);
  await expect(syncPhones(phone)).rejects.toMatchObject({ code: 'records_rejected' });
  expect(await countPendingRecords(phone.database)).toBe(1);
});

it('syncs the other records when one is rejected', async () => {
  await saveRecords(phone.database, 'pin', [createPin('')]);
  await expect(syncPhones(phone)).rejects.toMatchObject({ code: 'records_rejected' });
  await syncPhones(otherPhone);
  expect(await getTripTitles(otherPhone)).toEqual(['Original']);
});

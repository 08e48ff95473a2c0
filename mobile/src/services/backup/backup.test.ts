import { randomUUID } from 'node:crypto';

import { startFakeApi } from '../../../../dev/fakeApi/fakeApi';
import {
  FIRST_ACCOUNT,
  getLiveData,
  getTripTitles,
  SECOND_ACCOUNT,
  setTripTitle,
  syncPhones,
} from '../../../../dev/testing/testAccounts';
import { createBackup, restoreText } from '../../../../dev/testing/testBackup';
import {
  createTestContext,
  createTestTrip,
  type TestContext,
} from '../../../../dev/testing/testContext';
import { getVisiblePhotos } from '../../database/photos';
import { deleteRecords, saveRecords, updateRecords } from '../../database/records';
import { getStops } from '../../database/stops';
import { getTripSummaries } from '../../database/trips';
import { MAX_BACKUP_BYTES } from '../../domain/backup/backupFormat';
import type { BookPage } from '../../domain/records';
import { createBookId } from '../../domain/trips/recordIds';
import { signIn, signUp } from '../account/authentication';
import { mergeStops } from '../edit/editStops';
import { CancelledError } from '../errors';
import { deleteTrip } from '../trips/deleteTrip';

let server: Awaited<ReturnType<typeof startFakeApi>>;
let phone: TestContext;
let newPhone: TestContext;
let tripId: string;
let backup: string;

beforeEach(async () => {
  server = await startFakeApi();
  phone = await createTestContext({ apiUrl: server.url });
  newPhone = await createTestContext({ apiUrl: server.url });
  const { database } = phone;
  tripId = await createTestTrip(phone, { title: 'Été à 東京' });
  const [photo] = await getVisiblePhotos(database, tripId);
  const page: BookPage = { layout: 'one', photoIds: [photo.id], caption: '"Hi"\n', style: 'bw' };
  await updateRecords(database, 'trip', [tripId], { coverPhotoId: photo.id });
  await saveRecords(database, 'book', [{ id: createBookId(tripId), tripId, pages: [page] }]);
  await saveRecords(database, 'pin', [{ id: randomUUID(), lat: 0, lon: 1, name: 'Pin', note: '' }]);
  backup = await createBackup(phone);
});

afterEach(() => server.close());

it('restores every record on a new phone', async () => {
  await restoreText(newPhone, backup);
  expect(await getLiveData(newPhone)).toEqual(await getLiveData(phone));
});

it('reports what it restored', async () => {
  expect(await restoreText(newPhone, backup)).toEqual({
    addedTripCount: 1,
    updatedTripCount: 0,
    photoCount: 6,
    bookCount: 1,
    pinCount: 1,
  });
});

it('reads a backup that an editor has reformatted', async () => {
  await restoreText(newPhone, `\uFEFF${JSON.stringify(JSON.parse(backup), null, 2)}`);
  expect(await getTripTitles(newPhone)).toEqual(['Été à 東京']);
});

it('keeps an edit that is newer than the backup', async () => {
  await setTripTitle(phone, tripId, 'Newer');
  await restoreText(phone, backup);
  expect(await getTripTitles(phone)).toEqual(['Newer']);
});

it('keeps an edit against a backup that is stamped in the future', async () => {
  await setTripTitle(phone, tripId, 'Newer');
  await restoreText(phone, backup.replaceAll(/"updatedAt":"\d{4}/g, '"updatedAt":"2996'));
  expect(await getTripTitles(phone)).toEqual(['Newer']);
});

it('repeats a merge of stops on a phone with an older copy', async () => {
  await restoreText(newPhone, backup);
  const stops = await getStops(phone.database, tripId);
  await deleteRecords(phone.database, 'stop', [stops[2].id]);

  await restoreText(newPhone, await createBackup(phone));

  expect(await getTripSummaries(newPhone.database)).toMatchObject([{ stopCount: 2 }]);
});

it('never deletes a trip', async () => {
  await restoreText(newPhone, backup);
  await signUp(phone, FIRST_ACCOUNT);
  await syncPhones(phone);
  await deleteTrip(phone.database, tripId);
  await syncPhones(phone);

  await restoreText(newPhone, await createBackup(phone));

  expect(await getTripSummaries(newPhone.database)).toMatchObject([{ stopCount: 3 }]);
});

it('does not delete the account’s trip for a guest’s deleted copy', async () => {
  await signUp(phone, FIRST_ACCOUNT);
  await restoreText(newPhone, backup);
  await deleteTrip(newPhone.database, tripId);
  await signIn(newPhone, FIRST_ACCOUNT);

  await syncPhones(phone, newPhone, phone);

  expect(await getTripTitles(phone)).toHaveLength(1);
});

describe('a guest’s merge of stops in a copy of the account’s trip', () => {
  beforeEach(async () => {
    await signUp(phone, FIRST_ACCOUNT);
    await restoreText(newPhone, backup);
    const [, earlierStop, laterStop] = await getStops(newPhone.database, tripId);
    await mergeStops(newPhone.database, {
      earlierStopId: earlierStop.id,
      laterStopId: laterStop.id,
    });
  });

  it('reaches the account at sign-in', async () => {
    await signIn(newPhone, FIRST_ACCOUNT);
    await syncPhones(phone, newPhone, phone);
    expect(await getStops(phone.database, tripId)).toHaveLength(2);
  });

  it('is discarded with the copy', async () => {
    await deleteTrip(newPhone.database, tripId);
    await signIn(newPhone, FIRST_ACCOUNT);
    await syncPhones(phone, newPhone, phone);
    expect(await getStops(phone.database, tripId)).toHaveLength(3);
  });
});

it('names a full disk as the cause of a failed backup', async () => {
  jest.spyOn(phone.device.fileSystem, 'appendText').mockRejectedValue(new Error('ENOSPC'));
  await expect(createBackup(phone)).rejects.toMatchObject({ code: 'storage_failed' });
});

it('leaves another account’s records out of the file', async () => {
  await signUp(phone, FIRST_ACCOUNT);
  await signUp(phone, SECOND_ACCOUNT);
  expect(JSON.parse(await createBackup(phone)).records).toEqual([]);
});

it('changes nothing when it is cancelled while merging', async () => {
  const controller = new AbortController();
  const restoration = restoreText(newPhone, backup, {
    signal: controller.signal,
    onProgress: ({ step }) => step === 'merge' && controller.abort(),
  });
  await expect(restoration).rejects.toThrow(CancelledError);
  expect(await getLiveData(newPhone)).toEqual({});
});

describe('a trip that was deleted since', () => {
  beforeEach(async () => {
    await signUp(phone, FIRST_ACCOUNT);
    await deleteTrip(phone.database, tripId);
    await syncPhones(phone);
    await restoreText(phone, backup);
  });

  it('comes back on the account’s other phones too', async () => {
    await signIn(newPhone, FIRST_ACCOUNT);
    await syncPhones(phone, newPhone);
    expect(await getTripSummaries(newPhone.database)).toMatchObject([
      { stopCount: 3, photoCount: 6 },
    ]);
  });

  it('keeps its cover and the photos of its book', async () => {
    const [trip] = await getTripSummaries(phone.database);
    const [photo] = await getVisiblePhotos(phone.database, trip.id);
    expect(await getLiveData(phone)).toMatchObject({
      [`trip/${trip.id}`]: { coverPhotoId: photo.id },
      [`book/${createBookId(trip.id)}`]: { pages: [{ photoIds: [photo.id] }] },
    });
  });

  it('is not duplicated by a second restore', async () => {
    await restoreText(phone, backup);
    expect(await getTripTitles(phone)).toHaveLength(1);
  });

  it('comes back after a second deletion', async () => {
    const [trip] = await getTripSummaries(phone.database);
    await deleteTrip(phone.database, trip.id);
    await restoreText(phone, backup);
    expect(await getTripTitles(phone)).toHaveLength(1);
  });
});

it.each([
  ['an empty file', () => '', 'isn’t a Wayprint backup'],
  ['another app’s JSON', () => '{"version":1,"records":[]}', 'isn’t a Wayprint backup'],
  ['a truncated file', () => backup.slice(0, -40), 'cut short'],
  ['text after the end', () => `${backup}x`, 'garbled'],
  ['a fractional width', () => backup.replace(/"width":\d+/, '"width":1.5'), 'no valid “width”'],
  ['a NUL character', () => backup.replace('Été', '\\u0000'), 'no valid “title”'],
  ['a newer version', () => backup.replace('"version":1', '"version":2'), 'newer version'],
  [
    'an invalid value',
    () => backup.replace('"lat":0,', '"lat":95,'),
    'entry 12 has no valid “lat”',
  ],
])('names the cause and changes nothing for %s', async (_name, getText, expectedCause) => {
  await expect(restoreText(newPhone, getText())).rejects.toThrow(expectedCause);
  expect(await getLiveData(newPhone)).toEqual({});
});

it('refuses a file above the size limit', async () => {
  jest.spyOn(newPhone.device.fileSystem, 'getSizeBytes').mockResolvedValue(MAX_BACKUP_BYTES + 1);
  await expect(restoreText(newPhone, backup)).rejects.toThrow('up to 200 MB');
});

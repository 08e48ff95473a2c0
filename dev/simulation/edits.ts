import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { windowed } from 'es-toolkit';

import { getPhotosInDates } from '../../mobile/src/database/photos';
import { deleteRecords, saveRecords, updateRecords } from '../../mobile/src/database/records';
import { getRouteStops } from '../../mobile/src/database/stops';
import type { BookPage } from '../../mobile/src/domain/records';
import { createBookId } from '../../mobile/src/domain/trips/recordIds';
import type { ServiceContext } from '../../mobile/src/services/context';
import { mergeStops, renameStop, splitStop } from '../../mobile/src/services/edit/editStops';
import { renameTrip } from '../../mobile/src/services/edit/renameTrip';
import { rescanTrip } from '../../mobile/src/services/edit/rescanTrip';
import type { UserError } from '../../mobile/src/services/errors';
import { deleteTrip } from '../../mobile/src/services/trips/deleteTrip';
import { changeTrip } from '../../mobile/src/services/trips/refreshTrip';
import type { Random } from '../samples/drawing/random';
import { PARIS_AND_ROME_DATES } from '../testing/testAssets';
import { createTestTrip } from '../testing/testContext';

interface EditInput {
  phone: ServiceContext;
  random: Random;
  tripId: string;
  /** Unique within the simulation. */
  text: string;
}

async function addTrip({ phone, text }: Omit<EditInput, 'tripId'>): Promise<void> {
  await createTestTrip(phone, { title: text });
}

function removeTrip({ phone, tripId }: EditInput): Promise<void> {
  return deleteTrip(phone.database, tripId);
}

function editTitle({ phone, tripId, text }: EditInput): Promise<void> {
  return renameTrip(phone.database, { tripId, title: text });
}

async function editStopName({ phone, random, tripId, text }: EditInput): Promise<void> {
  const stops = await getRouteStops(phone.database, tripId);
  if (stops.length > 0) {
    await renameStop(phone.database, { stopId: random.pickItem(stops).id, name: text });
  }
}

async function mergeRandomStops({ phone, random, tripId }: EditInput): Promise<void> {
  const pairs = windowed(await getRouteStops(phone.database, tripId), 2);
  if (pairs.length > 0) {
    const [earlierStopId, laterStopId] = random.pickItem(pairs).map(stop => stop.id);
    await mergeStops(phone.database, { earlierStopId, laterStopId });
  }
}

async function splitRandomStop({ phone, random, tripId }: EditInput): Promise<void> {
  const pairs = windowed(await getPhotosInDates(phone.database, tripId), 2).filter(
    ([earlier, later]) => earlier.stopId === later.stopId && !earlier.hidden && !later.hidden,
  );
  if (pairs.length > 0) {
    const [, photo] = random.pickItem(pairs);
    // The app refuses to split at a photo that was taken before the first stop began.
    await splitStop(phone.database, { stopId: photo.stopId, photoId: photo.id }).catch(
      (error: UserError) => assert.equal(error.code, 'cannot_split', error),
    );
  }
}

function editPhoto({ phone, random, tripId, text }: EditInput): Promise<void> {
  return changeTrip(phone.database, tripId, async transaction => {
    const photos = await getPhotosInDates(transaction, tripId);
    const ids = photos.length > 0 ? [random.pickItem(photos).id] : [];
    const hidden = random.pickItem([true, false, false]);
    await updateRecords(transaction, 'tripPhoto', ids, { caption: text, hidden });
  });
}

function editBook({ phone, tripId, text }: EditInput): Promise<void> {
  const page: BookPage = { layout: 'map', photoIds: [], caption: text, style: 'normal' };
  return saveRecords(phone.database, 'book', [{ id: createBookId(tripId), tripId, pages: [page] }]);
}

async function editPin({ phone: { database }, random, text }: EditInput): Promise<void> {
  const pins = await database.selectFrom('pins').select('id').orderBy('name').execute();
  const id = random.pickItem([...pins.map(pin => pin.id), randomUUID()]);
  if (random.pickItem([true, false, false])) {
    await deleteRecords(database, 'pin', [id]);
  } else {
    await saveRecords(database, 'pin', [{ id, lat: 1, lon: 2, name: text, note: '' }]);
  }
}

async function addNewPhotos({ phone, tripId }: EditInput): Promise<void> {
  await rescanTrip(phone, { tripId, dates: PARIS_AND_ROME_DATES });
}

const RARE_EDITS = [addTrip, removeTrip, editStopName, splitRandomStop, editBook, editPin];
const FREQUENT_EDITS = [editTitle, mergeRandomStops, editPhoto, addNewPhotos];

/** Resolves with whether the change was a rescan, which must override nothing. */
export async function makeRandomEdit(input: Omit<EditInput, 'tripId'>): Promise<boolean> {
  const { database } = input.phone;
  const trips = await database.selectFrom('visibleTrips').select('id').orderBy('title').execute();
  if (trips.length === 0) {
    await addTrip(input);
    return false;
  }
  const makeEdit = input.random.pickItem([...RARE_EDITS, ...FREQUENT_EDITS, ...FREQUENT_EDITS]);
  await makeEdit({ ...input, tripId: input.random.pickItem(trips).id });
  return makeEdit === addNewPhotos;
}
